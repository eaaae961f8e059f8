import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { compareLatestAudits } from "../support/auditHistory.js";
import { createAuditScenario, storePastAudit } from "../support/auditScenario.js";
import { openPhone } from "../support/browser.js";
import { openMenuItem, tapDialogButton } from "../support/navigation.js";
import { buildPhotoForm, createJpeg, createPhotoKey } from "../support/records.js";
import { createItem } from "../support/territory.js";

const openHistory = async (t, { server, supervisor }) => {
    const phone = await openPhone(t, { server, account: supervisor });
    await openMenuItem(phone, "Audit History");
    return phone;
};

const buildStock = ({ products }, shelfCounts) =>
    shelfCounts.map((shelfQty, index) => ({
        productId: products[index].id,
        shelfQty,
        storeQty: 2,
    }));

const getBackgroundColor = locator =>
    locator.evaluate(element => getComputedStyle(element).backgroundColor);

test("acceptance 11: Compare highlights the changed products and gives the difference", async t => {
    const scenario = await createAuditScenario(t);
    await storePastAudit(scenario, "2027-04-01", { stock: buildStock(scenario, [12, 4]) });
    await storePastAudit(scenario, "2027-04-08", { stock: buildStock(scenario, [5, 4]) });
    const phone = await openHistory(t, scenario);

    await compareLatestAudits(phone);

    const changedRow = phone.getByRole("group", /^Mango Juice 1 L\. Changed\. Shelf: 12 then 5/);
    const unchangedRow = phone.getByRole("group", /^Tea Biscuits 200 g\. No change/);
    await changedRow.getByText("−7").waitFor();
    assert.notEqual(await getBackgroundColor(changedRow), await getBackgroundColor(unchangedRow));
    await phone.assertAccessible();
});

test("the detail's shortcut compares with the audit just before it", async t => {
    const scenario = await createAuditScenario(t);
    for (const date of ["2027-03-25", "2027-04-01", "2027-04-08", "2027-04-12"]) {
        await storePastAudit(scenario, date);
    }
    const phone = await openHistory(t, scenario);

    await phone.tap(/ 8 Apr 2027/);
    await phone.tap("Compare with previous");

    await phone.getByRole("button", /^Older 1 Apr 2027/).waitFor();
    await phone.getByRole("button", /^Newer 8 Apr 2027/).waitFor();
});

test("searching by distributor lists only the audits of its outlets", async t => {
    const scenario = await createAuditScenario(t);
    const outlet = await createItem(scenario.supervisor, "outlets", {
        name: "Lake Kiosk",
        assignedUserId: scenario.rep.user.id,
    });
    await storePastAudit(scenario, "2027-04-01");
    await storePastAudit({ ...scenario, outlet }, "2027-04-02");
    const phone = await openHistory(t, scenario);
    await phone.waitForText("Lake Kiosk");

    await phone.fillField("Search outlet or distributor", "north");

    await phone.waitForTextToDisappear("Lake Kiosk");
    await phone.waitForText("Corner Store");
    await phone.assertAccessible();
});

test("a date range without audits says so", async t => {
    const scenario = await createAuditScenario(t);
    await storePastAudit(scenario, "2027-04-01");
    const phone = await openHistory(t, scenario);
    await phone.waitForText("Corner Store");

    await phone.tap(/^Dates: /);
    await phone.page.getByRole("dialog").getByText("Yesterday").click();

    await phone.waitForText("No audits for these dates");
});

test("the detail names the photo that has not reached the server", async t => {
    const scenario = await createAuditScenario(t);
    const { rep, products } = scenario;
    const id = randomUUID();
    const shelfKey = createPhotoKey(rep.user, "audit", id);
    const damageKey = createPhotoKey(rep.user, "audit", id);
    await storePastAudit(scenario, "2027-04-01", {
        id,
        damages: [{ productId: products[0].id, qty: 1, reason: "damaged", photoKey: damageKey }],
        photos: [
            { step: 1, key: shelfKey },
            { step: 5, key: damageKey },
        ],
    });
    await rep.post("/media", buildPhotoForm(shelfKey, await createJpeg()));
    const phone = await openHistory(t, scenario);

    await phone.tap(/Corner Store/);

    await phone.waitForText("1 photo has not reached the server");
    await phone.waitForText("Damage photo: Mango Juice 1 L");
    await phone.assertAccessible();
});

test("a supervisor sets the outlet's position from an audit's fix", async t => {
    const scenario = await createAuditScenario(t);
    await storePastAudit(scenario, "2027-04-01", { lat: 23.79, lng: 90.42 });
    const phone = await openHistory(t, scenario);
    await phone.tap(/Corner Store/);

    await phone.tap("Use as outlet's pin");
    await tapDialogButton(phone, "Set pin");

    await phone.waitForText("Outlet pin updated");
    const { body: outlet } = await scenario.supervisor.get(`/outlets/${scenario.outlet.id}`);
    assert.deepEqual([outlet.lat, outlet.lng], [23.79, 90.42]);
});
