import { useCallback, useMemo } from "react";
import { getAttendanceDayId, getDayStatus } from "../../rules/attendance.js";
import { mergeDay, mergeVisits } from "../Sync/views/today.js";
import { useClockValue, useNow, useToday } from "./clock.js";
import { useIsClockConfirmed, useUser } from "./session.js";
import { useRecordView, useWorkspace } from "./syncContext.js";

export { useNow, useToday };

const useTodayIdentity = () => {
    const userId = useUser().id;
    const date = useToday();
    return useMemo(
        () => ({ userId, date, dayId: getAttendanceDayId(userId, date) }),
        [userId, date],
    );
};

const useTodayView = mergeSources => {
    const identity = useTodayIdentity();
    const ignoresMisdated = useIsClockConfirmed();
    const deriveValue = useCallback(
        (records, { day }) =>
            mergeSources({ records, serverDay: day, ignoresMisdated, ...identity }),
        [mergeSources, ignoresMisdated, identity],
    );
    return useRecordView(deriveValue, useWorkspace().serverDay.store);
};

export const useTodayAttendance = () => {
    const { date, dayId } = useTodayIdentity();
    const day = useTodayView(mergeDay);
    const status = useClockValue(now => (day ? getDayStatus(day, now) : "none"));
    return { date, dayId, day, status, isOpen: status === "open", ...useWorkspace().attendance };
};

export const useTodayVisits = () => useTodayView(mergeVisits);

export const useSubmitMissedVisit = () => useWorkspace().visits.submitMissedVisit;

const listCompletedFollowUps = ({ serverDay, dayId }) =>
    (serverDay?.id === dayId && serverDay.completedFollowUps) || [];

/** Returns the follow-ups that the server has as completed today at the outlets visited today. */
export const useTodayCompletedFollowUps = () => useTodayView(listCompletedFollowUps);
