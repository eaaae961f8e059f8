import { getStatement } from "../database/connection.js";
import { createSummary, deserializeSummary, serializeSummary } from "../reports/summary.js";
import { LINES_JOIN } from "./auditReads.js";
import { iterateVisitBatches } from "./visitFilters.js";
import { CAPTURE_FLAG_COLUMNS } from "./visitReads.js";

const SCAN_COLUMNS = `visit.pk, visit.date, visit.visited_ms AS visitedMs, ${CAPTURE_FLAG_COLUMNS}`;

export const SUMMARY_LIST_NAMES = ["placements", "competitors", "stock", "damages", "promos"];
export const SUMMARY_COLUMNS = [SCAN_COLUMNS, ...SUMMARY_LIST_NAMES].join(", ");

/** Yields batches of audits, newest first, with only their flags and the lines in `listNames`. */
export const iterateAuditLineBatches = (database, caller, filters, { listNames, after }) => {
    const columns = [SCAN_COLUMNS, ...listNames].join(", ");
    const selection = { table: "audits", columns, joins: LINES_JOIN };
    return iterateVisitBatches(database, selection, caller, filters, after);
};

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
