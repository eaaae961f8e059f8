import assert from "node:assert/strict";
import { test } from "node:test";
import iconv from "iconv-lite";
import { assertContains } from "../support/assertContains.js";
import { openPhone, startScreenServer } from "../support/browser.js";
import { chooseOption, openMenuItem } from "../support/navigation.js";
import { postDay } from "../support/recordFixture.js";
import { startSetupTest } from "../support/setupScreens.js";
import { parseWorkbook } from "../support/spreadsheets.js";

const MESSY_FILE = iconv.encode(
    "Tournée nord\r\n\r\nRéf;Magasin;Tel;Lat;Long\r\n007;Épicerie du Cœur;0612;48,85;2,35\r\n;;;;\r\n008;;0613;;\r\n",
    "windows-1252",
);

test("a supervisor imports a Windows file with foreign headers and a bad row", async t => {
    const { openSetup, listStoredItems } = await startSetupTest(t, { onDisk: true });
    const phone = await openSetup("Outlets");
    await phone
        .getByRole("button", /^Import/)
        .first()
        .click();
    await phone.waitForText("Columns it can read");
    await phone.assertAccessible();
    await phone.saveScreenshot("import-intro");

    await phone.setPickedFile({ name: "tournée.csv", content: MESSY_FILE });
    await phone.tap("Choose a file");
    await phone.waitForText(/is not UTF-8/);
    await phone.saveScreenshot("import-encoding");
    await chooseOption(phone, "Encoding", "Western European (Windows)");
    await chooseOption(phone, "Name", "Magasin");
    await chooseOption(phone, "Code", "Réf");
    await phone.saveScreenshot("import-columns");
    await phone.tap("Use these columns");

    await phone.waitForText("1 new, 0 updated, 0 unchanged, 1 skipped");
    await phone.waitForText("Row 6");
    await phone.assertAccessible();
    await phone.saveScreenshot("import-preview");
    assert.deepEqual(await listStoredItems("outlets"), []);

    await phone.tap("Import 1 outlet");
    await phone.tap("Done");
    await phone.waitForText("Épicerie du Cœur");
    assertContains(await listStoredItems("outlets"), [
        { code: "007", ownerPhone: "0612", lat: 48.85, lng: 2.35 },
    ]);
});

test("the month's workbook has the total that Attendance History shows", async t => {
    const server = await startScreenServer(t);
    const rep = await server.createMember(await server.createOrganisation());
    for (const date of ["2027-03-31", "2027-04-01", "2027-04-02"]) {
        await postDay(rep, { date, checkOutAt: `${date}T17:20:00.000+06:00` });
    }
    const phone = await openPhone(t, { server, account: rep });
    await openMenuItem(phone, "Attendance History");
    await phone.waitForText("16 h 40 min");

    await phone.tap("Export");
    await phone.assertAccessible();
    await phone.saveScreenshot("export-sheet");
    await phone.tap("Share file");
    const { content } = await phone.waitForShare();
    assertContains(parseWorkbook(content).Totals, [{ "Time worked": "16 h 40 min" }]);
});
