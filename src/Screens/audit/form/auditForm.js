// The form is the stored content of a draft. It holds numbers as typed text and unanswered
// questions as null, so an unfinished or invalid entry reopens exactly as it was left.
import { MAX_AUDIT_PHOTO_COUNT } from "../../../../rules/limits.js";
import { getStepIndex } from "./wizardSteps.js";

/** The editable fields of a row in each list section. Rows also carry `id` and a display name. */
export const BLANK_ROWS = {
    placements: { eyeLevel: null, planogramOk: null, note: "" },
    competitors: { brand: "", product: "", price: "", note: "" },
    stock: { shelfQty: "", storeQty: "" },
    damages: { productId: null, qty: "", reason: null, expiryDate: null, photoKey: null },
    promos: { visible: null, posm: null, photoKey: null },
};

export const createEmptyForm = () => ({
    stepIndex: 0,
    fix: null,
    shelf: { shelfOurFacings: "", shelfTotalFacings: "", shelfCompliant: null, photoKeys: [] },
    placements: {},
    competitors: {},
    stock: {},
    damages: {},
    promos: {},
    feedback: { rating: null, comment: "" },
    followUp: { dueDate: null, task: "" },
});

export const isBlankValue = value =>
    value === null || (typeof value === "string" && value.trim() === "");

export const isBlankRow = (sectionName, row) =>
    Object.keys(BLANK_ROWS[sectionName]).every(field => isBlankValue(row[field]));

export const listFilledRows = (form, sectionName) =>
    Object.values(form[sectionName]).filter(row => !isBlankRow(sectionName, row));

export const updateSection = (form, sectionName, changes) => ({
    ...form,
    [sectionName]: { ...form[sectionName], ...changes },
});

/** Merges `changes` into the row `changes.id`, which is created when it does not exist. */
export const upsertRow = (form, sectionName, changes) => {
    const row = form[sectionName][changes.id] ?? BLANK_ROWS[sectionName];
    return updateSection(form, sectionName, { [changes.id]: { ...row, ...changes } });
};

export const removeRow = (form, sectionName, rowId) => {
    const rows = { ...form[sectionName] };
    delete rows[rowId];
    return { ...form, [sectionName]: rows };
};

/** Returns `{step, key}` for every photo in `form`; `step` counts from 1. */
export const listFormPhotos = form => {
    const toPhotos = (sectionName, keys) =>
        keys.filter(Boolean).map(key => ({ step: getStepIndex(sectionName) + 1, key }));
    const listRowKeys = sectionName => Object.values(form[sectionName]).map(row => row.photoKey);
    return [
        ...toPhotos("shelf", form.shelf.photoKeys),
        ...toPhotos("damages", listRowKeys("damages")),
        ...toPhotos("promos", listRowKeys("promos")),
    ];
};

export const isPhotoLimitReached = form => listFormPhotos(form).length >= MAX_AUDIT_PHOTO_COUNT;
