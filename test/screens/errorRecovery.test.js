import assert from "node:assert/strict";
import { test } from "node:test";
import { STORAGE_FORMAT_VERSION } from "../../src/Sync/storage/storageKeys.js";
import { createAuditScenario, openWizard } from "../support/auditScenario.js";
import { fillShelf } from "../support/auditWizard.js";
import { createRepScenario } from "../support/repScenario.js";

const STORAGE_ERROR_TITLE = "Your saved work could not be opened";
const RENDER_ERROR_MESSAGE = "Injected Viewfinder render error";

/** Runs in the page before the app. Reads fail until `window.isStorageReadable` is true. */
const injectStorageFault = () =>
    window.addEventListener("applaunch", () => {
        const { storage } = window.simulator.device;
        const { getAllKeys } = storage;
        storage.getAllKeys = () =>
            window.isStorageReadable ? getAllKeys() : Promise.reject(new Error("SQLITE_IOERR"));
    });

const injectViewfinderFault = message => {
    window.simulator.device.camera.Viewfinder = () => {
        throw new Error(message);
    };
};

test("unreadable storage shows an error, and Try again restores the session", async t => {
    const { openRepPhone } = await createRepScenario(t);
    const phone = await openRepPhone();
    await phone.page.addInitScript(injectStorageFault);
    await phone.relaunch();
    await phone.waitForText(STORAGE_ERROR_TITLE);
    await phone.assertAccessible();
    await phone.saveScreenshot("storage-unreadable");

    await phone.page.evaluate(() => {
        window.isStorageReadable = true;
    });
    await phone.tap("Try again");

    await phone.waitForDashboard();
});

test("storage in a newer format asks for an app update", async t => {
    const { openRepPhone } = await createRepScenario(t);
    const phone = await openRepPhone({ width: 320, height: 568, fontScale: 1.5 });
    await phone.page.evaluate(
        key => window.simulator.device.storage.setItem(key, "{}"),
        `shelftrail/v${STORAGE_FORMAT_VERSION + 1}/lastAccount`,
    );

    await phone.relaunch();

    await phone.waitForText(/Update the app to open it/);
    await phone.assertAccessible();
    await phone.getByRole("button", "Try again").scrollIntoViewIfNeeded();
    await phone.saveScreenshot("storage-newer-format");
});

test("a render error in the wizard keeps the draft", async t => {
    const phone = await openWizard(t, await createAuditScenario(t));
    await fillShelf(phone, { ourFacings: 4 });
    await phone.page.evaluate(injectViewfinderFault, RENDER_ERROR_MESSAGE);
    await phone.tap("Add shelf photo");
    await phone.waitForText("This screen could not be shown");
    phone.errors = phone.errors.filter(error => !error.includes(RENDER_ERROR_MESSAGE));
    await phone.assertAccessible();
    await phone.saveScreenshot("screen-error");

    await phone.tap("Go back");
    await phone.tap("Resume Draft");

    assert.equal(await phone.getByLabel("Our facings").inputValue(), "4");
});
