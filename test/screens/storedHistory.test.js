import assert from "node:assert/strict";
import { test } from "node:test";
import { createAuditScenario, storePastAudit } from "../support/auditScenario.js";
import { openPhone } from "../support/browser.js";
import { openMenuItem, signOut } from "../support/navigation.js";

/** Leaves the rep on the Dashboard after they have seen one audit in Audit History. */
const readHistoryOnce = async t => {
    const scenario = await createAuditScenario(t);
    await storePastAudit(scenario, "2027-04-07");
    const phone = await openPhone(t, { server: scenario.server, account: scenario.rep });
    await openMenuItem(phone, "Audit History");
    await phone.waitForText(/7 Apr/);
    await phone.tap("Back");
    return { ...scenario, phone };
};

test("a history that was opened before can be read offline after a relaunch", async t => {
    const { phone } = await readHistoryOnce(t);
    await phone.setAirplaneMode(true);
    await phone.relaunch();

    await openMenuItem(phone, "Audit History");

    await phone.waitForText(/7 Apr/);
});

test("the next user of the phone does not see that history", async t => {
    const { phone, server, supervisor } = await readHistoryOnce(t);
    await signOut(phone);
    await phone.signIn(await server.createMember(supervisor));
    await phone.setAirplaneMode(true);

    await openMenuItem(phone, "Audit History");

    await phone.getByRole("button", "Try again").waitFor();
    assert.equal(await phone.getByText(/7 Apr/).count(), 0);
});
