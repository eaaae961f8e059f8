import assert from "node:assert/strict";
import { test } from "node:test";
import { createAuditScenario, openWizard, waitForUploadedAudit } from "../support/auditScenario.js";
import { advanceToReview, advanceToStep, fillShelf, submitAudit } from "../support/auditWizard.js";
import { openMenuItem, tapDialogButton } from "../support/navigation.js";
import { openOutlet } from "../support/workingDay.js";

const JUICE = "Mango Juice 1 L";

const relaunchAndResumeDraft = async (phone, outlet) => {
    await phone.relaunch();
    await openOutlet(phone, outlet.name);
    await phone.tap("Resume Draft");
};

test("after a crash the draft resumes at its step without Save Draft", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario);
    await fillShelf(phone);
    await phone.tap("Next");
    await phone.assertAccessible();

    await relaunchAndResumeDraft(phone, scenario.outlet);

    await phone.waitForText("Step 2 of 8");
});

test("going back opens the previous step with its answers", async t => {
    const phone = await openWizard(t, await createAuditScenario(t));
    await fillShelf(phone, { ourFacings: 4 });
    await phone.tap("Next");

    await phone.tap("Back");

    assert.equal(await phone.getByLabel("Our facings").inputValue(), "4");
});

test("a draft keeps the count and name of a product that is deleted", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario);
    await fillShelf(phone);
    await advanceToStep(phone, "Stock count");
    await phone.fillField(`Shelf: ${JUICE}`, "5");
    await phone.tap("Save Draft");
    await phone.waitForText("Resume Draft");

    await scenario.supervisor.delete(`/products/${scenario.products[0].id}`);
    await relaunchAndResumeDraft(phone, scenario.outlet);
    await phone.getByRole("group", JUICE).getByText("No longer in the product list").waitFor();
    await advanceToReview(phone);
    await submitAudit(phone);

    const [line] = (await waitForUploadedAudit(scenario)).stock;
    assert.deepEqual([line.productName, line.shelfQty], [JUICE, 5]);
});

test("the draft of a deleted outlet opens from the history under the outlet's name", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario);
    await phone.tap("Save Draft");
    await phone.waitForText("Resume Draft");
    await scenario.supervisor.delete(`/outlets/${scenario.outlet.id}`);
    await phone.relaunch();
    await phone.waitForText("No outlets assigned yet");

    await openMenuItem(phone, "Audit History");
    await phone.tap(/Tap to finish it/);

    await phone.getByRole("heading", scenario.outlet.name).waitFor();
});

test("deleting a draft lets the outlet be audited afresh", async t => {
    const phone = await openWizard(t, await createAuditScenario(t));
    await fillShelf(phone);

    await phone.tap("Delete draft");
    await tapDialogButton(phone, "Delete");

    await phone.getByRole("button", "Start Audit").waitFor();
});

test("with full storage the wizard asks before leaving unsaved answers", async t => {
    const phone = await openWizard(t, await createAuditScenario(t));
    await phone.changeSettings({ isStorageFull: true });
    await phone.fillField("Our facings", "4");
    await phone.waitForText("Not saved");

    await phone.tap("Close");
    await tapDialogButton(phone, "Stay");

    assert.equal(await phone.getByLabel("Our facings").inputValue(), "4");
});
