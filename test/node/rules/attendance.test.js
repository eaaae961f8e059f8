import assert from "node:assert/strict";
import { test } from "node:test";
import { getDayStatus, getDayTimeFlags, getMinutesWorked } from "../../../rules/attendance.js";

const toTimestamp = time => `2027-03-31T${time}+06:00`;
const buildDay = checkOutTime => ({
    checkInAt: toTimestamp("09:00:50"),
    checkOutAt: checkOutTime ? toTimestamp(checkOutTime) : null,
});

test("an open day auto-closes at 23:59 at the offset of its check-in", () => {
    const statuses = ["23:58:59", "23:59:00"].map(time =>
        getDayStatus(buildDay(), new Date(toTimestamp(time))),
    );
    assert.deepEqual(statuses, ["open", "autoClosed"]);
});

test("minutes worked equal the difference of the displayed times", () => {
    assert.equal(getMinutesWorked(buildDay("17:00:10")), 480);
});

test("minutes worked account for a daylight saving change", () => {
    const day = { checkInAt: "2027-03-28T01:00:00+01:00", checkOutAt: "2027-03-28T09:00:00+02:00" };
    assert.equal(getMinutesWorked(day), 420);
});

test("a check-out at 23:59 is flagged and counts no minutes", () => {
    const day = buildDay("23:59:00");
    assert.deepEqual([getMinutesWorked(day), getDayTimeFlags(day)], [null, ["lateCheckOut"]]);
});

test("a check-out before the check-in is flagged and counts zero minutes", () => {
    const day = buildDay("08:00:00");
    assert.deepEqual([getMinutesWorked(day), getDayTimeFlags(day)], [0, ["checkOutBeforeCheckIn"]]);
});
