// A plan order is `{key, outletIds}`. It is stored, so that stop numbers survive a relaunch and
// changes to the plan during the day.
import { orderStops } from "../../../rules/routeOrder.js";

const toIds = outlets => outlets.map(outlet => outlet.id);

/**
 * Returns `storedOrder` itself while it covers `plannedOutlets`. Newly planned outlets are appended
 * to it. A different `key` starts a new order from `origin`.
 */
export const updatePlanOrder = (storedOrder, { key, plannedOutlets, origin }) => {
    if (storedOrder?.key !== key) {
        return { key, outletIds: toIds(orderStops(plannedOutlets, origin)) };
    }
    const { outletIds } = storedOrder;
    const storedIds = new Set(outletIds);
    const addedOutlets = plannedOutlets.filter(outlet => !storedIds.has(outlet.id));
    if (addedOutlets.length === 0) {
        return storedOrder;
    }
    const lastOutlet = plannedOutlets.find(outlet => outlet.id === outletIds[outletIds.length - 1]);
    const addedIds = toIds(orderStops(addedOutlets, lastOutlet ?? origin));
    return { key, outletIds: outletIds.concat(addedIds) };
};

/**
 * Returns `[{id, number, outlet, visit}]` in the sequence of `order`. An outlet that has left
 * `plannedOutlets` stays only when it was visited, so that finished work is still counted.
 */
export const buildStops = ({ order, plannedOutlets, outletsById, visits }) => {
    const plannedIds = new Set(toIds(plannedOutlets));
    const visitsByOutletId = new Map(visits.map(visit => [visit.outletId, visit]));
    return order.outletIds
        .filter(id => plannedIds.has(id) || (visitsByOutletId.has(id) && outletsById.has(id)))
        .map((id, index) => ({
            id,
            number: index + 1,
            outlet: outletsById.get(id),
            visit: visitsByOutletId.get(id) ?? null,
        }));
};

const listVisitedStops = stops =>
    stops
        .filter(stop => stop.visit)
        .sort((first, second) => Date.parse(first.visit.at) - Date.parse(second.visit.at));

/** Returns the first unvisited stop after the latest visited one, then skipped ones, or null. */
export const findNextStop = stops => {
    const latestNumber = listVisitedStops(stops).pop()?.number ?? 0;
    const remainingStops = stops.filter(stop => !stop.visit);
    return remainingStops.find(stop => stop.number > latestNumber) ?? remainingStops[0] ?? null;
};

/** Returns the outlet ids of the visited stops in time order, then the others from `origin`. */
export const reorderRemainingStops = (stops, origin) => {
    const remainingOutlets = stops.filter(stop => !stop.visit).map(stop => stop.outlet);
    return toIds([...listVisitedStops(stops), ...orderStops(remainingOutlets, origin)]);
};
