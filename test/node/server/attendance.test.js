import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { CLIENT_TIME_HEADER } from "../../../rules/protocol.js";
import { assertContains } from "../../support/assertContains.js";
import { assertApiError, assertInvalidField } from "../../support/httpClient.js";
import {
    getJson,
    listAllPages,
    listIds,
    postAudit,
    postDay,
    postJson,
    startTerritoryFixture,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";
import {
    buildAttendanceDay,
    buildCheckOut,
    buildDayTimestamp,
    buildMissedVisit,
    createPhotoKey,
} from "../../support/records.js";

const TWO_DAYS_LATER = "2027-04-02T09:00:00.000+06:00";

const postCheckOut = (rep, day, time) =>
    postJson(rep, "/attendance", {
        ...day,
        ...buildCheckOut(rep.user, day, buildDayTimestamp(day, time)),
    });

describe("POST /attendance", () => {
    test("stores a check-in as sent, with its address", async context => {
        const maps = { findAddress: async ({ lat, lng }) => `Near ${lat}, ${lng}` };
        const { rep } = await startTerritoryFixture(context, { maps });
        const day = buildAttendanceDay(rep.user);
        const { status, body } = await rep.post("/attendance", day);
        assert.equal(status, 201);
        assertContains(body, { ...day, status: "open", checkInAddress: "Near 23.78, 90.41" });
    });

    test("stores a check-in when the address look-up fails", async context => {
        const maps = { findAddress: () => Promise.reject(new Error("Map file is unreadable")) };
        const { day } = await startWorkingDayFixture(context, { maps });
        assertContains(day, { status: "open", checkInAddress: null });
    });

    test("stores one day for a double tap", async context => {
        const { rep } = await startTerritoryFixture(context);
        const day = buildAttendanceDay(rep.user);
        const responses = await Promise.all([day, day].map(body => rep.post("/attendance", body)));
        assert.deepEqual(responses.map(response => response.status).sort(), [200, 201]);
        assert.deepEqual((await getJson(rep, `/attendance/${day.id}`)).conflicts, []);
    });

    test("closes the day at the captured time when the check-out arrives late", async context => {
        const { server, rep, day } = await startWorkingDayFixture(context);
        server.clock.setNow(TWO_DAYS_LATER);
        assertContains(await postCheckOut(rep, day, "18:00"), {
            status: "closed",
            minutesWorked: 540,
            flags: ["photosPending"],
        });
    });

    test("does not reopen a closed day on a retry of its check-in", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        const closedDay = await postCheckOut(rep, day, "18:00");
        assert.deepEqual(await postJson(rep, "/attendance", day), closedDay);
    });

    test("keeps the first check-in and lists a second one as a conflict", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        const secondCheckInAt = buildDayTimestamp(day, "07:00");
        await postDay(rep, { checkInAt: secondCheckInAt });
        const stored = await getJson(rep, `/attendance/${day.id}`);
        assert.equal(stored.checkInAt, day.checkInAt);
        assertContains(stored.conflicts[0], { type: "checkIn", at: secondCheckInAt });
        assert.ok(stored.flags.includes("conflictingCheckIn"));
    });

    test("keeps the first check-out and flags a second one", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        await postCheckOut(rep, day, "17:00");
        assertContains(await postCheckOut(rep, day, "19:00"), {
            minutesWorked: 480,
            flags: ["photosPending", "conflictingCheckOut"],
        });
    });

    const flagCases = [
        ["mockedLocation", { checkInMocked: true }],
        ["clockSkew", { date: "1970-01-01" }],
        ["clockSkew", { checkInAt: "2027-03-31T23:00:00.000+06:00" }],
        ["checkOutBeforeCheckIn", { checkOutAt: "2027-03-31T08:00:00.000+06:00" }],
        ["lateCheckOut", { date: "2027-03-30", checkOutAt: "2027-03-31T00:30:00.000+06:00" }],
    ];
    for (const [flag, overrides] of flagCases) {
        test(`flags ${JSON.stringify(overrides)} as ${flag}`, async context => {
            const { rep } = await startTerritoryFixture(context);
            const { flags } = await postDay(rep, overrides);
            assert.deepEqual(flags.sort(), [flag, "photosPending"]);
        });
    }

    test("flags a check-in from a phone whose clock is hours behind", async context => {
        const { rep } = await startTerritoryFixture(context);
        const day = buildAttendanceDay(rep.user);
        const headers = { [CLIENT_TIME_HEADER]: day.checkInAt };
        const { body } = await rep.request("POST", "/attendance", { body: day, headers });
        assert.ok(body.flags.includes("clockSkew"));
    });

    test("refuses the day of another user", async context => {
        const { rep, supervisor } = await startTerritoryFixture(context);
        assertInvalidField(
            await rep.post("/attendance", buildAttendanceDay(supervisor.user)),
            "id",
        );
    });

    test("stores nothing when the photo key names another record", async context => {
        const { rep } = await startTerritoryFixture(context);
        const checkInPhotoKey = createPhotoKey(rep.user, "attendance", randomUUID());
        const day = buildAttendanceDay(rep.user, { checkInPhotoKey });
        assertInvalidField(await rep.post("/attendance", day), "checkInPhotoKey");
        assert.deepEqual(await listIds(rep, "/attendance"), []);
    });
});

