import { hasUnsubmittedEdits, isAuditConflict } from "../queue/failedUploads.js";
import { findBlockingRecord, getUploadState } from "../queue/record.js";
import { createTimeComparator } from "../sorting.js";

export const countUploads = ({ records, drafts }) => {
    const states = records.map(getUploadState);
    return {
        pendingCount: states.filter(state => state === "queued").length,
        failedCount: states.filter(state => state === "failed").length,
        draftCount: drafts.length,
    };
};

const countBlockedVisits = (record, records) =>
    record.type === "attendance" && !record.serverRow
        ? records.filter(({ body }) => body.attendanceDayId === record.id).length
        : 0;

const toUploadItem = (record, records, { recordTaskId, photoTaskId, retries }) => {
    const taskIds = [record.revision, ...record.photos.map(photo => photo.key)];
    const [nextRetry = null] = taskIds
        .flatMap(taskId => retries[taskId] ?? [])
        .sort((first, second) => first.nextAttemptMs - second.nextAttemptMs);
    return {
        ...record,
        uploadState: getUploadState(record),
        photos: record.photos.map(photo => ({ ...photo, retry: retries[photo.key] ?? null })),
        isSending: taskIds.includes(recordTaskId) || taskIds.includes(photoTaskId),
        nextRetry,
        blockingType: findBlockingRecord(records, record)?.type ?? null,
        blockedVisitCount: countBlockedVisits(record, records),
        isConflict: isAuditConflict(record),
        isEdited: hasUnsubmittedEdits(record),
    };
};

/** Returns the records that are not wholly on the server, oldest first, with their queue state. */
export const listUploadItems = (records, queueState) =>
    records
        .filter(record => getUploadState(record) !== "submitted")
        .sort(createTimeComparator("capturedAt"))
        .map(record => toUploadItem(record, records, queueState));
