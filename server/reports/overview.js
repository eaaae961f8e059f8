import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { addDaysToDate, countDaysBetween } from "../../rules/dates.js";
import { countFollowUps, listFollowUpRows, toFollowUpItem } from "../queries/followUps.js";
import { listDailyFacings } from "../queries/reports.js";
import { getPercent, sumField } from "./arithmetic.js";
import {
    listCompetitorPrices,
    listProductFigures,
    loadSummary,
    rankByDamages,
    rankByOutOfStock,
} from "./lineFigures.js";
import { listCoverageOutlets, listShelfShareDrops, loadCoverage } from "./outletFigures.js";
import { selectRange } from "./ranges.js";

const TOP_ITEMS = { offset: 0, limit: 5 };

const sumFacings = days => {
    const ourFacings = sumField(days, "ourFacings");
    const totalFacings = sumField(days, "totalFacings");
    return { ourFacings, totalFacings, percent: getPercent(ourFacings, totalFacings) };
};

const getPreviousPeriod = ({ from, to }) => ({
    from: addDaysToDate(from, -(countDaysBetween(from, to) + 1)),
    to: addDaysToDate(from, -1),
});

const buildShelfFigures = (database, caller, filters) => {
    const days = listDailyFacings(database, caller, filters);
    const previousFilters = { ...filters, ...getPreviousPeriod(filters) };
    const previousDays = listDailyFacings(database, caller, previousFilters);
    return {
        auditCount: sumField(days, "auditCount"),
        shelfShare: {
            ...sumFacings(days),
            previousPercent: sumFacings(previousDays).percent,
            series: days.map(day => ({ ...day, ...sumFacings([day]) })),
        },
    };
};

const buildOutletFigures = async (database, caller, filters) => {
    const coverage = loadCoverage(database, caller, filters);
    await yieldToEventLoop();
    const longestUnvisited = listCoverageOutlets(database, coverage, TOP_ITEMS);
    await yieldToEventLoop();
    return {
        missedVisitCount: coverage.missedVisitCount,
        coverage: {
            outletCount: coverage.outletPks.size,
            visitedCount: coverage.visitedPks.size,
            auditedCount: coverage.auditedPks.size,
            percent: getPercent(coverage.visitedPks.size, coverage.outletPks.size),
        },
        longestUnvisited,
        shelfShareDrops: listShelfShareDrops(database, coverage, TOP_ITEMS),
    };
};

const buildOutOfStockFigure = products => {
    const ourProducts = products.filter(product => product.ours);
    const checkedCount = sumField(ourProducts, "checkedCount");
    const outCount = sumField(ourProducts, "outCount");
    return {
        checkedCount,
        outCount,
        percent: getPercent(outCount, checkedCount),
        ...selectRange(rankByOutOfStock(products), TOP_ITEMS),
    };
};

const buildLineFigures = (database, summary) => {
    const { counts } = summary;
    const products = listProductFigures(database, summary);
    return {
        flaggedAuditCount: counts.flaggedAuditCount,
        planogram: {
            checkedCount: counts.placementCount,
            metCount: counts.planogramMetCount,
            percent: getPercent(counts.planogramMetCount, counts.placementCount),
        },
        promotions: {
            checkedCount: counts.promoCount,
            visibleCount: counts.promoVisibleCount,
            posmCount: counts.posmCount,
            percent: getPercent(counts.promoVisibleCount, counts.promoCount),
        },
        outOfStock: buildOutOfStockFigure(products),
        damages: {
            damagedQty: sumField(products, "damagedQty"),
            expiredQty: sumField(products, "expiredQty"),
            ...selectRange(rankByDamages(products), TOP_ITEMS),
        },
        competitorPrices: selectRange(listCompetitorPrices(summary), TOP_ITEMS),
    };
};

/** Counts the open follow-ups that were due before `today` and no later than `to`. */
const buildOverdueFigure = (database, caller, { to, userId, distributorId }, today) => {
    const dueBy = to < today ? to : addDaysToDate(today, -1);
    const filters = { userId, distributorId, dueBy, done: false };
    const rows = listFollowUpRows(database, caller, filters, { limit: TOP_ITEMS.limit });
    return {
        count: countFollowUps(database, caller, filters),
        dueBy,
        items: rows.map(toFollowUpItem),
    };
};

/** `filters` is `{from, to, userId, distributorId}`; `today` is the date on the caller's phone. */
export const buildOverview = async (database, caller, filters, today) => {
    const lineFigures = buildLineFigures(database, await loadSummary(database, caller, filters));
    const shelfFigures = buildShelfFigures(database, caller, filters);
    await yieldToEventLoop();
    return {
        from: filters.from,
        to: filters.to,
        ...(await buildOutletFigures(database, caller, filters)),
        ...shelfFigures,
        ...lineFigures,
        overdueFollowUps: buildOverdueFigure(database, caller, filters, today),
    };
};
