import { Router } from "express";
import { followUpUpdateSchema } from "../../rules/auditLines.js";
import { getCallerDate } from "../clientTime.js";
import { buildPage, parsePageQuery } from "../paging.js";
import {
    getFollowUpSortKey,
    listFollowUpRows,
    setFollowUpDone,
    toFollowUpItem,
} from "../queries/followUps.js";
import { parseInput, parsePathId } from "../validation.js";
import { dateSortKeySchema, followUpFilterSchema } from "./recordFilters.js";

export const createFollowUpsRouter = ({ database, writer, clock }) => {
    const router = Router();

    router.get("/followups", (request, response) => {
        const filters = parseInput(followUpFilterSchema, request.query);
        const { after, limit } = parsePageQuery(request.query, dateSortKeySchema);
        const page = { after, limit: limit + 1 };
        const rows = listFollowUpRows(database, request.caller, filters, page);
        response.json(
            buildPage(rows, limit, { getSortKey: getFollowUpSortKey, toItem: toFollowUpItem }),
        );
    });

    router.patch("/followups/:id", async (request, response) => {
        const id = parsePathId(request, "follow-up");
        const today = getCallerDate(request, clock);
        const { done, doneDate = today } = parseInput(followUpUpdateSchema, request.body);
        const change = { id, done, doneDate: doneDate < today ? doneDate : today };
        const user = request.caller;
        response.json(await writer.write(() => setFollowUpDone(database, change, { user })));
    });

    return router;
};
