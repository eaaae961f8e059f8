import { isOutOfStock } from "../../rules/auditLines.js";
import { getStatement } from "../database/connection.js";
import { decodeLines } from "./auditLines.js";
import { LINES_JOIN } from "./auditReads.js";
import { getRecordParameters, joinConditions } from "./recordConditions.js";

const isCounted = line => line.shelfQty !== null;

// A count cannot be later than its upload, so a clock set years ahead does not stay the latest.
const getCountTimeMs = audit => Math.min(audit.visitedMs, Date.parse(audit.receivedAt));

/** Returns the pks of the products that were counted after `audit` but uploaded before it. */
const findRecountedProductPks = (database, audit) => {
    const countTimeMs = getCountTimeMs(audit);
    const laterAudits = getStatement(
        database,
        `SELECT visit.visited_ms AS visitedMs, visit.received_at AS receivedAt, audit_lines.stock
         FROM audits AS visit INDEXED BY audits_by_outlet ${LINES_JOIN}
         WHERE visit.outlet_pk = ? AND visit.date >= date(?, '-1 day')
           AND visit.visited_ms > ? AND visit.pk < ?`,
    )
        .all(audit.outletPk, audit.date, countTimeMs, audit.pk)
        .filter(other => getCountTimeMs(other) > countTimeMs);
    const lines = laterAudits.flatMap(row => decodeLines(row, "stock"));
    return new Set(lines.filter(isCounted).map(line => line.productPk));
};

/** Applies the stock counts of `audit` to its outlet. A product that it did not count is unchanged. */
export const updateStockOuts = (database, audit) => {
    const recountedPks = findRecountedProductPks(database, audit);
    const outOfStockPks = new Set(
        getStatement(database, "SELECT product_pk FROM stock_outs WHERE outlet_pk = ?")
            .pluck()
            .all(audit.outletPk),
    );
    const insertStockOut = getStatement(
        database,
        "REPLACE INTO stock_outs (outlet_pk, product_pk, audit_pk) VALUES (?, ?, ?)",
    );
    const deleteStockOut = getStatement(
        database,
        "DELETE FROM stock_outs WHERE outlet_pk = ? AND product_pk = ?",
    );
    for (const line of audit.stock) {
        if (!isCounted(line) || recountedPks.has(line.productPk)) {
            continue;
        }
        if (isOutOfStock(line)) {
            insertStockOut.run(audit.outletPk, line.productPk, audit.pk);
        } else if (outOfStockPks.has(line.productPk)) {
            deleteStockOut.run(audit.outletPk, line.productPk);
        }
    }
};

/** Returns the audits that found `productId` out of stock at a current outlet, by outlet name. */
export const listStockOutAuditPks = (database, caller, filters) => {
    const condition = joinConditions([
        "outlets.org_pk = @orgPk AND outlets.deleted = 0",
        filters.userId && "outlets.assigned_user_pk = (SELECT pk FROM users WHERE id = @userId)",
        filters.distributorId &&
            "outlets.distributor_pk = (SELECT pk FROM distributors WHERE id = @distributorId)",
    ]);
    return getStatement(
        database,
        `SELECT stock_outs.audit_pk FROM outlets
         CROSS JOIN stock_outs ON stock_outs.outlet_pk = outlets.pk
             AND stock_outs.product_pk = (SELECT pk FROM products WHERE id = @productId)
         WHERE ${condition} ORDER BY outlets.search_text, outlets.pk`,
    )
        .pluck()
        .all(getRecordParameters(caller, filters));
};
