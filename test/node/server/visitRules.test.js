import assert from "node:assert/strict";
import { test } from "node:test";
import {
    getJson,
    postAudit,
    postDay,
    startTerritoryFixture,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";
import { buildAudit } from "../../support/records.js";

/** Demotes a supervisor at 20:00, then uploads their audit of an outlet not assigned to them. */
const uploadAuditAfterDemotion = async (t, startedAt) => {
    const { server, supervisor, outlet } = await startTerritoryFixture(t);
    const member = await server.createMember(supervisor, { role: "supervisor" });
    await supervisor.patch(`/users/${member.user.id}`, { role: "rep" });
    const audit = buildAudit(await postDay(member), outlet, { startedAt, submittedAt: startedAt });
    return member.post("/audits", audit);
};

test("an audit started before a demotion is accepted at any outlet", async t => {
    const { status } = await uploadAuditAfterDemotion(t, "2027-03-31T10:00:00.000+06:00");

    assert.equal(status, 201);
});

test("an audit started after a demotion needs an assigned outlet", async t => {
    const { status, body } = await uploadAuditAfterDemotion(t, "2027-03-31T20:05:00.000+06:00");

    assert.deepEqual([status, Object.keys(body.fields)], [422, ["outletId"]]);
});

test("an audit dated differently from its attendance day is flagged", async t => {
    const { rep, day, outlet } = await startWorkingDayFixture(t);

    const audit = await postAudit(rep, day, outlet, { startedAt: "2027-03-10T10:00:00.000+06:00" });

    assert.deepEqual(audit.flags, ["dayMismatch"]);
});

test("an audit submitted before it started is flagged", async t => {
    const { rep, day, outlet } = await startWorkingDayFixture(t);

    const audit = await postAudit(rep, day, outlet, {
        submittedAt: "2027-03-31T09:30:00.000+06:00",
    });

    assert.deepEqual(audit.flags, ["clockSkew"]);
});

test("an audit started after the check-out flags its day", async t => {
    const { rep, outlet } = await startTerritoryFixture(t);
    const day = await postDay(rep, { checkOutAt: "2027-03-31T09:30:00.000+06:00" });

    await postAudit(rep, day, outlet, { startedAt: "2027-03-31T10:00:00.000+06:00" });

    assert.ok((await getJson(rep, `/attendance/${day.id}`)).flags.includes("visitAfterCheckOut"));
});
