import ImageResizer from "@bam.tech/react-native-image-resizer";
import { DocumentDirectoryPath } from "@dr.pogodin/react-native-fs";
import { createPhotoStore } from "./createPhotoStore.js";
import { files } from "./files.js";

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_EXIF = false;

const resizeImage = async (uri, { longEdgePixels, quality }) => {
    const { path } = await ImageResizer.createResizedImage(
        uri,
        longEdgePixels,
        longEdgePixels,
        "JPEG",
        Math.round(quality * 100),
        ROTATION_DEGREES,
        DEFAULT_OUTPUT_DIRECTORY,
        KEEP_EXIF,
        { mode: "contain", onlyScaleDown: true },
    );
    return path;
};

export const photos = {
    // The camera and the resizer write to cache directories, which the system may empty.
    ...createPhotoStore({ directory: `${DocumentDirectoryPath}/photos`, files, resizeImage }),
    // Android's Image sends `headers` only when the source is an array.
    getRemoteSource: async ({ url, headers }) => [{ uri: url, headers }],
};
