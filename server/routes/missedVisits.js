import { Router } from "express";
import { missedVisitSchema } from "../../rules/missedVisit.js";
import { createMissingError } from "../errors.js";
import { buildPage, parsePageQuery } from "../paging.js";
import {
    findMissedVisitItem,
    listMissedVisitRows,
    storeMissedVisit,
    toMissedVisitItem,
} from "../queries/missedVisits.js";
import { getVisitSortKey } from "../queries/visitFilters.js";
import { parseInput, parsePathId } from "../validation.js";
import { visitFilterSchema, visitSortKeySchema } from "./recordFilters.js";
import { createUploadContext, sendStoredRecord } from "./recordUploads.js";

export const createMissedVisitsRouter = ({ database, writer, clock }) => {
    const router = Router();

    router.post("/missed-visits", async (request, response) => {
        const upload = createUploadContext(request, clock);
        const visit = parseInput(missedVisitSchema, request.body);
        const { created } = await writer.write(() => storeMissedVisit(database, visit, upload));
        const item = findMissedVisitItem(database, request.caller, visit.id);
        sendStoredRecord(response, { created, item });
    });

    router.get("/missed-visits", (request, response) => {
        const filters = parseInput(visitFilterSchema, request.query);
        const { after, limit } = parsePageQuery(request.query, visitSortKeySchema);
        const page = { after, limit: limit + 1 };
        const rows = listMissedVisitRows(database, request.caller, filters, page);
        response.json(
            buildPage(rows, limit, { getSortKey: getVisitSortKey, toItem: toMissedVisitItem }),
        );
    });

    router.get("/missed-visits/:id", (request, response) => {
        const visit = findMissedVisitItem(database, request.caller, parsePathId(request, "visit"));
        if (!visit) {
            throw createMissingError("visit");
        }
        response.json(visit);
    });

    return router;
};
