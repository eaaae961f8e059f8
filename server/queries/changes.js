import { isSupervisor } from "../../rules/accounts.js";
import { getStatement } from "../database/connection.js";
import { getLatestRevision } from "./revisions.js";
import { TERRITORY_RESOURCES } from "./territoryDefinitions.js";
import {
    buildScopeSql,
    getScopeParameters,
    isLimitedToAssigned,
    SELECT_TERRITORY,
    toTerritoryItem,
} from "./territoryReads.js";
import { SELECT_USERS, toUserItem } from "./users.js";

export const MAX_CHANGE_COUNT = 2000;

// Each ended state of an outlet that the caller once had and can no longer see.
const FROM_REVOKED_OUTLETS = `
    FROM outlet_history AS history JOIN outlets ON outlets.pk = history.outlet_pk
    WHERE history.user_pk = @callerPk AND history.end_revision > @afterRevision
        AND (outlets.deleted = 1 OR outlets.assigned_user_pk IS NOT @callerPk)`;

const getListNames = caller =>
    isSupervisor(caller) ? [...TERRITORY_RESOURCES, "users"] : TERRITORY_RESOURCES;

/** Returns the revision of the first change that does not fit in this page, if there is one. */
const findOverflowRevision = (database, caller, parameters) => {
    const revisionQueries = getListNames(caller).map(
        table => `SELECT revision FROM ${table} AS item
            WHERE ${buildScopeSql(table, caller)} AND revision > @afterRevision`,
    );
    if (isLimitedToAssigned("outlets", caller)) {
        revisionQueries.push(`SELECT history.end_revision ${FROM_REVOKED_OUTLETS}`);
    }
    return getStatement(
        database,
        `${revisionQueries.join(" UNION ALL ")} ORDER BY revision LIMIT 1 OFFSET ${MAX_CHANGE_COUNT}`,
    ).get(parameters)?.revision;
};

const getUserChanges = (database, parameters) => ({
    items: getStatement(
        database,
        `${SELECT_USERS} WHERE users.org_pk = @orgPk
            AND users.revision > @afterRevision AND users.revision <= @lastRevision`,
    )
        .all(parameters)
        .map(toUserItem),
    removedIds: [],
});

const getTerritoryChanges = (database, resource, caller, parameters) => {
    const changedCondition = `${buildScopeSql(resource, caller)}
        AND item.revision > @afterRevision AND item.revision <= @lastRevision`;
    const itemsSql = `${SELECT_TERRITORY[resource]} INDEXED BY ${resource}_by_revision
        WHERE ${changedCondition} AND item.deleted = 0`;
    const removedIdsSql = isLimitedToAssigned(resource, caller)
        ? `SELECT DISTINCT outlets.id ${FROM_REVOKED_OUTLETS} AND history.end_revision <= @lastRevision`
        : `SELECT id FROM ${resource} AS item WHERE ${changedCondition} AND item.deleted = 1`;
    return {
        items: getStatement(database, itemsSql)
            .all(parameters)
            .map(row => toTerritoryItem(resource, row)),
        removedIds: getStatement(database, removedIdsSql)
            .all(parameters)
            .map(({ id }) => id),
    };
};

/** Returns the caller's lists that changed after `afterRevision`, up to `lastRevision`. */
export const getChangePage = (database, caller, afterRevision) => {
    // Read first: rows that another connection commits meanwhile are left for the next page.
    const latestRevision = getLatestRevision(database, caller.orgPk);
    const scope = { ...getScopeParameters(caller), afterRevision };
    const overflowRevision = findOverflowRevision(database, caller, scope);
    const hasMore = overflowRevision !== undefined;
    const lastRevision = hasMore ? overflowRevision - 1 : latestRevision;

    const parameters = { ...scope, lastRevision };
    const lists = {};
    for (const name of getListNames(caller)) {
        const changes =
            name === "users"
                ? getUserChanges(database, parameters)
                : getTerritoryChanges(database, name, caller, parameters);
        if (changes.items.length > 0 || changes.removedIds.length > 0) {
            lists[name] = changes;
        }
    }
    return { lists, lastRevision, hasMore };
};
