import { getStatement } from "../database/connection.js";
import { decodeLines } from "./auditLines.js";
import { findVisitRow, iterateVisitBatches, listVisitRows } from "./visitFilters.js";
import { listPendingPhotoKeys, toVisitItem, VISIT_COLUMNS, VISIT_JOINS } from "./visitReads.js";

export const LINES_JOIN = "JOIN audit_lines ON audit_lines.audit_pk = visit.pk";

const ITEM_SELECTION = {
    table: "audits",
    columns: `${VISIT_COLUMNS}, visit.submitted_at AS submittedAt,
        visit.shelf_our_facings AS shelfOurFacings, visit.shelf_total_facings AS shelfTotalFacings,
        visit.shelf_share AS shelfShare, visit.shelf_compliant AS shelfCompliant,
        visit.rating, visit.comment`,
    joins: VISIT_JOINS,
};

const DETAIL_SELECTION = {
    table: "audits",
    columns: `${ITEM_SELECTION.columns}, outlets.address AS outletAddress, audit_lines.*,
        follow_ups.due_date AS dueDate, follow_ups.task, follow_ups.done`,
    joins: `${VISIT_JOINS} ${LINES_JOIN} LEFT JOIN follow_ups ON follow_ups.audit_pk = visit.pk`,
};

export const toAuditItem = row =>
    toVisitItem(row, {
        status: "submitted",
        startedAt: row.visitedAt,
        submittedAt: row.submittedAt,
        shelfOurFacings: row.shelfOurFacings,
        shelfTotalFacings: row.shelfTotalFacings,
        shelfShare: row.shelfShare,
        shelfCompliant: Boolean(row.shelfCompliant),
        rating: row.rating,
        comment: row.comment,
    });

const createMemoizedLookup = (database, sql) => {
    const rowsByPk = new Map();
    return pk => {
        if (!rowsByPk.has(pk)) {
            rowsByPk.set(pk, getStatement(database, sql).get(pk));
        }
        return rowsByPk.get(pk);
    };
};

/** Returns memoized look-ups by pk. Use one per request, since names can change. */
export const createCatalogue = database => ({
    getProduct: createMemoizedLookup(
        database,
        "SELECT id, name, sku, ours FROM products WHERE pk = ?",
    ),
    getCampaign: createMemoizedLookup(database, "SELECT id, name FROM campaigns WHERE pk = ?"),
});

const toAuditDetail = (row, { getProduct, getCampaign }) => {
    const pendingPhotoKeys = listPendingPhotoKeys(row);
    // Assigns in place, because an export passes millions of lines. JSON omits an undefined value.
    const addProduct = line => {
        const { id, name, sku, ours } = getProduct(line.productPk);
        line.productPk = undefined;
        line.productId = id;
        line.productName = name;
        line.productSku = sku;
        line.productOurs = Boolean(ours);
        return line;
    };
    const addCampaign = ({ campaignPk, ...fields }) => {
        const { id, name } = getCampaign(campaignPk);
        return { campaignId: id, campaignName: name, ...fields };
    };
    const addUploadState = photo => ({ ...photo, uploaded: !pendingPhotoKeys.includes(photo.key) });
    return {
        ...toAuditItem(row),
        outletAddress: row.outletAddress,
        placements: decodeLines(row, "placements").map(addProduct),
        competitors: decodeLines(row, "competitors"),
        stock: decodeLines(row, "stock").map(addProduct),
        damages: decodeLines(row, "damages").map(addProduct),
        promos: decodeLines(row, "promos").map(addCampaign),
        photos: decodeLines(row, "photos").map(addUploadState),
        followUp: row.dueDate && { dueDate: row.dueDate, task: row.task, done: Boolean(row.done) },
    };
};

const SELECT_ITEM_BY_PK = `
    SELECT ${ITEM_SELECTION.columns} FROM audits AS visit ${VISIT_JOINS} WHERE visit.pk = ?`;

/** Checks no visibility: `auditPk` must come from a query that did. */
export const getAuditItem = (database, auditPk) =>
    toAuditItem(getStatement(database, SELECT_ITEM_BY_PK).get(auditPk));

export const findAuditDetail = (database, caller, id) => {
    const row = findVisitRow(database, DETAIL_SELECTION, caller, id);
    return row && toAuditDetail(row, createCatalogue(database));
};

export const listAuditRows = (database, caller, filters, page) =>
    listVisitRows(database, ITEM_SELECTION, caller, filters, page);

/** Yields the API's audit rows, or with `withLines` its audit details, newest first. */
export function* iterateAudits(database, caller, filters, { withLines = false } = {}) {
    const catalogue = createCatalogue(database);
    const selection = withLines ? DETAIL_SELECTION : ITEM_SELECTION;
    for (const rows of iterateVisitBatches(database, selection, caller, filters)) {
        for (const row of rows) {
            yield withLines ? toAuditDetail(row, catalogue) : toAuditItem(row);
        }
    }
}
