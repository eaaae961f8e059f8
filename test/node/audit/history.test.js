import assert from "node:assert/strict";
import { test } from "node:test";
import { compareAudits } from "../../../rules/compare.js";
import { buildAuditBody } from "../../../src/Screens/audit/form/auditBody.js";
import { getStepIndex } from "../../../src/Screens/audit/form/wizardSteps.js";
import { filterAuditRows, mergeAuditRows } from "../../../src/Screens/history/auditRows.js";
import { buildComparisonItems } from "../../../src/Screens/history/compare/comparisonItems.js";
import { buildSectionItems } from "../../../src/Screens/history/sections/sectionItems.js";
import { buildValidForm } from "../../support/auditForm.js";

const buildRow = (id, date, overrides) => ({
    id,
    date,
    startedAt: `${date}T10:00:00.000+06:00`,
    outletName: "Corner Store",
    status: "submitted",
    ...overrides,
});

const listIds = rows => rows.map(row => row.id);

const listChangedRows = (olderStock, newerStock) => {
    const fields = {
        shelfOurFacings: 6,
        shelfTotalFacings: 10,
        rating: 4,
        damages: [],
        promos: [],
    };
    const comparison = compareAudits(
        buildRow("older", "2027-04-01", { ...fields, stock: olderStock }),
        buildRow("newer", "2027-04-08", { ...fields, stock: newerStock }),
    );
    return buildComparisonItems(comparison, { changesOnly: true }).filter(
        item => item.type === "row",
    );
};

const buildStockLine = (productName, shelfQty) => ({
    productId: productName,
    productName,
    shelfQty,
    storeQty: null,
});

test("a local audit is listed among the server's by its start time", () => {
    const serverRows = [buildRow("newest", "2027-04-09"), buildRow("oldest", "2027-04-01")];

    const rows = mergeAuditRows([buildRow("draft", "2027-04-05", { status: "draft" })], serverRows);

    assert.deepEqual(listIds(rows), ["newest", "draft", "oldest"]);
});

test("an audit on both sides is listed once, with its unsent local state", () => {
    const localRow = buildRow("audit", "2027-04-05", { status: "failed" });

    assert.deepEqual(mergeAuditRows([localRow], [buildRow("audit", "2027-04-05")]), [localRow]);
});

test("the date filter includes both of its ends", () => {
    const rows = ["01", "02", "03", "04"].map(day => buildRow(day, `2027-04-${day}`));

    assert.deepEqual(listIds(filterAuditRows(rows, { from: "2027-04-02", to: "2027-04-03" })), [
        "02",
        "03",
    ]);
});

test("the offline search ignores case and accents", () => {
    const rows = [
        buildRow("cafe", "2027-04-01", { outletName: "Café Dhaka" }),
        buildRow("store", "2027-04-01"),
    ];

    assert.deepEqual(listIds(filterAuditRows(rows, { q: "CAFE" })), ["cafe"]);
});

test("changes only leaves out what is equal in both audits", () => {
    const rows = listChangedRows(
        [buildStockLine("Cola", 4), buildStockLine("Tea", 12)],
        [buildStockLine("Cola", 4), buildStockLine("Tea", 5)],
    );

    assert.deepEqual(listIds(rows), ["Tea"]);
});

test('a product counted once reads "not checked" on the other side', () => {
    const [row] = listChangedRows([], [buildStockLine("Tea", 0)]);

    const { older, newer, differenceText } = row.measures[0];
    assert.deepEqual([older.text, newer.text, differenceText], ["not checked", "0", null]);
});

test("a long step of the detail lists every line once it is expanded", () => {
    const stock = Array.from({ length: 2000 }, (_, index) => buildStockLine(`Item ${index}`, 1));
    const audit = { ...buildAuditBody(buildValidForm()), stock };
    const countStockItems = expandedStepIndexes =>
        buildSectionItems(audit, expandedStepIndexes).filter(item => item.type === "stock").length;

    assert.deepEqual([countStockItems([]), countStockItems([getStepIndex("stock")])], [8, 2000]);
});
