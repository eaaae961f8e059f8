import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { CLIENT_TIME_HEADER } from "../../../rules/protocol.js";
import { assertContains } from "../../support/assertContains.js";
import {
    FIXTURE_NOW,
    getJson,
    postAudit,
    postJson,
    postPhoto,
    startTerritoryFixture,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";
import { buildDayTimestamp, buildMissedVisit } from "../../support/records.js";
import { createItem } from "../../support/territory.js";

const MONDAY = 1;
// The weekday of the fixture's date.
const WEDNESDAY = 3;

const getFirstMember = async supervisor => (await getJson(supervisor, "/team")).items[0];

describe("GET /team", () => {
    test("shows the last contact of a rep who has not started", async context => {
        const { supervisor, rep } = await startTerritoryFixture(context);
        await rep.get("/me");
        assertContains(await getFirstMember(supervisor), {
            status: "notStarted",
            lastContactAt: new Date(FIXTURE_NOW).toISOString(),
            lastSeen: null,
            plannedCount: 1,
        });
    });

    test("lists a disabled rep only on a date that they worked", async context => {
        const { supervisor, rep } = await startWorkingDayFixture(context);
        await supervisor.patch(`/users/${rep.user.id}`, { active: false });
        assertContains(await getFirstMember(supervisor), { userId: rep.user.id, status: "open" });
        assert.deepEqual((await getJson(supervisor, "/team?date=2027-03-30")).items, []);
    });

    test("defaults to the date on the caller's phone", async context => {
        const { supervisor } = await startTerritoryFixture(context);
        const headers = { [CLIENT_TIME_HEADER]: "2027-04-01T03:00:00.000+13:00" };
        assert.equal(
            (await supervisor.request("GET", "/team", { headers })).body.date,
            "2027-04-01",
        );
    });

    test("counts each outlet once against a plan of weekdays and follow-ups", async context => {
        const {
            supervisor,
            rep,
            day,
            outlet: unplannedOutlet,
        } = await startWorkingDayFixture(context);
        const createOutlet = weekday =>
            createItem(supervisor, "outlets", {
                assignedUserId: rep.user.id,
                visitWeekdays: [weekday],
            });
        const scheduledOutlet = await createOutlet(WEDNESDAY);
        await createOutlet(WEDNESDAY);
        const followUpOutlet = await createOutlet(MONDAY);
        await postJson(rep, "/missed-visits", buildMissedVisit(rep.user, day, scheduledOutlet));
        await postAudit(rep, day, scheduledOutlet);
        await postAudit(rep, day, followUpOutlet, {
            followUp: { dueDate: day.date, task: "Return" },
        });
        await postAudit(rep, day, unplannedOutlet);
        assertContains(await getFirstMember(supervisor), {
            plannedCount: 3,
            plannedVisitedCount: 2,
            visitedCount: 3,
            auditCount: 3,
            missedVisitCount: 1,
        });
    });

    test("takes last seen from the latest capture that has a position", async context => {
        const { supervisor, rep, day, outlet } = await startWorkingDayFixture(context);
        const at = buildDayTimestamp(day, "14:00");
        await postAudit(rep, day, outlet, { startedAt: at });
        await postAudit(rep, day, outlet);
        await postAudit(rep, day, outlet, {
            startedAt: buildDayTimestamp(day, "15:00"),
            lat: null,
            lng: null,
        });
        const { lat, lng, name } = outlet;
        const { lastSeen } = await getFirstMember(supervisor);
        assert.deepEqual(lastSeen, { type: "audit", at, lat, lng, locationName: name });
    });

    test("flags a visit's missing photo until it arrives", async context => {
        const { supervisor, rep, day, outlet } = await startWorkingDayFixture(context);
        await postPhoto(rep, day.checkInPhotoKey);
        const visit = await postJson(
            rep,
            "/missed-visits",
            buildMissedVisit(rep.user, day, outlet),
        );
        assert.deepEqual((await getFirstMember(supervisor)).flags, ["photosPending"]);
        await postPhoto(rep, visit.photoKey);
        assert.deepEqual((await getFirstMember(supervisor)).flags, []);
    });

    test("merges the flags of the day and its visits", async context => {
        const { supervisor, rep, day, outlet } = await startWorkingDayFixture(context);
        await postAudit(rep, day, outlet, { lat: 24 });
        await postAudit(rep, day, outlet, { lat: 24, mocked: true });
        const { flags } = await getFirstMember(supervisor);
        assert.deepEqual(flags.sort(), ["mockedLocation", "offSite", "photosPending"]);
    });
});
