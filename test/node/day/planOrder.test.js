import assert from "node:assert/strict";
import { test } from "node:test";
import {
    buildStops,
    findNextStop,
    reorderRemainingStops,
    updatePlanOrder,
} from "../../../src/Screens/plan/planOrder.js";

const WEST = { lat: 10, lng: 19.9 };
const EAST = { lat: 10, lng: 20.1 };
// Outlets a to d lie on one line from west to east.
const OUTLETS = ["a", "b", "c", "d"].map((id, index) => ({ id, lat: 10, lng: 20 + index / 100 }));
const ORDER = { key: "today", outletIds: ["a", "b", "c", "d"] };

const createStops = ({ visitedIds = [], plannedOutlets = OUTLETS, outlets = OUTLETS }) =>
    buildStops({
        order: ORDER,
        plannedOutlets,
        outletsById: new Map(outlets.map(outlet => [outlet.id, outlet])),
        visits: visitedIds.map((outletId, index) => ({
            outletId,
            at: `2027-04-14T10:0${index}:00.000+06:00`,
        })),
    });

const getIds = stops => stops.map(stop => stop.id);

test("a stored order is kept when the origin changes", () => {
    const order = updatePlanOrder(ORDER, { key: "today", plannedOutlets: OUTLETS, origin: EAST });
    assert.equal(order, ORDER);
});

test("a different key starts a new order", () => {
    const order = updatePlanOrder(ORDER, { key: "next", plannedOutlets: OUTLETS, origin: EAST });
    assert.deepEqual(order.outletIds, ["d", "c", "b", "a"]);
});

test("a newly planned outlet is appended", () => {
    const storedOrder = { key: "today", outletIds: ["b", "c", "d"] };
    const order = updatePlanOrder(storedOrder, {
        key: "today",
        plannedOutlets: OUTLETS,
        origin: WEST,
    });
    assert.deepEqual(order.outletIds, ["b", "c", "d", "a"]);
});

test("an outlet that leaves the plan remains a stop only if it was visited", () => {
    const stops = createStops({ plannedOutlets: OUTLETS.slice(2), visitedIds: ["a"] });
    assert.deepEqual(getIds(stops), ["a", "c", "d"]);
});

test("a visited outlet that is no longer stored is not a stop", () => {
    const outlets = OUTLETS.slice(1);
    const stops = createStops({ outlets, plannedOutlets: outlets, visitedIds: ["a"] });
    assert.deepEqual(getIds(stops), ["b", "c", "d"]);
});

test("the next stop follows the latest visit", () => {
    assert.equal(findNextStop(createStops({ visitedIds: ["d", "b"] })).id, "c");
});

test("a skipped stop is next after the last stop", () => {
    assert.equal(findNextStop(createStops({ visitedIds: ["a", "c", "d"] })).id, "b");
});

test("a finished plan has no next stop", () => {
    assert.equal(findNextStop(createStops({ visitedIds: ORDER.outletIds })), null);
});

test("reordering puts visited stops first and routes the others from the new origin", () => {
    const stops = createStops({ visitedIds: ["b"] });
    assert.deepEqual(reorderRemainingStops(stops, EAST), ["b", "d", "c", "a"]);
});
