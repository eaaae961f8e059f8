// Figures that come from the lines of the audits in a date range.
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { createCatalogue } from "../queries/auditReads.js";
import {
    getDailySummary,
    iterateReportAuditBatches,
    listSummaryDates,
} from "../queries/summaries.js";
import { getPercent } from "./arithmetic.js";
import { addAuditToSummary, createSummary, mergeSummary, PRICE_SCALE } from "./summary.js";

const mergeDailySummaries = async (database, { orgPk }, filters) => {
    const summary = createSummary();
    for (const date of listSummaryDates(database, orgPk, filters)) {
        mergeSummary(summary, getDailySummary(database, { orgPk, date }));
        await yieldToEventLoop();
    }
    return summary;
};

const summarizeAudits = async (database, caller, filters) => {
    const summary = createSummary();
    for (const audits of iterateReportAuditBatches(database, caller, filters)) {
        audits.forEach(audit => addAuditToSummary(summary, audit));
        await yieldToEventLoop();
    }
    return summary;
};

/** Stored summaries cover a whole organisation, so a rep or distributor is read from the audits. */
export const loadSummary = (database, caller, filters) =>
    filters.userId || filters.distributorId
        ? summarizeAudits(database, caller, filters)
        : mergeDailySummaries(database, caller, filters);

/** Returns one item for each product in `summary`, in the order in which they were created. */
export const listProductFigures = (database, summary) => {
    const { getProduct } = createCatalogue(database);
    return [...summary.productsByPk]
        .sort(([firstPk], [secondPk]) => firstPk - secondPk)
        .map(([productPk, totals]) => {
            const product = getProduct(productPk);
            return {
                productId: product.id,
                productName: product.name,
                productSku: product.sku,
                ours: Boolean(product.ours),
                percent: getPercent(totals.outCount, totals.checkedCount),
                ...totals,
            };
        });
};

const rankBy = (items, getValue) =>
    items
        .filter(item => getValue(item) > 0)
        .sort((first, second) => getValue(second) - getValue(first));

export const rankByOutOfStock = products =>
    rankBy(products, product => (product.ours ? product.outCount : 0));

export const rankByDamages = products =>
    rankBy(products, product => product.damagedQty + product.expiredQty);

export const listCompetitorPrices = ({ pricesByKey }) => {
    const items = [...pricesByKey.keys()].sort().map(key => {
        const { scaledPriceSum, ...prices } = pricesByKey.get(key);
        const averagePrice = Math.round(scaledPriceSum / prices.priceCount) / PRICE_SCALE;
        return { ...prices, averagePrice };
    });
    return rankBy(items, item => item.priceCount);
};
