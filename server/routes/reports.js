import { Router } from "express";
import { getCallerDate } from "../clientTime.js";
import { requireSupervisor } from "../middleware/authenticate.js";
import {
    listCompetitorPrices,
    listProductFigures,
    loadSummary,
    rankByDamages,
    rankByOutOfStock,
} from "../reports/lineFigures.js";
import {
    listCoverageOutlets,
    listShelfShareDrops,
    listStockOuts,
    loadCoverage,
} from "../reports/outletFigures.js";
import { buildOverview } from "../reports/overview.js";
import { buildRangePage, parseRangeQuery, selectRange } from "../reports/ranges.js";
import { refreshRollups } from "../reports/refreshRollups.js";
import { parseInput } from "../validation.js";
import {
    outletReportSchema,
    productReportSchema,
    reportFilterSchema,
    stockOutFilterSchema,
} from "./recordFilters.js";

export const createReportsRouter = ({ database, writer, clock }) => {
    const router = Router();

    router.get("/reports/overview", requireSupervisor, async (request, response) => {
        const filters = parseInput(reportFilterSchema, request.query);
        await refreshRollups({ database, writer });
        const today = getCallerDate(request, clock);
        response.json(await buildOverview(database, request.caller, filters, today));
    });

    /** `listItems(caller, filters, range)` returns `{count, items}` or a promise of it. */
    const addListRoute = (path, filterSchema, listItems) =>
        router.get(path, requireSupervisor, async (request, response) => {
            const filters = parseInput(filterSchema, request.query);
            const range = parseRangeQuery(request.query);
            await refreshRollups({ database, writer });
            response.json(buildRangePage(await listItems(request.caller, filters, range), range));
        });

    addListRoute("/reports/outlets", outletReportSchema, (caller, filters, range) =>
        listCoverageOutlets(database, loadCoverage(database, caller, filters), range),
    );

    addListRoute("/reports/shelf-share-drops", reportFilterSchema, (caller, filters, range) =>
        listShelfShareDrops(database, loadCoverage(database, caller, filters), range),
    );

    addListRoute("/reports/stock-outs", stockOutFilterSchema, (caller, filters, range) =>
        listStockOuts(database, caller, filters, range),
    );

    addListRoute("/reports/products", productReportSchema, async (caller, filters, range) => {
        const products = listProductFigures(database, await loadSummary(database, caller, filters));
        const rankProducts = filters.sort === "damages" ? rankByDamages : rankByOutOfStock;
        return selectRange(rankProducts(products), range);
    });

    addListRoute("/reports/competitor-prices", reportFilterSchema, async (caller, filters, range) =>
        selectRange(listCompetitorPrices(await loadSummary(database, caller, filters)), range),
    );

    return router;
};
