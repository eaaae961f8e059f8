import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { toCaptureTimestamp } from "../../../rules/dates.js";
import { mergeLastVisit } from "../../../src/Sync/views/audits.js";
import { mergeVisits } from "../../../src/Sync/views/today.js";
import {
    captureAudit,
    captureCheckIn,
    captureCheckOut,
    captureMissedVisit,
    getPhoneDayId,
} from "../../support/headlessCaptures.js";
import {
    launchHeadlessPhone,
    START_DATE,
    startSignedInPhone,
    startWorkingPhone,
} from "../../support/headlessFixture.js";
import { getSuccessBody } from "../../support/httpClient.js";

const toTimestamp = hour => toCaptureTimestamp(new Date(2027, 3, 14, hour));

const correctDay = async ({ supervisor, rep, phone }, times) => {
    const correction = {
        id: randomUUID(),
        userId: rep.user.id,
        date: START_DATE,
        reason: "Flat battery",
    };
    getSuccessBody(await supervisor.post("/attendance/corrections", { ...correction, ...times }));
    await phone.refreshAll();
};

const readLastAuditId = async (phone, { id: outletId }) => {
    const storedVisit = await phone.getWorkspace().lastVisits.readLastVisit(outletId);
    return mergeLastVisit({ records: phone.getRecords(), storedVisit, outletId })?.auditId;
};

test("a second phone audits within, and ends, a day that the first one started", async t => {
    const { server, rep, outlet, readServer } = await startWorkingPhone(t);
    const secondPhone = await launchHeadlessPhone(server, rep);

    await captureAudit(secondPhone, outlet);
    await captureCheckOut(secondPhone);
    await secondPhone.waitUntilIdle();

    const { status, visitCount, flags } = await readServer(
        `/attendance/${getPhoneDayId(secondPhone)}`,
    );
    assert.deepEqual({ status, visitCount, flags }, { status: "closed", visitCount: 1, flags: [] });
});

test("a day that a supervisor added still takes the rep's check-in", async t => {
    const fixture = await startSignedInPhone(t);
    const { phone, readServer } = fixture;
    await correctDay(fixture, { checkInAt: toTimestamp(8) });

    await captureCheckIn(phone);
    await phone.waitUntilIdle();

    const day = await readServer(`/attendance/${getPhoneDayId(phone)}`);
    assert.deepEqual([day.checkInAt, day.effectiveCheckInAt], [toTimestamp(9), toTimestamp(8)]);
});

test("a day that a supervisor closed still takes the rep's audit and check-out", async t => {
    const fixture = await startWorkingPhone(t);
    const { phone, outlet, readServer, setClocks } = fixture;
    setClocks(new Date(2027, 3, 14, 17));
    await correctDay(fixture, { checkOutAt: toTimestamp(12) });

    await captureAudit(phone, outlet);
    await captureCheckOut(phone);
    await phone.waitUntilIdle();

    const day = await readServer(`/attendance/${getPhoneDayId(phone)}`);
    assert.deepEqual([day.visitCount, day.checkOutAt], [1, toTimestamp(17)]);
});

test("today's visits from both phones are listed once each after an offline relaunch", async t => {
    const { server, phone, rep, outlet, setClocks } = await startWorkingPhone(t);
    const otherPhone = await launchHeadlessPhone(server, rep);
    const otherAudit = await captureAudit(otherPhone, outlet);
    setClocks(new Date(2027, 3, 14, 9, 20));
    const sentAudit = await captureAudit(phone, outlet);
    await Promise.all([phone.waitUntilIdle(), otherPhone.waitUntilIdle()]);
    await phone.refreshAll();
    await phone.setOnline(false);
    setClocks(new Date(2027, 3, 14, 9, 40));
    const queuedVisit = await captureMissedVisit(phone, outlet);

    await phone.relaunch();

    const serverDay = phone.getWorkspace().serverDay.getDay(START_DATE);
    const visits = mergeVisits({
        records: phone.getRecords(),
        serverDay,
        dayId: getPhoneDayId(phone),
    });
    assert.deepEqual(
        visits.map(visit => [visit.id, visit.type, visit.uploadState]),
        [
            [otherAudit.id, "audit", "submitted"],
            [sentAudit.id, "audit", "submitted"],
            [queuedVisit.id, "missed", "queued"],
        ],
    );
});

test("a day that the server lost in a restore is sent again", async t => {
    const { server, phone, readServer } = await startWorkingPhone(t);
    server.database.exec("DELETE FROM attendance_captures; DELETE FROM attendance_days");

    await phone.refreshAll();

    assert.equal((await readServer("/attendance")).items.length, 1);
});

test("a queued audit is the outlet's last visit", async t => {
    const { phone, outlet } = await startWorkingPhone(t);
    await phone.setOnline(false);

    const { id } = await captureAudit(phone, outlet);

    assert.equal(await readLastAuditId(phone, outlet), id);
});

test("a new phone has the rep's last visit", async t => {
    const { server, phone, rep, outlet } = await startWorkingPhone(t);
    const { id } = await captureAudit(phone, outlet);
    await phone.waitUntilIdle();

    const newPhone = await launchHeadlessPhone(server, rep);

    assert.equal(await readLastAuditId(newPhone, outlet), id);
});

test("an outlet that is unassigned and assigned again keeps its last visit", async t => {
    const { server, phone, rep, supervisor, outlet } = await startWorkingPhone(t);
    const { id } = await captureAudit(phone, outlet);
    await phone.waitUntilIdle();
    const newPhone = await launchHeadlessPhone(server, rep);

    for (const userId of [null, rep.user.id]) {
        await supervisor.post("/outlets/assign", { outletIds: [outlet.id], userId });
        await newPhone.refreshAll();
    }

    assert.equal(await readLastAuditId(newPhone, outlet), id);
});
