import { ApiError } from "./ApiError.js";

const RECORD_TIMEOUT_MS = 60_000;

const createPostSender = path => (api, record, options) => api.post(path, record.body, options);

const RECORD_SENDERS = {
    attendance: createPostSender("/attendance"),
    audit: createPostSender("/audits"),
    missedVisit: createPostSender("/missed-visits"),
    followUp: (api, { id, body }, options) => api.patch(`/followups/${id}`, body, options),
};

/** Resolves with the stored row, and only when the response names `record.id`. */
export const uploadRecord = async (api, record) => {
    const row = await RECORD_SENDERS[record.type](api, record, { timeoutMs: RECORD_TIMEOUT_MS });
    if (row?.id !== record.id) {
        throw new ApiError({ code: "foreignReply" });
    }
    return row;
};

/** Resolves only when the response names `key` as uploaded. */
export const uploadPhoto = async (api, key, filePart) => {
    const form = new FormData();
    form.append("key", key);
    form.append("file", filePart);
    const receipt = await api.post("/media", form);
    if (receipt?.key !== key || receipt.uploaded !== true) {
        throw new ApiError({ code: "foreignReply" });
    }
};
