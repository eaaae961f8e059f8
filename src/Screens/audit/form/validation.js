import { NIL as NIL_UUID } from "uuid";
import { feedbackSchema, findFollowUpDateError, shelfSchema } from "../../../../rules/audit.js";
import {
    competitorLineSchema,
    damageLineSchema,
    followUpSchema,
    placementLineSchema,
    promoLineSchema,
    stockLineSchema,
} from "../../../../rules/auditLines.js";
import { getFieldErrors } from "../../../../rules/fields.js";
import { ROW_PARSERS } from "./auditBody.js";
import { isBlankRow, isBlankValue, isPhotoLimitReached } from "./auditForm.js";
import { WIZARD_STEPS } from "./wizardSteps.js";

const NO_ERRORS = {};

const hasErrors = errors => errors !== NO_ERRORS && Object.keys(errors).length > 0;

const SCHEMAS = {
    shelf: shelfSchema,
    placements: placementLineSchema,
    competitors: competitorLineSchema,
    stock: stockLineSchema,
    damages: damageLineSchema,
    promos: promoLineSchema,
    feedback: feedbackSchema,
    followUp: followUpSchema.nullable(),
};

const validateValues = (schema, values) => {
    const result = schema.safeParse(values);
    return result.success ? NO_ERRORS : getFieldErrors(result.error);
};

// A schema runs its cross-field rule only once every field parses. These valid values replace the
// fields that the rule does not read, so that its error shows while those are still blank.
const CROSS_FIELD_PLACEHOLDERS = {
    shelf: { shelfCompliant: true },
    damages: { productId: NIL_UUID, qty: 0 },
};

const validateRow = (sectionName, row) => {
    const schema = SCHEMAS[sectionName];
    const values = ROW_PARSERS[sectionName](row);
    const errors = validateValues(schema, values);
    const placeholders = CROSS_FIELD_PLACEHOLDERS[sectionName];
    return placeholders
        ? { ...validateValues(schema, { ...values, ...placeholders }), ...errors }
        : errors;
};

// Rows are immutable, so a keystroke parses the one row that it replaced.
const schemaErrorsByRow = new WeakMap();

const findSchemaErrors = (sectionName, row) => {
    if (!schemaErrorsByRow.has(row)) {
        const isUnchecked = "id" in row && isBlankRow(sectionName, row);
        schemaErrorsByRow.set(row, isUnchecked ? NO_ERRORS : validateRow(sectionName, row));
    }
    return schemaErrorsByRow.get(row);
};

const ADDITIONAL_CHECKS = {
    damages: (row, { form }) =>
        row.photoKey === null && !isPhotoLimitReached(form)
            ? { photoKey: "Take a photo of this stock." }
            : NO_ERRORS,
    followUp: ({ dueDate }, { today }) => {
        const message = dueDate && findFollowUpDateError(dueDate, today);
        return message ? { dueDate: message } : NO_ERRORS;
    },
};

/**
 * Maps field names to messages for `row`, which is a list row or a whole non-list section.
 * Errors of blank fields are left out unless `context.includeBlankFields` is true.
 */
export const findRowErrors = (sectionName, row, context) => {
    const schemaErrors = findSchemaErrors(sectionName, row);
    const additionalErrors = ADDITIONAL_CHECKS[sectionName]?.(row, context) ?? NO_ERRORS;
    if (schemaErrors === NO_ERRORS && additionalErrors === NO_ERRORS) {
        return NO_ERRORS;
    }
    return Object.fromEntries(
        Object.entries({ ...additionalErrors, ...schemaErrors }).filter(
            ([field]) => context.includeBlankFields || !isBlankValue(row[field]),
        ),
    );
};

/** Returns the first row of `step` with an error. `context` is `{form, today, includeBlankFields}`. */
export const findInvalidRow = (step, context) => {
    const section = context.form[step.name];
    const rows = step.isList ? Object.values(section) : [section];
    return rows.find(row => hasErrors(findRowErrors(step.name, row, context)));
};

/** Returns the index of the first step that blocks submission, or -1. */
export const findInvalidStepIndex = (form, today) =>
    WIZARD_STEPS.findIndex(step => findInvalidRow(step, { form, today, includeBlankFields: true }));
