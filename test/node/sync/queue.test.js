import assert from "node:assert/strict";
import { test } from "node:test";
import {
    captureAudit,
    captureCheckIn,
    captureCheckOut,
    getPhoneDayId,
} from "../../support/headlessCaptures.js";
import {
    holdRequest,
    startSignedInPhone,
    startWorkingPhone,
} from "../../support/headlessFixture.js";
import { waitUntil } from "../../support/waitUntil.js";

const RETRYABLE_FAULTS = {
    "a dropped connection": { type: "disconnect" },
    "a 500": { type: "fail" },
    "a 408": { type: "reject", status: 408 },
    "a 429": { type: "reject", status: 429, code: "rate" },
    "a hotspot's page": { type: "hotspot" },
    "a proxy's 404": { type: "hotspot", status: 404 },
    "a proxy's 401": { type: "hotspot", status: 401 },
};

for (const [name, fault] of Object.entries(RETRYABLE_FAULTS)) {
    test(`an audit stays queued after ${name}`, async t => {
        const { server, phone, outlet } = await startWorkingPhone(t);
        server.addFault(fault);

        await captureAudit(phone, outlet);
        await phone.waitUntilIdle();

        assert.deepEqual(phone.getCounts(), { pendingCount: 1, failedCount: 0, draftCount: 0 });
        assert.equal(phone.getSession().status, "signedIn");
    });
}

test("retries wait 5 s, 30 s, 2 min and then 10 min", async t => {
    const { server, phone, outlet } = await startWorkingPhone(t);
    server.addFault({ type: "fail", path: "/audits" });
    await captureAudit(phone, outlet);
    await phone.waitUntilIdle();

    for (const [index, delayMs] of [5000, 30_000, 120_000, 600_000, 600_000].entries()) {
        await phone.advanceTimers(delayMs - 1);
        assert.equal(phone.countRequests("POST /audits"), index + 1);
        await phone.advanceTimers(1);
        assert.equal(phone.countRequests("POST /audits"), index + 2);
    }
});

test("reconnecting sends the day, then its audit, then the photos", async t => {
    const { phone, outlet } = await startSignedInPhone(t);
    await phone.setOnline(false);
    await captureCheckIn(phone);
    await captureAudit(phone, outlet, { photoCount: 1 });
    await phone.waitUntilIdle();
    phone.requests.length = 0;

    await phone.setOnline(true);

    assert.deepEqual(
        phone.requests.filter(request => request.startsWith("POST")),
        ["POST /attendance", "POST /audits", "POST /media", "POST /media"],
    );
    assert.equal(phone.hardware.files.size, 0);
});

test("Send now during a failing request retries it without a backoff", async t => {
    const { server, phone, outlet } = await startWorkingPhone(t);
    server.addFault({ type: "disconnect", path: "/audits", count: 1 });
    await captureAudit(phone, outlet);

    phone.getWorkspace().queue.sendNow();
    await phone.waitUntilIdle();

    assert.equal(phone.getCounts().pendingCount, 0);
});

test("an audit waits, queued, while its day is refused", async t => {
    const { server, phone, outlet } = await startSignedInPhone(t);
    server.addFault({ type: "reject", method: "POST", path: "/attendance" });

    await captureCheckIn(phone);
    await captureAudit(phone, outlet);
    await phone.waitUntilIdle();

    assert.equal(phone.countRequests("POST /audits"), 0);
    assert.deepEqual(
        phone
            .listUploads()
            .map(({ type, uploadState, blockingType }) => [type, uploadState, blockingType]),
        [
            ["attendance", "failed", null],
            ["audit", "queued", "attendance"],
        ],
    );
});

test("a slow check-in response does not clear the check-out", async t => {
    const { server, phone, readServer } = await startSignedInPhone(t);
    const checkIn = holdRequest(server, "/attendance");
    await captureCheckIn(phone);
    await checkIn.arrival;

    await captureCheckOut(phone);
    checkIn.release();
    await phone.waitUntilIdle();

    assert.equal((await readServer(`/attendance/${getPhoneDayId(phone)}`)).status, "closed");
});

test("a stalled photo upload does not delay a record", async t => {
    const { server, phone, outlet, supervisor } = await startWorkingPhone(t);
    const photoUpload = holdRequest(server, "/media");
    await captureAudit(phone, outlet, { photoCount: 1 });
    await photoUpload.arrival;

    const { id } = await captureAudit(phone, outlet);
    await waitUntil(() => phone.getCounts().pendingCount === 1);

    assert.equal((await supervisor.get(`/audits/${id}`)).status, 200);
    photoUpload.release();
    await phone.waitUntilIdle();
});

test("an audit with ten photos counts as one pending upload", async t => {
    const { server, phone, outlet } = await startWorkingPhone(t);
    server.addFault({ type: "fail", path: "/media", count: 2 });

    await captureAudit(phone, outlet, { photoCount: 10 });
    await phone.waitUntilIdle();

    assert.equal(phone.getCounts().pendingCount, 1);
    assert.equal(phone.hardware.files.size, 2);
});

test("a capture that cannot be stored is reported and not shown as saved", async t => {
    const { phone } = await startSignedInPhone(t);
    phone.hardware.isStorageFull = true;

    await assert.rejects(captureCheckIn(phone), { code: "storage" });

    assert.deepEqual(phone.getRecords(), []);
});

test("a queued record cannot be discarded", async t => {
    const { phone, outlet } = await startWorkingPhone(t);
    await phone.setOnline(false);
    await captureAudit(phone, outlet, { photoCount: 1 });

    await phone.getWorkspace().failedUploads.discardUpload(phone.listUploads()[0].key);

    assert.equal(phone.getCounts().pendingCount, 1);
    assert.equal(phone.hardware.files.size, 1);
});

test("discarding a refused check-out keeps the check-in's photo queued", async t => {
    const { server, phone } = await startSignedInPhone(t);
    server.addFault({ type: "fail", path: "/media" });
    const checkInPhotoKey = await captureCheckIn(phone);
    await phone.waitUntilIdle();
    server.addFault({ type: "reject", path: "/attendance" });
    await captureCheckOut(phone);
    await phone.waitUntilIdle();

    await phone.getWorkspace().failedUploads.discardUpload(phone.listUploads()[0].key);

    const [{ photos, body }] = phone.listUploads();
    assert.deepEqual(
        photos.map(photo => photo.key),
        [checkInPhotoKey],
    );
    assert.equal(body.checkOutAt, null);
    assert.equal(phone.hardware.files.size, 1);
});
