import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { summarizeDays } from "../../../rules/attendanceTotals.js";
import { postDay, postJson, startTerritoryFixture } from "../../support/recordFixture.js";
import { buildAttendanceDay, buildCheckOut } from "../../support/records.js";

const DATE = "2027-03-20";
const toTimestamp = (time, date = DATE) => `${date}T${time}:00.000+06:00`;

const postCorrection = ({ supervisor, rep }, fields) =>
    supervisor.post("/attendance/corrections", {
        id: randomUUID(),
        userId: rep.user.id,
        date: DATE,
        reason: "Flat battery",
        ...fields,
    });

/** Corrects the end to 17:00, then uploads a check-out at 20:00. Resolves with the day. */
const uploadCheckOutAfterCorrection = async fixture => {
    const { server, rep } = fixture;
    const day = buildAttendanceDay(rep.user, { date: DATE });
    await postJson(rep, "/attendance", day);
    await postCorrection(fixture, { checkOutAt: toTimestamp("17:00") });
    server.clock.advance(60_000);
    return postJson(rep, "/attendance", {
        ...day,
        ...buildCheckOut(rep.user, day, toTimestamp("20:00")),
    });
};

test("a check-out that arrives after its correction flags the day", async t => {
    const day = await uploadCheckOutAfterCorrection(await startTerritoryFixture(t));

    assert.deepEqual(
        [day.minutesWorked, day.flags],
        [480, ["photosPending", "captureAfterCorrection"]],
    );
});

test("a new correction clears captureAfterCorrection", async t => {
    const fixture = await startTerritoryFixture(t);
    await uploadCheckOutAfterCorrection(fixture);

    const { body } = await postCorrection(fixture, { checkOutAt: toTimestamp("20:00") });

    assert.deepEqual([body.minutesWorked, body.flags], [660, ["photosPending"]]);
});

test("a check-out before the corrected start flags the day", async t => {
    const fixture = await startTerritoryFixture(t);
    await postCorrection(fixture, { checkInAt: toTimestamp("14:00") });

    const day = await postDay(fixture.rep, { date: DATE, checkOutAt: toTimestamp("13:00") });

    assert.ok(day.flags.includes("checkOutBeforeCheckIn"));
});

test("a correction clears checkOutBeforeCheckIn", async t => {
    const fixture = await startTerritoryFixture(t);
    await postDay(fixture.rep, { date: DATE, checkOutAt: toTimestamp("08:00") });

    const { body } = await postCorrection(fixture, { checkOutAt: toTimestamp("17:00") });

    assert.deepEqual([body.minutesWorked, body.flags], [480, ["photosPending"]]);
});

test("a correction of a future date is rejected", async t => {
    const date = "2027-04-02";

    const { status, body } = await postCorrection(await startTerritoryFixture(t), {
        date,
        checkInAt: toTimestamp("09:00", date),
    });

    assert.deepEqual([status, Object.keys(body.fields)], [422, ["date"]]);
});

test("an added day that is corrected to 0 minutes is not counted in the totals", async t => {
    const fixture = await startTerritoryFixture(t);
    await postCorrection(fixture, {
        checkInAt: toTimestamp("09:00"),
        checkOutAt: toTimestamp("17:00"),
    });

    const { body } = await postCorrection(fixture, { checkOutAt: toTimestamp("09:00") });

    const { dayCount, closedDayCount } = summarizeDays([body]);
    assert.deepEqual({ dayCount, closedDayCount }, { dayCount: 0, closedDayCount: 0 });
});

test("a correction is stored at the offset of its day", async t => {
    const fixture = await startTerritoryFixture(t);
    await postDay(fixture.rep, {
        checkInAt: `${DATE}T09:00:00.000-08:00`,
        checkOutAt: `${DATE}T18:00:00.000-08:00`,
    });

    const { body } = await postCorrection(fixture, {
        checkInAt: "2027-03-20T16:00:00Z",
        checkOutAt: "2027-03-21T01:00:00Z",
    });

    assert.deepEqual(
        [body.effectiveCheckInAt, body.effectiveCheckOutAt, body.minutesWorked],
        [`${DATE}T08:00:00.000-08:00`, `${DATE}T17:00:00.000-08:00`, 540],
    );
});

test("a correction that falls on another date at its day's offset is rejected", async t => {
    const fixture = await startTerritoryFixture(t);
    await postDay(fixture.rep, { date: DATE });

    const { status, body } = await postCorrection(fixture, { checkInAt: `${DATE}T20:00:00Z` });

    assert.deepEqual([status, Object.keys(body.fields)], [422, ["checkInAt"]]);
});
