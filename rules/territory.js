import { z } from "zod";
import {
    addFieldError,
    booleanField,
    checkPositionPair,
    createBoundedArray,
    createRequiredText,
    dateField,
    defaultToNull,
    idField,
    latitudeField,
    longitudeField,
    longTextField,
    shortTextField,
} from "./fields.js";
import { MAX_BULK_OUTLET_COUNT } from "./limits.js";
import { describeInteger } from "./numbers.js";

const nameField = createRequiredText("Enter a name.");
const optionalShortText = shortTextField.nullish().transform(text => text ?? "");
const addressField = longTextField
    .trim()
    .nullish()
    .transform(text => text ?? "");

const visitWeekdaysField = createBoundedArray(
    z.int("Weekdays run from 1 (Monday) to 7 (Sunday).").min(1).max(7),
    7,
    "Choose each weekday once.",
).transform(weekdays => [...new Set(weekdays)].sort());

const outletIdsField = createBoundedArray(
    idField,
    MAX_BULK_OUTLET_COUNT,
    `Choose at most ${describeInteger(MAX_BULK_OUTLET_COUNT)} outlets at a time.`,
);

// Other systems write 0,0 for an unknown position.
const clearZeroPosition = outlet =>
    outlet.lat === 0 && outlet.lng === 0 ? { ...outlet, lat: null, lng: null } : outlet;

/** Whole-record schemas by resource name. An update is validated after merging it into the record. */
export const territorySchemas = {
    distributors: z.object({
        code: createRequiredText("Enter a code."),
        name: nameField,
        contactName: optionalShortText,
        phone: optionalShortText,
        address: addressField,
    }),
    srs: z.object({
        distributorId: z.string("Choose a distributor.").pipe(idField),
        name: nameField,
        phone: optionalShortText,
    }),
    outlets: z
        .object({
            code: optionalShortText.transform(code => code || null),
            name: nameField,
            ownerName: optionalShortText,
            ownerPhone: optionalShortText,
            address: addressField,
            lat: defaultToNull(latitudeField),
            lng: defaultToNull(longitudeField),
            distributorId: defaultToNull(idField),
            assignedUserId: defaultToNull(idField),
            visitWeekdays: visitWeekdaysField.default([]),
        })
        .superRefine(checkPositionPair)
        .overwrite(clearZeroPosition),
    products: z.object({
        sku: createRequiredText("Enter an SKU."),
        name: nameField,
        ours: booleanField.default(true),
    }),
    campaigns: z
        .object({ name: nameField, startDate: dateField, endDate: dateField })
        .superRefine(({ startDate, endDate }, context) => {
            if (endDate < startDate) {
                addFieldError(
                    context,
                    ["endDate"],
                    "The end date cannot be before the start date.",
                );
            }
        }),
    competitors: z.object({ name: nameField }),
};

export const outletAssignmentSchema = z.object({
    outletIds: outletIdsField,
    userId: idField.nullable(),
});

export const outletScheduleSchema = z.object({
    outletIds: outletIdsField,
    visitWeekdays: visitWeekdaysField,
});

export const isCampaignActive = (campaign, date) =>
    campaign.startDate <= date && date <= campaign.endDate;

/** Index 0 is ISO weekday 1. */
export const WEEKDAY_NAMES = [
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
    "Saturday",
    "Sunday",
];

export const describeWeekdays = weekdays =>
    weekdays.map(weekday => WEEKDAY_NAMES[weekday - 1].slice(0, 3)).join(", ");
