import assert from "node:assert/strict";
import { test } from "node:test";
import { captureAudit, listFollowUps } from "../../support/headlessCaptures.js";
import { START_DATE, startWorkingPhone } from "../../support/headlessFixture.js";

const listDoneValues = phone => listFollowUps(phone).map(followUp => followUp.done);

const setDone = async (phone, done) => {
    await phone.getWorkspace().visits.setFollowUpDone(listFollowUps(phone)[0], done);
    await phone.waitUntilIdle();
};

const startWithFollowUp = async (t, { isOnline }) => {
    const fixture = await startWorkingPhone(t);
    const { phone, outlet } = fixture;
    await phone.setOnline(isOnline);
    const { id } = await captureAudit(phone, outlet, {
        followUp: { dueDate: START_DATE, task: "Restock" },
    });
    await phone.waitUntilIdle();
    await phone.refreshAll();
    return { ...fixture, id };
};

test("the follow-up of a queued audit can be completed, and arrives done", async t => {
    const { phone, readServer } = await startWithFollowUp(t, { isOnline: false });

    await setDone(phone, true);
    await phone.setOnline(true);

    assert.deepEqual(
        (await readServer("/followups")).items.map(item => item.done),
        [true],
    );
});

test("completing and reopening offline sends only the last change", async t => {
    const { phone, id, readServer } = await startWithFollowUp(t, { isOnline: false });

    await setDone(phone, true);
    await setDone(phone, false);
    await phone.setOnline(true);

    assert.equal(phone.countRequests(`PATCH /followups/${id}`), 1);
    assert.equal((await readServer("/followups?done=false")).items.length, 1);
});

test("a follow-up completed today can be reopened offline after the server has dropped it", async t => {
    const { phone } = await startWithFollowUp(t, { isOnline: true });
    await setDone(phone, true);
    await phone.refreshAll();
    await phone.setOnline(false);
    assert.deepEqual(listDoneValues(phone), [true]);

    await setDone(phone, false);
    await phone.relaunch();

    assert.deepEqual(listDoneValues(phone), [false]);
});

test("a follow-up completed yesterday is hidden even while its change is queued", async t => {
    const { phone, setClocks } = await startWithFollowUp(t, { isOnline: true });
    await phone.setOnline(false);
    await setDone(phone, true);

    setClocks(new Date(2027, 3, 15, 9));

    assert.deepEqual(listDoneValues(phone), []);
});

test("a follow-up that a supervisor completed leaves the rep's list", async t => {
    const { phone, supervisor, id } = await startWithFollowUp(t, { isOnline: true });

    await supervisor.patch(`/followups/${id}`, { done: true });
    await phone.refreshAll();

    assert.deepEqual(listDoneValues(phone), []);
});

test("a follow-up that a supervisor reopened is open again on the rep's phone", async t => {
    const { phone, supervisor, id } = await startWithFollowUp(t, { isOnline: true });
    await setDone(phone, true);

    await supervisor.patch(`/followups/${id}`, { done: false });
    await phone.refreshAll();

    assert.deepEqual(listDoneValues(phone), [false]);
});

test("unchanged follow-ups are not downloaded again", async t => {
    const { phone } = await startWithFollowUp(t, { isOnline: true });
    const { store } = phone.getWorkspace().serverFollowUps;
    const { items } = store.getState();

    await phone.refreshAll();

    assert.equal(store.getState().items, items);
});
