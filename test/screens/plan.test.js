import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_DATE } from "../support/browser.js";
import { createRepScenario, getPositionAt } from "../support/repScenario.js";
import { waitForTextOrder } from "../support/waitForTextOrder.js";
import { takePhoto } from "../support/workingDay.js";

const WEDNESDAY = 3;
const FRIDAY = 5;
const OUTLETS = [
    { name: "Near Shop", visitWeekdays: [WEDNESDAY], ...getPositionAt(100) },
    { name: "Far Shop", visitWeekdays: [WEDNESDAY], ...getPositionAt(2000) },
    { name: "Friday Shop", visitWeekdays: [FRIDAY], ...getPositionAt(1000) },
    { name: "Unplanned Shop", ...getPositionAt(500) },
];

const createPlanScenario = t => createRepScenario(t, { outlets: OUTLETS, hasOpenDay: true });

const openMissedVisit = async phone => {
    await phone.waitForText("Day open");
    await phone.tap(/Next stop Near Shop/);
    await phone.tap("Shop closed or refused");
};

const recordClosedShop = async phone => {
    await openMissedVisit(phone);
    await phone.tap("Shop closed", "radio");
    await takePhoto(phone, "Add shop front photo");
    await phone.tap("Submit visit");
    await phone.waitForText("Visit recorded");
};

test("the plan lists today's outlets and due follow-ups in travel order", async t => {
    const { outlets, storeAudit, storeFollowUp, openRepPhone } = await createPlanScenario(t);
    await storeFollowUp(outlets[2], { dueDate: TEST_DATE, task: "Bring a poster" });
    await storeAudit(outlets[0]);
    const phone = await openRepPhone();
    await phone.tap("View plan");

    await phone.waitForText("1 of 3 visited");
    await waitForTextOrder(phone, ["Near Shop", "Friday Shop", "Follow-up due", "Far Shop"]);
    await phone.assertAccessible();
});

test("a reordered plan keeps its order after an offline relaunch", async t => {
    const { openRepPhone } = await createPlanScenario(t);
    const phone = await openRepPhone({ position: getPositionAt(2100) });
    await phone.waitForText("Day open");
    await phone.tap("View plan");
    await waitForTextOrder(phone, ["Near Shop", "Far Shop"]);
    await phone.tap("Reorder from here");
    await waitForTextOrder(phone, ["Far Shop", "Near Shop"]);
    await phone.setAirplaneMode(true);
    await phone.relaunch();

    await phone.getByRole("button", /Next stop Far Shop/).waitFor();
});

test("a finished visit leads straight to the next stop", async t => {
    const { openRepPhone } = await createPlanScenario(t);
    const phone = await openRepPhone();
    await recordClosedShop(phone);
    await phone.waitForText("1 of 2 visited");
    await phone.assertAccessible();
    await phone.tap("Open next stop");

    await phone.getByRole("heading", "Far Shop").waitFor();
    await phone.getByRole("button", "Start Audit").waitFor();
});

test("a closed shop recorded offline arrives with its reason, fix and photo", async t => {
    const { openRepPhone, waitForItem } = await createPlanScenario(t);
    const phone = await openRepPhone();
    await phone.waitForText("Day open");
    await phone.waitForText("0 of 2 visited");
    await phone.setAirplaneMode(true);
    await recordClosedShop(phone);
    await phone.waitForText("Queued");
    await phone.setAirplaneMode(false);

    const visit = await waitForItem("/missed-visits", item => item.photoUploaded);
    assert.equal(visit.reason, "closed");
    assert.equal(visit.distanceM, 100);
});

test("a missed visit needs a reason and a photo", async t => {
    const { openRepPhone } = await createPlanScenario(t);
    const phone = await openRepPhone();
    await openMissedVisit(phone);
    await phone.tap("Submit visit");

    await phone.waitForText("Choose a reason.");
    await phone.waitForText("Take a photo.");
    await phone.assertAccessible();
});
