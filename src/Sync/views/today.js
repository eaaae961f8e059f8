import { getAttendanceDayId } from "../../../rules/attendance.js";
import { isMisdatedRecord, pickCaptureFields } from "../captures/attendance.js";
import { findRecord } from "../queue/record.js";
import { createTimeComparator } from "../sorting.js";

/**
 * Returns the day of `userId` on `date` from the local `records` and the server's copy, or null
 * before a check-in. The server's captures win, since the first to arrive counts. Corrections are
 * passed through and decide nothing, so they never block a capture. With `ignoresMisdated`, captures
 * that a wrong clock stored under `date` are left out, so that the real day can start.
 */
export const mergeDay = ({ records, serverDay, userId, date, ignoresMisdated }) => {
    const id = getAttendanceDayId(userId, date);
    const storedRecord = findRecord(records, "attendance", id);
    const record = ignoresMisdated && isMisdatedRecord(storedRecord) ? null : storedRecord;
    const validServerDay = ignoresMisdated && serverDay?.misdated ? null : serverDay;
    const sources = [validServerDay, record?.serverRow, record?.body].filter(day => day?.id === id);
    const checkInSource = sources.find(day => day.checkInAt);
    if (!checkInSource) {
        return null;
    }
    const captures = {
        ...pickCaptureFields(checkInSource, "checkIn"),
        ...pickCaptureFields(sources.find(day => day.checkOutAt) ?? checkInSource, "checkOut"),
    };
    return {
        id,
        date,
        ...captures,
        checkInAddress: checkInSource.checkInAddress ?? null,
        corrections: sources[0].corrections ?? [],
        uploadState: record?.state ?? "submitted",
    };
};

const toVisit = ({ id, type, state, body, outletName, capturedAt }) => ({
    id,
    type: type === "audit" ? "audit" : "missed",
    outletId: body.outletId,
    outletName,
    at: capturedAt,
    lat: body.lat,
    lng: body.lng,
    reason: body.reason ?? null,
    uploadState: state,
});

/** Returns the audits and missed visits of day `dayId` in time order, each id once. */
export const mergeVisits = ({ records, serverDay, dayId }) => {
    const serverVisits = serverDay?.id === dayId ? serverDay.visits : [];
    const visitsById = new Map(
        serverVisits.map(visit => [visit.id, { ...visit, uploadState: "submitted" }]),
    );
    for (const record of records.filter(({ body }) => body.attendanceDayId === dayId)) {
        visitsById.set(record.id, { ...visitsById.get(record.id), ...toVisit(record) });
    }
    return [...visitsById.values()].sort(createTimeComparator("at"));
};
