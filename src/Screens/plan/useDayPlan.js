import { useEffect, useMemo } from "react";
import { hasPosition } from "../../../rules/geo.js";
import { hasVisitSchedule, selectPlannedOutlets } from "../../../rules/plan.js";
import { useFollowUps } from "../../stores/followUps.js";
import { useList } from "../../stores/lists.js";
import { useUser } from "../../stores/session.js";
import {
    useTodayAttendance,
    useTodayCompletedFollowUps,
    useTodayVisits,
} from "../../stores/today.js";
import { buildStops, findNextStop, reorderRemainingStops, updatePlanOrder } from "./planOrder.js";
import { useStoredPlanOrder } from "./useStoredPlanOrder.js";

const usePlannedOutlets = (date, visits) => {
    const user = useUser();
    const outlets = useList("outlets");
    const followUps = useFollowUps();
    const completedFollowUps = useTodayCompletedFollowUps();
    const assignedOutlets = useMemo(
        () => outlets.items.filter(outlet => outlet.assignedUserId === user.id),
        [outlets.items, user.id],
    );
    const plannedOutlets = useMemo(
        () =>
            selectPlannedOutlets({
                outlets: assignedOutlets,
                followUps: [...followUps.items, ...completedFollowUps],
                date,
                visitedOutletIds: new Set(visits.map(visit => visit.outletId)),
            }),
        [assignedOutlets, followUps.items, completedFollowUps, date, visits],
    );
    const isLoading = outlets.isLoading || followUps.isLoading;
    return { outlets, assignedOutlets, plannedOutlets, isLoading };
};

const useCheckInPosition = day => {
    const { checkInLat: lat, checkInLng: lng } = day ?? {};
    return useMemo(() => (hasPosition({ lat, lng }) ? { lat, lng } : null), [lat, lng]);
};

/** Returns today's stops in travel order. The order is fixed at check-in, from that position. */
export const useDayPlan = () => {
    const { date, day } = useTodayAttendance();
    const visits = useTodayVisits();
    const origin = useCheckInPosition(day);
    const { outlets, assignedOutlets, plannedOutlets, isLoading } = usePlannedOutlets(date, visits);
    const { storedOrder, isPending, saveOrder } = useStoredPlanOrder();
    const key = day?.checkInAt ?? date;
    const isReady = !isLoading && !isPending;

    const order = useMemo(
        () => (isReady ? updatePlanOrder(storedOrder, { key, plannedOutlets, origin }) : null),
        [isReady, storedOrder, key, plannedOutlets, origin],
    );

    useEffect(() => {
        if (order && order !== storedOrder) {
            saveOrder(order);
        }
    }, [order, storedOrder, saveOrder]);

    const stops = useMemo(
        () =>
            order ? buildStops({ order, plannedOutlets, outletsById: outlets.byId, visits }) : [],
        [order, plannedOutlets, outlets.byId, visits],
    );

    return {
        isLoading: !isReady,
        error: outlets.error,
        origin,
        stops,
        nextStop: findNextStop(stops),
        visitedCount: stops.filter(stop => stop.visit).length,
        assignedCount: assignedOutlets.length,
        hasSchedule: hasVisitSchedule(assignedOutlets),
        reorderFrom: position =>
            saveOrder({ key, outletIds: reorderRemainingStops(stops, position) }),
    };
};
