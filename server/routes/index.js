import { createUsersRouter } from "./users.js";
import { createTerritoryRouter } from "./territory.js";
import { createChangesRouter } from "./changes.js";
import { createAttendanceRouter } from "./attendance.js";
import { createAuditsRouter } from "./audits.js";
import { createMissedVisitsRouter } from "./missedVisits.js";
import { createFollowUpsRouter } from "./followUps.js";
import { createMediaRouter } from "./media.js";
import { createTeamRouter } from "./team.js";
import { createReportsRouter } from "./reports.js";
import { createMapsRouter } from "./maps.js";
import { createImportsRouter } from "./imports.js";
import { createExportsRouter } from "./exports.js";

// Express tries routes in order, so the busiest router is first.
export const authenticatedRouterFactories = [
    createAuditsRouter,
    createUsersRouter,
    createTerritoryRouter,
    createChangesRouter,
    createAttendanceRouter,
    createMissedVisitsRouter,
    createFollowUpsRouter,
    createMediaRouter,
    createTeamRouter,
    createReportsRouter,
    createMapsRouter,
    createImportsRouter,
    createExportsRouter,
];
