// Folds new audits into the report tables. Working in batches rewrites a day's summary once for
// hundreds of audits instead of once for each.
import { getStatement } from "../database/connection.js";
import { addAuditToSummary } from "../reports/summary.js";
import { LINES_JOIN } from "./auditReads.js";
import { insertFindings } from "./findings.js";
import { updateStockOuts } from "./stockOuts.js";
import {
    decodeReportAudit,
    getDailySummary,
    REPORT_AUDIT_COLUMNS,
    saveDailySummary,
} from "./summaries.js";

export const ROLLUP_BATCH_SIZE = 200;

/** Returns the number of `applyRollupBatch` calls that cover all audits stored so far. */
export const countPendingRollupBatches = database => {
    const { auditCount } = getStatement(
        database,
        `SELECT count(*) AS auditCount FROM audits
         WHERE pk > (SELECT last_audit_pk FROM rollup_progress)`,
    ).get();
    return Math.ceil(auditCount / ROLLUP_BATCH_SIZE);
};

const listPendingAudits = database =>
    getStatement(
        database,
        `SELECT ${REPORT_AUDIT_COLUMNS} FROM audits AS visit ${LINES_JOIN}
         WHERE visit.pk > (SELECT last_audit_pk FROM rollup_progress)
         ORDER BY visit.pk LIMIT ${ROLLUP_BATCH_SIZE}`,
    )
        .all()
        .map(decodeReportAudit);

export const applyRollupBatch = database => {
    const audits = listPendingAudits(database);
    if (audits.length === 0) {
        return;
    }
    const daysByKey = new Map();
    for (const audit of audits) {
        const { orgPk, date } = audit;
        const key = `${orgPk} ${date}`;
        if (!daysByKey.has(key)) {
            daysByKey.set(key, { orgPk, date, summary: getDailySummary(database, audit) });
        }
        addAuditToSummary(daysByKey.get(key).summary, audit);
        updateStockOuts(database, audit);
        insertFindings(database, audit);
    }
    daysByKey.forEach(day => saveDailySummary(database, day));
    getStatement(database, "UPDATE rollup_progress SET last_audit_pk = ?").run(audits.at(-1).pk);
};

/** Applies all pending batches in the caller's transaction, for use after a bulk load. */
export const updateRollups = database => {
    for (let remaining = countPendingRollupBatches(database); remaining > 0; remaining -= 1) {
        applyRollupBatch(database);
    }
};
