import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { getPhotoFileName } from "../../../rules/photos.js";
import { toAuditDetail } from "../../../src/Sync/views/audits.js";
import {
    captureAudit,
    captureCheckIn,
    captureCheckOut,
    captureMissedVisit,
    createDraft,
    getAuditActions,
    getPhoneDayId,
    submitDraft,
} from "../../support/headlessCaptures.js";
import {
    START_DATE,
    startSignedInPhone,
    startWorkingPhone,
} from "../../support/headlessFixture.js";
import { createItem } from "../../support/territory.js";

const findRecord = (phone, id) => phone.getRecords().find(record => record.id === id);

/** Leaves the phone with an audit whose id the server holds with other counts. */
const startWithConflict = async t => {
    const fixture = await startWorkingPhone(t);
    const { phone, outlet, rep } = fixture;
    await phone.setOnline(false);
    const { id } = await captureAudit(phone, outlet, { shelfOurFacings: 6, photoCount: 1 });
    await rep.post("/audits", { ...findRecord(phone, id).body, shelfOurFacings: 2 });
    await phone.setOnline(true);
    return { ...fixture, id };
};

test("an audit whose response was lost is stored once, with one follow-up", async t => {
    const { server, phone, outlet, readServer } = await startWorkingPhone(t);
    server.addFault({ type: "dropResponse", path: "/audits", count: 1 });
    const { id } = await captureAudit(phone, outlet, {
        followUp: { dueDate: START_DATE, task: "Restock" },
    });
    await phone.waitUntilIdle();

    await phone.advanceTimers(5000);

    assert.equal(phone.countRequests("POST /audits"), 2);
    assert.equal((await readServer("/audits")).items.length, 1);
    assert.equal((await readServer("/followups")).items.length, 1);
    assert.equal(findRecord(phone, id).state, "submitted");
});

test("ten taps on Send now make one request", async t => {
    const { server, phone, outlet } = await startWorkingPhone(t);
    server.addFault({ type: "fail", path: "/audits", count: 1 });
    await captureAudit(phone, outlet);
    await phone.waitUntilIdle();
    phone.requests.length = 0;

    Array.from({ length: 10 }).forEach(phone.getWorkspace().queue.sendNow);
    await phone.waitUntilIdle();

    assert.deepEqual(phone.requests, ["POST /audits"]);
});

test("a double tap on Start Day and on End Day makes one of each", async t => {
    const { phone, readServer } = await startSignedInPhone(t);

    await Promise.all([captureCheckIn(phone), captureCheckIn(phone)]);
    await Promise.all([captureCheckOut(phone), captureCheckOut(phone)]);
    await phone.waitUntilIdle();

    const { status, conflicts, flags } = await readServer(`/attendance/${getPhoneDayId(phone)}`);
    assert.deepEqual({ status, conflicts, flags }, { status: "closed", conflicts: [], flags: [] });
});

test("a second Submit of an audit changes nothing", async t => {
    const { phone, outlet } = await startWorkingPhone(t);
    const draft = createDraft(phone, outlet);

    await submitDraft(phone, draft);
    phone.hardware.nowMs += 200;
    await submitDraft(phone, draft);
    await phone.waitUntilIdle();

    assert.equal(phone.countRequests("POST /audits"), 1);
});

test("a second Submit of a missed visit changes nothing", async t => {
    const { phone, outlet } = await startWorkingPhone(t);
    const id = randomUUID();

    await Promise.all([
        captureMissedVisit(phone, outlet, { id }),
        captureMissedVisit(phone, outlet, { id }),
    ]);
    await phone.waitUntilIdle();

    assert.equal(phone.countRequests("POST /missed-visits"), 1);
});

test("after a 409 the phone and the server each keep their own audit", async t => {
    const { phone, id, readServer } = await startWithConflict(t);

    const [upload] = phone.listUploads();

    assert.deepEqual(
        [upload.uploadState, upload.isConflict, upload.body.shelfOurFacings],
        ["failed", true, 6],
    );
    assert.equal((await readServer(`/audits/${id}`)).shelfOurFacings, 2);
});

test("an audit refused with 409 can be sent once as a separate audit, with its photo", async t => {
    const { phone, id, readServer } = await startWithConflict(t);
    const [{ key }] = phone.listUploads();
    const { resendAsNewAudit } = phone.getWorkspace().failedUploads;

    await Promise.all([resendAsNewAudit(key), resendAsNewAudit(key)]);
    await phone.relaunch();

    const newAudits = (await readServer("/audits")).items.filter(audit => audit.id !== id);
    assert.deepEqual(
        newAudits.map(audit => [audit.shelfOurFacings, audit.flags]),
        [[6, []]],
    );
    assert.deepEqual(phone.listUploads(), []);
});

