import assert from "node:assert/strict";
import { test } from "node:test";
import { createRepScenario } from "../support/repScenario.js";

const TASK = "Replace the shelf strip";

const createFollowUpScenario = async t => {
    const scenario = await createRepScenario(t);
    await scenario.storeFollowUp(scenario.outlets[0], { dueDate: "2027-04-12", task: TASK });
    return scenario;
};

test("an overdue follow-up completed on the Dashboard without signal is sent later", async t => {
    const { openRepPhone, waitForItem } = await createFollowUpScenario(t);
    const phone = await openRepPhone();
    await phone.waitForText("2 days overdue");
    await phone.setAirplaneMode(true);
    await phone.tap(TASK, "checkbox");
    await phone.getByRole("button", /^1\s*Pending uploads/).waitFor();
    await phone.assertAccessible();
    await phone.setAirplaneMode(false);

    assert.equal((await waitForItem("/followups?done=true")).task, TASK);
});

test("Undo reopens a follow-up that was completed", async t => {
    const { openRepPhone, waitForItem } = await createFollowUpScenario(t);
    const phone = await openRepPhone();
    await phone.tap("Follow-ups");
    await phone.getByRole("searchbox", "Search follow-ups").waitFor();
    await phone.tap(TASK, "checkbox");
    await waitForItem("/followups?done=true");
    await phone.assertAccessible();
    await phone.tap(`Undo ${TASK}`);

    assert.equal((await waitForItem("/followups?done=false")).task, TASK);
});
