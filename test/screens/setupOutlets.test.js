import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_POSITION } from "../support/browser.js";
import { tapDialogButton } from "../support/navigation.js";
import { startSetupTest } from "../support/setupScreens.js";
import { createItem } from "../support/territory.js";
import { waitUntil } from "../support/waitUntil.js";

const openNewOutlet = async t => {
    const { openSetup, listStoredItems } = await startSetupTest(t);
    const phone = await openSetup("Outlets");
    await phone.tap("Add outlet");
    await phone.fillField("Name", "Lake Kiosk");

    const saveAndReadPosition = async () => {
        await phone.tap("Save");
        await phone.waitForText("Saved Lake Kiosk");
        const [{ lat, lng }] = await listStoredItems("outlets");
        return { lat, lng };
    };
    return { phone, saveAndReadPosition };
};

test("an outlet takes its position from the current fix", async t => {
    const { phone, saveAndReadPosition } = await openNewOutlet(t);

    await phone.tap("Use my location");
    await waitUntil(() => phone.getByLabel("Coordinates").inputValue());
    await phone.assertAccessible();

    assert.deepEqual(await saveAndReadPosition(), TEST_POSITION);
});

test("pasted coordinates are saved once they are readable", async t => {
    const { phone, saveAndReadPosition } = await openNewOutlet(t);

    await phone.fillField("Coordinates", "near the lake");
    await phone.tap("Save");
    await phone.waitForText(/^Write the coordinates as/);
    await phone.fillField("Coordinates", `23°45'00"N 90°30'00"E`);

    assert.deepEqual(await saveAndReadPosition(), { lat: 23.75, lng: 90.5 });
});

test("a tap on the map moves the outlet's position", async t => {
    const { phone, saveAndReadPosition } = await openNewOutlet(t);
    await phone.fillField("Coordinates", "23.75, 90.5");

    const northWestOfPin = { x: 60, y: 40 };
    // `force`, because the map's gesture layer lies over the labelled image.
    await phone
        .getByLabel("Map for placing the outlet's pin")
        .click({ position: northWestOfPin, force: true });

    const { lat, lng } = await saveAndReadPosition();
    assert.ok(
        lat > 23.75 && lng < 90.5,
        `Expected a position to the north-west, got ${lat}, ${lng}`,
    );
});

test("Select all assigns only the outlets that match the search", async t => {
    const { server, supervisor, openSetup, listStoredItems } = await startSetupTest(t);
    const { user: rep } = await server.createMember(supervisor);
    for (const name of ["Hill Store", "Lake Kiosk", "Lake Mart"]) {
        await createItem(supervisor, "outlets", { name });
    }
    const phone = await openSetup("Outlets");

    await phone.tap("Assign or set visit days");
    await phone.fillField("Search outlets", "lake");
    await phone.tap("Select all 2", "checkbox");
    await phone.assertAccessible();
    await phone.tap("Assign");
    await phone.tap(rep.name, "radio");

    await phone.waitForText(`Assigned 2 outlets to ${rep.name}`);
    const outlets = await listStoredItems("outlets");
    assert.deepEqual(
        outlets.map(outlet => outlet.assignedUserId),
        [null, rep.id, rep.id],
    );
});

test("visit days are set on the selected outlets only", async t => {
    const { supervisor, openSetup, listStoredItems } = await startSetupTest(t);
    await createItem(supervisor, "outlets", { name: "Hill Store" });
    await createItem(supervisor, "outlets", { name: "Lake Kiosk" });
    const phone = await openSetup("Outlets");

    await phone.tap("Assign or set visit days");
    await phone.tap(/^Hill Store/, "checkbox");
    await phone.tap("Visit days");
    await phone.tap("Thursday", "checkbox");
    await phone.tap("Monday", "checkbox");
    await phone.assertAccessible();
    await phone.tap("Save visit days");

    await phone.waitForText("Mon, Thu");
    const outlets = await listStoredItems("outlets");
    assert.deepEqual(
        outlets.map(outlet => outlet.visitWeekdays),
        [[1, 4], []],
    );
});

test("deleting an audited outlet says that it will be archived", async t => {
    const { server, supervisor, openSetup, listStoredItems } = await startSetupTest(t);
    await createItem(supervisor, "outlets", { name: "Hill Store" });
    server.database.exec("UPDATE outlets SET last_audit_date = '2027-04-01'");
    const phone = await openSetup("Outlets");

    await phone.tap(/^Hill Store/);
    await phone.tap("Delete outlet");
    await phone.waitForText(/has audits, so it will be archived/);
    await tapDialogButton(phone, "Archive");

    await phone.waitForText("No outlets yet");
    assert.deepEqual(await listStoredItems("outlets"), []);
});
