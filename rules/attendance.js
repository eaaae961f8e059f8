import { v5 as createUuidV5 } from "uuid";
import { z } from "zod";
import { buildTimestamp, getCaptureDate, getCaptureOffset, getCaptureTime } from "./dates.js";
import {
    accuracyField,
    addFieldError,
    booleanField,
    createRequiredText,
    dateField,
    defaultToNull,
    idField,
    latitudeField,
    longitudeField,
    photoKeyField,
    timestampField,
} from "./fields.js";
import { hasPosition } from "./geo.js";
import { MAX_FIX_ACCURACY_METERS, MAX_TEXT_LENGTH } from "./limits.js";

const AUTO_CLOSE_TIME = "23:59";
const REQUIRED_CHECK_OUT_FIELDS = ["checkOutAt", "checkOutLat", "checkOutLng", "checkOutPhotoKey"];

export const DAY_STATUS_LABELS = { open: "Open", closed: "Closed", autoClosed: "Auto-closed" };
export const OPEN_DAY_REQUIRED_MESSAGE = "Start your day first";

/** Phone and server derive the same id, so one user cannot have two days for one date. */
export const getAttendanceDayId = (userId, date) => createUuidV5(date, userId);

const getAutoCloseTimeMs = checkInAt =>
    Date.parse(
        buildTimestamp(getCaptureDate(checkInAt), AUTO_CLOSE_TIME, getCaptureOffset(checkInAt)),
    );

const hasTimelyCheckOut = ({ checkInAt, checkOutAt }) =>
    Boolean(checkOutAt) && Date.parse(checkOutAt) < getAutoCloseTimeMs(checkInAt);

/** Returns "open", "closed" or "autoClosed" for `day` at the Date `now`. */
export const getDayStatus = (day, now) => {
    if (hasTimelyCheckOut(day)) {
        return "closed";
    }
    return now.getTime() >= getAutoCloseTimeMs(day.checkInAt) || day.checkOutAt
        ? "autoClosed"
        : "open";
};

export const isDayOpen = (day, now) => Boolean(day) && getDayStatus(day, now) === "open";

/** Seconds are dropped from both ends, so the result equals the difference of the shown times. */
export const getMinutesWorked = day => {
    if (!hasTimelyCheckOut(day)) {
        return null;
    }
    const toEpochMinutes = timestamp => Math.floor(Date.parse(timestamp) / 60_000);
    return Math.max(0, toEpochMinutes(day.checkOutAt) - toEpochMinutes(day.checkInAt));
};

/** Returns `capturedTimes`, a `{checkInAt, checkOutAt}`, after applying `corrections` in order. */
export const applyCorrections = (capturedTimes, corrections) =>
    corrections.reduce(
        (times, correction) => ({
            checkInAt: correction.checkInAt ?? times.checkInAt,
            checkOutAt: correction.checkOutAt ?? times.checkOutAt,
        }),
        capturedTimes,
    );

/** Returns the flag codes that follow from `checkInAt` and `checkOutAt` of `day`. */
export const getDayTimeFlags = day => {
    if (!day.checkInAt || !day.checkOutAt) {
        return [];
    }
    if (Date.parse(day.checkOutAt) < Date.parse(day.checkInAt)) {
        return ["checkOutBeforeCheckIn"];
    }
    return hasTimelyCheckOut(day) ? [] : ["lateCheckOut"];
};

const fixAccuracyField = accuracyField.max(
    MAX_FIX_ACCURACY_METERS,
    `The location must be accurate to ${MAX_FIX_ACCURACY_METERS} m or better.`,
);

const checkAttendanceDay = (day, context) => {
    if (day.date !== getCaptureDate(day.checkInAt)) {
        addFieldError(context, ["date"], "The date must be the date of the check-in.");
    }
    if (!hasPosition({ lat: day.checkInLat, lng: day.checkInLng })) {
        addFieldError(context, ["checkInLat"], "The check-in needs a GPS position.");
    }
    if (REQUIRED_CHECK_OUT_FIELDS.every(field => day[field] === null)) {
        return;
    }
    for (const field of REQUIRED_CHECK_OUT_FIELDS.filter(name => day[name] === null)) {
        addFieldError(context, [field], "A check-out needs its time, position and photo.");
    }
    if (!hasPosition({ lat: day.checkOutLat, lng: day.checkOutLng })) {
        addFieldError(context, ["checkOutLat"], "The check-out needs a GPS position.");
    }
};

export const attendanceDaySchema = z
    .object({
        id: idField,
        date: dateField,
        checkInAt: timestampField,
        checkInLat: latitudeField,
        checkInLng: longitudeField,
        checkInAccuracy: fixAccuracyField,
        checkInMocked: booleanField.default(false),
        checkInPhotoKey: photoKeyField,
        checkOutAt: defaultToNull(timestampField),
        checkOutLat: defaultToNull(latitudeField),
        checkOutLng: defaultToNull(longitudeField),
        checkOutAccuracy: defaultToNull(fixAccuracyField),
        checkOutMocked: booleanField.nullish().transform(Boolean),
        checkOutPhotoKey: defaultToNull(photoKeyField),
    })
    .superRefine(checkAttendanceDay);

const checkCorrection = (correction, context) => {
    const { date, checkInAt, checkOutAt } = correction;
    if (!checkInAt && !checkOutAt) {
        addFieldError(context, ["checkOutAt"], "Enter a start time, an end time or both.");
    }
    for (const field of ["checkInAt", "checkOutAt"].filter(name => correction[name])) {
        if (getCaptureDate(correction[field]) !== date) {
            addFieldError(context, [field], "The time must be on the day being corrected.");
        } else if (getCaptureTime(correction[field]) >= AUTO_CLOSE_TIME) {
            addFieldError(context, [field], `Enter a time before ${AUTO_CLOSE_TIME}.`);
        }
    }
    if (checkInAt && checkOutAt && Date.parse(checkOutAt) < Date.parse(checkInAt)) {
        addFieldError(context, ["checkOutAt"], "The end cannot be before the start.");
    }
};

export const correctionFieldsSchema = z.object({
    id: idField,
    userId: idField,
    date: dateField,
    checkInAt: defaultToNull(timestampField),
    checkOutAt: defaultToNull(timestampField),
    reason: createRequiredText("Say why the day is being corrected.", MAX_TEXT_LENGTH),
});

export const attendanceCorrectionSchema = correctionFieldsSchema.superRefine(checkCorrection);
