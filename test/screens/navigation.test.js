import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone, startScreenServer } from "../support/browser.js";
import { openMenuItem, signOut } from "../support/navigation.js";
import { createItem } from "../support/territory.js";
import { startDay } from "../support/workingDay.js";

const openAsRep = async t => {
    const server = await startScreenServer(t);
    const rep = await server.createMember(await server.createOrganisation());
    return openPhone(t, { server, account: rep });
};

test("a rep's menu has no supervisor screens", async t => {
    const phone = await openAsRep(t);

    await phone.tap("Open menu");

    const menuText = await phone.getByRole("navigation", "Menu").innerText();
    assert.match(menuText, /Audit History/);
    assert.doesNotMatch(menuText, /Team|Overview|Setup/);
    await phone.assertAccessible();
});

test("the sign-out confirmation counts the unsent records", async t => {
    const phone = await openAsRep(t);
    await phone.setAirplaneMode(true);
    await startDay(phone);

    await openMenuItem(phone, "Sign out");

    await phone.waitForText(/1 record waiting to be sent/);
    await phone.assertAccessible();
});

test("a relaunch after signing out opens Sign in", async t => {
    const phone = await openAsRep(t);

    await signOut(phone);
    await phone.relaunch();

    assert.equal(await phone.getByLabel("Password").inputValue(), "");
});

test("a render error shows the error boundary with a back action", async t => {
    const server = await startScreenServer(t);
    const supervisor = await server.createOrganisation();
    await createItem(supervisor, "campaigns");
    // The API refuses this date, and formatting it throws.
    server.database.exec("UPDATE campaigns SET start_date = '2027-99-99'");
    const phone = await openPhone(t, { server, account: supervisor });
    await openMenuItem(phone, "Setup");

    await phone.tap(/^Campaigns/);
    await phone.waitForText("This screen could not be shown");
    await phone.tap("Go back");

    await phone.getByRole("button", /^Campaigns/).waitFor();
    assert.match(phone.errors.splice(0).join("\n"), /Invalid time value/);
});
