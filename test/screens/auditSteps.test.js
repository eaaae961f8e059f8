import assert from "node:assert/strict";
import { test } from "node:test";
import {
    createAuditScenario,
    openWizard,
    storePastAudit,
    waitForUploadedAudit,
} from "../support/auditScenario.js";
import {
    addDamageLine,
    advanceToReview,
    advanceToStep,
    fillAudit,
    fillShelf,
    submitAudit,
} from "../support/auditWizard.js";
import { createItem } from "../support/territory.js";

const JUICE = "Mango Juice 1 L";
const BISCUITS = "Tea Biscuits 200 g";

const openWizardAtStep = async (t, scenario, title) => {
    const phone = await openWizard(t, scenario);
    await fillShelf(phone);
    await advanceToStep(phone, title);
    return phone;
};

test("acceptance 7: 12 of 10 facings disables Next, and 6 of 10 reviews as 60%", async t => {
    const phone = await openWizard(t, await createAuditScenario(t));

    await phone.fillField("Our facings", "12");
    await phone.fillField("Total facings", "10");

    await phone.waitForText("Our facings cannot be more than the total.");
    assert.equal(await phone.getByRole("button", "Next").isDisabled(), true);
    await phone.assertAccessible();

    await fillShelf(phone, { ourFacings: 6, totalFacings: 10 });
    await advanceToReview(phone);

    await phone.waitForText("Review and submit");
    await phone.waitForText("60%");
    await phone.assertAccessible();
});

test("acceptance 9: an expired line without a date blocks Next", async t => {
    const phone = await openWizardAtStep(t, await createAuditScenario(t), "Damaged and expired");
    await addDamageLine(phone, { productName: JUICE, reason: "Expired" });

    await phone.tap("Next");

    await phone.waitForText("Expired stock needs an expiry date.");
    await phone.waitForText("Step 5 of 8");
    await phone.assertAccessible();
});

test("a decimal comma and Bengali or Arabic digits reach the server as numbers", async t => {
    const scenario = await createAuditScenario(t);
    const phone = await openWizard(t, scenario);

    await fillAudit(phone, {
        competitors: { brand: "Rival Foods", product: "Cola", price: "12,50" },
        stock: { [JUICE]: "১২", [BISCUITS]: "٣٤" },
    });
    await submitAudit(phone);

    const audit = await waitForUploadedAudit(scenario);
    assert.equal(audit.competitors[0].price, 12.5);
    assert.deepEqual(
        audit.stock.map(line => line.shelfQty),
        [12, 34],
    );
});

test("the keypad's Next key puts each count on its own product in a long list", async t => {
    const scenario = await createAuditScenario(t);
    const expectedLines = Array.from({ length: 14 }, (_, index) => [
        `Item ${index + 10}`,
        index,
        index + 50,
    ]);
    for (const [name] of expectedLines) {
        await createItem(scenario.supervisor, "products", { name });
    }
    const phone = await openWizardAtStep(t, scenario, "Stock count");

    await phone.getByLabel("Shelf: Item 10").click();
    for (const [name, shelfQty, storeQty] of expectedLines) {
        await phone.getByLabel(`Shelf: ${name}`).and(phone.page.locator(":focus")).waitFor();
        await phone.page.keyboard.type(`${shelfQty}\n${storeQty}\n`);
    }
    await advanceToReview(phone);
    await submitAudit(phone);

    const { stock } = await waitForUploadedAudit(scenario);
    assert.deepEqual(
        stock.map(line => [line.productName, line.shelfQty, line.storeQty]),
        expectedLines,
    );
});

test("the last visit's count is a hint beside an empty field", async t => {
    const scenario = await createAuditScenario(t);
    const stock = [{ productId: scenario.products[1].id, shelfQty: 7, storeQty: 24 }];
    await storePastAudit(scenario, "2027-04-07", { stock });

    const phone = await openWizardAtStep(t, scenario, "Stock count");

    await phone.getByRole("group", BISCUITS).getByText("Last: 7").waitFor();
    assert.equal(await phone.getByLabel(`Shelf: ${BISCUITS}`).inputValue(), "");
    await phone.assertAccessible();
});

test("one tap on Out of stock sets both counts to zero", async t => {
    const phone = await openWizardAtStep(t, await createAuditScenario(t), "Stock count");

    await phone.tap(`Out of stock: ${JUICE}`, "checkbox");

    assert.equal(await phone.getByLabel(`Shelf: ${JUICE}`).inputValue(), "0");
    assert.equal(await phone.getByLabel(`Back store: ${JUICE}`).inputValue(), "0");
});

test("an invalid count hidden by a search can be brought back into view", async t => {
    const phone = await openWizardAtStep(t, await createAuditScenario(t), "Stock count");
    await phone.fillField(`Shelf: ${JUICE}`, "100000");
    await phone.fillField("Search products", "tea");
    await phone.waitForTextToDisappear(JUICE);

    await phone.tap("Show the line to fix");

    await phone.waitForText("Enter 99,999 or less.");
});
