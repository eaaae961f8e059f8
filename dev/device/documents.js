import { recordShare } from "./activity.js";
import { downloadBlob } from "./downloadBlob.js";

const pickFile = accept =>
    new Promise(resolve => {
        const input = Object.assign(document.createElement("input"), { type: "file", accept });
        input.addEventListener("change", () => resolve(input.files[0] ?? null));
        input.addEventListener("cancel", () => resolve(null));
        input.click();
    });

const pickSpreadsheet = async () => {
    const file = await pickFile(".csv,.tsv,.txt,.xlsx");
    return file && { name: file.name, size: file.size, uploadPart: file };
};

const shareDownload = async ({ url, headers, fileName, mimeType }) => {
    const objectUrl = URL.createObjectURL(await downloadBlob({ url, headers }));
    recordShare({ fileName, mimeType, objectUrl });
    Object.assign(document.createElement("a"), { href: objectUrl, download: fileName }).click();
};

export const documents = {
    pickSpreadsheet,
    shareDownload,
    shareText: async text => recordShare({ text }),
};
