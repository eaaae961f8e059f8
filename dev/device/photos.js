import { createPhotoStore } from "../../src/Device/createPhotoStore.js";
import { downloadBlob } from "./downloadBlob.js";
import { files } from "./files.js";
import { renderJpeg } from "./renderJpeg.js";

const resizeImage = async (path, { longEdgePixels, quality }) => {
    const bitmap = await createImageBitmap(new Blob([await files.readFile(path)]));
    const scale = Math.min(1, longEdgePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const jpeg = await renderJpeg({ width, height, quality }, context =>
        context.drawImage(bitmap, 0, 0, width, height),
    );
    const resizedPath = `/cache/${crypto.randomUUID()}.jpg`;
    await files.writeFile(resizedPath, jpeg);
    return resizedPath;
};

export const photos = {
    ...createPhotoStore({ directory: "/photos", files, resizeImage }),
    // An image element cannot send headers.
    getRemoteSource: async request => ({ uri: URL.createObjectURL(await downloadBlob(request)) }),
};
