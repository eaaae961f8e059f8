import assert from "node:assert/strict";
import { test } from "node:test";
import {
    describeDistance,
    evaluateGeofence,
    getDistanceMeters,
    isUsableFix,
} from "../../../rules/geo.js";

const METERS_PER_DEGREE = 111_195;
const OUTLET = { lat: 23.78, lng: 90.41 };
const now = new Date("2027-03-31T04:00:00Z");
const FIX = { ...OUTLET, accuracy: 100, timestamp: now.getTime() };

const moveNorth = meters => ({ ...OUTLET, lat: OUTLET.lat + meters / METERS_PER_DEGREE });

test("distance takes the short way across the antimeridian", () => {
    assert.equal(
        Math.round(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })),
        METERS_PER_DEGREE,
    );
});

test("distance is shown in metres below 1 km and in kilometres above", () => {
    assert.deepEqual([400, 999.6, 2340, null].map(describeDistance), [
        "400 m",
        "1.0 km",
        "2.3 km",
        "—",
    ]);
});

test("a fix is off-site only beyond 300 m", () => {
    assert.deepEqual(
        [300, 301].map(meters => evaluateGeofence(moveNorth(meters), OUTLET).offSite),
        [false, true],
    );
});

test("the geofence is undecided for an outlet without a position", () => {
    assert.deepEqual(evaluateGeofence(FIX, { lat: null, lng: null }), {
        distanceM: null,
        offSite: null,
    });
});

test("a current fix of 100 m accuracy is usable", () => {
    assert.equal(isUsableFix(FIX, { now }), true);
});

for (const override of [
    { accuracy: 101 },
    { accuracy: -1 },
    { lat: 0, lng: 0 },
    { timestamp: 0 },
]) {
    test(`a fix with ${JSON.stringify(override)} is not usable`, () => {
        assert.equal(isUsableFix({ ...FIX, ...override }, { now }), false);
    });
}

test("advancing timestamps make a fix usable on a phone with a wrong clock", () => {
    const previousPosition = { ...FIX, timestamp: FIX.timestamp - 1000 };
    assert.equal(isUsableFix(FIX, { now: new Date(0), previousPosition }), true);
});
