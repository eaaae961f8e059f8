import assert from "node:assert/strict";
import { test } from "node:test";
import { compareAudits } from "../../../rules/compare.js";

const buildAudit = (startedAt, overrides) => ({
    startedAt,
    shelfOurFacings: 6,
    shelfTotalFacings: 10,
    rating: null,
    stock: [],
    damages: [],
    promos: [],
    ...overrides,
});

const compareVisits = (olderFields, newerFields) =>
    compareAudits(
        buildAudit("2027-03-01T10:00:00.000+06:00", olderFields),
        buildAudit("2027-03-08T10:00:00.000+06:00", newerFields),
    );

const buildStockLine = (productName, shelfQty, storeQty = null) => ({
    productId: `id-${productName}`,
    productName,
    shelfQty,
    storeQty,
});

test("the older audit is chosen by instant, not by argument order or local time", () => {
    const earlier = buildAudit("2027-03-02T01:00:00.000+13:00");
    const later = buildAudit("2027-03-01T09:00:00.000-08:00");

    assert.equal(compareAudits(later, earlier).older, earlier);
});

test("a changed count carries its signed difference", () => {
    const { stock } = compareVisits(
        { stock: [buildStockLine("Tea", 12)] },
        { stock: [buildStockLine("Tea", 5)] },
    );

    assert.deepEqual(stock[0].shelfQty, { older: 12, newer: 5, difference: -7, changed: true });
});

test("equal counts are not a change", () => {
    const fields = { stock: [buildStockLine("Tea", 0, 4)] };

    assert.equal(compareVisits(fields, fields).stock[0].changed, false);
});

test("stock moved from the back store to the shelf is a change", () => {
    const { stock } = compareVisits(
        { stock: [buildStockLine("Tea", 2, 8)] },
        { stock: [buildStockLine("Tea", 8, 2)] },
    );

    assert.equal(stock[0].changed, true);
});

test("a product counted once is null on the other side and has no difference", () => {
    const { stock } = compareVisits({}, { stock: [buildStockLine("Tea", 0)] });

    assert.deepEqual(stock[0].shelfQty, { older: null, newer: 0, difference: null, changed: true });
});

test("products of both audits are listed by name, ignoring case and accents", () => {
    const { stock } = compareVisits(
        { stock: [buildStockLine("Tea", 1), buildStockLine("Éclair", 1)] },
        { stock: [buildStockLine("biscuit", 1)] },
    );

    assert.deepEqual(
        stock.map(row => row.name),
        ["biscuit", "Éclair", "Tea"],
    );
});

test("shelf share is compared in whole percentage points", () => {
    const { shelfShare } = compareVisits({}, { shelfOurFacings: 1, shelfTotalFacings: 3 });

    assert.deepEqual(shelfShare, { older: 60, newer: 33, difference: -27, changed: true });
});

test("damaged and expired units are totalled separately", () => {
    const damages = [
        { reason: "damaged", qty: 2 },
        { reason: "expired", qty: 7 },
        { reason: "damaged", qty: 3 },
    ];

    const { damagedTotal, expiredTotal } = compareVisits({}, { damages });

    assert.deepEqual([damagedTotal.newer, expiredTotal.newer], [5, 7]);
});

test("a campaign that was not checked differs from one that was not visible", () => {
    const promos = [{ campaignId: "eid", campaignName: "Eid", visible: false, posm: false }];

    const [row] = compareVisits({ promos }, {}).promos;

    assert.deepEqual(row.visible, { older: false, newer: null, difference: null, changed: true });
});
