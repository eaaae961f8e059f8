import assert from "node:assert/strict";
import { test } from "node:test";
import { getDayStatus } from "../../../rules/attendance.js";
import { isClockWrong } from "../../../src/Sync/views/clockCheck.js";
import {
    captureAudit,
    captureCheckIn,
    captureCheckOut,
    createDraft,
    getPhoneDayId,
    submitDraft,
} from "../../support/headlessCaptures.js";
import {
    START_DATE,
    START_TIME,
    startSignedInPhone,
    startWorkingPhone,
} from "../../support/headlessFixture.js";

const HOUR_MS = 3_600_000;

const setTimeZone = (t, timeZone) => {
    const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = timeZone;
    t.after(() => {
        process.env.TZ = originalTimeZone;
    });
};

const isPhoneClockWrong = phone => {
    const { connectionStore, refreshScheduler } = phone.getWorkspace();
    return isClockWrong({
        now: new Date(phone.hardware.nowMs),
        clockSkewMs: connectionStore.getState().clockSkewMs,
        lastServerTimeMs: refreshScheduler.store.getState().lastRefresh.serverTimeMs,
    });
};

test("three weeks of offline work uploads under its capture dates", async t => {
    const { phone, outlet, readServer, setClocks } = await startSignedInPhone(t, {
        now: new Date(2027, 3, 1, 8),
    });
    const expectedDates = [];
    await phone.setOnline(false);
    for (let dayOfMonth = 1; dayOfMonth <= 21; dayOfMonth += 1) {
        setClocks(new Date(2027, 3, dayOfMonth, 9));
        await phone.relaunch();
        await captureCheckIn(phone);
        await captureAudit(phone, outlet);
        expectedDates.unshift(`2027-04-${String(dayOfMonth).padStart(2, "0")}`);
    }

    await phone.setOnline(true);

    for (const path of ["/attendance", "/audits"]) {
        assert.deepEqual(
            (await readServer(path)).items.map(item => item.date),
            expectedDates,
        );
    }
    assert.deepEqual(phone.listUploads(), []);
});

test("a correct clock raises no warning", async t => {
    const { phone } = await startSignedInPhone(t);

    assert.equal(isPhoneClockWrong(phone), false);
});

test("a clock reset to 1970 is noticed with no connection", async t => {
    const { phone } = await startSignedInPhone(t);
    await phone.setOnline(false);
    phone.hardware.nowMs = 36 * HOUR_MS;

    await phone.relaunch();

    assert.equal(isPhoneClockWrong(phone), true);
});

for (const [name, nowMs] of [
    ["says 1970", 36 * HOUR_MS],
    ["is three hours fast", START_TIME.getTime() + 3 * HOUR_MS],
]) {
    test(`a check-in from a clock that ${name} is kept and flagged, and the rep is told`, async t => {
        const { phone, readServer } = await startSignedInPhone(t);
        phone.hardware.nowMs = nowMs;

        await captureCheckIn(phone);
        await phone.waitUntilIdle();

        assert.deepEqual((await readServer(`/attendance/${getPhoneDayId(phone)}`)).flags, [
            "clockSkew",
        ]);
        assert.equal(isPhoneClockWrong(phone), true);
    });
}

test("a check-in at 00:30 at +06:00 keeps its date when the phone uploads it from UTC-8", async t => {
    setTimeZone(t, "Asia/Dhaka");
    const { phone, readServer } = await startSignedInPhone(t, { now: "2027-04-01T00:30:00+06:00" });
    await phone.setOnline(false);
    await captureCheckIn(phone);

    process.env.TZ = "Etc/GMT+8";
    await phone.setOnline(true);

    const { items } = await readServer("/attendance?from=2027-04-01&to=2027-04-01");
    assert.deepEqual(
        items.map(day => day.checkInAt),
        ["2027-04-01T00:30:00.000+06:00"],
    );
});

for (const [timeZone, now] of [
    ["Etc/GMT+8", "2027-04-14T22:00:00-08:00"],
    ["Pacific/Tongatapu", "2027-04-14T06:00:00+13:00"],
]) {
    test(`a follow-up due today keeps its date in ${timeZone}`, async t => {
        setTimeZone(t, timeZone);
        const { phone, outlet, readServer } = await startWorkingPhone(t, { now });

        const { id } = await captureAudit(phone, outlet, {
            followUp: { dueDate: "2027-04-14", task: "Call" },
        });
        await phone.waitUntilIdle();

        const audit = await readServer(`/audits/${id}`);
        assert.deepEqual([audit.date, audit.followUp.dueDate], ["2027-04-14", "2027-04-14"]);
    });
}

test("a day left open is auto-closed with no hours, and the next day can start", async t => {
    const { phone, readServer, setClocks } = await startWorkingPhone(t);
    const nextMorning = new Date(2027, 3, 15, 8);
    setClocks(nextMorning);

    assert.equal(getDayStatus(phone.getWorkspace().getDay(START_DATE), nextMorning), "autoClosed");
    await captureCheckIn(phone);
    await phone.waitUntilIdle();

    const { items } = await readServer("/attendance");
    assert.deepEqual(
        items.map(day => [day.status, day.minutesWorked]),
        [
            ["open", null],
            ["autoClosed", null],
        ],
    );
});

test("End Day after midnight is refused with the reason", async t => {
    const { phone, setClocks } = await startWorkingPhone(t);
    setClocks(new Date(2027, 3, 15, 0, 5));

    await assert.rejects(captureCheckOut(phone), /closes by itself at 23:59/);
});

test("an End Day at 18:00 that uploads two days later closes the day at 18:00", async t => {
    const { phone, readServer, setClocks } = await startWorkingPhone(t);
    await phone.setOnline(false);
    setClocks(new Date(2027, 3, 14, 18));
    await captureCheckOut(phone);

    setClocks(new Date(2027, 3, 16, 9));
    await phone.setOnline(true);

    const [day] = (await readServer("/attendance")).items;
    assert.deepEqual([day.status, day.minutesWorked], ["closed", 9 * 60]);
});

test("an audit started at 23:50 and submitted at 00:10 belongs to the day it began", async t => {
    const { phone, outlet, readServer, setClocks } = await startWorkingPhone(t);
    setClocks(new Date(2027, 3, 14, 23, 50));
    const draft = createDraft(phone, outlet);
    setClocks(new Date(2027, 3, 15, 0, 10));
    await phone.refreshAll();

    await submitDraft(phone, draft);
    await phone.waitUntilIdle();

    assert.equal((await readServer(`/audits/${draft.id}`)).date, START_DATE);
});

test("the open day survives a refresh made while the clock was wrong", async t => {
    const { phone, setClocks } = await startWorkingPhone(t);
    phone.hardware.nowMs = 36 * HOUR_MS;
    await phone.relaunch();

    setClocks(START_TIME);
    await phone.setOnline(false);
    await phone.relaunch();

    assert.equal(phone.getWorkspace().getDay(START_DATE)?.date, START_DATE);
});