describe("GET /attendance", () => {
    test("shows a day as auto-closed, with no minutes, from 23:59 at its offset", async context => {
        const { server, rep, day } = await startWorkingDayFixture(context);
        server.clock.setNow(buildDayTimestamp(day, "23:59"));
        const stored = await getJson(rep, `/attendance/${day.id}`);
        assertContains(stored, { status: "autoClosed", minutesWorked: null, checkOutAt: null });
    });

    test("filters by the date on the phone, not in UTC", async context => {
        const { rep } = await startTerritoryFixture(context);
        const day = await postDay(rep, { checkInAt: "2027-03-01T00:30:00.000+06:00" });
        assert.deepEqual(await listIds(rep, "/attendance?from=2027-03-01&to=2027-03-01"), [day.id]);
        assert.deepEqual(await listIds(rep, "/attendance?to=2027-02-28"), []);
    });

    test("pages newest first, whatever the order of upload", async context => {
        const { rep, supervisor } = await startTerritoryFixture(context);
        for (const date of ["2027-03-11", "2027-03-30", "2027-03-10"]) {
            await postDay(rep, { date });
        }
        const dates = (await listAllPages(supervisor, "/attendance?limit=2")).map(day => day.date);
        assert.deepEqual(dates, ["2027-03-30", "2027-03-11", "2027-03-10"]);
    });

    test("hides a day from other reps and organisations", async context => {
        const { server, supervisor, day } = await startWorkingDayFixture(context);
        for (const other of [
            await server.createMember(supervisor),
            await server.createOrganisation(),
        ]) {
            assert.deepEqual(await listIds(other, `/attendance?userId=${day.userId}`), []);
            assertApiError(await other.get(`/attendance/${day.id}`), 404, "missing");
        }
    });

    test("lists a day's audits and missed visits in time order", async context => {
        const { rep, day, outlet } = await startWorkingDayFixture(context);
        await postAudit(rep, day, outlet, { startedAt: buildDayTimestamp(day, "15:00") });
        await postJson(rep, "/missed-visits", buildMissedVisit(rep.user, day, outlet));
        await postAudit(rep, day, outlet);
        const { visits } = await getJson(rep, `/attendance/${day.id}`);
        assert.deepEqual(
            visits.map(visit => [visit.type, visit.at]),
            [
                ["audit", buildDayTimestamp(day, "10:00")],
                ["missed", buildDayTimestamp(day, "11:00")],
                ["audit", buildDayTimestamp(day, "15:00")],
            ],
        );
    });
});

describe("POST /attendance/corrections", () => {
    const PATH = "/attendance/corrections";

    const buildCorrection = (day, { startTime, endTime }) => ({
        id: randomUUID(),
        userId: day.userId,
        date: day.date,
        checkInAt: startTime && buildDayTimestamp(day, startTime),
        checkOutAt: endTime && buildDayTimestamp(day, endTime),
        reason: "The phone's battery ran out",
    });

    test("closes an auto-closed day and leaves the capture unchanged", async context => {
        const { server, supervisor, day } = await startWorkingDayFixture(context);
        server.clock.setNow(TWO_DAYS_LATER);
        const correction = buildCorrection(day, { startTime: "08:00", endTime: "17:00" });
        const stored = await postJson(supervisor, PATH, correction);
        assertContains(stored, { status: "closed", minutesWorked: 540 });
        assertContains(stored, { checkInAt: day.checkInAt, checkOutAt: null });
        assertContains(stored.corrections[0], {
            reason: correction.reason,
            correctedByName: supervisor.user.name,
        });
    });

    test("keeps an earlier correction of the other end", async context => {
        const { supervisor, day } = await startWorkingDayFixture(context);
        await postJson(supervisor, PATH, buildCorrection(day, { endTime: "17:00" }));
        const stored = await postJson(
            supervisor,
            PATH,
            buildCorrection(day, { startTime: "10:00" }),
        );
        assert.equal(stored.minutesWorked, 420);
    });

    test("adds a missing day, which the phone's capture joins later", async context => {
        const { supervisor, rep, day } = await startWorkingDayFixture(context);
        const date = "2027-03-30";
        const correction = buildCorrection(
            { ...day, date },
            { startTime: "08:00", endTime: "16:00" },
        );
        assertContains(await postJson(supervisor, PATH, correction), { date, checkInAt: null });
        assertContains(await postDay(rep, { date }), {
            checkInAt: "2027-03-30T09:00:00.000+06:00",
            minutesWorked: 480,
        });
    });

    test("stores a repeated correction once", async context => {
        const { supervisor, day } = await startWorkingDayFixture(context);
        const correction = buildCorrection(day, { endTime: "17:00" });
        await postJson(supervisor, PATH, correction);
        const { status, body } = await supervisor.post(PATH, correction);
        assert.deepEqual([status, body.corrections.length], [200, 1]);
    });

    test("refuses other content under a stored id", async context => {
        const { supervisor, day } = await startWorkingDayFixture(context);
        const correction = buildCorrection(day, { endTime: "17:00" });
        await postJson(supervisor, PATH, correction);
        const response = await supervisor.post(PATH, { ...correction, reason: "Changed" });
        assertApiError(response, 409, "conflict");
    });

    test("refuses an end before the captured start", async context => {
        const { supervisor, day } = await startWorkingDayFixture(context);
        const correction = buildCorrection(day, { endTime: "08:00" });
        assertInvalidField(await supervisor.post(PATH, correction), "checkOutAt");
    });

    test("adds no day without a start", async context => {
        const { supervisor, day } = await startWorkingDayFixture(context);
        const correction = buildCorrection({ ...day, date: "2027-03-30" }, { endTime: "17:00" });
        assertInvalidField(await supervisor.post(PATH, correction), "checkInAt");
        assert.deepEqual(await listIds(supervisor, "/attendance"), [day.id]);
    });
});
