import assert from "node:assert/strict";
import { test } from "node:test";
import {
    listAuditCampaigns,
    listAuditProducts,
} from "../../../src/Screens/audit/form/checklistItems.js";

const products = ["Biscuit", "Cola", "Tea"].map(name => ({ id: name, name }));
const listNames = items => items.map(item => item.name);

test("products counted on the last visit come first", () => {
    const lastVisit = { stock: [{ productId: "Tea", shelfQty: 4, storeQty: null }] };

    const items = listAuditProducts({ products, lastVisit, rows: [] });

    assert.deepEqual(listNames(items), ["Tea", "Biscuit", "Cola"]);
});

test("a deleted product stays listed under the name stored in the draft", () => {
    const rows = [{ id: "deleted", name: "Old Soap", shelfQty: "3" }];

    const items = listAuditProducts({ products, lastVisit: null, rows });

    assert.deepEqual(listNames(items), ["Biscuit", "Cola", "Tea", "Old Soap"]);
});

test("only campaigns active on the date of the visit are listed", () => {
    const campaigns = [
        { id: "1", name: "Ends today", startDate: "2027-04-01", endDate: "2027-04-14" },
        { id: "2", name: "Starts tomorrow", startDate: "2027-04-15", endDate: "2027-04-30" },
    ];

    const items = listAuditCampaigns({ campaigns, visitDate: "2027-04-14", rows: [] });

    assert.deepEqual(listNames(items), ["Ends today"]);
});
