// A "date" is YYYY-MM-DD on the phone's calendar. A "timestamp" is ISO 8601 with the phone's
// offset, so its text already holds the date and time that the rep saw.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { parseISO } from "date-fns/parseISO";

export const toCaptureTimestamp = instant => format(instant, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

export const toLocalDate = instant => format(instant, "yyyy-MM-dd");

/** Returns local midnight of `date`; `new Date(date)` would return UTC midnight. */
export const parseLocalDate = date => parseISO(date);

export const getCaptureDate = timestamp => timestamp.slice(0, 10);

/** Returns the 24-hour HH:mm of `timestamp` at its own offset. */
export const getCaptureTime = timestamp => timestamp.slice(11, 16);

export const getCaptureOffset = timestamp =>
    timestamp.endsWith("Z") ? "+00:00" : timestamp.slice(-6);

export const buildTimestamp = (date, time, offset) => `${date}T${time}:00.000${offset}`;

/** Returns the timestamp of the Date `instant` at `offset`, such as "+06:00". */
export const toTimestampAtOffset = (instant, offset) => {
    const offsetMs = -Date.parse(buildTimestamp("1970-01-01", "00:00", offset));
    return new Date(instant.getTime() + offsetMs).toISOString().replace("Z", offset);
};

export const addDaysToDate = (date, dayCount) =>
    toLocalDate(addDays(parseLocalDate(date), dayCount));

export const countDaysBetween = (fromDate, toDate) =>
    differenceInCalendarDays(parseLocalDate(toDate), parseLocalDate(fromDate));

/** Returns 1 for Monday to 7 for Sunday. */
export const getIsoWeekday = date => getISODay(parseLocalDate(date));

/** Returns the inclusive `{from, to}` dates of `month` (1 to 12) in `year`. */
export const getMonthRange = (year, month) => {
    const firstDay = new Date(year, month - 1, 1);
    return { from: toLocalDate(firstDay), to: toLocalDate(lastDayOfMonth(firstDay)) };
};

/** Returns display text for `date`; `pattern` is a date-fns format string. */
export const describeDate = (date, pattern = "d MMM yyyy") => format(parseLocalDate(date), pattern);

export const describeTimestamp = timestamp =>
    `${describeDate(getCaptureDate(timestamp))}, ${getCaptureTime(timestamp)}`;

export const describeDuration = minuteCount =>
    `${Math.floor(minuteCount / 60)} h ${String(minuteCount % 60).padStart(2, "0")} min`;
