import { z } from "zod";
import {
    auditPhotoSchema,
    competitorLineSchema,
    damageLineSchema,
    followUpSchema,
    placementLineSchema,
    promoLineSchema,
    stockLineSchema,
} from "./auditLines.js";
import { getCaptureDate } from "./dates.js";
import {
    addFieldError,
    booleanField,
    checkPositionPair,
    createBoundedArray,
    defaultToNull,
    idField,
    longTextField,
    optionalFixFields,
    quantityField,
    timestampField,
} from "./fields.js";
import { MAX_AUDIT_LINE_COUNT, MAX_AUDIT_PHOTO_COUNT } from "./limits.js";
import { describeInteger } from "./numbers.js";

export const AUDIT_STATUS_LABELS = {
    draft: "Draft",
    queued: "Queued",
    submitted: "Submitted",
    failed: "Failed",
};

/** Multiplies first: 29 / 200 * 100 is 14.499999999999998 in floating point. */
export const getShelfShare = (ourFacings, totalFacings) =>
    Math.round((ourFacings * 100) / totalFacings);

const createLineArray = lineSchema =>
    createBoundedArray(
        lineSchema,
        MAX_AUDIT_LINE_COUNT,
        `An audit holds at most ${describeInteger(MAX_AUDIT_LINE_COUNT)} lines of one kind.`,
    ).default([]);

const shelfFields = {
    shelfOurFacings: quantityField,
    shelfTotalFacings: quantityField.min(1, "Total facings must be more than 0."),
    shelfCompliant: booleanField,
};

const feedbackFields = {
    rating: defaultToNull(z.int("Choose a rating from 1 to 5.").min(1).max(5)),
    comment: longTextField.default(""),
};

const checkFacings = ({ shelfOurFacings, shelfTotalFacings }, context) => {
    if (shelfOurFacings > shelfTotalFacings) {
        addFieldError(context, ["shelfOurFacings"], "Our facings cannot be more than the total.");
    }
};

const checkUniqueLines = (audit, context, { listName, keyName, message }) => {
    const seenKeys = new Set();
    audit[listName].forEach((line, index) => {
        if (seenKeys.has(line[keyName])) {
            addFieldError(context, [listName, index, keyName], message);
        }
        seenKeys.add(line[keyName]);
    });
};

const UNIQUE_LINE_RULES = [
    { listName: "stock", keyName: "productId", message: "This product is counted twice." },
    { listName: "placements", keyName: "productId", message: "This product is listed twice." },
    { listName: "promos", keyName: "campaignId", message: "This campaign is listed twice." },
    { listName: "photos", keyName: "key", message: "This photo is listed twice." },
];

const checkLinePhotos = (audit, context) => {
    const photoKeys = new Set(audit.photos.map(photo => photo.key));
    for (const listName of ["damages", "promos"]) {
        audit[listName].forEach(({ photoKey }, index) => {
            if (photoKey !== null && !photoKeys.has(photoKey)) {
                const message = "This photo is not among the audit's photos.";
                addFieldError(context, [listName, index, "photoKey"], message);
            }
        });
    }
};

/** Returns the message for a `dueDate` before `today`, otherwise null. */
export const findFollowUpDateError = (dueDate, today) =>
    dueDate < today ? "The follow-up date must be today or later." : null;

const checkFollowUpDate = ({ followUp, submittedAt }, context) => {
    const message =
        followUp && findFollowUpDateError(followUp.dueDate, getCaptureDate(submittedAt));
    if (message) {
        addFieldError(context, ["followUp", "dueDate"], message);
    }
};

const checkAudit = (audit, context) => {
    // The cross-field checks assume that every field parsed.
    if (context.issues.length > 0) {
        return;
    }
    checkFacings(audit, context);
    checkPositionPair(audit, context);
    UNIQUE_LINE_RULES.forEach(rule => checkUniqueLines(audit, context, rule));
    checkLinePhotos(audit, context);
    checkFollowUpDate(audit, context);
};

export const shelfSchema = z.object(shelfFields).superRefine(checkFacings);

export const feedbackSchema = z.object(feedbackFields);

export const auditSchema = z
    .object({
        id: idField,
        outletId: idField,
        attendanceDayId: idField,
        startedAt: timestampField,
        submittedAt: timestampField,
        ...optionalFixFields,
        ...shelfFields,
        ...feedbackFields,
        placements: createLineArray(placementLineSchema),
        competitors: createLineArray(competitorLineSchema),
        stock: createLineArray(stockLineSchema),
        damages: createLineArray(damageLineSchema),
        promos: createLineArray(promoLineSchema),
        photos: createBoundedArray(
            auditPhotoSchema,
            MAX_AUDIT_PHOTO_COUNT,
            `An audit holds at most ${MAX_AUDIT_PHOTO_COUNT} photos.`,
        ).default([]),
        followUp: defaultToNull(followUpSchema),
    })
    .superRefine(checkAudit);
