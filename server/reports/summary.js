// A summary holds the additive totals of a set of audits. One is stored per organisation and date;
// a report on one rep or distributor builds its own with the same functions.
import { isOutOfStock } from "../../rules/auditLines.js";
import { buildSearchText } from "../../rules/text.js";

/** Prices have three decimals. Summing them as integers makes the order of addition irrelevant. */
export const PRICE_SCALE = 1000;

export const createSummary = () => ({
    counts: {
        flaggedAuditCount: 0,
        placementCount: 0,
        planogramMetCount: 0,
        promoCount: 0,
        promoVisibleCount: 0,
        posmCount: 0,
    },
    productsByPk: new Map(),
    pricesByKey: new Map(),
});

/** Reps type brands and products freely, so spellings that differ in case or accents are one. */
export const getPriceKey = ({ brand, product }) => buildSearchText(brand, product);

const getProductTotals = ({ productsByPk }, productPk) => {
    let totals = productsByPk.get(productPk);
    if (!totals) {
        totals = { checkedCount: 0, outCount: 0, damagedQty: 0, expiredQty: 0 };
        productsByPk.set(productPk, totals);
    }
    return totals;
};

const addPrices = ({ pricesByKey }, key, prices) => {
    const totals = pricesByKey.get(key);
    if (!totals) {
        pricesByKey.set(key, { ...prices });
        return;
    }
    totals.priceCount += prices.priceCount;
    totals.scaledPriceSum += prices.scaledPriceSum;
    totals.minPrice = Math.min(totals.minPrice, prices.minPrice);
    totals.maxPrice = Math.max(totals.maxPrice, prices.maxPrice);
};

const addCompetitorLine = (summary, { brand, product, price }) => {
    if (price !== null) {
        addPrices(summary, getPriceKey({ brand, product }), {
            brand,
            product,
            priceCount: 1,
            scaledPriceSum: Math.round(price * PRICE_SCALE),
            minPrice: price,
            maxPrice: price,
        });
    }
};

const addStockLine = (summary, line) => {
    if (line.shelfQty !== null) {
        const totals = getProductTotals(summary, line.productPk);
        totals.checkedCount += 1;
        totals.outCount += Number(isOutOfStock(line));
    }
};

/** `audit` comes from `decodeReportAudit` in queries/summaries.js. */
export const addAuditToSummary = (summary, audit) => {
    const { counts } = summary;
    counts.flaggedAuditCount += Number(audit.flags.length > 0);
    for (const line of audit.placements) {
        counts.placementCount += 1;
        counts.planogramMetCount += Number(line.planogramOk);
    }
    for (const line of audit.promos) {
        counts.promoCount += 1;
        counts.promoVisibleCount += Number(line.visible);
        counts.posmCount += Number(line.posm);
    }
    for (const line of audit.damages) {
        const field = line.reason === "expired" ? "expiredQty" : "damagedQty";
        getProductTotals(summary, line.productPk)[field] += line.qty;
    }
    for (const line of audit.stock) {
        addStockLine(summary, line);
    }
    for (const line of audit.competitors) {
        addCompetitorLine(summary, line);
    }
};

const addCounts = (target, source) => {
    for (const name of Object.keys(source)) {
        target[name] += source[name];
    }
};

export const mergeSummary = (target, source) => {
    addCounts(target.counts, source.counts);
    source.productsByPk.forEach((totals, pk) => addCounts(getProductTotals(target, pk), totals));
    source.pricesByKey.forEach((prices, key) => addPrices(target, key, prices));
};

export const serializeSummary = ({ counts, productsByPk, pricesByKey }) =>
    JSON.stringify({ counts, products: [...productsByPk], prices: [...pricesByKey] });

export const deserializeSummary = text => {
    const { counts, products, prices } = JSON.parse(text);
    return { counts, productsByPk: new Map(products), pricesByKey: new Map(prices) };
};
