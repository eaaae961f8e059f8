import { ApiError } from "./ApiError.js";

const createPostSender = path => (api, record) => api.post(path, record.body);

const RECORD_SENDERS = {
    attendance: createPostSender("/attendance"),
    audit: createPostSender("/audits"),
    missedVisit: createPostSender("/missed-visits"),
    followUp: (api, { id, body }) => api.patch(`/followups/${id}`, body),
};

/** Resolves with the stored row, and only when the response names `record.id`. */
export const uploadRecord = async (api, record) => {
    const row = await RECORD_SENDERS[record.type](api, record);
    if (row?.id !== record.id) {
        throw new ApiError({ code: "unexpectedResponse" });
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
        throw new ApiError({ code: "unexpectedResponse" });
    }
};
