import assert from "node:assert/strict";
import { test } from "node:test";
import { buildAuditBody } from "../../../src/Screens/audit/form/auditBody.js";
import { createEmptyForm } from "../../../src/Screens/audit/form/auditForm.js";
import { getStepIndex, REVIEW_STEP_INDEX } from "../../../src/Screens/audit/form/wizardSteps.js";
import { createWizardStore } from "../../../src/Screens/audit/form/wizardStore.js";
import { buildValidForm } from "../../support/auditForm.js";

const openWizard = form => createWizardStore({ draft: { form }, isNew: true, today: "2027-04-14" });

test("Next stays on an incomplete step", () => {
    const store = openWizard(createEmptyForm());

    store.getState().openNextStep();

    assert.equal(store.getState().form.stepIndex, 0);
});

test("Next returns to the review from a step that was opened there", () => {
    const store = openWizard({ ...buildValidForm(), stepIndex: REVIEW_STEP_INDEX });

    store.getState().openStepFromReview(getStepIndex("stock"));
    store.getState().openNextStep();

    assert.equal(store.getState().form.stepIndex, REVIEW_STEP_INDEX);
});

test("validating a resumed draft opens the follow-up whose date has passed", () => {
    const followUp = { dueDate: "2027-04-13", task: "Restock" };
    const store = openWizard({ ...buildValidForm(), followUp, stepIndex: REVIEW_STEP_INDEX });

    const isValid = store.getState().validateForm();

    assert.equal(isValid, false);
    assert.equal(store.getState().form.stepIndex, getStepIndex("followUp"));
});

test("copied competitor lines keep brand and product but not price or note", () => {
    const store = openWizard(buildValidForm());

    store
        .getState()
        .copyCompetitorLines([{ brand: "Rival", product: "Cola", price: 12, note: "On offer" }]);

    assert.deepEqual(buildAuditBody(store.getState().form).competitors, [
        { brand: "Rival", product: "Cola", price: null, note: "" },
    ]);
});

test("a fix alone leaves a new audit pristine", () => {
    const store = openWizard(createEmptyForm());

    store.getState().setFix({ lat: 23.78, lng: 90.41, accuracy: 20, mocked: false });

    assert.equal(store.getState().isPristine, true);
});
