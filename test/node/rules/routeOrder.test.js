import assert from "node:assert/strict";
import { test } from "node:test";
import { createRandom } from "../../../dev/demo/random.js";
import { MAX_ROUTED_STOP_COUNT, orderStops, sortByDistance } from "../../../rules/routeOrder.js";
import { createRouteProblem, getMeanRouteSaving } from "../../support/routeStops.js";

const SEED = 7;
const NO_POSITION = { lat: null, lng: null };

const createProblems = (problemCount, stopCount, layout) => {
    const random = createRandom(SEED);
    return Array.from({ length: problemCount }, () =>
        createRouteProblem(random, stopCount, layout),
    );
};

const createStops = longitudes => longitudes.map(lng => ({ lat: 10, lng }));
const getLongitudes = stops => stops.map(stop => stop.lng);

for (const layout of ["uniform", "clustered"]) {
    test(`routes of 50 ${layout} stops average at least 10% shorter than nearest-first`, () => {
        const saving = getMeanRouteSaving(createProblems(60, 50, layout));
        assert.ok(saving >= 0.1, `mean saving is ${saving}`);
    });
}

test("no route is longer than nearest-first", () => {
    for (const problem of createProblems(100, 12)) {
        assert.ok(getMeanRouteSaving([problem]) >= -1e-9);
    }
});

test("a route contains each of 5,000 stops exactly once", () => {
    const [{ origin, stops }] = createProblems(1, 5000);
    const route = orderStops(stops, origin);
    const routedStops = new Set(route);
    assert.equal(route.length, stops.length);
    assert.ok(stops.every(stop => routedStops.has(stop)));
});

test("stops beyond the routing limit follow by distance", () => {
    const [{ origin, stops }] = createProblems(1, MAX_ROUTED_STOP_COUNT + 20);
    assert.deepEqual(
        orderStops(stops, origin).slice(MAX_ROUTED_STOP_COUNT),
        sortByDistance(stops, origin).slice(MAX_ROUTED_STOP_COUNT),
    );
});

test("a route visits a stop behind the origin before a longer run ahead", () => {
    const route = orderStops(createStops([20.01, 20.03, 20.07, 19.98]), { lat: 10, lng: 20 });
    assert.deepEqual(getLongitudes(route), [19.98, 20.01, 20.03, 20.07]);
});

test("without an origin a route runs from one end to the other", () => {
    const route = orderStops(createStops([20.02, 20.03, 20.01]), null);
    assert.equal(route[1].lng, 20.02);
});

test("a route crosses the antimeridian", () => {
    const route = orderStops(createStops([-179.98, 179.99, -179.99]), { lat: 10, lng: 179.98 });
    assert.deepEqual(getLongitudes(route), [179.99, -179.99, -179.98]);
});

test("stops without a position come last", () => {
    const route = orderStops([NO_POSITION, ...createStops([20.02, 20.01])], { lat: 10, lng: 20 });
    assert.deepEqual(getLongitudes(route), [20.01, 20.02, null]);
});

test("stops at one position are all kept", () => {
    assert.equal(new Set(orderStops(createStops(Array(20).fill(20)), null)).size, 20);
});

test("no stops give an empty route", () => {
    assert.deepEqual(orderStops([], null), []);
});

test("sortByDistance keeps the input order without an origin", () => {
    assert.deepEqual(getLongitudes(sortByDistance(createStops([3, 1, 2]), null)), [3, 1, 2]);
});
