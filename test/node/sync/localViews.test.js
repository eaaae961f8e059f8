import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeDays } from "../../../src/Screens/attendance/localDays.js";
import { addDistributorCodes, filterAuditRows } from "../../../src/Screens/history/auditRows.js";
import { captureAudit, captureCheckIn } from "../../support/headlessCaptures.js";
import {
    START_TIME,
    startSignedInPhone,
    startWorkingPhone,
} from "../../support/headlessFixture.js";
import { getJson, postAudit, startWorkingDayFixture } from "../../support/recordFixture.js";

test("a visit whose response was dropped is counted once", async t => {
    const { server, rep, outlet, phone } = await startWorkingPhone(t);
    server.addFault({ type: "dropResponse", path: "/audits", method: "POST" });
    await captureAudit(phone, outlet);
    await phone.waitUntilIdle();
    const local = { records: phone.getRecords(), user: rep.user, now: START_TIME };

    const [day] = mergeDays((await getJson(rep, "/attendance")).items, local, () => true);

    assert.equal(day.visitCount, 1);
});

test("a rejected check-in reports the visits that it blocks", async t => {
    const { server, outlet, phone } = await startSignedInPhone(t);
    server.addFault({ type: "reject", path: "/attendance", method: "POST" });
    await captureCheckIn(phone);
    await captureAudit(phone, outlet);
    await phone.waitUntilIdle();

    const upload = phone.listUploads().find(item => item.type === "attendance");

    assert.deepEqual([upload.state, upload.blockedVisitCount], ["failed", 1]);
});

test("an offline search finds a server audit by its distributor's code", async t => {
    const { rep, day, outlet, distributor } = await startWorkingDayFixture(t);
    await postAudit(rep, day, outlet);
    const { items } = await getJson(rep, "/audits");

    const rows = addDistributorCodes(items, new Map([[distributor.id, distributor]]));

    assert.equal(filterAuditRows(rows, { q: distributor.code }).length, 1);
});
