import assert from "node:assert/strict";
import { test } from "node:test";
import {
    getJson,
    postAudit,
    postDay,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";

const TODAY = "2027-03-31";
const YESTERDAY = "2027-03-30";
const MONDAY = 1;

/** The rep's only outlet is scheduled on Mondays, and has a follow-up due yesterday, a Tuesday. */
const startDueFollowUp = async t => {
    const fixture = await startWorkingDayFixture(t);
    const { server, supervisor, rep, outlet } = fixture;
    const now = server.clock.getNow();
    server.clock.setNow("2027-03-22T20:00:00.000+06:00");
    await supervisor.patch(`/outlets/${outlet.id}`, { visitWeekdays: [MONDAY] });
    const { id } = await postAudit(rep, await postDay(rep, { date: "2027-03-22" }), outlet, {
        followUp: { dueDate: YESTERDAY, task: "Bring a poster" },
    });
    server.clock.setNow(now);
    return {
        ...fixture,
        completeFollowUp: async doneDate =>
            (await rep.patch(`/followups/${id}`, { done: true, doneDate })).body,
        getProgress: async date => {
            const [member] = (await getJson(supervisor, `/team?date=${date}`)).items;
            return `${member.plannedVisitedCount} of ${member.plannedCount}`;
        },
    };
};

test("a visited outlet stays planned after its follow-up is completed", async t => {
    const { rep, day, outlet, completeFollowUp, getProgress } = await startDueFollowUp(t);
    await postAudit(rep, day, outlet);

    await completeFollowUp(TODAY);

    assert.equal(await getProgress(TODAY), "1 of 1");
});

test("an unvisited outlet leaves the plan when its follow-up is completed", async t => {
    const { completeFollowUp, getProgress } = await startDueFollowUp(t);

    await completeFollowUp(TODAY);

    assert.equal(await getProgress(TODAY), "0 of 0");
});

test("completing a follow-up does not change the plan of an earlier date", async t => {
    const { completeFollowUp, getProgress } = await startDueFollowUp(t);

    await completeFollowUp(TODAY);

    assert.equal(await getProgress(YESTERDAY), "0 of 1");
});

test("a day lists the follow-ups completed at its visited outlets", async t => {
    const { rep, day, outlet, completeFollowUp } = await startDueFollowUp(t);
    await postAudit(rep, day, outlet);

    await completeFollowUp(TODAY);

    assert.deepEqual((await getJson(rep, `/attendance/${day.id}`)).completedFollowUps, [
        { outletId: outlet.id, dueDate: YESTERDAY, done: true, doneDate: TODAY },
    ]);
});

for (const [doneDate, expectedDate] of [
    [YESTERDAY, YESTERDAY],
    ["2027-12-25", TODAY],
    [undefined, TODAY],
]) {
    test(`doneDate ${doneDate} is stored as ${expectedDate}`, async t => {
        const { completeFollowUp } = await startDueFollowUp(t);

        assert.equal((await completeFollowUp(doneDate)).doneDate, expectedDate);
    });
}
