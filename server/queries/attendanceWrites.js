import {
    applyCorrections,
    attendanceCorrectionSchema,
    getAttendanceDayId,
    getDayTimeFlags,
} from "../../rules/attendance.js";
import { getCaptureOffset, toTimestampAtOffset } from "../../rules/dates.js";
import { getStatement } from "../database/connection.js";
import { ApiError, createFieldError } from "../errors.js";
import { parseInput } from "../validation.js";
import { getEffectiveTimes } from "./attendanceDayItems.js";
import { listCaptures, listCorrections } from "./attendanceReads.js";
import { detectClockSkew } from "./clockSkew.js";
import { registerPhotoReference } from "./photos.js";
import { findUser } from "./users.js";

const MAX_CAPTURES_PER_TYPE = 20;
const CAPTURE_IDENTITY_FIELDS = ["at", "lat", "lng", "accuracy", "photoKey"];

const findOrInsertDay = (database, { id, orgPk, userPk, date, receivedAt }) => {
    const stored = getStatement(database, "SELECT pk FROM attendance_days WHERE id = ?").get(id);
    if (stored) {
        return { pk: stored.pk, id, created: false };
    }
    const { lastInsertRowid } = getStatement(
        database,
        "INSERT INTO attendance_days (id, org_pk, user_pk, date, received_at) VALUES (?, ?, ?, ?, ?)",
    ).run(id, orgPk, userPk, date, receivedAt.toISOString());
    return { pk: lastInsertRowid, id, created: true };
};

/** `type` is "checkIn" or "checkOut", which is also the prefix of its fields in `day`. */
const extractCapture = (day, type) => ({
    type,
    at: day[`${type}At`],
    lat: day[`${type}Lat`],
    lng: day[`${type}Lng`],
    accuracy: day[`${type}Accuracy`],
    mocked: Number(day[`${type}Mocked`]),
    photoKey: day[`${type}PhotoKey`],
    address: day[`${type}Address`],
});

const storeCapture = (database, storedDay, capture, upload) => {
    const { type } = capture;
    const earlierCaptures = listCaptures(database, storedDay.pk).filter(row => row.type === type);
    const isSame = row => CAPTURE_IDENTITY_FIELDS.every(field => row[field] === capture[field]);
    if (earlierCaptures.some(isSame)) {
        return;
    }
    if (earlierCaptures.length >= MAX_CAPTURES_PER_TYPE) {
        throw new ApiError("conflict", "This day was recorded too many times. The first counts.");
    }
    registerPhotoReference(database, upload.user, {
        type: "attendance",
        recordId: storedDay.id,
        key: capture.photoKey,
        field: `${type}PhotoKey`,
    });
    getStatement(
        database,
        `INSERT INTO attendance_captures (day_pk, type, captured_at, lat, lng, accuracy, mocked,
                                          photo_key, address, clock_skewed, received_at)
         VALUES (@dayPk, @type, @at, @lat, @lng, @accuracy, @mocked,
                 @photoKey, @address, @clockSkewed, @receivedAt)`,
    ).run({
        ...capture,
        dayPk: storedDay.pk,
        clockSkewed: Number(detectClockSkew([capture.at], upload)),
        receivedAt: upload.receivedAt.toISOString(),
    });
};

/** Adds the check-in and check-out of `day` that are not stored yet. Nothing is overwritten. */
export const storeAttendanceDay = (database, day, upload) => {
    const { user, receivedAt } = upload;
    if (day.id !== getAttendanceDayId(user.id, day.date)) {
        throw createFieldError("id", "This day does not belong to your account and its date.");
    }
    const storedDay = findOrInsertDay(database, {
        id: day.id,
        orgPk: user.orgPk,
        userPk: user.pk,
        date: day.date,
        receivedAt,
    });
    storeCapture(database, storedDay, extractCapture(day, "checkIn"), upload);
    if (day.checkOutAt) {
        storeCapture(database, storedDay, extractCapture(day, "checkOut"), upload);
    }
    return { created: storedDay.created };
};

/** Returns `correction` at the offset of the day's start, which sets its date and its 23:59. */
const convertToDayOffset = (correction, dayTimes) => {
    const startAt = dayTimes.checkInAt ?? correction.checkInAt;
    if (!startAt) {
        return correction;
    }
    const offset = getCaptureOffset(startAt);
    const convertTime = timestamp =>
        timestamp && getCaptureOffset(timestamp) !== offset
            ? toTimestampAtOffset(new Date(timestamp), offset)
            : timestamp;
    return {
        ...correction,
        checkInAt: convertTime(correction.checkInAt),
        checkOutAt: convertTime(correction.checkOutAt),
    };
};

const checkCorrectedTimes = (correction, dayTimes) => {
    const times = applyCorrections(dayTimes, [correction]);
    if (!times.checkInAt) {
        throw createFieldError("checkInAt", "This day has no start yet. Enter a start time.");
    }
    const flags = getDayTimeFlags(times);
    if (flags.includes("checkOutBeforeCheckIn")) {
        const field = correction.checkOutAt ? "checkOutAt" : "checkInAt";
        throw createFieldError(field, "The end cannot be before the start.");
    }
    if (flags.includes("lateCheckOut") && correction.checkOutAt) {
        throw createFieldError("checkOutAt", "The end must be before 23:59 where the day began.");
    }
};

export const storeAttendanceCorrection = (database, input, { user, receivedAt }) => {
    const member = findUser(database, user.orgPk, input.userId);
    if (!member) {
        throw createFieldError("userId", "Choose a member of your organisation.");
    }
    const day = findOrInsertDay(database, {
        id: getAttendanceDayId(input.userId, input.date),
        orgPk: user.orgPk,
        userPk: member.pk,
        date: input.date,
        receivedAt,
    });
    const dayTimes = getEffectiveTimes({
        captures: listCaptures(database, day.pk),
        corrections: listCorrections(database, day.pk),
    });
    const correction = parseInput(attendanceCorrectionSchema, convertToDayOffset(input, dayTimes));
    const values = { ...correction, dayPk: day.pk };
    const stored = getStatement(
        database,
        `SELECT (day_pk, check_in_at, check_out_at, reason)
                IS (@dayPk, @checkInAt, @checkOutAt, @reason) AS isSame
         FROM attendance_corrections WHERE id = @id`,
    ).get(values);
    if (stored?.isSame) {
        return { created: false, dayId: day.id };
    }
    if (stored) {
        throw new ApiError("conflict", "This correction is already saved. Add another one.");
    }
    checkCorrectedTimes(correction, dayTimes);
    getStatement(
        database,
        `INSERT INTO attendance_corrections (id, day_pk, check_in_at, check_out_at, reason,
                                             corrected_by_pk, corrected_at)
         VALUES (@id, @dayPk, @checkInAt, @checkOutAt, @reason, @correctedByPk, @correctedAt)`,
    ).run({ ...values, correctedByPk: user.pk, correctedAt: receivedAt.toISOString() });
    return { created: true, dayId: day.id };
};
