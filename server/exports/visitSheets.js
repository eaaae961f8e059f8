import { isOutOfStock, sumDamages } from "../../rules/auditLines.js";
import { MISSED_VISIT_REASON_LABELS } from "../../rules/missedVisit.js";
import { iterateAudits } from "../queries/auditReads.js";
import { iterateMissedVisits } from "../queries/missedVisits.js";
import {
    createColumn,
    createTimeColumn,
    createWideColumn,
    createYesNoColumn,
    DATE_COLUMN,
    FLAGS_COLUMN,
    WIDE_COLUMN_WIDTH,
} from "./columns.js";

const VISIT_COLUMNS = [
    createColumn("Rep", "userName", 22),
    createWideColumn("Outlet", "outletName"),
    createColumn("Outlet code", "outletCode"),
    createWideColumn("Distributor", "distributorName"),
];

const FIX_COLUMNS = [
    createColumn("Latitude", "lat"),
    createColumn("Longitude", "lng"),
    createColumn("Distance (m)", "distanceM"),
    FLAGS_COLUMN,
];

/** The cell is empty, not 0, when the audit has no lines under `listName`. */
const createLineCountColumn = (header, listName, isCounted = () => true) => ({
    header,
    getValue: audit =>
        audit[listName].length > 0 ? audit[listName].filter(isCounted).length : null,
});

const createDamageColumn = (header, reason) => ({
    header,
    getValue: audit => sumDamages(audit, reason),
});

const describeCompetitorLine = ({ brand, product, price, note }) =>
    [brand, product, price !== null && `at ${price}`, note && `(${note})`]
        .filter(Boolean)
        .join(" ");

const AUDIT_COLUMNS = [
    DATE_COLUMN,
    createTimeColumn("Started", "startedAt"),
    createTimeColumn("Submitted", "submittedAt"),
    ...VISIT_COLUMNS,
    createColumn("Our facings", "shelfOurFacings"),
    createColumn("Total facings", "shelfTotalFacings"),
    createColumn("Shelf share (%)", "shelfShare"),
    createYesNoColumn("Shelf compliant", "shelfCompliant"),
    createLineCountColumn("Placements checked", "placements"),
    createLineCountColumn("At eye level", "placements", line => line.eyeLevel),
    createLineCountColumn("Planogram met", "placements", line => line.planogramOk),
    createLineCountColumn("Products counted", "stock"),
    createLineCountColumn("Out of stock", "stock", line => line.productOurs && isOutOfStock(line)),
    createDamageColumn("Damaged units", "damaged"),
    createDamageColumn("Expired units", "expired"),
    createLineCountColumn("Promotions checked", "promos"),
    createLineCountColumn("Promotions visible", "promos", line => line.visible),
    createLineCountColumn("With POSM", "promos", line => line.posm),
    {
        header: "Competitors",
        width: WIDE_COLUMN_WIDTH,
        getValue: audit => audit.competitors.map(describeCompetitorLine).join("; "),
    },
    createColumn("Rating", "rating"),
    createWideColumn("Comment", "comment"),
    { header: "Follow-up date", isTemporal: true, getValue: audit => audit.followUp?.dueDate },
    { header: "Follow-up task", width: WIDE_COLUMN_WIDTH, getValue: audit => audit.followUp?.task },
    ...FIX_COLUMNS,
    createWideColumn("Audit ID", "id"),
];

const selectFromAudit = column => ({ ...column, getValue: row => column.getValue(row.audit) });
const selectFromLine = column => ({ ...column, getValue: row => column.getValue(row.line) });

const STOCK_COLUMNS = [
    ...[DATE_COLUMN, createTimeColumn("Time", "startedAt"), ...VISIT_COLUMNS].map(selectFromAudit),
    ...[
        createWideColumn("Product", "productName"),
        createColumn("SKU", "productSku", 16),
        createColumn("Shelf quantity", "shelfQty"),
        createColumn("Back-store quantity", "storeQty"),
    ].map(selectFromLine),
    selectFromAudit(createWideColumn("Audit ID", "id")),
];

const MISSED_VISIT_COLUMNS = [
    DATE_COLUMN,
    createTimeColumn("Time", "visitedAt"),
    ...VISIT_COLUMNS,
    { header: "Reason", width: 16, getValue: visit => MISSED_VISIT_REASON_LABELS[visit.reason] },
    createWideColumn("Note", "note"),
    ...FIX_COLUMNS,
];

const iterateAuditDetails = ({ database, caller, filters }) =>
    iterateAudits(database, caller, filters, { withLines: true });

function* iterateStockLines(source) {
    for (const audit of iterateAuditDetails(source)) {
        yield* audit.stock.map(line => ({ audit, line }));
    }
}

export const createAuditSheets = source => [
    { name: "Audits", columns: AUDIT_COLUMNS, iterateRows: () => iterateAuditDetails(source) },
];

export const createStockSheets = source => [
    { name: "Stock", columns: STOCK_COLUMNS, iterateRows: () => iterateStockLines(source) },
];

export const createMissedVisitSheets = ({ database, caller, filters }) => [
    {
        name: "Closed or refused",
        columns: MISSED_VISIT_COLUMNS,
        iterateRows: () => iterateMissedVisits(database, caller, filters),
    },
];
