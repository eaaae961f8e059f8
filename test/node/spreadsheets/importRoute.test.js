import assert from "node:assert/strict";
import { test } from "node:test";
import { assertContains } from "../../support/assertContains.js";
import { assertApiError } from "../../support/httpClient.js";
import { listIds, postJson } from "../../support/recordFixture.js";
import { buildImportForm } from "../../support/spreadsheets.js";
import { createItem, createTerritory } from "../../support/territory.js";
import { startTeamServer } from "../../support/testServer.js";

const startServer = t => startTeamServer(t, { onDisk: true });

test("an imported outlet reaches the rep named by e-mail", async t => {
    const { supervisor, rep } = await startServer(t);
    await postJson(
        supervisor,
        "/imports/outlets",
        buildImportForm(`Name,Rep\nKiosk,${rep.email.toUpperCase()}`),
    );
    assertContains((await rep.get("/outlets")).body.items, [{ name: "Kiosk" }]);
});

test("a dry run reports the changes and stores nothing", async t => {
    const { supervisor } = await startServer(t);
    const summary = await postJson(
        supervisor,
        "/imports/outlets",
        buildImportForm("Shop\nKiosk", { dryRun: true }),
    );
    assertContains(summary, { created: 1, columns: { name: "Shop" } });
    assert.deepEqual(await listIds(supervisor, "/outlets"), []);
});

test("two concurrent uploads of one file create each outlet once", async t => {
    const { supervisor } = await startServer(t);
    const importFile = () =>
        postJson(supervisor, "/imports/outlets", buildImportForm("Name\nKiosk"));
    await Promise.all([importFile(), importFile()]);
    assert.equal((await listIds(supervisor, "/outlets")).length, 1);
});

test("a columns error lists the file's headers", async t => {
    const { supervisor } = await startServer(t);
    const response = await supervisor.post(
        "/imports/outlets",
        buildImportForm("Liste\nNr,Laden\n1,Kiosk"),
    );
    assertContains(response.body, { code: "columns", details: { headers: ["Nr", "Laden"] } });
});

for (const fields of [
    { columns: "{" },
    { columns: { colour: "Name" } },
    { encoding: "klingon" },
    { dryRun: "yes" },
]) {
    test(`the form fields ${JSON.stringify(fields)} are refused`, async t => {
        const { supervisor } = await startServer(t);
        assertApiError(
            await supervisor.post("/imports/outlets", buildImportForm("Name\nKiosk", fields)),
            422,
            "invalid",
        );
    });
}

for (const format of ["csv", "xlsx"]) {
    test(`outlets exported as ${format} import back unchanged`, async t => {
        const { supervisor, rep } = await startServer(t);
        await createTerritory(supervisor, rep);
        const outlets = [
            {},
            {
                code: "007",
                name: '=SUM(1;2) & "Café" <b>',
                ownerName: "'=quoted",
                address: "-Line 1\nLine_x0041_2",
                visitWeekdays: [1, 4],
            },
            {
                code: "12-3",
                name: "@মুদি",
                ownerPhone: "0712 345 678",
                lat: -0.000_000_1,
                lng: -77.123456789,
            },
        ];
        for (const outlet of outlets) {
            await createItem(supervisor, "outlets", outlet);
        }
        const { body: file } = await supervisor.get(`/exports/outlets.${format}`);
        assertContains(await postJson(supervisor, "/imports/outlets", buildImportForm(file)), {
            problems: [],
            updatedRows: [],
            unchanged: 4,
        });
    });

    test(`products exported as ${format} import back unchanged`, async t => {
        const { supervisor } = await startServer(t);
        await createItem(supervisor, "products", { sku: "0200000000035", ours: false });
        const { body: file } = await supervisor.get(`/exports/products.${format}`);
        assertContains(await postJson(supervisor, "/imports/products", buildImportForm(file)), {
            unchanged: 1,
        });
    });
}
