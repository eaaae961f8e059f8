import { getIsoWeekday } from "./dates.js";

export const hasVisitSchedule = outlets => outlets.some(outlet => outlet.visitWeekdays.length > 0);

export const isFollowUpDue = (followUp, date) => !followUp.done && followUp.dueDate <= date;

/**
 * Returns the members of `outlets`, one rep's assigned outlets, that are planned on `date`: those
 * scheduled on its weekday and those with a follow-up due. Without any schedule, all are planned.
 */
export const selectPlannedOutlets = ({ outlets, followUps, date }) => {
    if (!hasVisitSchedule(outlets)) {
        return outlets;
    }
    const weekday = getIsoWeekday(date);
    const dueOutletIds = new Set(
        followUps.filter(followUp => isFollowUpDue(followUp, date)).map(({ outletId }) => outletId),
    );
    return outlets.filter(
        outlet => outlet.visitWeekdays.includes(weekday) || dueOutletIds.has(outlet.id),
    );
};
