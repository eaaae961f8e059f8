import assert from "node:assert/strict";
import { test } from "node:test";
import { createRepScenario, getPositionAt } from "../support/repScenario.js";
import { waitForTextOrder } from "../support/waitForTextOrder.js";
import { openOutlet } from "../support/workingDay.js";

const TWO_OUTLETS = [
    { name: "Far Shop", ...getPositionAt(2300) },
    { name: "Near Shop", ...getPositionAt(400) },
];

test("acceptance 4: Start Audit without an open day is blocked", async t => {
    const { openRepPhone } = await createRepScenario(t);
    const phone = await openRepPhone();
    await openOutlet(phone, "Corner Store");
    await phone.tap("Start Audit");

    await phone.waitForText("Start your day first");
    assert.equal(await phone.getByLabel("Our facings").count(), 0);
    await phone.assertAccessible();
});

test("acceptance 6: outlets are ordered by distance", async t => {
    const { openRepPhone } = await createRepScenario(t, { outlets: TWO_OUTLETS });
    const phone = await openRepPhone();
    await phone.tap("Outlets");

    await waitForTextOrder(phone, ["400 m", "2.3 km"]);
    await phone.assertAccessible();
});

test("acceptance 12: Directions opens the map app at the outlet's coordinates", async t => {
    const { openRepPhone } = await createRepScenario(t, { outlets: [{ lat: 23.81, lng: 90.42 }] });
    const phone = await openRepPhone();
    await openOutlet(phone, "Corner Store");
    await phone.tap("Directions");

    assert.match((await phone.getOpenedUrls())[0], /^geo:23\.81,90\.42\?/);
});

test("without location each outlet's distance is a dash", async t => {
    const { openRepPhone } = await createRepScenario(t);
    const phone = await openRepPhone({ isLocationEnabled: false });
    await phone.tap("Outlets");

    await phone.waitForText("Location is switched off");
    await phone.getByRole("button", /^Corner Store.*—/).waitFor();
});

test("outlet rows keep their order while the rep moves, until asked to sort", async t => {
    const { openRepPhone } = await createRepScenario(t, { outlets: TWO_OUTLETS });
    const phone = await openRepPhone();
    await phone.tap("Outlets");
    await phone.waitForText("400 m");
    await phone.changeSettings({ position: getPositionAt(2200) });
    await phone.waitForText("You have moved");
    await waitForTextOrder(phone, ["Near Shop", "Far Shop"]);
    await phone.tap("Sort by distance");

    await waitForTextOrder(phone, ["Far Shop", "Near Shop"]);
});
