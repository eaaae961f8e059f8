import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { BLANK_ROWS } from "./form/auditForm.js";
import { findRowErrors } from "./form/validation.js";

export const WizardContext = createContext(null);

export const useWizardStore = () => useContext(WizardContext);

export const useWizard = selector => useStore(useWizardStore(), selector);

const useRowErrors = (sectionName, row) =>
    useWizard(useShallow(state => (row ? findRowErrors(sectionName, row, state) : {})));

const createBinding = (values, errors, updateValues) => ({
    values,
    errors,
    updateValues,
    bindField: field => ({
        value: values[field],
        error: errors[field],
        onChange: value => updateValues({ [field]: value }),
    }),
});

/** Returns `{values, errors, updateValues, bindField}` for a section that is not a list. */
export const useFormSection = sectionName => {
    const store = useWizardStore();
    const values = useWizard(state => state.form[sectionName]);
    const errors = useRowErrors(sectionName, values);
    return createBinding(values, errors, changes =>
        store.getState().updateSection(sectionName, changes),
    );
};

/** The same for one row of a list section. `identity` is `{id, name?}` and is stored with each edit. */
export const useFormRow = (sectionName, identity) => {
    const store = useWizardStore();
    const row = useWizard(state => state.form[sectionName][identity.id]);
    const errors = useRowErrors(sectionName, row);
    return createBinding(row ?? BLANK_ROWS[sectionName], errors, changes =>
        store.getState().upsertRow(sectionName, { ...identity, ...changes }),
    );
};

export const useRowIds = sectionName =>
    useWizard(useShallow(state => Object.keys(state.form[sectionName])));
