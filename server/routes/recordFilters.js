// Schemas for the query strings of the record lists, their exports and the reports.
import { z } from "zod";
import { countDaysBetween } from "../../rules/dates.js";
import { addFieldError, dateField, idField, shortTextField } from "../../rules/fields.js";
import { FINDING_NAMES } from "../reports/findings.js";
import { booleanQueryField, searchQueryField } from "../validation.js";

const MAX_REPORT_DAY_COUNT = 731;

const optionalId = idField.optional();
const optionalDate = dateField.optional();
const ownerFields = { userId: optionalId, distributorId: optionalId };

export const dateSortKeySchema = z.tuple([dateField, z.int()]);
export const visitSortKeySchema = z.tuple([dateField, z.int(), z.int()]);

export const attendanceFilterSchema = z.object({
    from: optionalDate,
    to: optionalDate,
    userId: optionalId,
});

export const visitFilterSchema = attendanceFilterSchema.extend({
    outletId: optionalId,
    distributorId: optionalId,
    q: searchQueryField,
});

export const findingFilterSchema = visitFilterSchema.extend({
    finding: z.enum(FINDING_NAMES, `Use one of ${FINDING_NAMES.join(", ")}.`).optional(),
    productId: optionalId,
    brand: shortTextField.optional(),
    product: shortTextField.optional(),
});

export const followUpFilterSchema = z.object({
    ...ownerFields,
    outletId: optionalId,
    done: booleanQueryField,
    dueBy: optionalDate,
});

export const teamFilterSchema = z.object({ date: optionalDate });

const checkReportRange = ({ from, to }, context) => {
    if (context.issues.length > 0) {
        return;
    }
    if (to < from) {
        addFieldError(context, ["to"], "The end date cannot be before the start date.");
    } else if (countDaysBetween(from, to) >= MAX_REPORT_DAY_COUNT) {
        addFieldError(context, ["to"], "Choose a range of two years or less.");
    }
};

const createReportSchema = extraFields =>
    z
        .object({ from: dateField, to: dateField, ...ownerFields, ...extraFields })
        .superRefine(checkReportRange);

export const reportFilterSchema = createReportSchema({});

export const outletReportSchema = createReportSchema({ visited: booleanQueryField });

export const productReportSchema = createReportSchema({
    sort: z.enum(["outOfStock", "damages"], "Use outOfStock or damages.").default("outOfStock"),
});

export const stockOutFilterSchema = z.object({ ...ownerFields, productId: idField });
