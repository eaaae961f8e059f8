import assert from "node:assert/strict";
import { test } from "node:test";
import { createAuditScenario, openWizard, waitForUploadedAudit } from "../support/auditScenario.js";
import { fillAudit, submitAudit } from "../support/auditWizard.js";
import { TEST_DATE, TEST_POSITION } from "../support/browser.js";
import { openMenuItem } from "../support/navigation.js";

const JUICE = "Mango Juice 1 L";

test("acceptance 8: an offline audit is queued, then submitted on reconnecting", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario);
    await phone.setAirplaneMode(true);

    await fillAudit(phone, {
        placements: [JUICE],
        competitors: { brand: "Rival Foods", product: "Cola", price: 30 },
        stock: { [JUICE]: 3 },
        damages: { productName: JUICE, reason: "Expired", expiryDate: "2027-03-01" },
        promos: [scenario.campaign.name],
        feedback: { rating: 4, comment: "Asks for a cooler" },
        followUp: { dueDate: "2027-04-20", task: "Collect expired stock" },
    });
    await submitAudit(phone);
    await phone.tap("Back to Dashboard");
    await phone.getByRole("button", /^1\W+Pending upload/).waitFor();
    await openMenuItem(phone, "Audit History");
    await phone.waitForText("Queued");

    await phone.setAirplaneMode(false);

    await phone.waitForText("Submitted");
    const audit = await waitForUploadedAudit(scenario);
    for (const listName of ["placements", "competitors", "stock", "damages", "promos", "photos"]) {
        assert.equal(audit[listName].length, 1, listName);
    }
    assert.deepEqual([audit.rating, audit.followUp.task], [4, "Collect expired stock"]);
});

test("a double tap on Submit makes one audit", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario);
    await fillAudit(phone);

    await phone.getByRole("button", "Submit").dblclick();

    await phone.waitForText("Submitted");
    assert.equal((await scenario.supervisor.get("/audits")).body.items.length, 1);
});

test("a rejected audit reopens with the server's reason and is accepted after an edit", async t => {
    const scenario = await createAuditScenario(t);
    const message = "Count the facings again.";
    scenario.server.addFault({
        type: "reject",
        method: "POST",
        path: "/audits",
        count: 1,
        message,
    });
    const phone = await openWizard(t, scenario);
    await fillAudit(phone);
    await submitAudit(phone);
    await phone.tap("Back to Dashboard");
    await openMenuItem(phone, "Audit History");

    await phone.tap(/Failed/);
    await phone.tap("Edit and resubmit");
    await phone.waitForText("Review and submit");
    await phone.waitForText(message);
    await phone.tap("Edit shelf visibility");
    await phone.fillField("Our facings", "8");
    await phone.tap("Review");
    await submitAudit(phone);

    assert.equal((await waitForUploadedAudit(scenario)).shelfShare, 80);
});

for (const [timeZone, offset] of [
    ["Etc/GMT+8", "-08:00"],
    ["Pacific/Tongatapu", "+13:00"],
]) {
    test(`expiry and follow-up dates picked at UTC${offset} arrive unchanged`, async t => {
        const scenario = await createAuditScenario(t);
        const phone = await openWizard(t, scenario, {
            timeZone,
            checkInAt: `${TEST_DATE}T09:00:00.000${offset}`,
            now: `${TEST_DATE}T10:00:00.000${offset}`,
        });

        await fillAudit(phone, {
            damages: { productName: JUICE, reason: "Expired", expiryDate: "2027-03-01" },
            followUp: { dueDate: TEST_DATE, task: "Collect expired stock" },
        });
        await phone.waitForText("Expiry date 1 Mar 2027");
        await submitAudit(phone);

        const audit = await waitForUploadedAudit(scenario);
        assert.deepEqual(
            [audit.damages[0].expiryDate, audit.followUp.dueDate],
            ["2027-03-01", TEST_DATE],
        );
    });
}

test("an audit started at 23:50 and submitted at 00:10 belongs to the day it began", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario, { now: `${TEST_DATE}T23:50:00+06:00` });
    await fillAudit(phone);

    await phone.setClock("2027-04-15T00:10:00+06:00");
    await phone.bringToForeground();
    await submitAudit(phone);

    const audit = await waitForUploadedAudit(scenario);
    assert.equal(audit.date, TEST_DATE);
    assert.match(audit.submittedAt, /^2027-04-15T00:1/);
});

test("the audit keeps the fix taken at the outlet when it is submitted elsewhere", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario);
    await fillAudit(phone);
    await phone.waitForText("Accurate to 20 m");

    await phone.changeSettings({ position: { lat: 23.9, lng: 90.5 } });
    await phone.tap("Save Draft");
    await phone.tap("Resume Draft");
    await submitAudit(phone);

    const { lat, lng } = await waitForUploadedAudit(scenario);
    assert.deepEqual({ lat, lng }, TEST_POSITION);
});

test("an audit is submitted without a fix when the GPS finds none", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario, { position: null, fakeTimers: true });
    await fillAudit(phone);

    await phone.tap("Submit");
    await phone.advanceTimers(3000);

    assert.ok((await waitForUploadedAudit(scenario)).flags.includes("noFix"));
});
