import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone, startScreenServer } from "../support/browser.js";
import { openMenuItem } from "../support/navigation.js";

const openExportSheet = async t => {
    const server = await startScreenServer(t);
    const phone = await openPhone(t, { server, account: await server.createOrganisation() });
    await openMenuItem(phone, "Attendance History");
    await phone.tap("Export");
    return { server, phone };
};

test("the sheet stays open after a file is shared", async t => {
    const { phone } = await openExportSheet(t);
    await phone.tap("Share file");
    await phone.waitForShare();

    await phone.getByText("CSV").click();
    await phone.tap("Share file");

    assert.match((await phone.waitForShare()).fileName, /\.csv$/);
});

test("an export without a network shows the offline error", async t => {
    const { phone } = await openExportSheet(t);
    await phone.setAirplaneMode(true);

    await phone.tap("Share file");

    await phone
        .getByRole("dialog", "Export")
        .getByText(/^No connection/)
        .waitFor();
});

test("a server error in an export is not reported as offline", async t => {
    const { server, phone } = await openExportSheet(t);
    server.addFault({ type: "fail", path: "/exports" });

    await phone.tap("Share file");

    await phone.waitForText(/^The export failed/);
    await phone.assertAccessible();
    await phone.saveScreenshot("export-failed");
});
