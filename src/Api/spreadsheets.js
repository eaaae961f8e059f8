import { EXPORT_MIME_TYPES, getExportFileName } from "../../rules/exports.js";

// Covers the largest file on a slow mobile link.
const IMPORT_TIMEOUT_MS = 10 * 60_000;

export const postImport = (api, { kind, file, encoding, columns, dryRun }) => {
    const form = new FormData();
    form.append("encoding", encoding);
    form.append("columns", JSON.stringify(columns));
    form.append("dryRun", String(dryRun));
    form.append("file", file.uploadPart);
    return api.post(`/imports/${kind}`, form, { timeoutMs: IMPORT_TIMEOUT_MS });
};

/** Downloads an export and opens the system share sheet of `documents` with it. */
export const shareExport = async (api, documents, { kind, format, filters = {} }) => {
    const file = {
        fileName: getExportFileName(kind, format, filters),
        mimeType: EXPORT_MIME_TYPES[format],
    };
    try {
        await api.runAuthorized(`/exports/${kind}.${format}`, filters, request =>
            documents.shareDownload({ ...request, ...file }),
        );
    } catch (shareError) {
        // A native download error does not identify a lost connection; an API error does.
        await api.verifySession();
        throw shareError;
    }
};
