import { CachesDirectoryPath, downloadFile, mkdir } from "@dr.pogodin/react-native-fs";
import { errorCodes, keepLocalCopy, pick, types } from "@react-native-documents/picker";
import Share from "react-native-share";
import { DeviceError } from "./DeviceError.js";
import { files, toFileUri } from "./files.js";

// Mail and file apps often label a CSV file as plain text or as legacy Excel.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.plainText, types.xls];
const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;
const CONNECTION_TIMEOUT_MS = 20_000;
const READ_TIMEOUT_MS = 120_000;

const pickDocument = async () => {
    try {
        const [pickedDocument] = await pick({ type: SPREADSHEET_TYPES });
        return pickedDocument;
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
};

const pickSpreadsheet = async () => {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) {
        return null;
    }
    const name = pickedDocument.name ?? "spreadsheet";
    // An import uploads the file more than once, and access to the picked URI can expire.
    const [copy] = await keepLocalCopy({
        files: [{ uri: pickedDocument.uri, fileName: name }],
        destination: "cachesDirectory",
    });
    if (copy.status !== "success") {
        throw new Error(`Copying ${name} failed: ${copy.copyError}`);
    }
    const uploadPart = { uri: copy.localUri, name, type: "application/octet-stream" };
    return { name, size: pickedDocument.size, uploadPart };
};

const shareDownload = async ({ url, headers, fileName, mimeType }) => {
    // The receiving app reads a file after the share sheet closes, so it stays until the next one.
    await files.deleteFile(DOWNLOAD_DIRECTORY);
    await mkdir(DOWNLOAD_DIRECTORY);
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        cacheable: false,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        readTimeout: READ_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
        throw new DeviceError(`GET ${url} returned ${statusCode}`, { status: statusCode });
    }
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
};

const shareText = async text => {
    await Share.open({ message: text, failOnCancel: false });
};

export const documents = { pickSpreadsheet, shareDownload, shareText };
