// What a user can do about a failed upload. Each action leaves any other record as it is.
import { v4 as createUuid } from "uuid";
import { getCheckInBody } from "../captures/attendance.js";
import { deleteReleasedPhotos } from "../storage/photoCleanup.js";
import { createQueuedPhoto, getRecordKey, requeueRecord } from "./record.js";

export const isAuditConflict = record =>
    record.type === "audit" && record.error?.code === "conflict";

/** Edits reach `body` only through the wizard's Submit, so resending `body` would drop them. */
export const hasUnsubmittedEdits = record => Boolean(record.draft?.isEdited);

const requeueFailures = record => {
    const photos = record.photos.map(photo =>
        photo.state === "failed" ? createQueuedPhoto(photo.key) : photo,
    );
    const canResend = record.state === "failed" && !hasUnsubmittedEdits(record);
    return { ...(canResend ? requeueRecord(record) : record), photos };
};

const removeFailures = record => {
    if (record.state !== "failed") {
        return { ...record, photos: record.photos.filter(photo => photo.state !== "failed") };
    }
    if (record.type === "attendance" && record.serverRow) {
        // Only the check-out was rejected: the check-in and its photo stay.
        const body = getCheckInBody(record.body);
        const photos = record.photos.filter(photo => photo.key === body.checkInPhotoKey);
        return { ...record, state: "submitted", error: null, body, photos };
    }
    return null;
};

// The id also occurs in photo keys, and those occur in the wizard's opaque form. Photo file names do
// not contain it. The storage key stays, so the change is a single write.
const replaceAuditId = (record, newId) => ({
    ...JSON.parse(JSON.stringify(record).replaceAll(record.id, newId)),
    key: record.key,
});

export const createFailedUploadActions = ({ recordStore, photos }) => {
    const removeFollowUpChange = auditId =>
        recordStore.updateRecord(getRecordKey("followUp", auditId), () => null);

    const retryUpload = key =>
        recordStore.updateRecord(key, record => record && requeueFailures(record));

    const discardUpload = async key => {
        const target = recordStore.listRecords().find(record => record.key === key);
        if (target?.type === "audit" && target.state === "failed") {
            await removeFollowUpChange(target.id);
        }
        const change = await recordStore.updateRecord(
            key,
            record => record && removeFailures(record),
        );
        await deleteReleasedPhotos(photos, change);
    };

    /** Queues an audit that was refused with 409 under a new id, beside the server's copy. */
    const resendAsNewAudit = key =>
        recordStore.updateRecord(key, record =>
            record && isAuditConflict(record) && !hasUnsubmittedEdits(record)
                ? requeueRecord(replaceAuditId(record, createUuid()))
                : record,
        );

    return { retryUpload, discardUpload, resendAsNewAudit };
};
