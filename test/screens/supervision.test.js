import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone, startScreenServer, TEST_DATE, TEST_NOW } from "../support/browser.js";
import { chooseOption, openMenuItem } from "../support/navigation.js";
import { postAudit, postDay } from "../support/recordFixture.js";
import { createItem, createTerritory } from "../support/territory.js";

/** Asha has audited Corner Store twice, and its shelf share fell; Bilal has not started. */
const openSupervisorScreen = async (t, menuLabel) => {
    const server = await startScreenServer(t, { now: "2027-04-01T09:00:00+06:00" });
    const supervisor = await server.createOrganisation();
    const rep = await server.createMember(supervisor, { name: "Asha" });
    await server.createMember(supervisor, { name: "Bilal" });
    const { outlet, products } = await createTerritory(supervisor, rep);
    await createItem(supervisor, "outlets", { name: "Hill Kiosk", assignedUserId: rep.user.id });
    server.clock.setNow(TEST_NOW);
    await postAudit(rep, await postDay(rep, { date: "2027-04-07" }), outlet);
    await postAudit(rep, await postDay(rep, { date: TEST_DATE }), outlet, {
        shelfOurFacings: 3,
        stock: [{ productId: products[0].id, shelfQty: 0, storeQty: 0 }],
    });
    const phone = await openPhone(t, { server, account: supervisor });
    await openMenuItem(phone, menuLabel);
    return phone;
};

test("Team shows a working rep's progress and last position", async t => {
    const phone = await openSupervisorScreen(t, "Team");
    await phone.waitForText("1 of 2 planned visited");
    await phone.waitForText("Last seen 10:00 · Corner Store");
    await phone.assertAccessible();
});

test("Team lists who has not started, with their phone's last contact", async t => {
    const phone = await openSupervisorScreen(t, "Team");
    await phone.tap("Not started 1", "radio");
    await phone.waitForTextToDisappear("Asha");
    await phone.waitForText("Bilal");
    assert.equal(
        await phone.getByText(/^No contact since 1 Apr 2027|not been in contact/).count(),
        1,
    );
});

test("a Team row leads to that rep's histories", async t => {
    const phone = await openSupervisorScreen(t, "Team");
    await phone.tap("Audits of Bilal");
    await phone.waitForText("No audits for these dates");
    await phone.tap("Back");
    await phone.tap("Attendance of Asha");
    await phone.waitForText("Auto-closed");
});

test("Overview does not show an unchecked figure as zero", async t => {
    const phone = await openSupervisorScreen(t, "Overview");
    assert.match(
        await phone.getByRole("button", /Planogram/).innerText(),
        /—\s+Planogram\s+Nothing checked/,
    );
    await phone.assertAccessible();
});

test("Overview finds the shops that are out of a product", async t => {
    const phone = await openSupervisorScreen(t, "Overview");
    await chooseOption(phone, "Product", /^Mango Juice/);
    await phone.waitForText("Out on 14 Apr");
    await phone.assertAccessible();
});

test("a fall in shelf share opens the comparison of its two audits", async t => {
    const phone = await openSupervisorScreen(t, "Overview");
    await phone.tap(/60% on 7 Apr, 30% on 14 Apr/);
    await phone.waitForText("Changes only");
});

test("the coverage figure opens the outlets not visited", async t => {
    const phone = await openSupervisorScreen(t, "Overview");
    await phone.tap(/1 of 2 outlets visited/);
    await phone.waitForText("Not visited");
    await phone.waitForText("Hill Kiosk");
    assert.equal(await phone.getByText("Corner Store").count(), 0);
});
