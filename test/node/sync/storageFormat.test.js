// The fixture is a dump of the app's storage in format version 1, with its values shown as JSON.
// Never edit it: when one of these tests fails, the change needs a new version and a migration.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { attendanceDaySchema } from "../../../rules/attendance.js";
import { auditSchema } from "../../../rules/audit.js";
import { followUpUpdateSchema } from "../../../rules/auditLines.js";
import { missedVisitSchema } from "../../../rules/missedVisit.js";
import { buildAuditBody } from "../../../src/Screens/audit/form/auditBody.js";
import { createEmptyForm } from "../../../src/Screens/audit/form/auditForm.js";
import { getAuditActions, listFollowUps, TEST_JPEG } from "../../support/headlessCaptures.js";
import { START_DATE, START_TIME } from "../../support/headlessFixture.js";
import { createHeadlessPhone } from "../../support/headlessPhone.js";

const SAMPLE = JSON.parse(
    readFileSync(new URL("../../fixtures/phoneStorageV1.json", import.meta.url)),
);
const BODY_SCHEMAS = {
    attendance: attendanceDaySchema,
    audit: auditSchema,
    missedVisit: missedVisitSchema,
    followUp: followUpUpdateSchema,
};

const openSample = async () => {
    const phone = createHeadlessPhone({ now: START_TIME });
    Object.assign(phone.hardware, {
        secret: JSON.stringify(SAMPLE.keychain),
        values: new Map(
            Object.entries(SAMPLE.storage).map(([key, value]) => [key, JSON.stringify(value)]),
        ),
        files: new Map(SAMPLE.photoFileNames.map(fileName => [fileName, TEST_JPEG])),
    });
    await phone.setOnline(false);
    await phone.relaunch();
    return phone;
};

test("the version 1 sample opens signed in, with its unsent work and every photo", async () => {
    const phone = await openSample();

    assert.equal(phone.getSession().user.name, "Rafi Rep");
    assert.deepEqual(phone.getCounts(), { pendingCount: 3, failedCount: 1, draftCount: 1 });
    assert.deepEqual([...phone.hardware.files.keys()], SAMPLE.photoFileNames);
});

test("the sample's records of every type are still valid requests", async () => {
    const records = (await openSample()).getRecords();

    assert.deepEqual(
        new Set(records.map(record => record.type)),
        new Set(Object.keys(BODY_SCHEMAS)),
    );
    for (const { type, body } of records) {
        assert.equal(BODY_SCHEMAS[type].safeParse(body).error, undefined);
    }
});

test("the sample's wizard draft submits with all of its answers", async () => {
    const phone = await openSample();
    const { findEditableAudit, submitAudit } = getAuditActions(phone);
    const draft = findEditableAudit({ auditId: phone.getDrafts()[0].id });
    assert.deepEqual(Object.keys(draft.form).sort(), Object.keys(createEmptyForm()).sort());

    await submitAudit(draft, { form: draft.form, audit: buildAuditBody(draft.form) });

    const { body } = phone.getRecords().find(record => record.id === draft.id);
    assert.equal(body.shelfOurFacings, 6);
    assert.equal(body.placements[0].eyeLevel, true);
    assert.equal(body.competitors[0].price, 12.5);
    assert.equal(body.stock[0].shelfQty, 12);
    assert.equal(body.damages[0].expiryDate, "2027-03-01");
    assert.equal(body.promos[0].visible, true);
    assert.equal(body.comment, "Asks for a cooler");
    assert.equal(body.followUp.dueDate, "2027-04-20");
    assert.equal(body.photos.length, 2);
});

test("the sample's downloaded data opens", async () => {
    const phone = await openSample();
    const { lists, lastVisits, serverDay } = phone.getWorkspace();

    await lists.loadList("outlets");

    const [outlet] = lists.store.getState().lists.outlets.items;
    assert.equal(outlet.name, "Corner Store");
    assert.equal((await lastVisits.readLastVisit(outlet.id)).stock[0].shelfQty, 9);
    assert.equal(serverDay.getDay(START_DATE).status, "open");
    assert.deepEqual(
        listFollowUps(phone).map(({ task, done }) => [task, done]),
        [["Bring a poster", true]],
    );
});
