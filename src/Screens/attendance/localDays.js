import { getDayStatus, getDayTimeFlags, getMinutesWorked } from "../../../rules/attendance.js";
import { pickCaptureFields } from "../../Sync/captures/attendance.js";
import { mergeVisits } from "../../Sync/views/today.js";

const CAPTURE_TYPES = ["checkIn", "checkOut"];

const getEffectiveTimes = day => ({
    checkInAt: day.effectiveCheckInAt ?? day.checkInAt,
    checkOutAt: day.effectiveCheckOutAt ?? day.checkOutAt ?? null,
});

/** The server's copy of `day` may predate the upload of the photos of `record`. */
const applyUploadedPhotos = (day, record) => {
    const uploadedKeys = record.photos
        .filter(photo => photo.state === "uploaded")
        .map(photo => photo.key);
    const isUploaded = type =>
        uploadedKeys.includes(day[`${type}PhotoKey`]) || day[`${type}PhotoUploaded`];
    const hasPendingPhoto = CAPTURE_TYPES.some(type => isUploaded(type) === false);
    return {
        ...day,
        checkInPhotoUploaded: isUploaded("checkIn"),
        checkOutPhotoUploaded: isUploaded("checkOut"),
        flags: (day.flags ?? []).filter(flag => flag !== "photosPending" || hasPendingPhoto),
    };
};

/** Adds what the phone captured to the server's copy of the day, which may be missing or older. */
const mergeRecord = (serverDay, record, { records, user, now }) => {
    const knownDay = applyUploadedPhotos(serverDay ?? record.serverRow ?? {}, record);
    const unsentCaptures = CAPTURE_TYPES.filter(type => !knownDay[`${type}At`]).map(type =>
        pickCaptureFields(record.body, type),
    );
    const day = Object.assign(
        { id: record.id, date: record.body.date, userId: user.id, userName: user.name },
        knownDay,
        ...unsentCaptures,
    );
    const times = getEffectiveTimes(day);
    const localVisits = mergeVisits({ records, dayId: day.id });
    return {
        ...day,
        effectiveCheckInAt: times.checkInAt,
        effectiveCheckOutAt: times.checkOutAt,
        status: getDayStatus(times, now),
        minutesWorked: getMinutesWorked(times),
        corrections: day.corrections ?? [],
        flags: [...new Set([...day.flags, ...getDayTimeFlags(times)])],
        // Not a sum: a queued visit whose response was lost is in the server's count already.
        visitCount: Math.max(localVisits.length, day.visitCount ?? 0),
        uploadState: record.state,
    };
};

// A copy that was fetched while the day was open may be read after the day has closed itself.
const refreshStatus = (day, now) =>
    day.status === "open" ? { ...day, status: getDayStatus(getEffectiveTimes(day), now) } : day;

/**
 * Returns `serverDays` together with the phone's days whose body satisfies `isIncluded`, newest
 * first. `local` is `{records, user, now}`.
 */
export const mergeDays = (serverDays, local, isIncluded) => {
    const daysById = new Map(serverDays.map(day => [day.id, refreshStatus(day, local.now)]));
    for (const record of local.records) {
        if (record.type === "attendance" && isIncluded(record.body)) {
            daysById.set(record.id, mergeRecord(daysById.get(record.id), record, local));
        }
    }
    return [...daysById.values()]
        .map((day, index) => ({ day, index, time: Date.parse(day.date) }))
        .sort((first, second) => second.time - first.time || first.index - second.index)
        .map(({ day }) => day);
};

/** Returns day `dayId` with its visits, or undefined when neither side has it. */
export const mergeDayDetail = (serverDay, local, dayId) => {
    const [day] = mergeDays(serverDay ? [serverDay] : [], local, body => body.id === dayId);
    const visits = mergeVisits({ records: local.records, serverDay, dayId });
    return day && { conflicts: [], ...day, visits };
};
