import { pipeline } from "node:stream/promises";
import { Router } from "express";
import { z } from "zod";
import { isSupervisor } from "../../rules/accounts.js";
import { getExportFileName } from "../../rules/exports.js";
import { IMPORT_KINDS } from "../../rules/imports.js";
import { ApiError, createMissingError } from "../errors.js";
import { createAttendanceSheets } from "../exports/attendanceSheets.js";
import { createCsvStream } from "../exports/csvStream.js";
import {
    createOutletSheets,
    createProductSheets,
    createTemplateSheets,
} from "../exports/territorySheets.js";
import {
    createAuditSheets,
    createMissedVisitSheets,
    createStockSheets,
} from "../exports/visitSheets.js";
import { createWorkbookStream } from "../exports/workbookStream.js";
import { refreshRollups } from "../reports/refreshRollups.js";
import { parseInput } from "../validation.js";
import { attendanceFilterSchema, findingFilterSchema, visitFilterSchema } from "./recordFilters.js";

const STREAM_FACTORIES = new Map([
    ["csv", createCsvStream],
    ["xlsx", createWorkbookStream],
]);

const defineSetupExport = createSheets => ({
    createSheets,
    filterSchema: z.object({}),
    supervisorOnly: true,
});

const EXPORTS = new Map([
    ["attendance", { createSheets: createAttendanceSheets, filterSchema: attendanceFilterSchema }],
    ["audits", { createSheets: createAuditSheets, filterSchema: findingFilterSchema }],
    ["stock", { createSheets: createStockSheets, filterSchema: findingFilterSchema }],
    ["missed-visits", { createSheets: createMissedVisitSheets, filterSchema: visitFilterSchema }],
    ["outlets", defineSetupExport(createOutletSheets)],
    ["products", defineSetupExport(createProductSheets)],
    ...Object.keys(IMPORT_KINDS).map(kind => [
        `${kind}-template`,
        defineSetupExport(() => createTemplateSheets(kind)),
    ]),
]);

export const createExportsRouter = ({ database, writer, clock }) => {
    const router = Router();

    router.get("/exports/:kind.:format", async ({ caller, params, query }, response) => {
        const definition = EXPORTS.get(params.kind);
        const createStream = STREAM_FACTORIES.get(params.format);
        if (!definition || !createStream) {
            throw createMissingError("export");
        }
        if (definition.supervisorOnly && !isSupervisor(caller)) {
            throw new ApiError("forbidden", "Only a supervisor can export this list.");
        }
        const filters = parseInput(definition.filterSchema, query);
        if (filters.finding) {
            await refreshRollups({ database, writer });
        }
        const sheets = definition.createSheets({ database, caller, filters, now: clock.getNow() });

        response.attachment(getExportFileName(params.kind, params.format, filters));
        await pipeline(createStream(sheets), response);
    });

    return router;
};
