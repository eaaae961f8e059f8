// Derives the API's day from its stored captures and corrections.
import {
    applyCorrections,
    getDayStatus,
    getDayTimeFlags,
    getMinutesWorked,
} from "../../rules/attendance.js";
import {
    dropSupersededCaptures,
    isMisdatedCheckIn,
    selectConflicts,
    selectCountedCaptures,
} from "./countedCaptures.js";

/** Returns `{checkInAt, checkOutAt}` of the counted captures, with `corrections` applied. */
export const getEffectiveTimes = ({ captures, corrections }) => {
    const { checkIn, checkOut } = selectCountedCaptures(captures);
    const capturedTimes = { checkInAt: checkIn?.at ?? null, checkOutAt: checkOut?.at ?? null };
    return applyCorrections(capturedTimes, corrections);
};

const isReceivedAfterCorrection = (capture, corrections) => {
    const correction = corrections.findLast(item => item[`${capture.type}At`] !== null);
    return correction !== undefined && capture.receivedAt > correction.correctedAt;
};

const listDayFlags = ({ captures, corrections, pendingPhotoKeys, lastVisitMs }, effectiveTimes) => {
    const { checkOutAt } = effectiveTimes;
    const countedCaptures = Object.values(selectCountedCaptures(captures)).filter(Boolean);
    const conflictTypes = selectConflicts(dropSupersededCaptures(captures)).map(
        capture => capture.type,
    );
    return [
        captures.some(capture => capture.mocked) && "mockedLocation",
        captures.some(capture => capture.clockSkewed) && "clockSkew",
        captures.some(capture => isMisdatedCheckIn(capture, captures)) && "misdatedCheckIn",
        pendingPhotoKeys.length > 0 && "photosPending",
        conflictTypes.includes("checkIn") && "conflictingCheckIn",
        conflictTypes.includes("checkOut") && "conflictingCheckOut",
        countedCaptures.some(capture => isReceivedAfterCorrection(capture, corrections)) &&
            "captureAfterCorrection",
        checkOutAt !== null && lastVisitMs > Date.parse(checkOutAt) && "visitAfterCheckOut",
        ...getDayTimeFlags(effectiveTimes),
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
    const { checkIn = NO_CAPTURE, checkOut = NO_CAPTURE } = selectCountedCaptures(day.captures);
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
        misdated: isMisdatedCheckIn(checkIn, day.captures),
        corrections: day.corrections,
        effectiveCheckInAt: effectiveTimes.checkInAt,
        effectiveCheckOutAt: effectiveTimes.checkOutAt,
        status: getDayStatus(effectiveTimes, now),
        minutesWorked: getMinutesWorked(effectiveTimes),
        visitCount: day.auditCount + day.missedVisitCount,
        missedVisitCount: day.missedVisitCount,
        receivedAt: day.receivedAt,
        flags: listDayFlags(day, effectiveTimes),
    };
};
