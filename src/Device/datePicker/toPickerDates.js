import { clamp } from "date-fns/clamp";
import { maxTime, minTime } from "date-fns/constants";
import { endOfDay } from "date-fns/endOfDay";
import { parseLocalDate } from "../../../rules/dates.js";
import { clock } from "../clock.js";

/** Converts YYYY-MM-DD props to local Dates, with `value` (by default today) inside the range. */
export const toPickerDates = ({ value, minimumDate, maximumDate }) => {
    const initialDate = value ? parseLocalDate(value) : clock.getNow();
    const start = minimumDate ? parseLocalDate(minimumDate) : undefined;
    const end = maximumDate ? endOfDay(parseLocalDate(maximumDate)) : undefined;
    return {
        value: clamp(initialDate, { start: start ?? minTime, end: end ?? maxTime }),
        minimumDate: start,
        maximumDate: end,
    };
};
