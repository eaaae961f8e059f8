import { z } from "zod";
import {
    checkPositionPair,
    idField,
    longTextField,
    optionalFixFields,
    photoKeyField,
    timestampField,
} from "./fields.js";

export const MISSED_VISIT_REASON_LABELS = { closed: "Shop closed", refused: "Owner refused" };

export const missedVisitSchema = z
    .object({
        id: idField,
        outletId: idField,
        attendanceDayId: idField,
        visitedAt: timestampField,
        reason: z.enum(Object.keys(MISSED_VISIT_REASON_LABELS), "Choose a reason."),
        note: longTextField.default(""),
        ...optionalFixFields,
        photoKey: photoKeyField,
    })
    .superRefine(checkPositionPair);
