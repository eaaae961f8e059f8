import assert from "node:assert/strict";
import { test } from "node:test";
import {
    addDaysToDate,
    describeDuration,
    describeTimestamp,
    getIsoWeekday,
    getMonthRange,
    toCaptureTimestamp,
    toLocalDate,
} from "../../../rules/dates.js";

test("a capture timestamp preserves the instant", () => {
    const instant = new Date("2027-03-31T18:30:00.123Z");
    assert.equal(Date.parse(toCaptureTimestamp(instant)), instant.getTime());
});

test("a capture timestamp starts with the local date and time", () => {
    assert.match(
        toCaptureTimestamp(new Date(2027, 3, 1, 0, 30)),
        /^2027-04-01T00:30:00\.000[+-]\d\d:\d\d$/,
    );
});

test("the local date is the same at both ends of a day", () => {
    const instants = [new Date(2027, 3, 1, 0, 0), new Date(2027, 3, 1, 23, 59)];
    assert.deepEqual(instants.map(toLocalDate), ["2027-04-01", "2027-04-01"]);
});

test("a timestamp is described at its own offset", () => {
    assert.equal(describeTimestamp("2027-04-01T00:30:00.000+06:00"), "1 Apr 2027, 00:30");
});

test("adding days crosses a year boundary", () => {
    assert.equal(addDaysToDate("2027-12-31", 1), "2028-01-01");
});

test("February of a leap year ends on the 29th", () => {
    assert.deepEqual(getMonthRange(2028, 2), { from: "2028-02-01", to: "2028-02-29" });
});

test("Sunday is ISO weekday 7", () => {
    assert.equal(getIsoWeekday("2027-01-10"), 7);
});

test("a duration has two-digit minutes", () => {
    assert.equal(describeDuration(485), "8 h 05 min");
});
