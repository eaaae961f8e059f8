import { isSupervisor } from "../../rules/accounts.js";
import { selectPlannedOutlets } from "../../rules/plan.js";
import { toDayItem } from "../queries/attendanceDayItems.js";
import { iterateStoredDays } from "../queries/attendanceReads.js";
import {
    getVisitTotals,
    listAssignedOutlets,
    listDueFollowUps,
    listLastVisitFixes,
} from "../queries/team.js";
import { listAllUsers } from "../queries/users.js";

const NOT_STARTED = {
    status: "notStarted",
    dayId: null,
    checkInAt: null,
    checkOutAt: null,
    minutesWorked: null,
    auditCount: 0,
    missedVisitCount: 0,
    lastSeen: null,
    flags: [],
};

const NO_VISITS = { outletPks: [], flags: [] };

const toLastSeenItem = ({ type, at, lat, lng, address }) => ({
    type,
    at,
    lat,
    lng,
    locationName: address,
});

const findLastSeen = (database, day) =>
    [...listLastVisitFixes(database, day.pk), ...day.captures.map(toLastSeenItem)]
        .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
        .at(-1) ?? null;

const summarizeDay = (database, { day, visits, now }) => {
    const item = toDayItem(day, now);
    return {
        status: item.status,
        dayId: item.id,
        checkInAt: item.effectiveCheckInAt,
        checkOutAt: item.effectiveCheckOutAt,
        minutesWorked: item.minutesWorked,
        auditCount: day.auditCount,
        missedVisitCount: day.missedVisitCount,
        lastSeen: findLastSeen(database, day),
        flags: [...new Set([...item.flags, ...visits.flags])],
    };
};

const countPlanProgress = ({ outlets, followUpsByOutlet, visits, date }) => {
    const followUps = outlets
        .map(outlet => followUpsByOutlet.get(outlet.id))
        .filter(Boolean)
        .flat();
    const visitedPks = new Set(visits.outletPks);
    const plannedOutlets = selectPlannedOutlets({
        outlets,
        followUps,
        date,
        visitedOutletIds: visitedPks,
    });
    return {
        plannedCount: plannedOutlets.length,
        plannedVisitedCount: plannedOutlets.filter(outlet => visitedPks.has(outlet.id)).length,
        visitedCount: visitedPks.size,
    };
};

const groupByOutlet = followUps => {
    const followUpsByOutlet = new Map(followUps.map(followUp => [followUp.outletId, []]));
    for (const followUp of followUps) {
        followUpsByOutlet.get(followUp.outletId).push(followUp);
    }
    return followUpsByOutlet;
};

/** Returns one item for each active rep, and for anyone else who has a day on `date`. */
export const listTeamMembers = (database, caller, { date, now }) => {
    const { orgPk } = caller;
    const days = [...iterateStoredDays(database, caller, { from: date, to: date })];
    const daysByUserId = new Map(days.map(day => [day.userId, day]));
    const followUpsByOutlet = groupByOutlet(listDueFollowUps(database, { orgPk, date }));
    const isListed = user => daysByUserId.has(user.id) || (user.active && !isSupervisor(user));

    const toMemberItem = user => {
        const day = daysByUserId.get(user.id);
        const visits = day
            ? getVisitTotals(database, { dayPk: day.pk, userPk: user.pk })
            : NO_VISITS;
        const outlets = listAssignedOutlets(database, { userPk: user.pk, date });
        return {
            userId: user.id,
            name: user.name,
            role: user.role,
            invited: Boolean(user.invited),
            lastContactAt: user.lastContactAt,
            ...(day ? summarizeDay(database, { day, visits, now }) : NOT_STARTED),
            ...countPlanProgress({ outlets, followUpsByOutlet, visits, date }),
        };
    };

    const members = listAllUsers(database, orgPk).filter(isListed);
    // One read transaction takes the file lock once, instead of once for each small query.
    return database.transaction(() => members.map(toMemberItem))();
};
