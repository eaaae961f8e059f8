import assert from "node:assert/strict";
import { test } from "node:test";
import { chooseOption, tapDialogButton } from "../support/navigation.js";
import { startSetupTest } from "../support/setupScreens.js";
import { createItem } from "../support/territory.js";

test("adding a product completes its step in the checklist", async t => {
    const { openSetup } = await startSetupTest(t);
    const phone = await openSetup();

    await phone.tap("Add your products");
    await phone.tap("Add product");
    await phone.fillField("Name", "Mango Juice");
    await phone.fillField("SKU", "MJ-1");
    await phone.tap("Save");
    await phone.waitForText("MJ-1");
    await phone.tap("Back");

    await phone.getByRole("button", "Add your products, done").waitFor();
    await phone.assertAccessible();
});

test("a repeated code is shown at its field and the form keeps its values", async t => {
    const { supervisor, openSetup } = await startSetupTest(t);
    await createItem(supervisor, "distributors", { code: "NT" });
    const phone = await openSetup("Distributors");

    await phone.tap("Add distributor");
    await phone.fillField("Name", "New Traders");
    await phone.fillField("Code", "NT");
    await phone.tap("Save");

    await phone.waitForText("Another distributor already has this code.");
    assert.equal(await phone.getByLabel("Code").getAttribute("aria-invalid"), "true");
    assert.equal(await phone.getByLabel("Name").inputValue(), "New Traders");
});

test("a double tap on Save creates one SR, under the chosen distributor", async t => {
    const { supervisor, openSetup, listStoredItems } = await startSetupTest(t);
    const distributor = await createItem(supervisor, "distributors");
    const phone = await openSetup("SRs");

    await phone.tap("Add SR");
    await chooseOption(phone, "Distributor", distributor.name);
    await phone.fillField("Name", "Samir Hossain");
    await phone.getByRole("button", "Save").dblclick();

    await phone.waitForText("Saved Samir Hossain");
    const srs = await listStoredItems("srs");
    assert.deepEqual(
        srs.map(sr => sr.distributorId),
        [distributor.id],
    );
});

test("an edit keeps another supervisor's change to a different field", async t => {
    const { supervisor, openSetup, listStoredItems } = await startSetupTest(t);
    const { id } = await createItem(supervisor, "campaigns", { name: "Summer Display" });
    const phone = await openSetup("Campaigns");

    await phone.tap(/^Summer Display/);
    await phone.tap(/^End date: /);
    await phone.pickDate("2027-06-30");
    await supervisor.patch(`/campaigns/${id}`, { name: "Monsoon Display" });
    await phone.tap("Save");

    await phone.waitForText("Saved Summer Display");
    const [{ name, endDate }] = await listStoredItems("campaigns");
    assert.deepEqual({ name, endDate }, { name: "Monsoon Display", endDate: "2027-06-30" });
});

test("leaving a changed form asks before discarding it", async t => {
    const { openSetup } = await startSetupTest(t);
    const phone = await openSetup("Competitors");
    await phone.tap("Add competitor");
    await phone.fillField("Name", "Rival Foods");

    await phone.tap("Back");
    await tapDialogButton(phone, "Keep editing");
    assert.equal(await phone.getByLabel("Name").inputValue(), "Rival Foods");

    await phone.tap("Back");
    await tapDialogButton(phone, "Discard");
    await phone.waitForText("No competitors yet");
});

test("a competitor found by search is deleted after a confirmation", async t => {
    const { supervisor, openSetup, listStoredItems } = await startSetupTest(t);
    await createItem(supervisor, "competitors", { name: "Café Rival" });
    await createItem(supervisor, "competitors", { name: "Zest" });
    const phone = await openSetup("Competitors");

    await phone.fillField("Search competitors", "CAFE");
    await phone.waitForTextToDisappear("Zest");
    await phone.assertAccessible();
    await phone.tap("Café Rival");
    await phone.tap("Delete competitor");
    await tapDialogButton(phone, "Delete");

    await phone.waitForText("No matches");
    const competitors = await listStoredItems("competitors");
    assert.deepEqual(
        competitors.map(competitor => competitor.name),
        ["Zest"],
    );
});
