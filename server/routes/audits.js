import { Router } from "express";
import { z } from "zod";
import { auditSchema } from "../../rules/audit.js";
import { createMissingError } from "../errors.js";
import { buildPage, decodeCursor, encodeCursor, parsePageQuery } from "../paging.js";
import {
    findAuditDetail,
    getAuditItem,
    listAuditRows,
    toAuditItem,
} from "../queries/auditReads.js";
import { storeAudit } from "../queries/auditWrites.js";
import { listLastVisits } from "../queries/lastVisits.js";
import { ROLLUP_BATCH_SIZE } from "../queries/rollups.js";
import { getVisitSortKey } from "../queries/visitFilters.js";
import { refreshRollups } from "../reports/refreshRollups.js";
import { parseInput, parsePathId } from "../validation.js";
import { findingFilterSchema, visitSortKeySchema } from "./recordFilters.js";
import { createUploadContext, sendStoredRecord } from "./recordUploads.js";

// Halves the time spent validating an audit's lines.
const compiledAuditSchema = z.compile(auditSchema);
const lastVisitCursorSchema = z.tuple([z.int(), z.string()]);

export const createAuditsRouter = ({ database, writer, clock, logger }) => {
    const router = Router();

    // Not awaited: a failed roll-up must not fail an upload, and the next report repeats it.
    const startRollup = () =>
        refreshRollups({ database, writer }).catch(error =>
            logger.error({ err: error }, "roll-up failed"),
        );

    router.post("/audits", async (request, response) => {
        const upload = createUploadContext(request, clock);
        const audit = parseInput(compiledAuditSchema, request.body);
        const { created, auditPk, item } = await writer.write(() => {
            const result = storeAudit(database, audit, upload);
            return { ...result, item: getAuditItem(database, result.auditPk) };
        });
        if (created && auditPk % ROLLUP_BATCH_SIZE === 0) {
            startRollup();
        }
        sendStoredRecord(response, { created, item });
    });

    router.get("/audits", async (request, response) => {
        const filters = parseInput(findingFilterSchema, request.query);
        const { after, limit } = parsePageQuery(request.query, visitSortKeySchema);
        if (filters.finding) {
            await refreshRollups({ database, writer });
        }
        const rows = listAuditRows(database, request.caller, filters, { after, limit: limit + 1 });
        response.json(buildPage(rows, limit, { getSortKey: getVisitSortKey, toItem: toAuditItem }));
    });

    router.get("/audits/:id", (request, response) => {
        const audit = findAuditDetail(database, request.caller, parsePathId(request, "audit"));
        if (!audit) {
            throw createMissingError("audit");
        }
        response.json(audit);
    });

    router.get("/last-visits", (request, response) => {
        const { cursor: encodedCursor } = request.query;
        const after = encodedCursor ? decodeCursor(encodedCursor, lastVisitCursorSchema) : null;
        const { items, cursor, hasMore } = listLastVisits(database, request.caller, after);
        response.json({ items, cursor: cursor && encodeCursor(cursor), hasMore });
    });

    return router;
};
