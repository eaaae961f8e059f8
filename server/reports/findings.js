// Selects the audits behind a figure of the overview.
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { isOutOfStock } from "../../rules/auditLines.js";
import { decodeLines } from "../queries/auditLines.js";
import { createCatalogue } from "../queries/auditReads.js";
import { iterateAuditLineBatches } from "../queries/summaries.js";
import { listCaptureFlags } from "../queries/visitReads.js";
import { getPriceKey } from "./summary.js";

const matchesProduct = (line, { productId, getProduct }) =>
    !productId || getProduct(line.productPk).id === productId;

const matchesCompetitor = (line, { brand, product }) =>
    !brand || getPriceKey(line) === getPriceKey({ brand, product });

const defineLineFinding = (listName, matchesLine) => ({
    listNames: [listName],
    matchesAudit: (row, criteria) =>
        decodeLines(row, listName).some(line => matchesLine(line, criteria)),
});

const defineDamageFinding = reason =>
    defineLineFinding(
        "damages",
        (line, criteria) => line.reason === reason && matchesProduct(line, criteria),
    );

const FINDINGS = {
    flagged: { listNames: [], matchesAudit: row => listCaptureFlags(row).length > 0 },
    planogramMissed: defineLineFinding(
        "placements",
        (line, criteria) => !line.planogramOk && matchesProduct(line, criteria),
    ),
    promotionMissing: defineLineFinding("promos", line => !line.visible),
    outOfStock: defineLineFinding(
        "stock",
        (line, criteria) =>
            isOutOfStock(line) &&
            criteria.getProduct(line.productPk).ours &&
            matchesProduct(line, criteria),
    ),
    damaged: defineDamageFinding("damaged"),
    expired: defineDamageFinding("expired"),
    competitorPrice: defineLineFinding(
        "competitors",
        (line, criteria) => line.price !== null && matchesCompetitor(line, criteria),
    ),
};

export const FINDING_NAMES = Object.keys(FINDINGS);

/** Resolves to the sort-key rows of up to `limit` audits with `filters.finding`, newest first. */
export const listAuditsWithFinding = async (database, caller, filters, { after, limit }) => {
    const { listNames, matchesAudit } = FINDINGS[filters.finding];
    const criteria = { ...filters, ...createCatalogue(database) };
    const matches = [];
    for (const rows of iterateAuditLineBatches(database, caller, filters, { listNames, after })) {
        matches.push(...rows.filter(row => matchesAudit(row, criteria)));
        if (matches.length >= limit) {
            break;
        }
        await yieldToEventLoop();
    }
    return matches.slice(0, limit);
};
