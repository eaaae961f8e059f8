import { z } from "zod";
import { MAX_NAME_LENGTH, MAX_QUANTITY, MAX_TEXT_LENGTH } from "./limits.js";
import { describeInteger } from "./numbers.js";
import { parsePhotoKey } from "./photos.js";

const createTextField = (maxLength, typeMessage = "Enter text here.") =>
    z.string(typeMessage).max(maxLength, `Use at most ${describeInteger(maxLength)} characters.`);

export const createRequiredText = (message, maxLength = MAX_NAME_LENGTH) =>
    createTextField(maxLength, message).trim().min(1, message);

export const shortTextField = createTextField(MAX_NAME_LENGTH).trim();
export const longTextField = createTextField(MAX_TEXT_LENGTH);

// Lower case only, so that one id cannot be stored under two spellings.
export const idField = z.guid("This is not a valid id.").toLowerCase();

export const booleanField = z.boolean("Choose yes or no.");
export const dateField = z.iso.date("Choose a valid date.");
export const timestampField = z.iso
    .datetime({ offset: true, error: "Give a valid time with its UTC offset." })
    .max(40, "Give a valid time with its UTC offset.");

export const quantityField = z
    .int("Enter a whole number.")
    .min(0, "Enter 0 or more.")
    .max(MAX_QUANTITY, `Enter ${describeInteger(MAX_QUANTITY)} or less.`);

export const latitudeField = z.number("Latitude must be from -90 to 90.").min(-90).max(90);
export const longitudeField = z.number("Longitude must be from -180 to 180.").min(-180).max(180);
export const accuracyField = z.number("Accuracy must be 0 metres or more.").min(0);

export const photoKeyField = z
    .string("Take a photo.")
    .refine(key => parsePhotoKey(key) !== null, "This is not a valid photo key.");

/** Returns `field` with null as its value when the input omits it. */
export const defaultToNull = field => field.nullable().default(null);

/** The fix of an outlet visit, which may be absent. */
export const optionalFixFields = {
    lat: defaultToNull(latitudeField),
    lng: defaultToNull(longitudeField),
    accuracy: defaultToNull(accuracyField),
    mocked: booleanField.default(false),
};

export const addFieldError = (context, path, message) =>
    context.addIssue({ code: "custom", path, message });

export const checkPositionPair = ({ lat, lng }, context) => {
    if (typeof lat !== typeof lng) {
        const missingField = typeof lat === "number" ? "lng" : "lat";
        addFieldError(context, [missingField], "Give both latitude and longitude, or neither.");
    }
};

/** Maps each dotted field path in `zodError` to its first message. */
export const getFieldErrors = zodError => {
    const fieldErrors = {};
    for (const issue of zodError.issues) {
        fieldErrors[issue.path.join(".")] ??= issue.message;
    }
    return fieldErrors;
};

/** Checks the length before the items, so an oversized array is refused without being read. */
export const createBoundedArray = (itemSchema, maxLength, message) =>
    z
        .custom(Array.isArray, "Send a list here.")
        .refine(items => items.length <= maxLength, message)
        .pipe(z.array(itemSchema));
