import { addDaysToDate, describeDate } from "../../../rules/dates.js";

const getMonthStart = date => `${date.slice(0, 8)}01`;

/** Returns the inclusive range of `dayCount` days that ends on `today`. */
export const getRecentRange = (today, dayCount) => ({
    from: addDaysToDate(today, 1 - dayCount),
    to: today,
});

export const getRangePresets = today => {
    const lastMonthEnd = addDaysToDate(getMonthStart(today), -1);
    return [
        { label: "Today", range: getRecentRange(today, 1) },
        { label: "Yesterday", range: getRecentRange(addDaysToDate(today, -1), 1) },
        { label: "Last 7 days", range: getRecentRange(today, 7) },
        { label: "Last 30 days", range: getRecentRange(today, 30) },
        { label: "This month", range: { from: getMonthStart(today), to: today } },
        { label: "Last month", range: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd } },
    ];
};

export const describeRange = ({ from, to }) => {
    if (from === to) {
        return describeDate(to);
    }
    const isSameYear = from.slice(0, 4) === to.slice(0, 4);
    return `${describeDate(from, isSameYear ? "d MMM" : undefined)} – ${describeDate(to)}`;
};
