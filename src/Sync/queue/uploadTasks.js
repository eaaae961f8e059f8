// A task is one request: a record's body or one of its photos. It resolves once the outcome is
// stored, and rejects when it has to be repeated.
import { getPhotoFileName } from "../../../rules/photos.js";
import { ApiError, isRejection } from "../../Api/ApiError.js";
import { uploadPhoto, uploadRecord } from "../../Api/uploads.js";
import { createTimeComparator } from "../sorting.js";
import { deleteReleasedPhotos } from "../storage/photoCleanup.js";
import { findBlockingRecord, markAccepted, markPhotoSettled, markRejected } from "./record.js";

const compareByCaptureTime = createTimeComparator("capturedAt");

/** Resolves with `{result}`, or with `{error}` when the server rejects the request permanently. */
const settleRequest = request =>
    request.then(
        result => ({ result }),
        error => (isRejection(error) ? { error } : Promise.reject(error)),
    );

const sendRecord = async ({ api, recordStore }, record) => {
    const sentRevision = record.revision;
    const { result: serverRow, error } = await settleRequest(uploadRecord(api, record));
    const markSettled = error ? markRejected : markAccepted;
    await recordStore.updateRecord(
        record.key,
        current => current && markSettled(current, { sentRevision, serverRow, error }),
    );
};

const transferPhoto = async ({ api, photos }, key) => {
    const fileName = getPhotoFileName(key);
    // React Native reports a missing upload file as a network error, which would retry indefinitely.
    if (!(await photos.hasPhoto(fileName))) {
        const message = "The photo is no longer on this phone.";
        return { error: new ApiError({ code: "fileMissing", message }) };
    }
    return settleRequest(uploadPhoto(api, key, await photos.getUploadPart(fileName)));
};

const sendPhoto = async (dependencies, record, key) => {
    const { error } = await transferPhoto(dependencies, key);
    const change = await dependencies.recordStore.updateRecord(
        record.key,
        current => current && markPhotoSettled(current, { key, error }),
    );
    await deleteReleasedPhotos(dependencies.photos, change);
};

/** A record's task id is its revision, so new content starts with no backoff. */
export const listRecordTasks = records =>
    records
        .filter(record => record.state === "queued" && !findBlockingRecord(records, record))
        .sort(compareByCaptureTime)
        .map(record => ({
            id: record.revision,
            run: dependencies => sendRecord(dependencies, record),
        }));

/** Photos wait for their record, so a rejected audit still has its files when it is edited. */
export const listPhotoTasks = records =>
    records
        .filter(record => record.serverRow)
        .sort(compareByCaptureTime)
        .flatMap(record =>
            record.photos
                .filter(photo => photo.state === "queued")
                .map(({ key }) => ({
                    id: key,
                    run: dependencies => sendPhoto(dependencies, record, key),
                })),
        );
