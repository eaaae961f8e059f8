import assert from "node:assert/strict";
import { test } from "node:test";
import { postAudit, startWorkingDayFixture } from "../../support/recordFixture.js";
import { parseCsv } from "../../support/spreadsheets.js";
import { createItem } from "../../support/territory.js";

test("the audit export counts only our products as out of stock", async t => {
    const { supervisor, rep, day, outlet, products } = await startWorkingDayFixture(t);
    const competitorProduct = await createItem(supervisor, "products", { ours: false });
    const stock = [products[0], competitorProduct].map(({ id }) => ({
        productId: id,
        shelfQty: 0,
    }));
    await postAudit(rep, day, outlet, { stock });

    const [row] = parseCsv((await supervisor.get("/exports/audits.csv")).body);

    assert.equal(row["Out of stock"], "1");
});

test("the audit export applies the finding filter", async t => {
    const { supervisor, rep, day, outlet, products } = await startWorkingDayFixture(t);
    await postAudit(rep, day, outlet);
    const { id } = await postAudit(rep, day, outlet, {
        stock: [{ productId: products[0].id, shelfQty: 0 }],
    });

    const rows = parseCsv((await supervisor.get("/exports/audits.csv?finding=outOfStock")).body);

    assert.deepEqual(
        rows.map(row => row["Audit ID"]),
        [id],
    );
});
