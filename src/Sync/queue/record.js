// A record is one storage value:
//   key         its storage name, which never changes
//   type, id    "attendance", "audit", "missedVisit" or "followUp", and its id in the API
//   state       "draft", "queued", "failed" or "submitted"
//   revision    replaced whenever the record is queued, so a response settles only what was sent
//   body        the request body; serverRow is the server's latest response, or null
//   photos      [{key, state: "queued" | "uploaded" | "failed", error}]
//   error       {code, message, fields} while failed
//   draft       an audit's editable form and photo keys, until the server has accepted the audit
import { v4 as createUuid } from "uuid";

export const getRecordKey = (type, id) => `${type}/${id}`;

export const createRecord = (type, id, fields) => ({
    key: getRecordKey(type, id),
    type,
    id,
    state: "draft",
    revision: null,
    body: null,
    serverRow: null,
    photos: [],
    error: null,
    ...fields,
});

export const createQueuedPhoto = key => ({ key, state: "queued", error: null });

export const requeueRecord = record => ({
    ...record,
    state: "queued",
    revision: createUuid(),
    error: null,
});

/** Returns `record` queued with `body`. A photo that it already lists keeps its state. */
export const queueRecord = (record, body, photoKeys) => ({
    ...requeueRecord(record),
    body,
    photos: photoKeys.map(
        key => record.photos.find(photo => photo.key === key) ?? createQueuedPhoto(key),
    ),
});

const toStoredError = ({ code, message, fields }) => ({ code, message, fields });

export const markAccepted = (record, { sentRevision, serverRow }) =>
    record.revision === sentRevision
        ? { ...record, serverRow, state: "submitted", draft: undefined }
        : { ...record, serverRow };

export const markRejected = (record, { sentRevision, error }) =>
    record.revision === sentRevision
        ? { ...record, state: "failed", error: toStoredError(error) }
        : record;

/** Returns `record` with photo `key` failed when `error` is set, otherwise uploaded. */
export const markPhotoSettled = (record, { key, error }) => {
    const settledPhoto = error
        ? { key, state: "failed", error: toStoredError(error) }
        : { key, state: "uploaded", error: null };
    return {
        ...record,
        photos: record.photos.map(photo => (photo.key === key ? settledPhoto : photo)),
    };
};

export const findRecord = (records, type, id) =>
    records.find(record => record.type === type && record.id === id) ?? null;

export const countPhotos = (record, state) =>
    record.photos.filter(photo => photo.state === state).length;

/** Returns the state of `record` together with its photos: it is submitted only with all of them. */
export const getUploadState = record => {
    if (record.state !== "submitted") {
        return record.state;
    }
    return ["queued", "failed"].find(state => countPhotos(record, state) > 0) ?? "submitted";
};

/** Returns the record that must reach the server before `record` can, or null. */
export const findBlockingRecord = (records, record) => {
    const parent =
        record.type === "followUp"
            ? findRecord(records, "audit", record.id)
            : findRecord(records, "attendance", record.body.attendanceDayId);
    return parent && !parent.serverRow ? parent : null;
};
