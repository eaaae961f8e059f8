import { randomUUID } from "node:crypto";
import { Router } from "express";
import { z } from "zod";
import { idField } from "../../rules/fields.js";
import {
    outletAssignmentSchema,
    outletScheduleSchema,
    territorySchemas,
} from "../../rules/territory.js";
import { getCallerDate } from "../clientTime.js";
import { createFieldError, createMissingError } from "../errors.js";
import { requireSupervisor } from "../middleware/authenticate.js";
import { nameSortKeySchema, parsePageQuery } from "../paging.js";
import { assignOutlets, findOutletPks, scheduleOutlets } from "../queries/outlets.js";
import { TERRITORY_RESOURCES, territoryDefinitions } from "../queries/territoryDefinitions.js";
import {
    findTerritoryItem,
    getTerritoryPage,
    isTerritoryIdUsed,
} from "../queries/territoryReads.js";
import {
    deleteTerritoryItem,
    insertTerritoryItem,
    updateTerritoryItem,
} from "../queries/territoryWrites.js";
import { findUser } from "../queries/users.js";
import { parseInput, parsePathId, searchQueryField } from "../validation.js";

const filterSchema = z.object({
    q: searchQueryField,
    distributorId: idField.optional(),
    assignedUserId: idField.optional(),
});

// Not named `id`: posting an edited copy of a fetched item must not overwrite the original.
const clientIdSchema = z.object({ newId: idField.optional() });
const patchSchema = z.looseObject({});

const getWriteContext = (request, clock) => ({
    orgPk: request.caller.orgPk,
    date: getCallerDate(request, clock),
});

const addResourceRoutes = (router, resource, { database, writer, clock }) => {
    const { noun } = territoryDefinitions[resource];
    const schema = territorySchemas[resource];

    const getRequestedRecord = request => {
        const id = parsePathId(request, noun);
        const record = findTerritoryItem(database, resource, request.caller, id);
        if (!record) {
            throw createMissingError(noun);
        }
        return record;
    };

    router.get(`/${resource}`, ({ caller, query }, response) => {
        const filters = parseInput(filterSchema, query);
        const pageQuery = parsePageQuery(query, nameSortKeySchema);
        response.json(getTerritoryPage(database, resource, caller, { filters, ...pageQuery }));
    });

    router.post(`/${resource}`, requireSupervisor, async (request, response) => {
        const values = parseInput(schema, request.body);
        const { newId: id = randomUUID() } = parseInput(clientIdSchema, request.body);
        const findRecord = () => findTerritoryItem(database, resource, request.caller, id);
        const writeContext = getWriteContext(request, clock);
        const { status, item } = await writer.write(() => {
            // A client that lost the response sends its id again, perhaps with edited values.
            const storedRecord = findRecord();
            if (storedRecord) {
                updateTerritoryItem(database, resource, writeContext, storedRecord.pk, values);
            } else if (isTerritoryIdUsed(database, resource, id)) {
                throw createFieldError("newId", `This ${noun} no longer exists. Add it again.`);
            } else {
                insertTerritoryItem(database, resource, writeContext, { ...values, id });
            }
            return { status: storedRecord ? 200 : 201, item: findRecord().item };
        });
        response.status(status).json(item);
    });

    router.get(`/${resource}/:id`, (request, response) => {
        response.json(getRequestedRecord(request).item);
    });

    router.patch(`/${resource}/:id`, requireSupervisor, async (request, response) => {
        const patch = parseInput(patchSchema, request.body);
        const updatedItem = await writer.write(() => {
            const { pk, item } = getRequestedRecord(request);
            const values = parseInput(schema, { ...item, ...patch });
            updateTerritoryItem(database, resource, getWriteContext(request, clock), pk, values);
            return getRequestedRecord(request).item;
        });
        response.json(updatedItem);
    });

    router.delete(`/${resource}/:id`, requireSupervisor, async (request, response) => {
        await writer.write(() => {
            const { pk } = getRequestedRecord(request);
            deleteTerritoryItem(database, resource, getWriteContext(request, clock), pk);
        });
        response.status(204).end();
    });
};

const addBulkOutletRoutes = (router, { database, writer, clock }) => {
    const getOutletPks = (orgPk, outletIds) => {
        const uniqueIds = [...new Set(outletIds)];
        const outletPks = findOutletPks(database, orgPk, uniqueIds);
        if (outletPks.length < uniqueIds.length) {
            throw createFieldError(
                "outletIds",
                "Some of these outlets were not found. Refresh the list and choose again.",
            );
        }
        return outletPks;
    };

    const getAssigneePk = (orgPk, userId) => {
        const user = findUser(database, orgPk, userId);
        if (!user) {
            throw createFieldError("userId", "This person is not in your team.");
        }
        return user.pk;
    };

    router.post("/outlets/assign", requireSupervisor, async (request, response) => {
        const { outletIds, userId } = parseInput(outletAssignmentSchema, request.body);
        const writeContext = getWriteContext(request, clock);
        const updated = await writer.write(() => {
            const userPk = userId === null ? null : getAssigneePk(writeContext.orgPk, userId);
            const outletPks = getOutletPks(writeContext.orgPk, outletIds);
            assignOutlets(database, writeContext, outletPks, userPk);
            return outletPks.length;
        });
        response.json({ updated });
    });

    router.post("/outlets/schedule", requireSupervisor, async (request, response) => {
        const { outletIds, visitWeekdays } = parseInput(outletScheduleSchema, request.body);
        const writeContext = getWriteContext(request, clock);
        const updated = await writer.write(() => {
            const outletPks = getOutletPks(writeContext.orgPk, outletIds);
            scheduleOutlets(database, writeContext, outletPks, visitWeekdays);
            return outletPks.length;
        });
        response.json({ updated });
    });
};

export const createTerritoryRouter = dependencies => {
    const router = Router();
    addBulkOutletRoutes(router, dependencies);
    TERRITORY_RESOURCES.forEach(resource => addResourceRoutes(router, resource, dependencies));
    return router;
};
