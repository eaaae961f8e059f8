import { v5 as createUuidV5 } from "uuid";
import { z } from "zod";
import { attendanceCorrectionSchema, getMinutesWorked } from "../../../rules/attendance.js";
import {
    buildTimestamp,
    getCaptureOffset,
    parseLocalDate,
    toCaptureTimestamp,
} from "../../../rules/dates.js";
import { toAsciiDigits } from "../../../rules/numbers.js";

// Number pads have no colon, so "930" and "9.30" also mean 09:30.
const TYPED_TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/;

/** Returns `text` as HH:mm, or null when it is not a time. */
export const parseTypedTime = text => {
    const match = TYPED_TIME_PATTERN.exec(toAsciiDigits(text.trim()));
    return match && `${match[1].padStart(2, "0")}:${match[2] ?? "00"}`;
};

const typedTimeField = z
    .string()
    .refine(text => !text.trim() || parseTypedTime(text), "Enter a 24-hour time, such as 17:30.");

/**
 * Describes the day being corrected. `latestDay` is the person's latest day up to `date`, if any.
 * Times are typed as that person's phone shows them, so they take the offset of that day.
 */
export const createCorrectionTarget = ({ userId, date, latestDay }) => ({
    userId,
    date,
    day: latestDay?.date === date ? latestDay : null,
    offset: getCaptureOffset(
        latestDay?.effectiveCheckInAt ?? toCaptureTimestamp(parseLocalDate(date)),
    ),
});

const toTimestamp = (text, { date, offset }) => {
    const time = parseTypedTime(text);
    return time && buildTimestamp(date, time, offset);
};

/** Returns the minutes that the day would count with the typed `values`, or null. */
export const previewMinutesWorked = (values, target) => {
    const checkInAt = toTimestamp(values.checkInAt, target) ?? target.day?.effectiveCheckInAt;
    const checkOutAt = toTimestamp(values.checkOutAt, target) ?? target.day?.effectiveCheckOutAt;
    return checkInAt ? getMinutesWorked({ checkInAt, checkOutAt }) : null;
};

/** The id follows from `formId` and the content, so saving again after a lost reply adds nothing. */
export const createCorrectionFormSchema = (target, formId) =>
    z
        .object({ checkInAt: typedTimeField, checkOutAt: typedTimeField, reason: z.string() })
        .transform(values => {
            const correction = {
                userId: target.userId,
                date: target.date,
                checkInAt: toTimestamp(values.checkInAt, target),
                checkOutAt: toTimestamp(values.checkOutAt, target),
                reason: values.reason,
            };
            return { id: createUuidV5(JSON.stringify(correction), formId), ...correction };
        })
        .pipe(attendanceCorrectionSchema);
