import { randomUUID } from "node:crypto";
import { buildPhotoKey } from "../../rules/photos.js";
import { createEmptyForm, updateSection } from "../../src/Screens/audit/form/auditForm.js";

export const createAuditPhotoKey = () =>
    buildPhotoKey({
        orgId: randomUUID(),
        type: "audit",
        recordId: randomUUID(),
        photoId: randomUUID(),
    });

/** Returns the smallest wizard form that can be submitted. */
export const buildValidForm = (shelfOverrides = {}) =>
    updateSection(createEmptyForm(), "shelf", {
        shelfOurFacings: "6",
        shelfTotalFacings: "10",
        shelfCompliant: true,
        ...shelfOverrides,
    });
