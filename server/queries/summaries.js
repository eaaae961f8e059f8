import { getStatement } from "../database/connection.js";
import { createSummary, deserializeSummary, serializeSummary } from "../reports/summary.js";
import { decodeLines } from "./auditLines.js";
import { LINES_JOIN } from "./auditReads.js";
import { iterateVisitBatches } from "./visitFilters.js";

export const REPORT_AUDIT_COLUMNS = `
    visit.pk, visit.org_pk AS orgPk, visit.outlet_pk AS outletPk, visit.date,
    visit.visited_ms AS visitedMs, visit.received_at AS receivedAt, visit.flags,
    placements, competitors, stock, damages, promos`;

/** `row` has REPORT_AUDIT_COLUMNS. */
export const decodeReportAudit = row => ({
    ...row,
    flags: JSON.parse(row.flags),
    placements: decodeLines(row, "placements"),
    competitors: decodeLines(row, "competitors"),
    stock: decodeLines(row, "stock"),
    damages: decodeLines(row, "damages"),
    promos: decodeLines(row, "promos"),
});

export function* iterateReportAuditBatches(database, caller, filters) {
    const selection = { table: "audits", columns: REPORT_AUDIT_COLUMNS, joins: LINES_JOIN };
    for (const rows of iterateVisitBatches(database, selection, caller, filters)) {
        yield rows.map(decodeReportAudit);
    }
}

export const getDailySummary = (database, { orgPk, date }) => {
    const sql = "SELECT summary FROM daily_summaries WHERE org_pk = ? AND date = ?";
    const row = getStatement(database, sql).get(orgPk, date);
    return row ? deserializeSummary(row.summary) : createSummary();
};

export const listSummaryDates = (database, orgPk, { from, to }) =>
    getStatement(
        database,
        "SELECT date FROM daily_summaries WHERE org_pk = ? AND date BETWEEN ? AND ? ORDER BY date",
    )
        .all(orgPk, from, to)
        .map(row => row.date);

export const saveDailySummary = (database, { orgPk, date, summary }) =>
    getStatement(
        database,
        "REPLACE INTO daily_summaries (org_pk, date, summary) VALUES (?, ?, ?)",
    ).run(orgPk, date, serializeSummary(summary));
