import { del, get, keys, set } from "idb-keyval";
import { assertFreeSpace, openDatabase } from "./databases.js";

// Maps each path to an ArrayBuffer.
const database = openDatabase("files");

const readFile = async path => {
    const content = await get(path, database);
    if (!content) {
        throw new Error(`ENOENT: no such file ${path}`);
    }
    return content;
};

export const files = {
    readFile,
    writeFile: (path, content) => set(path, content, database),
    hasFile: async path => (await keys(database)).includes(path),
    getSize: async path => (await readFile(path)).byteLength,
    readBytes: async (path, offset, length) =>
        String.fromCharCode(...new Uint8Array(await readFile(path), offset, length)),
    moveFile: async (sourcePath, destinationPath) => {
        assertFreeSpace();
        await set(destinationPath, await readFile(sourcePath), database);
        await del(sourcePath, database);
    },
    deleteFile: path => del(path, database),
    listFileNames: async directory =>
        (await keys(database))
            .filter(path => path.startsWith(`${directory}/`))
            .map(path => path.slice(directory.length + 1)),
    // As on a phone, a missing file has a URI, and loading that URI fails.
    getUri: async path => URL.createObjectURL(new Blob([(await get(path, database)) ?? ""])),
    getUploadPart: async (path, { name, type }) => new File([await readFile(path)], name, { type }),
};
