import { parseTypedDecimal, parseTypedInteger } from "../../../../rules/numbers.js";
import { isBlankValue, listFilledRows, listFormPhotos } from "./auditForm.js";

/** By section name: converts a form row, or a whole non-list section, to its API values. */
export const ROW_PARSERS = {
    shelf: ({ shelfOurFacings, shelfTotalFacings, shelfCompliant }) => ({
        shelfOurFacings: parseTypedInteger(shelfOurFacings),
        shelfTotalFacings: parseTypedInteger(shelfTotalFacings),
        shelfCompliant,
    }),
    placements: ({ id, name, eyeLevel, planogramOk, note }) => ({
        productId: id,
        productName: name,
        eyeLevel,
        planogramOk,
        note: note.trim(),
    }),
    competitors: ({ brand, product, price, note }) => ({
        brand: brand.trim(),
        product: product.trim(),
        price: parseTypedDecimal(price),
        note: note.trim(),
    }),
    stock: ({ id, name, shelfQty, storeQty }) => ({
        productId: id,
        productName: name,
        shelfQty: parseTypedInteger(shelfQty),
        storeQty: parseTypedInteger(storeQty),
    }),
    damages: ({ productId, name, qty, reason, expiryDate, photoKey }) => ({
        productId,
        productName: name,
        qty: parseTypedInteger(qty),
        reason,
        expiryDate,
        photoKey,
    }),
    promos: ({ id, name, visible, posm, photoKey }) => ({
        campaignId: id,
        campaignName: name,
        visible,
        posm,
        photoKey,
    }),
    feedback: ({ rating, comment }) => ({ rating, comment: comment.trim() }),
    followUp: ({ dueDate, task }) =>
        dueDate === null && isBlankValue(task) ? null : { dueDate, task: task.trim() },
};

/** Returns the POST /audits body without ids and timestamps, with display names on its lines. */
export const buildAuditBody = form => {
    const buildLines = sectionName =>
        listFilledRows(form, sectionName).map(ROW_PARSERS[sectionName]);
    return {
        ...form.fix,
        ...ROW_PARSERS.shelf(form.shelf),
        ...ROW_PARSERS.feedback(form.feedback),
        placements: buildLines("placements"),
        competitors: buildLines("competitors"),
        stock: buildLines("stock"),
        damages: buildLines("damages"),
        promos: buildLines("promos"),
        photos: listFormPhotos(form),
        followUp: ROW_PARSERS.followUp(form.followUp),
    };
};
