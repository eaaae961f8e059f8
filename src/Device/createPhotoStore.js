import { PHOTO_LONG_EDGE_PIXELS, PHOTO_QUALITY } from "../../rules/limits.js";
import { DeviceError } from "./DeviceError.js";
import { isCompleteJpeg } from "./jpeg.js";

/**
 * Keeps captured photos in `directory` until they are uploaded. Callers hold file names, never
 * paths, because iOS moves the app's directories on every update.
 */
export const createPhotoStore = ({ directory, files, resizeImage }) => {
    const getPath = fileName => `${directory}/${fileName}`;

    const assertCompleteJpeg = async path => {
        const isComplete = await isCompleteJpeg({
            size: (await files.hasFile(path)) ? await files.getSize(path) : 0,
            readBytes: (offset, length) => files.readBytes(path, offset, length),
        });
        if (!isComplete) {
            throw new DeviceError(`${path} is not a complete JPEG`, { code: "damaged" });
        }
    };

    const storeResizedCopy = async (sourceUri, destinationPath) => {
        const resizedPath = await resizeImage(sourceUri, {
            longEdgePixels: PHOTO_LONG_EDGE_PIXELS,
            quality: PHOTO_QUALITY,
        });
        try {
            await assertCompleteJpeg(resizedPath);
            await files.moveFile(resizedPath, destinationPath);
        } finally {
            await files.deleteFile(resizedPath);
        }
    };

    const storePhoto = async (temporaryUri, fileName) => {
        try {
            // Decoders fill a truncated image with grey, so the resized copy would look complete.
            await assertCompleteJpeg(temporaryUri);
            await storeResizedCopy(temporaryUri, getPath(fileName));
        } finally {
            await files.deleteFile(temporaryUri);
        }
    };

    return {
        storePhoto,
        hasPhoto: fileName => files.hasFile(getPath(fileName)),
        deletePhoto: fileName => files.deleteFile(getPath(fileName)),
        listPhotos: () => files.listFileNames(directory),
        getPhotoUri: fileName => files.getUri(getPath(fileName)),
        getUploadPart: fileName =>
            files.getUploadPart(getPath(fileName), { name: fileName, type: "image/jpeg" }),
    };
};
