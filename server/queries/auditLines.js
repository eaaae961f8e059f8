// The storage format of audit_lines. Each line is a JSON array, with integer keys instead of uuids,
// which makes a usual audit 2 KB and one insert.
import { LRUCache } from "lru-cache";
import { createFieldError } from "../errors.js";
import { findTerritoryPk } from "./territoryReads.js";

const MAX_CACHED_REFERENCE_COUNT = 50_000;

const PRODUCT_REFERENCE = {
    resource: "products",
    field: "productId",
    message: "This product is not one of your organisation's.",
};
const CAMPAIGN_REFERENCE = {
    resource: "campaigns",
    field: "campaignId",
    message: "This campaign is not one of your organisation's.",
};

// `encode` takes a line and the pk of its `reference`.
const LINE_FORMATS = {
    placements: {
        reference: PRODUCT_REFERENCE,
        encode: (line, pk) => [pk, line.eyeLevel, line.planogramOk, line.note],
        decode: ([productPk, eyeLevel, planogramOk, note]) => ({
            productPk,
            eyeLevel,
            planogramOk,
            note,
        }),
    },
    competitors: {
        encode: line => [line.brand, line.product, line.price, line.note],
        decode: ([brand, product, price, note]) => ({ brand, product, price, note }),
    },
    stock: {
        reference: PRODUCT_REFERENCE,
        encode: (line, pk) => [pk, line.shelfQty, line.storeQty],
        decode: ([productPk, shelfQty, storeQty]) => ({ productPk, shelfQty, storeQty }),
    },
    damages: {
        reference: PRODUCT_REFERENCE,
        encode: (line, pk) => [pk, line.qty, line.reason, line.expiryDate, line.photoKey],
        decode: ([productPk, qty, reason, expiryDate, photoKey]) => ({
            productPk,
            qty,
            reason,
            expiryDate,
            photoKey,
        }),
    },
    promos: {
        reference: CAMPAIGN_REFERENCE,
        encode: (line, pk) => [pk, line.visible, line.posm, line.photoKey],
        decode: ([campaignPk, visible, posm, photoKey]) => ({
            campaignPk,
            visible,
            posm,
            photoKey,
        }),
    },
    photos: {
        encode: photo => [photo.step, photo.key],
        decode: ([step, key]) => ({ step, key }),
    },
};

const LINE_LIST_NAMES = Object.keys(LINE_FORMATS);

// An id never changes its pk and territory rows are never removed, so entries cannot go stale.
const referenceCaches = new WeakMap();

const getReferenceCache = database => {
    if (!referenceCaches.has(database)) {
        referenceCaches.set(database, new LRUCache({ max: MAX_CACHED_REFERENCE_COUNT }));
    }
    return referenceCaches.get(database);
};

const createPkResolver = (database, orgPk) => {
    const cache = getReferenceCache(database);
    return (resource, id) => {
        const cached = cache.get(id);
        if (cached?.orgPk === orgPk && cached.resource === resource) {
            return cached.pk;
        }
        const pk = findTerritoryPk(database, resource, orgPk, id);
        if (pk !== undefined) {
            cache.set(id, { resource, orgPk, pk });
        }
        return pk;
    };
};

const encodeLines = (listName, lines, resolvePk) => {
    const { reference, encode } = LINE_FORMATS[listName];
    const encodeLine = (line, index) => {
        const pk = reference && resolvePk(reference.resource, line[reference.field]);
        if (reference && pk === undefined) {
            throw createFieldError(`${listName}.${index}.${reference.field}`, reference.message);
        }
        return encode(line, pk);
    };
    return JSON.stringify(lines.map(encodeLine));
};

/** Returns the audit_lines columns of `audit`. Throws for a product or campaign outside `orgPk`. */
export const encodeAuditLines = (database, orgPk, audit) => {
    const resolvePk = createPkResolver(database, orgPk);
    return Object.fromEntries(
        LINE_LIST_NAMES.map(name => [name, encodeLines(name, audit[name], resolvePk)]),
    );
};

/** Returns the lines in the column `listName` of `row`, with `productPk` or `campaignPk`. */
export const decodeLines = (row, listName) =>
    JSON.parse(row[listName]).map(LINE_FORMATS[listName].decode);
