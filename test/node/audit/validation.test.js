import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { BLANK_ROWS } from "../../../src/Screens/audit/form/auditForm.js";
import { findRowErrors } from "../../../src/Screens/audit/form/validation.js";
import { buildValidForm, createAuditPhotoKey } from "../../support/auditForm.js";

const TODAY = "2027-04-14";

const listInvalidFields = (sectionName, row, contextOverrides) => {
    const context = { form: buildValidForm(), today: TODAY, includeBlankFields: true };
    return Object.keys(findRowErrors(sectionName, row, { ...context, ...contextOverrides }));
};

const buildRow = (sectionName, values) => ({
    id: randomUUID(),
    ...BLANK_ROWS[sectionName],
    ...values,
});

const buildDamageRow = values =>
    buildRow("damages", { productId: randomUUID(), qty: "2", reason: "damaged", ...values });

test("our facings above the total is an error before compliance is answered", () => {
    const { shelf } = buildValidForm({ shelfOurFacings: "12", shelfCompliant: null });

    assert.deepEqual(listInvalidFields("shelf", shelf, { includeBlankFields: false }), [
        "shelfOurFacings",
    ]);
});

test("zero total facings is an error", () => {
    const { shelf } = buildValidForm({ shelfOurFacings: "0", shelfTotalFacings: "0" });

    assert.deepEqual(listInvalidFields("shelf", shelf), ["shelfTotalFacings"]);
});

test("unanswered compliance is an error rather than a no", () => {
    const { shelf } = buildValidForm({ shelfCompliant: null });

    assert.deepEqual(listInvalidFields("shelf", shelf), ["shelfCompliant"]);
});

test("a placement with one answer requires the other", () => {
    const row = buildRow("placements", { eyeLevel: false });

    assert.deepEqual(listInvalidFields("placements", row), ["planogramOk"]);
});

test("a placement with no answer is valid, as not checked", () => {
    assert.deepEqual(listInvalidFields("placements", buildRow("placements")), []);
});

for (const shelfQty of ["-1", "1.5", "1,000", "100000", "ten"]) {
    test(`the quantity "${shelfQty}" is an error`, () => {
        assert.deepEqual(listInvalidFields("stock", buildRow("stock", { shelfQty })), ["shelfQty"]);
    });
}

test("an expired line requires an expiry date", () => {
    const row = buildDamageRow({ reason: "expired", photoKey: createAuditPhotoKey() });

    assert.deepEqual(listInvalidFields("damages", row), ["expiryDate"]);
});

test("a missing expiry date is reported together with a missing quantity", () => {
    const row = buildDamageRow({ reason: "expired", qty: "", photoKey: createAuditPhotoKey() });

    assert.deepEqual(listInvalidFields("damages", row).sort(), ["expiryDate", "qty"]);
});

test("a damage line requires a photo", () => {
    assert.deepEqual(listInvalidFields("damages", buildDamageRow()), ["photoKey"]);
});

test("a damage line requires no photo once the audit holds ten", () => {
    const form = buildValidForm({ photoKeys: Array.from({ length: 10 }, createAuditPhotoKey) });

    assert.deepEqual(listInvalidFields("damages", buildDamageRow(), { form }), []);
});

test("a follow-up due today is valid", () => {
    assert.deepEqual(listInvalidFields("followUp", { dueDate: TODAY, task: "Restock" }), []);
});

test("a follow-up due yesterday is an error", () => {
    const followUp = { dueDate: "2027-04-13", task: "Restock" };

    assert.deepEqual(listInvalidFields("followUp", followUp), ["dueDate"]);
});

test("a follow-up task requires a date", () => {
    const followUp = { dueDate: null, task: "Restock" };

    assert.deepEqual(listInvalidFields("followUp", followUp), ["dueDate"]);
});
