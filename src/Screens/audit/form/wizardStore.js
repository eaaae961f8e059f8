import { v4 as createUuid } from "uuid";
import { createStore } from "zustand/vanilla";
import { isBlankRow, removeRow, updateSection, upsertRow } from "./auditForm.js";
import { findInvalidRow, findInvalidStepIndex } from "./validation.js";
import { REVIEW_STEP_INDEX, WIZARD_STEPS } from "./wizardSteps.js";

const createEditActions = (set, get) => {
    const setForm = form => {
        const state = { ...get(), form };
        // Once the step is valid again, the next half-filled row is not an error yet.
        const includeBlankFields =
            state.includeBlankFields &&
            Boolean(findInvalidRow(WIZARD_STEPS[form.stepIndex], state));
        set({ form, includeBlankFields, isPristine: false });
    };
    return {
        updateSection: (sectionName, changes) =>
            setForm(updateSection(get().form, sectionName, changes)),
        upsertRow: (sectionName, changes) => setForm(upsertRow(get().form, sectionName, changes)),
        removeRow: (sectionName, rowId) => setForm(removeRow(get().form, sectionName, rowId)),
        addRow: (sectionName, values) => {
            const rowId = createUuid();
            setForm(upsertRow(get().form, sectionName, { ...values, id: rowId }));
            set({ scrollRequest: { rowId } });
        },
        /** The earlier price becomes a hint, so an unchecked price is never reported as today's. */
        copyCompetitorLines: lines => {
            let form = get().form;
            for (const row of Object.values(form.competitors)) {
                if (isBlankRow("competitors", row)) {
                    form = removeRow(form, "competitors", row.id);
                }
            }
            for (const { brand, product, price } of lines) {
                const row = { id: createUuid(), brand, product, lastPrice: price };
                form = upsertRow(form, "competitors", row);
            }
            setForm(form);
        },
        // A fix is not the rep's input, so it leaves `isPristine` as it is.
        setFix: ({ lat, lng, accuracy, mocked }) =>
            set({ form: { ...get().form, fix: { lat, lng, accuracy, mocked } } }),
    };
};

const createStepActions = (set, get) => {
    const openStep = (stepIndex, { returnsToReview = false } = {}) =>
        set({
            form: { ...get().form, stepIndex },
            includeBlankFields: false,
            scrollRequest: null,
            returnsToReview,
        });

    /** Returns true for a valid step; otherwise shows all its errors and scrolls to the first. */
    const validateStep = () => {
        const { form, today } = get();
        const context = { form, today, includeBlankFields: true };
        const invalidRow = findInvalidRow(WIZARD_STEPS[form.stepIndex], context);
        if (invalidRow) {
            set({ includeBlankFields: true, scrollRequest: { rowId: invalidRow.id } });
        }
        return !invalidRow;
    };

    return {
        validateStep,
        openStepFromReview: stepIndex => openStep(stepIndex, { returnsToReview: true }),
        openPreviousStep: () => openStep(get().form.stepIndex - 1),
        openNextStep: () => {
            const { form, returnsToReview } = get();
            if (form.stepIndex < REVIEW_STEP_INDEX && validateStep()) {
                openStep(returnsToReview ? REVIEW_STEP_INDEX : form.stepIndex + 1);
            }
        },
        /** Returns true for a valid form; otherwise opens the first invalid step. */
        validateForm: () => {
            const stepIndex = findInvalidStepIndex(get().form, get().today);
            if (stepIndex === -1) {
                return true;
            }
            openStep(stepIndex, { returnsToReview: true });
            return validateStep();
        },
    };
};

/** Holds one open audit. Each row subscribes to its own slice, so a keystroke renders one row. */
export const createWizardStore = ({ draft, isNew, today }) =>
    createStore((set, get) => ({
        draft,
        // A failed audit opens at the review, which shows the server's reason.
        form: draft.error ? { ...draft.form, stepIndex: REVIEW_STEP_INDEX } : draft.form,
        today,
        // True until the first edit of a new audit; a pristine audit is not stored.
        isPristine: isNew,
        // Blank required fields show their errors only after Next has been tried.
        includeBlankFields: false,
        returnsToReview: false,
        scrollRequest: null,
        locationFix: null,
        // "editing", "busy" while a save or submission is awaited, or "finished".
        phase: "editing",
        ...createEditActions(set, get),
        ...createStepActions(set, get),
    }));
