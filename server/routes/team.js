import { Router } from "express";
import { getCallerDate } from "../clientTime.js";
import { requireSupervisor } from "../middleware/authenticate.js";
import { listTeamMembers } from "../reports/team.js";
import { parseInput } from "../validation.js";
import { teamFilterSchema } from "./recordFilters.js";

export const createTeamRouter = ({ database, clock }) => {
    const router = Router();

    router.get("/team", requireSupervisor, (request, response) => {
        const { date = getCallerDate(request, clock) } = parseInput(
            teamFilterSchema,
            request.query,
        );
        const items = listTeamMembers(database, request.caller, { date, now: clock.getNow() });
        response.json({ date, items, next: null });
    });

    return router;
};
