import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import { guardCsvText } from "../../../server/exports/csvText.js";
import { createWorkbookStream } from "../../../server/exports/workbookStream.js";
import { assertContains } from "../../support/assertContains.js";
import {
    postAudit,
    postDay,
    postJson,
    startTerritoryFixture,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";
import { buildMissedVisit } from "../../support/records.js";
import { parseCsv, parseWorkbook } from "../../support/spreadsheets.js";

const NUMBER_COLUMNS = [{ header: "Number", getValue: row => row }];

const getWorkbook = async (account, name) =>
    parseWorkbook((await account.get(`/exports/${name}`)).body);
const getCsvRows = async (account, name) => parseCsv((await account.get(`/exports/${name}`)).body);

test("attendance is exported with the phone's date and time", async t => {
    const { supervisor, rep } = await startTerritoryFixture(t);
    await postDay(rep, { date: "2027-02-28" });
    await postDay(rep, {
        checkInAt: "2027-03-01T00:30:00.000+06:00",
        checkOutAt: "2027-03-01T08:50:00.000+06:00",
    });
    assertContains(await getCsvRows(supervisor, "attendance.csv?from=2027-03-01"), [
        {
            Date: "2027-03-01",
            Start: "00:30",
            End: "08:50",
            Hours: "8.33",
            "Time worked": "8 h 20 min",
        },
    ]);
});

test("workbook totals count auto-closed days apart", async t => {
    const { supervisor, rep } = await startTerritoryFixture(t);
    await postDay(rep, { date: "2027-03-01", checkOutAt: "2027-03-01T17:30:00.000+06:00" });
    await postDay(rep, { date: "2027-03-02", checkOutAt: "2027-03-02T10:00:00.000+06:00" });
    await postDay(rep, { date: "2027-03-03" });
    const { Totals } = await getWorkbook(supervisor, "attendance.xlsx");
    assertContains(Totals, [{ Hours: 9.5, "Closed days": 2, "Auto-closed days (no hours)": 1 }]);
});

test("a corrected day shows the capture, the correction and its author", async t => {
    const { supervisor, rep } = await startTerritoryFixture(t);
    const { date } = await postDay(rep, {
        date: "2027-03-01",
        checkOutAt: "2027-03-01T12:00:00.000+06:00",
    });
    const checkOutAt = "2027-03-01T17:00:00.000+06:00";
    await postJson(supervisor, "/attendance/corrections", {
        id: randomUUID(),
        userId: rep.user.id,
        date,
        checkOutAt,
        reason: "Tapped by mistake",
    });
    const { Attendance } = await getWorkbook(supervisor, "attendance.xlsx");
    assertContains(Attendance, [
        {
            End: "17:00",
            Hours: 8,
            "Captured end": "12:00",
            "Corrected by": supervisor.user.name,
            "Reason for correction": "Tapped by mistake",
        },
    ]);
});

test("a blank stock quantity is an empty cell, not zero", async t => {
    const { rep, day, outlet, products } = await startWorkingDayFixture(t);
    await postAudit(rep, day, outlet, {
        stock: [{ productId: products[0].id, shelfQty: 0, storeQty: null }],
    });
    assertContains(await getCsvRows(rep, "stock.csv"), [
        { Product: products[0].name, "Shelf quantity": "0", "Back-store quantity": "" },
    ]);
});

test("a comment that looks like a formula stays text in a workbook", async t => {
    const { rep, day, outlet } = await startWorkingDayFixture(t);
    await postAudit(rep, day, outlet, { comment: "=1+1 \u0001<é>" });
    assertContains((await getWorkbook(rep, "audits.xlsx")).Audits, [{ Comment: "=1+1 \u0001<é>" }]);
});

for (const kind of ["attendance", "audits", "stock", "missed-visits"]) {
    test(`the ${kind} export holds a rep's rows only for that rep and their supervisors`, async t => {
        const { server, supervisor, rep, day, outlet, products } = await startWorkingDayFixture(t);
        await postAudit(rep, day, outlet, { stock: [{ productId: products[0].id, shelfQty: 1 }] });
        await postJson(rep, "/missed-visits", buildMissedVisit(rep.user, day, outlet));
        const callers = [
            rep,
            supervisor,
            await server.createMember(supervisor),
            await server.createOrganisation(),
        ];
        const exports = await Promise.all(
            callers.map(caller => getCsvRows(caller, `${kind}.csv?userId=${rep.user.id}`)),
        );
        assert.deepEqual(
            exports.map(rows => rows.length),
            [1, 1, 0, 0],
        );
    });
}

test("a CSV export starts with a UTF-8 byte-order mark", async t => {
    const { rep } = await startTerritoryFixture(t);
    assert.equal((await rep.get("/exports/audits.csv")).body.toString("hex", 0, 3), "efbbbf");
});

test("CSV text that a spreadsheet would evaluate or convert is guarded", () => {
    assert.deepEqual(
        ["=A1", "+A1", "-2+3", "@SUM(1)", "007", "+254 700", "Kiosk"].map(guardCsvText),
        ["'=A1", "'+A1", "'-2+3", "'@SUM(1)", "\t007", "\t+254 700", "Kiosk"],
    );
});

test("rows beyond the sheet limit continue on another sheet", async () => {
    const stream = createWorkbookStream(
        [{ name: "Rows", columns: NUMBER_COLUMNS, iterateRows: () => [1, 2, 3] }],
        3,
    );
    assert.deepEqual(parseWorkbook(await buffer(stream)), {
        Rows: [{ Number: 1 }, { Number: 2 }],
        "Rows 2": [{ Number: 3 }],
    });
});

test("a failing query fails the workbook instead of truncating it", async () => {
    function* iterateRows() {
        yield 1;
        throw new Error("Query failed");
    }
    await assert.rejects(
        buffer(createWorkbookStream([{ name: "Rows", columns: NUMBER_COLUMNS, iterateRows }])),
        /Query failed/,
    );
});
