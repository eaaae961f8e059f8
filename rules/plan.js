import { getIsoWeekday } from "./dates.js";

export const hasVisitSchedule = outlets => outlets.some(outlet => outlet.visitWeekdays.length > 0);

export const isFollowUpDue = (followUp, date) => !followUp.done && followUp.dueDate <= date;

export const getDueOutletIds = (followUps, date) =>
    new Set(followUps.filter(item => isFollowUpDue(item, date)).map(item => item.outletId));

// Completing a follow-up during its visit must not take that visit out of the plan.
const isFollowUpPlanned = ({ outletId, dueDate, done, doneDate }, { date, visitedOutletIds }) => {
    const isOpenOnDate = !done || doneDate > date;
    const isCompletedByVisit = doneDate === date && visitedOutletIds.has(outletId);
    return dueDate <= date && (isOpenOnDate || isCompletedByVisit);
};

/**
 * Returns the members of `outlets`, one rep's assigned outlets, that are planned on `date`: those
 * scheduled on its weekday and those with a due follow-up that is open on `date`, or was completed
 * on it at one of the Set `visitedOutletIds`. Without any schedule, all are planned.
 */
export const selectPlannedOutlets = ({ outlets, followUps, date, visitedOutletIds }) => {
    if (!hasVisitSchedule(outlets)) {
        return outlets;
    }
    const weekday = getIsoWeekday(date);
    const dueOutletIds = new Set(
        followUps
            .filter(followUp => isFollowUpPlanned(followUp, { date, visitedOutletIds }))
            .map(({ outletId }) => outletId),
    );
    return outlets.filter(
        outlet => outlet.visitWeekdays.includes(weekday) || dueOutletIds.has(outlet.id),
    );
};
