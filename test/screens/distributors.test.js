import assert from "node:assert/strict";
import { test } from "node:test";
import { createRepScenario } from "../support/repScenario.js";
import { createItem, createTerritory } from "../support/territory.js";

test('acceptance 5: typing "del" lists only Delta Supply', async t => {
    const { supervisor, openRepPhone } = await createRepScenario(t);
    await createItem(supervisor, "distributors", { name: "North Traders" });
    await createItem(supervisor, "distributors", { name: "Delta Supply" });
    const phone = await openRepPhone();
    await phone.tap("Distributors");
    await phone.waitForText("North Traders");
    await phone.fillField("Search by name or code", "del");

    await phone.waitForTextToDisappear("North Traders");
    await phone.waitForText("Delta Supply");
    await phone.assertAccessible();
});

test("a distributor's contact, SRs and outlets are available offline", async t => {
    const { supervisor, rep, openRepPhone } = await createRepScenario(t, { outlets: [] });
    const { distributor, sr, outlet } = await createTerritory(supervisor, rep);
    const phone = await openRepPhone();
    await phone.waitForText("0 of 1 visited");
    await phone.setAirplaneMode(true);
    await phone.relaunch();
    await phone.tap("Distributors");
    await phone.getByText(distributor.name).click();
    await phone.tap(`Call ${distributor.contactName}`);
    await phone.tap(`Call ${sr.name}`);

    assert.deepEqual(await phone.getOpenedUrls(), [`tel:${distributor.phone}`, `tel:${sr.phone}`]);
    await phone.waitForText(outlet.name);
    await phone.assertAccessible();
});
