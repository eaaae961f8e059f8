// Table and column names come only from territoryDefinitions.js; all values are bound.
import { isSupervisor } from "../../rules/accounts.js";
import { getStatement } from "../database/connection.js";
import { buildPage, FIRST_NAME_SORT_KEY, getNameSortKey } from "../paging.js";
import { mapTerritoryDefinitions, territoryDefinitions } from "./territoryDefinitions.js";

const buildFieldSql = ({ name, column, reference }) =>
    reference
        ? `(SELECT id FROM ${reference.table} WHERE pk = item.${column}) AS ${name}`
        : `item.${column} AS ${name}`;

/** The SELECT and FROM clauses of each resource, with its table aliased as `item`. */
export const SELECT_TERRITORY = mapTerritoryDefinitions(
    (resource, { fields }) => `
        SELECT item.pk, item.id, item.search_text AS searchText,
            (SELECT id FROM organisations WHERE pk = @orgPk) AS orgId,
            ${fields.map(buildFieldSql).join(", ")}
        FROM ${resource} AS item`,
);

export const isLimitedToAssigned = (resource, caller) =>
    resource === "outlets" && !isSupervisor(caller);

/** Returns the condition for rows of `item` that `caller` may see; bind `getScopeParameters`. */
export const buildScopeSql = (resource, caller) =>
    isLimitedToAssigned(resource, caller)
        ? "item.org_pk = @orgPk AND item.assigned_user_pk = @callerPk"
        : "item.org_pk = @orgPk";

export const getScopeParameters = caller => ({ orgPk: caller.orgPk, callerPk: caller.pk });

export const toTerritoryItem = (resource, row) => {
    const item = { id: row.id, orgId: row.orgId };
    for (const { name, deserialize } of territoryDefinitions[resource].fields) {
        item[name] = deserialize ? deserialize(row[name]) : row[name];
    }
    return item;
};

const buildVisibleRowsSql = (resource, caller) =>
    `${SELECT_TERRITORY[resource]} WHERE ${buildScopeSql(resource, caller)} AND item.deleted = 0`;

/** `filters` may hold the folded search text `q` and the uuid of any reference field. */
const buildFilterSql = (resource, filters) => {
    const conditions = territoryDefinitions[resource].fields
        .filter(({ name, reference }) => reference && filters[name])
        .map(
            ({ name, column, reference }) =>
                `AND item.${column} = (SELECT pk FROM ${reference.table} WHERE id = @${name})`,
        );
    if (filters.q) {
        conditions.push("AND instr(item.search_text, @q) > 0");
    }
    return conditions.join(" ");
};

export const getTerritoryPage = (database, resource, caller, { filters, limit, after }) => {
    const [afterText, afterPk] = after ?? FIRST_NAME_SORT_KEY;
    const rows = getStatement(
        database,
        `${buildVisibleRowsSql(resource, caller)} ${buildFilterSql(resource, filters)}
            AND (item.search_text, item.pk) > (@afterText, @afterPk)
        ORDER BY item.search_text, item.pk LIMIT @rowCount`,
    ).all({ ...filters, ...getScopeParameters(caller), afterText, afterPk, rowCount: limit + 1 });
    return buildPage(rows, limit, {
        getSortKey: getNameSortKey,
        toItem: row => toTerritoryItem(resource, row),
    });
};

export const listAllTerritoryItems = (database, resource, caller) =>
    getStatement(
        database,
        `${buildVisibleRowsSql(resource, caller)} ORDER BY item.search_text, item.pk`,
    )
        .all(getScopeParameters(caller))
        .map(row => ({ pk: row.pk, item: toTerritoryItem(resource, row) }));

export const findTerritoryItem = (database, resource, caller, id) => {
    const row = getStatement(
        database,
        `${buildVisibleRowsSql(resource, caller)} AND item.id = @id`,
    ).get({ ...getScopeParameters(caller), id });
    return row && { pk: row.pk, item: toTerritoryItem(resource, row) };
};

/** Finds deleted rows too: a record captured before a deletion may still cite them. */
export const findTerritoryPk = (database, resource, orgPk, id) =>
    getStatement(database, `SELECT pk FROM ${resource} WHERE id = ? AND org_pk = ?`).get(id, orgPk)
        ?.pk;

/** Ids are unique across organisations and deleted rows, so this check is not scoped. */
export const isTerritoryIdUsed = (database, resource, id) =>
    getStatement(database, `SELECT 1 FROM ${resource} WHERE id = ?`).get(id) !== undefined;
