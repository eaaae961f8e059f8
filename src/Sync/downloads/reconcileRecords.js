// Compares the records that the server accepted with what it holds now. A server that was restored
// from a backup can lack some of them, and the phone's copy is then the only one.
import { getCaptureDate } from "../../../rules/dates.js";
import { getUploadState, requeueRecord } from "../queue/record.js";

// The queue starts on a record as soon as it is queued, so each type precedes those that need it.
const RECORD_TYPES = ["attendance", "audit", "missedVisit", "followUp"];

const hasCapture = (day, photoKey) =>
    day !== null &&
    [day.checkInPhotoKey, day.checkOutPhotoKey]
        .concat(day.conflicts.map(conflict => conflict.photoKey))
        .includes(photoKey);

const isInServerDay = ({ type, id, body }, day) => {
    if (type === "attendance") {
        const photoKeys = [body.checkInPhotoKey, body.checkOutPhotoKey].filter(Boolean);
        return photoKeys.every(photoKey => hasCapture(day, photoKey));
    }
    return day !== null && day.visits.some(visit => visit.id === id);
};

// A follow-up that someone reopened keeps its `doneDate`; a restored one has an earlier one or none.
const isCompletionMissing = ({ id, serverRow }, openFollowUps) =>
    serverRow.done &&
    openFollowUps.some(item => item.id === id && (item.doneDate ?? "") < serverRow.doneDate);

const listMissingRecords = (records, { getDay, openFollowUps }) => {
    const missingCaptures = records.filter(
        record => record.type !== "followUp" && !isInServerDay(record, getDay(record)),
    );
    const missingIds = new Set(missingCaptures.map(record => record.id));
    const missingChanges = records
        .filter(record => record.type === "followUp")
        .filter(record => missingIds.has(record.id) || isCompletionMissing(record, openFollowUps));
    return [...missingCaptures, ...missingChanges];
};

/** A null `serverRow` makes the records and photos that depend on `record` wait for it. */
const requeueMissingRecord = (record, day) => {
    const hasCheckIn = record.type === "attendance" && hasCapture(day, record.body.checkInPhotoKey);
    return { ...requeueRecord(record), serverRow: hasCheckIn ? day : null };
};

/** Returns the dates whose server days `reconcileRecords` needs for `records`. */
export const listRecordDates = records => [
    ...new Set(
        records
            .filter(record => record.type !== "followUp")
            .map(record => getCaptureDate(record.capturedAt)),
    ),
];

/**
 * Queues again each of `records` that the server lacks, and deletes those that it holds in full
 * unless their date is in `keptDates`. A record that has changed since it was listed is left alone.
 */
export const reconcileRecords = async (
    recordStore,
    { records, daysByDate, openFollowUps, keptDates },
) => {
    const getDay = record => daysByDate.get(getCaptureDate(record.capturedAt));
    const missingKeys = new Set(
        listMissingRecords(records, { getDay, openFollowUps }).map(record => record.key),
    );

    const reconcileRecord = record => {
        if (missingKeys.has(record.key)) {
            return requeueMissingRecord(record, getDay(record));
        }
        const isKept = keptDates.includes(getCaptureDate(record.capturedAt));
        return isKept || getUploadState(record) !== "submitted" ? record : null;
    };

    for (const type of RECORD_TYPES) {
        for (const { key, revision } of records.filter(record => record.type === type)) {
            await recordStore.updateRecord(key, current =>
                current?.revision === revision ? reconcileRecord(current) : current,
            );
        }
    }
};
