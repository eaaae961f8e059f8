import { getStatement } from "../database/connection.js";
import { decodeLines } from "./auditLines.js";
import { createCatalogue, LINES_JOIN } from "./auditReads.js";

const MAX_PAGE_AUDIT_COUNT = 200;
// A stock line is about eight times as long in the response as in storage.
const MAX_PAGE_STORED_LENGTH = 40_000;

/** A cursor is the `[pk, id]` of an audit. After a restore they may not match: start again. */
const resolveCursorPk = (database, caller, cursor) => {
    const sql = "SELECT pk FROM audits WHERE pk = ? AND id = ? AND user_pk = ?";
    return (cursor && getStatement(database, sql).get(cursor, caller.pk)?.pk) ?? 0;
};

const listLatestAuditPks = (database, caller, afterPk) =>
    getStatement(
        database,
        `SELECT visit.pk FROM audits AS visit INDEXED BY audits_by_user
         WHERE visit.user_pk = @callerPk AND visit.pk > @afterPk AND NOT EXISTS (
             SELECT 1 FROM audits AS later INDEXED BY audits_by_outlet
             WHERE later.outlet_pk = visit.outlet_pk AND later.user_pk = @callerPk
               AND (later.date, later.visited_ms, later.pk)
                   > (visit.date, visit.visited_ms, visit.pk))
         ORDER BY visit.pk LIMIT ${MAX_PAGE_AUDIT_COUNT + 1}`,
    )
        .all({ callerPk: caller.pk, afterPk })
        .map(row => row.pk);

const getLastVisitRow = (database, auditPk) =>
    getStatement(
        database,
        `SELECT visit.pk, visit.id, visit.date, visit.visited_at AS startedAt,
                outlets.id AS outletId, audit_lines.stock, audit_lines.competitors
         FROM audits AS visit ${LINES_JOIN} JOIN outlets ON outlets.pk = visit.outlet_pk
         WHERE visit.pk = ?`,
    ).get(auditPk);

const toLastVisitItem = (row, { getProduct }) => ({
    outletId: row.outletId,
    auditId: row.id,
    date: row.date,
    startedAt: row.startedAt,
    stock: decodeLines(row, "stock").map(({ productPk, shelfQty, storeQty }) => ({
        productId: getProduct(productPk).id,
        shelfQty,
        storeQty,
    })),
    competitors: decodeLines(row, "competitors"),
});

/** Returns the latest audit that `caller` made of each outlet, if it arrived after `cursor`. */
export const listLastVisits = (database, caller, cursor) => {
    const afterPk = resolveCursorPk(database, caller, cursor);
    const auditPks = listLatestAuditPks(database, caller, afterPk);
    const rows = [];
    let storedLength = 0;
    for (const auditPk of auditPks.slice(0, MAX_PAGE_AUDIT_COUNT)) {
        const row = getLastVisitRow(database, auditPk);
        rows.push(row);
        storedLength += row.stock.length + row.competitors.length;
        if (storedLength >= MAX_PAGE_STORED_LENGTH) {
            break;
        }
    }
    const catalogue = createCatalogue(database);
    const lastRow = rows.at(-1);
    return {
        items: rows.map(row => toLastVisitItem(row, catalogue)),
        cursor: lastRow ? [lastRow.pk, lastRow.id] : cursor,
        hasMore: rows.length < auditPks.length,
    };
};