test("a rejected audit reopens with its reason and arrives once edited", async t => {
    const { server, phone, outlet, readServer } = await startWorkingPhone(t);
    server.addFault({ type: "reject", path: "/audits", message: "Count again.", count: 1 });
    const { id, photoKeys } = await captureAudit(phone, outlet, {
        form: { facings: "6" },
        photoCount: 1,
    });
    await phone.waitUntilIdle();
    await phone.relaunch();

    const failedAudit = getAuditActions(phone).findEditableAudit({ auditId: id });
    assert.deepEqual(
        [failedAudit.error.message, failedAudit.form],
        ["Count again.", { facings: "6" }],
    );
    await submitDraft(phone, failedAudit, { shelfOurFacings: 7, photoKeys });
    await phone.waitUntilIdle();

    const audit = await readServer(`/audits/${id}`);
    assert.deepEqual([audit.shelfOurFacings, audit.photos[0].uploaded], [7, true]);
});

for (const [type, outcome] of [
    ["reject", "is rejected"],
    ["fail", "always gets a 500"],
]) {
    test(`four audits arrive when the first of five ${outcome}`, async t => {
        const { server, phone, outlet, readServer } = await startWorkingPhone(t);
        server.addFault({
            type,
            method: "POST",
            path: "/audits",
            matches: ({ body }) => body.comment === "0",
        });
        await phone.setOnline(false);
        for (let index = 0; index < 5; index += 1) {
            await captureAudit(phone, outlet, { comment: String(index) });
        }

        await phone.setOnline(true);

        assert.equal((await readServer("/audits")).items.length, 4);
        assert.deepEqual(
            phone.listUploads().map(upload => upload.body.comment),
            ["0"],
        );
    });
}

const OUTLET_CHANGES = {
    unassigned: (supervisor, { id }) =>
        supervisor.post("/outlets/assign", { outletIds: [id], userId: null }),
    deleted: (supervisor, { id }) => supervisor.delete(`/outlets/${id}`),
};

for (const [name, changeOutlet] of Object.entries(OUTLET_CHANGES)) {
    test(`a queued audit is accepted after its outlet was ${name}`, async t => {
        const { phone, outlet, supervisor, rep } = await startWorkingPhone(t);
        await phone.setOnline(false);
        const { id } = await captureAudit(phone, outlet);
        await changeOutlet(supervisor, outlet);

        await phone.setOnline(true);

        for (const reader of [rep, supervisor]) {
            assert.equal((await reader.get(`/audits/${id}`)).body.outletName, outlet.name);
        }
    });
}

test("a queued line keeps its product's name after the product is deleted", async t => {
    const { phone, outlet, supervisor, rep, readServer } = await startWorkingPhone(t);
    const product = await createItem(supervisor, "products");
    await phone.setOnline(false);
    const stock = [{ productId: product.id, productName: product.name, shelfQty: 4 }];
    const { id } = await captureAudit(phone, outlet, { stock });
    await supervisor.delete(`/products/${product.id}`);

    await phone.setOnline(true);

    assert.equal(toAuditDetail(findRecord(phone, id), rep.user).stock[0].productName, product.name);
    assert.equal((await readServer(`/audits/${id}`)).stock[0].productName, product.name);
});

const PHOTO_FAULTS = {
    "keeps failing": {
        expectedState: "queued",
        addFault: ({ server }) => server.addFault({ type: "fail", path: "/media", count: 1 }),
    },
    "is gone": {
        expectedState: "failed",
        addFault: ({ files, fileName }) => files.delete(fileName),
    },
    "is cut off": {
        expectedState: "failed",
        addFault: ({ files, fileName }) =>
            files.set(fileName, files.get(fileName).subarray(0, 300)),
    },
};

for (const [name, { addFault, expectedState }] of Object.entries(PHOTO_FAULTS)) {
    test(`when one photo ${name}, the other arrives and both sides name the missing one`, async t => {
        const { server, phone, outlet, readServer } = await startWorkingPhone(t);
        await phone.setOnline(false);
        const { id, photoKeys } = await captureAudit(phone, outlet, { photoCount: 2 });
        addFault({ server, files: phone.hardware.files, fileName: getPhotoFileName(photoKeys[0]) });

        await phone.setOnline(true);

        assert.deepEqual(
            phone.listUploads()[0].photos.map(photo => photo.state),
            [expectedState, "uploaded"],
        );
        assert.deepEqual(
            (await readServer(`/audits/${id}`)).photos.map(photo => photo.uploaded),
            [false, true],
        );
    });
}

test("a colleague neither sees nor sends a rep's unsent audits, which upload at the rep's next sign-in", async t => {
    const { server, phone, outlet, supervisor, rep, readServer } = await startWorkingPhone(t);
    await phone.setOnline(false);
    for (let index = 0; index < 3; index += 1) {
        await captureAudit(phone, outlet, { photoCount: 1 });
    }
    await phone.signOut();
    await phone.setOnline(true);

    await phone.signIn(await server.createMember(supervisor));
    await phone.relaunch();
    assert.deepEqual(phone.getRecords(), []);
    assert.deepEqual((await readServer("/audits")).items, []);

    await phone.signOut();
    await phone.signIn(rep);
    const { items } = await readServer("/audits");
    assert.deepEqual(
        items.map(audit => [audit.userId, audit.flags]),
        Array(3).fill([rep.user.id, []]),
    );
});
