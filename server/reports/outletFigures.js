// Figures with one row per outlet. `range` is the {offset, limit} of the rows to return, and each
// list function returns {count, items}.
import { getAuditItem } from "../queries/auditReads.js";
import {
    findLatestAuditPair,
    listOutletsByLastVisit,
    listShelfShareDropOutletPks,
    listTerritoryOutletPks,
    listVisitOutletPks,
} from "../queries/reports.js";
import { listStockOutAuditPks } from "../queries/stockOuts.js";
import { selectRange } from "./ranges.js";

/** The outlets in scope are the territory on the last date, plus any other outlet visited. */
export const loadCoverage = (database, caller, filters) => {
    const auditedPks = new Set(listVisitOutletPks(database, "audits", caller, filters));
    const missedPks = listVisitOutletPks(database, "missed_visits", caller, filters);
    const visitedPks = new Set([...auditedPks, ...missedPks]);
    const outletPks = new Set([
        ...listTerritoryOutletPks(database, caller, filters),
        ...visitedPks,
    ]);
    return {
        caller,
        filters,
        outletPks,
        visitedPks,
        auditedPks,
        missedVisitCount: missedPks.length,
    };
};

/** Lists the outlets of `coverage`, longest unvisited first. */
export const listCoverageOutlets = (database, coverage, range) => {
    const { to, visited } = coverage.filters;
    const { visitedPks } = coverage;
    const outletPks = [...coverage.outletPks].filter(
        pk => visited === undefined || visitedPks.has(pk) === visited,
    );
    const rows = listOutletsByLastVisit(database, outletPks, { to, ...range });
    return {
        count: outletPks.length,
        items: rows.map(({ outletPk, ...item }) => ({
            ...item,
            visited: visitedPks.has(outletPk),
        })),
    };
};

const toOutletAuditItem = ({ id, outletId, outletName, distributorName, userName, date }) => ({
    outletId,
    outletName,
    distributorName,
    userName,
    auditId: id,
    date,
});

const toDropItem = (database, { auditPk, previousAuditPk }) => {
    const audit = getAuditItem(database, auditPk);
    const previousAudit = getAuditItem(database, previousAuditPk);
    return {
        ...toOutletAuditItem(audit),
        shelfShare: audit.shelfShare,
        previousAuditId: previousAudit.id,
        previousDate: previousAudit.date,
        previousShelfShare: previousAudit.shelfShare,
        change: audit.shelfShare - previousAudit.shelfShare,
    };
};

export const listShelfShareDrops = (database, { caller, filters, auditedPks }, range) => {
    const outletPks = listShelfShareDropOutletPks(database, caller, filters, [...auditedPks]);
    return selectRange(outletPks, range, outletPk =>
        toDropItem(database, findLatestAuditPair(database, caller, filters, outletPk)),
    );
};

export const listStockOuts = (database, caller, filters, range) =>
    selectRange(listStockOutAuditPks(database, caller, filters), range, auditPk =>
        toOutletAuditItem(getAuditItem(database, auditPk)),
    );
