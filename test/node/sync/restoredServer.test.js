import assert from "node:assert/strict";
import { test } from "node:test";
import {
    captureAudit,
    captureCheckOut,
    captureMissedVisit,
    listFollowUps,
} from "../../support/headlessCaptures.js";
import { START_DATE, startWorkingPhone } from "../../support/headlessFixture.js";

const EVENING = new Date(2027, 3, 14, 18);
const NEXT_MORNING = new Date(2027, 3, 15, 8);
const DELETE_AFTER_CHECK_IN_SQL = `
    DELETE FROM follow_ups; DELETE FROM audit_lines; DELETE FROM audits; DELETE FROM missed_visits;
    DELETE FROM attendance_captures WHERE type = 'checkOut';`;
const DELETE_DAY_SQL = `${DELETE_AFTER_CHECK_IN_SQL}
    DELETE FROM attendance_captures; DELETE FROM attendance_days;`;

/** Uploads a nine-hour day with an audit, a missed visit and a completed follow-up. */
const startFinishedDay = async t => {
    const fixture = await startWorkingPhone(t);
    const { phone, outlet, setClocks } = fixture;
    const audit = await captureAudit(phone, outlet, {
        followUp: { dueDate: START_DATE, task: "Call" },
    });
    await captureMissedVisit(phone, outlet);
    await phone.getWorkspace().visits.setFollowUpDone(listFollowUps(phone)[0], true);
    setClocks(EVENING);
    await captureCheckOut(phone);
    await phone.waitUntilIdle();
    return { ...fixture, audit };
};

for (const [lossName, sql] of [
    ["the records after the check-in", DELETE_AFTER_CHECK_IN_SQL],
    ["the whole day", DELETE_DAY_SQL],
]) {
    for (const [timeName, now] of [
        ["the same day", EVENING],
        ["the next day", NEXT_MORNING],
    ]) {
        test(`a restore that loses ${lossName} is repaired by a refresh on ${timeName}`, async t => {
            const { server, phone, readServer, setClocks } = await startFinishedDay(t);
            server.database.exec(sql);
            setClocks(now);

            await phone.refreshAll();

            const [{ minutesWorked, visitCount }] = (await readServer("/attendance")).items;
            const [{ done }] = (await readServer("/followups")).items;
            assert.deepEqual(
                { minutesWorked, visitCount, done },
                { minutesWorked: 540, visitCount: 2, done: true },
            );
        });
    }
}

test("a follow-up completion that a restore lost is sent again", async t => {
    const { server, phone, readServer } = await startFinishedDay(t);
    server.database.exec("UPDATE follow_ups SET done = 0, done_date = NULL");

    await phone.refreshAll();

    assert.equal((await readServer("/followups")).items[0].done, true);
});

test("a follow-up that a supervisor reopened is not completed again", async t => {
    const { supervisor, phone, audit, readServer } = await startFinishedDay(t);
    await supervisor.patch(`/followups/${audit.id}`, { done: false });

    await phone.refreshAll();

    assert.equal((await readServer("/followups")).items[0].done, false);
});
