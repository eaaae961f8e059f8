// Derives the API's day from its stored captures and corrections.
import { getDayStatus, getDayTimeFlags, getMinutesWorked } from "../../rules/attendance.js";

const findFirstCapture = (captures, type) => captures.find(capture => capture.type === type);

export const selectConflicts = captures =>
    captures.filter(capture => capture !== findFirstCapture(captures, capture.type));

const getCapturedTimes = captures => ({
    checkInAt: findFirstCapture(captures, "checkIn")?.at ?? null,
    checkOutAt: findFirstCapture(captures, "checkOut")?.at ?? null,
});

/** Returns `{checkInAt, checkOutAt}` after applying `corrections` in order. */
export const getEffectiveTimes = ({ captures, corrections }) =>
    corrections.reduce(
        (times, correction) => ({
            checkInAt: correction.checkInAt ?? times.checkInAt,
            checkOutAt: correction.checkOutAt ?? times.checkOutAt,
        }),
        getCapturedTimes(captures),
    );

const listDayFlags = ({ captures, pendingPhotoKeys }) => {
    const conflictTypes = selectConflicts(captures).map(capture => capture.type);
    return [
        captures.some(capture => capture.mocked) && "mockedLocation",
        captures.some(capture => capture.clockSkewed) && "clockSkew",
        pendingPhotoKeys.length > 0 && "photosPending",
        conflictTypes.includes("checkIn") && "conflictingCheckIn",
        conflictTypes.includes("checkOut") && "conflictingCheckOut",
        ...getDayTimeFlags(getCapturedTimes(captures)),
    ].filter(Boolean);
};

const NO_CAPTURE = {
    at: null,
    lat: null,
    lng: null,
    accuracy: null,
    mocked: false,
    photoKey: null,
    address: null,
};

export const toDayItem = (day, now) => {
    const checkIn = findFirstCapture(day.captures, "checkIn") ?? NO_CAPTURE;
    const checkOut = findFirstCapture(day.captures, "checkOut") ?? NO_CAPTURE;
    const effectiveTimes = getEffectiveTimes(day);
    const isUploaded = key => (key === null ? null : !day.pendingPhotoKeys.includes(key));
    return {
        id: day.id,
        userId: day.userId,
        userName: day.userName,
        userEmail: day.userEmail,
        date: day.date,
        checkInAt: checkIn.at,
        checkInLat: checkIn.lat,
        checkInLng: checkIn.lng,
        checkInAccuracy: checkIn.accuracy,
        checkInMocked: Boolean(checkIn.mocked),
        checkInPhotoKey: checkIn.photoKey,
        checkInPhotoUploaded: isUploaded(checkIn.photoKey),
        checkInAddress: checkIn.address,
        checkOutAt: checkOut.at,
        checkOutLat: checkOut.lat,
        checkOutLng: checkOut.lng,
        checkOutAccuracy: checkOut.accuracy,
        checkOutMocked: Boolean(checkOut.mocked),
        checkOutPhotoKey: checkOut.photoKey,
        checkOutPhotoUploaded: isUploaded(checkOut.photoKey),
        checkOutAddress: checkOut.address,
        corrections: day.corrections,
        effectiveCheckInAt: effectiveTimes.checkInAt,
        effectiveCheckOutAt: effectiveTimes.checkOutAt,
        status: getDayStatus(effectiveTimes, now),
        minutesWorked: getMinutesWorked(effectiveTimes),
        visitCount: day.auditCount + day.missedVisitCount,
        missedVisitCount: day.missedVisitCount,
        receivedAt: day.receivedAt,
        flags: listDayFlags(day),
    };
};
