import assert from "node:assert/strict";
import { test } from "node:test";
import { createAuditScenario, openWizard, waitForUploadedAudit } from "../support/auditScenario.js";
import { fillAudit, fillShelf, startAudit, submitAudit } from "../support/auditWizard.js";
import { openPhone } from "../support/browser.js";
import { openMenuItem, tapDialogButton } from "../support/navigation.js";
import { startDay } from "../support/workingDay.js";

/** Starts the day while `fault` applies, and opens Uploads. */
const openUploadsAfterFault = async (t, fault, phoneOptions) => {
    const { server, supervisor, rep } = await createAuditScenario(t);
    const phone = await openPhone(t, { server, account: rep, ...phoneOptions });
    const removeFault = server.addFault({ method: "POST", ...fault });
    await startDay(phone);
    await openMenuItem(phone, "Uploads");
    return { phone, supervisor, removeFault };
};

test("a waiting upload says why and when it is tried next, and Send now sends it", async t => {
    const fault = { type: "hotspot", path: "/attendance" };
    const { phone, supervisor, removeFault } = await openUploadsAfterFault(t, fault);
    await phone.waitForText(/sign in to this Wi-Fi\. Next try/);
    await phone.assertAccessible();
    await phone.saveScreenshot("uploads-waiting");
    removeFault();

    await phone.tap("Send now");

    await phone.waitForText("Everything is sent");
    assert.equal((await supervisor.get("/attendance")).body.items[0].checkInPhotoUploaded, true);
    assert.deepEqual(await phone.listPhotos(), []);
    await phone.assertAccessible();
    await phone.saveScreenshot("uploads-empty");
});

test("a refused photo is named, and is deleted only after a confirmation", async t => {
    const fault = { type: "reject", path: "/media", message: "This photo is damaged." };
    const { phone } = await openUploadsAfterFault(t, fault, { width: 320, fontScale: 1.5 });
    await phone.waitForText("Start Day photo: This photo is damaged.");
    await phone.assertAccessible();
    await phone.saveScreenshot("uploads-photo-missing");

    await phone.tap("Dismiss");
    assert.equal((await phone.listPhotos()).length, 1);
    await tapDialogButton(phone, "Stop trying");

    await phone.waitForText("Everything is sent");
});

test("an audit refused with 409 is sent separately only after a warning", async t => {
    const scenario = await createAuditScenario(t);
    const message = "This audit is already stored with other answers.";
    scenario.server.addFault({
        type: "reject",
        method: "POST",
        path: "/audits",
        status: 409,
        code: "conflict",
        message,
        count: 1,
    });
    const phone = await openWizard(t, scenario);
    await fillAudit(phone);
    await submitAudit(phone);
    await phone.tap("Back to Dashboard");
    await openMenuItem(phone, "Uploads");
    await phone.waitForText(message);
    await phone.saveScreenshot("uploads-failed");

    await phone.tap("Send separately");
    await phone.waitForText(/makes two audits of this visit/);
    await tapDialogButton(phone, "Send as well");

    assert.equal((await waitForUploadedAudit(scenario)).shelfShare, 60);
});

test("a draft is resumed from Uploads, and can be deleted there", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario);
    await fillShelf(phone, { ourFacings: 7 });
    await phone.tap("Save Draft");
    await phone.getByRole("button", "Resume Draft").waitFor();
    await phone.relaunch();
    await openMenuItem(phone, "Uploads");
    await phone.assertAccessible();
    await phone.saveScreenshot("uploads-draft");

    await phone.tap(/^Corner Store\s*Started/);
    assert.equal(await phone.getByRole("textbox", "Our facings").inputValue(), "7");
    await phone.tap("Save Draft");
    await phone.tap("Delete draft of Corner Store");
    await tapDialogButton(phone, "Delete");

    await phone.waitForText("Everything is sent");
});

test("discarding a rejected check-in warns about the visits that depend on it", async t => {
    const { server, rep, outlet } = await createAuditScenario(t);
    server.addFault({ type: "reject", method: "POST", path: "/attendance" });
    const phone = await openPhone(t, { server, account: rep });
    await startDay(phone);
    await startAudit(phone, outlet.name);
    await fillAudit(phone);
    await submitAudit(phone);
    await phone.tap("Back to Dashboard");
    await openMenuItem(phone, "Uploads");

    await phone.tap("Discard");

    await phone.waitForText(
        /Its 1 visit can then be sent only after your supervisor adds this day/,
    );
});
