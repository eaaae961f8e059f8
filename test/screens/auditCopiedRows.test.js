import assert from "node:assert/strict";
import { test } from "node:test";
import { createAuditScenario, openWizard, storePastAudit } from "../support/auditScenario.js";
import { advanceToStep, fillShelf } from "../support/auditWizard.js";

test("a copied competitor row has no price until Use last is tapped", async t => {
    const scenario = await createAuditScenario(t);
    const competitors = [{ brand: "Rival", product: "Cola 1 L", price: 85 }];
    await storePastAudit(scenario, "2027-04-07", { competitors });
    const phone = await openWizard(t, scenario, { width: 320 });
    await fillShelf(phone);
    await advanceToStep(phone, "Competitor analysis");

    await phone.tap("Copy 1 row from 7 Apr");

    const priceField = phone.getByRole("group", "Rival · Cola 1 L").getByLabel("Price");
    assert.equal(await priceField.inputValue(), "");
    await phone.assertAccessible();
    await phone.saveScreenshot("audit-copied-competitor");

    await phone.tap("Use last: 85.00");

    assert.equal(await priceField.inputValue(), "85.00");
});
