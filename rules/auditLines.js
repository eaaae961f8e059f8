import { z } from "zod";
import {
    addFieldError,
    booleanField,
    createRequiredText,
    dateField,
    defaultToNull,
    idField,
    longTextField,
    photoKeyField,
    quantityField,
    shortTextField,
} from "./fields.js";
import { MAX_PRICE, MAX_TEXT_LENGTH } from "./limits.js";

const AUDIT_STEP_COUNT = 8;
export const DAMAGE_REASON_LABELS = { damaged: "Damaged", expired: "Expired" };

const priceField = z
    .number("Enter a price, like 12.50.")
    .min(0, "Enter 0 or more.")
    .max(MAX_PRICE, "This price is too large.")
    .overwrite(price => Number(price.toFixed(3)));

export const placementLineSchema = z.object({
    productId: idField,
    eyeLevel: booleanField,
    planogramOk: booleanField,
    note: longTextField.default(""),
});

export const competitorLineSchema = z.object({
    brand: createRequiredText("Enter the brand."),
    product: shortTextField.default(""),
    price: defaultToNull(priceField),
    note: longTextField.default(""),
});

export const stockLineSchema = z.object({
    productId: idField,
    shelfQty: defaultToNull(quantityField),
    storeQty: defaultToNull(quantityField),
});

export const damageLineSchema = z
    .object({
        productId: z.string("Choose a product.").pipe(idField),
        qty: quantityField,
        reason: z.enum(Object.keys(DAMAGE_REASON_LABELS), "Choose damaged or expired."),
        expiryDate: defaultToNull(dateField),
        photoKey: defaultToNull(photoKeyField),
    })
    .superRefine(({ reason, expiryDate }, context) => {
        if (reason === "expired" && expiryDate === null) {
            addFieldError(context, ["expiryDate"], "Expired stock needs an expiry date.");
        }
    });

export const promoLineSchema = z.object({
    campaignId: idField,
    visible: booleanField,
    posm: booleanField,
    photoKey: defaultToNull(photoKeyField),
});

export const auditPhotoSchema = z.object({
    step: z.int(`Steps run from 1 to ${AUDIT_STEP_COUNT}.`).min(1).max(AUDIT_STEP_COUNT),
    key: photoKeyField,
});

export const followUpSchema = z.object({
    dueDate: dateField,
    task: createRequiredText("Say what needs doing.", MAX_TEXT_LENGTH),
});

export const followUpUpdateSchema = z.object({
    done: booleanField,
    doneDate: dateField.optional(),
});

/** A blank quantity was not counted, so a line is out of stock only on a counted, empty shelf. */
export const isOutOfStock = ({ shelfQty, storeQty }) => shelfQty === 0 && !storeQty;

export const sumDamages = (audit, reason) =>
    audit.damages.filter(line => line.reason === reason).reduce((sum, line) => sum + line.qty, 0);
