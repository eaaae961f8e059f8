export const EMPTY_TOTALS = Object.freeze({
    dayCount: 0,
    closedDayCount: 0,
    openDayCount: 0,
    autoClosedDayCount: 0,
    correctedDayCount: 0,
    minutesWorked: 0,
    visitCount: 0,
});

// A supervisor withdraws a day that they added by correcting it to 0 minutes.
const isWithdrawnDay = day => day.checkInAt === null && day.minutesWorked === 0;

/** `day.status` follows corrections, so `autoClosedDayCount` is the days that still lack an end. */
export const addDayToTotals = (totals, day) => ({
    dayCount: totals.dayCount + Number(!isWithdrawnDay(day)),
    closedDayCount: totals.closedDayCount + Number(day.status === "closed" && !isWithdrawnDay(day)),
    openDayCount: totals.openDayCount + Number(day.status === "open"),
    autoClosedDayCount: totals.autoClosedDayCount + Number(day.status === "autoClosed"),
    correctedDayCount: totals.correctedDayCount + Number(day.corrections?.length > 0),
    minutesWorked: totals.minutesWorked + (day.minutesWorked ?? 0),
    visitCount: totals.visitCount + (day.visitCount ?? 0),
});

export const summarizeDays = days => days.reduce(addDayToTotals, EMPTY_TOTALS);
