import { getShelfShare } from "./audit.js";
import { sumDamages } from "./auditLines.js";
import { foldText } from "./text.js";

/**
 * Compares two values, either of which is null when it was not checked. `difference` is null
 * unless both are numbers, so a value that was not checked never counts as zero.
 */
const compareValues = (older = null, newer = null) => ({
    older,
    newer,
    difference: typeof older === "number" && typeof newer === "number" ? newer - older : null,
    changed: older !== newer,
});

const sortByName = rows =>
    rows
        .map(row => ({ row, sortKey: foldText(row.name) }))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
        .map(({ row }) => row);

/** Joins two line arrays on `idField`, keeping lines that only one of them has. */
const compareLines = (olderLines, newerLines, { idField, nameField, valueFields }) => {
    const indexById = lines => new Map(lines.map(line => [line[idField], line]));
    const olderById = indexById(olderLines);
    const newerById = indexById(newerLines);
    const rows = [...new Map([...olderById, ...newerById])].map(([id, line]) => {
        const row = { id, name: line[nameField], changed: false };
        for (const field of valueFields) {
            row[field] = compareValues(olderById.get(id)?.[field], newerById.get(id)?.[field]);
            row.changed ||= row[field].changed;
        }
        return row;
    });
    return sortByName(rows);
};

/** Compares two audit details given in either order. */
export const compareAudits = (firstAudit, secondAudit) => {
    const [older, newer] = [firstAudit, secondAudit].sort(
        (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt),
    );
    const compareBy = getValue => compareValues(getValue(older), getValue(newer));
    return {
        older,
        newer,
        shelfShare: compareBy(audit =>
            getShelfShare(audit.shelfOurFacings, audit.shelfTotalFacings),
        ),
        rating: compareBy(audit => audit.rating),
        damagedTotal: compareBy(audit => sumDamages(audit, "damaged")),
        expiredTotal: compareBy(audit => sumDamages(audit, "expired")),
        stock: compareLines(older.stock, newer.stock, {
            idField: "productId",
            nameField: "productName",
            valueFields: ["shelfQty", "storeQty"],
        }),
        promos: compareLines(older.promos, newer.promos, {
            idField: "campaignId",
            nameField: "campaignName",
            valueFields: ["visible", "posm"],
        }),
    };
};
