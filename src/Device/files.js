import { exists, mkdir, moveFile, read, readdir, stat, unlink } from "@dr.pogodin/react-native-fs";

export const toFileUri = path => `file://${path.split("/").map(encodeURIComponent).join("/")}`;

const deleteFile = async path => {
    if (await exists(path)) {
        await unlink(path);
    }
};

const replaceFile = async (sourcePath, destinationPath) => {
    await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf("/")));
    // iOS refuses to move onto an existing file.
    await deleteFile(destinationPath);
    await moveFile(sourcePath, destinationPath);
};

export const files = {
    hasFile: exists,
    getSize: async path => (await stat(path)).size,
    // The library's "ascii" is Latin-1, which keeps all eight bits of each byte.
    readBytes: (path, offset, length) => read(path, length, offset, "ascii"),
    moveFile: replaceFile,
    deleteFile,
    listFileNames: async directory => ((await exists(directory)) ? readdir(directory) : []),
    getUri: async path => toFileUri(path),
    getUploadPart: async (path, { name, type }) => ({ uri: toFileUri(path), name, type }),
};
