import path from "node:path/posix";
import sharp from "sharp";
import { hardware } from "./hardware.js";

export const AUTHORIZED_DOWNLOAD = {
    url: "https://field.example/exports/audits.csv",
    headers: { Authorization: "Bearer valid" },
};

/** Maps each path to a Buffer. */
export const fileContents = new Map();
const directories = new Set(["/caches", "/documents"]);

const readFile = filePath => {
    if (!fileContents.has(filePath)) {
        throw new Error(`ENOENT: no such file ${filePath}`);
    }
    return fileContents.get(filePath);
};

const assertDirectory = directory => {
    if (!directories.has(directory)) {
        throw new Error(`ENOENT: no such directory ${directory}`);
    }
};

const createFile = (filePath, content) => {
    assertDirectory(path.dirname(filePath));
    if (fileContents.has(filePath)) {
        throw new Error(`EEXIST: ${filePath} already exists`);
    }
    fileContents.set(filePath, content);
};

const listPaths = directory =>
    [...fileContents.keys()].filter(filePath => path.dirname(filePath) === directory);

const toPath = fileUri => decodeURIComponent(/^file:\/\/(\S+)$/.exec(fileUri)[1]);

export const readFileUri = fileUri => readFile(toPath(fileUri));

export const createTemporaryJpeg = content => {
    const filePath = `/caches/${crypto.randomUUID()}.jpg`;
    createFile(filePath, content);
    return filePath;
};

export const ReactNativeFs = {
    getConstants: () => ({ CachesDirectoryPath: "/caches", DocumentDirectoryPath: "/documents" }),
    exists: async filePath => fileContents.has(filePath) || directories.has(filePath),
    mkdir: async directory => directories.add(directory),
    stat: async filePath => ({ size: readFile(filePath).length }),
    read: async (filePath, length, offset) =>
        readFile(filePath).toString("base64", offset, offset + length),
    readDir: async directory => {
        assertDirectory(directory);
        return listPaths(directory).map(filePath => ({ name: path.basename(filePath) }));
    },
    moveFile: async (sourcePath, destinationPath) => {
        createFile(destinationPath, readFile(sourcePath));
        fileContents.delete(sourcePath);
    },
    unlink: async targetPath => {
        listPaths(targetPath).forEach(filePath => fileContents.delete(filePath));
        if (!fileContents.delete(targetPath) && !directories.delete(targetPath)) {
            throw new Error(`ENOENT: no such file or directory ${targetPath}`);
        }
    },
    downloadFile: async ({ toFile, headers }) => {
        if (headers.Authorization !== AUTHORIZED_DOWNLOAD.headers.Authorization) {
            return { statusCode: 401 };
        }
        createFile(toFile, Buffer.from("Date,Outlet"));
        return { statusCode: 200 };
    },
};

export const ImageResizer = {
    createResizedImage: jest.fn(
        async (uri, width, height, _format, quality, _mode, onlyScaleDown) => {
            const content = await sharp(readFileUri(uri))
                .resize(width, height, { fit: "inside", withoutEnlargement: onlyScaleDown })
                .jpeg({ quality })
                .toBuffer();
            return { path: createTemporaryJpeg(content) };
        },
    ),
};

export const RNDocumentPicker = {
    pick: async () => {
        if (!hardware.pickedDocument) {
            throw Object.assign(new Error("The picker was cancelled"), {
                code: "OPERATION_CANCELED",
            });
        }
        return [hardware.pickedDocument];
    },
    keepLocalCopy: async ({ files }) =>
        files.map(({ fileName }) => ({
            status: "success",
            localUri: `file:///caches/${fileName}`,
        })),
};

export const RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    // The library passes `url` on Android and `urls` on iOS.
    open: async ({ message, url, urls = [url], type }) => {
        hardware.activity.shares.push(
            message
                ? { text: message }
                : {
                      fileName: path.basename(toPath(urls[0])),
                      mimeType: type,
                      content: readFileUri(urls[0]),
                  },
        );
        // The user dismisses the sheet.
        return { success: false };
    },
};
