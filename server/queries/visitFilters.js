// Filters and pages the tables audits and missed_visits under the alias `visit`.
import { isSupervisor } from "../../rules/accounts.js";
import { getStatement } from "../database/connection.js";
import { iterateBatches } from "./batches.js";
import { buildFindingCondition, getFindingParameters } from "./findings.js";
import {
    buildRecordCondition,
    getRecordParameters,
    joinConditions,
    narrowFiltersToCursor,
} from "./recordConditions.js";

// Up to this many matching outlets, sorting their visits beats filtering all visits in date order.
const MAX_SORTED_OUTLET_COUNT = 200;

const SEARCH_OUTLET_CONDITION = "visit.outlet_pk IN (SELECT value FROM json_each(@outletPks))";
const SEARCH_CONDITION = `(
    visit.distributor_pk IN (SELECT value FROM json_each(@distributorPks))
    OR ${SEARCH_OUTLET_CONDITION})`;

export const NEWEST_VISIT_FIRST = "visit.date DESC, visit.visited_ms DESC, visit.pk DESC";

export const getVisitSortKey = row => [row.date, row.visitedMs, row.pk];

const selectMatches = (table, deleted) => `
    SELECT pk FROM ${table}
    WHERE org_pk = @orgPk AND deleted = ${deleted} AND instr(search_text, @q) > 0`;

// Current and deleted rows are in separate partial indexes.
const searchTable = (database, table, { orgPk, q }) =>
    getStatement(
        database,
        `SELECT count(*) AS count, json_group_array(pk) AS pks
         FROM (${selectMatches(table, 0)} UNION ALL ${selectMatches(table, 1)})`,
    ).get({ orgPk, q });

const buildSearch = (database, query) => {
    const outlets = searchTable(database, "outlets", query);
    const distributors = searchTable(database, "distributors", query);
    const isSelective = distributors.count === 0 && outlets.count <= MAX_SORTED_OUTLET_COUNT;
    return {
        isSelective,
        condition: isSelective ? SEARCH_OUTLET_CONDITION : SEARCH_CONDITION,
        parameters: { outletPks: outlets.pks, distributorPks: distributors.pks },
    };
};

// Without statistics SQLite rates org_pk as selective as any other column, so the index is named.
const chooseIndexSuffix = (caller, filters, search) => {
    if (filters.outletId || search?.isSelective) {
        return "outlet";
    }
    if (filters.userId || !isSupervisor(caller)) {
        return "user";
    }
    return filters.distributorId ? "distributor" : "org";
};

/** Returns the FROM `source`, WHERE `condition` and `parameters` for the visits in `filters`. */
export const buildVisitScope = (database, table, caller, filters) => {
    const search = filters.q ? buildSearch(database, { orgPk: caller.orgPk, q: filters.q }) : null;
    const index = `${table}_by_${chooseIndexSuffix(caller, filters, search)}`;
    return {
        source: `${table} AS visit INDEXED BY ${index}`,
        condition: joinConditions([
            buildRecordCondition("visit", caller, filters),
            search?.condition,
            filters.finding && buildFindingCondition(filters),
        ]),
        parameters: getRecordParameters(caller, {
            ...filters,
            ...search?.parameters,
            ...getFindingParameters(filters),
        }),
    };
};

/** Returns up to `limit` rows of `table`, newest first, with the given `columns` and `joins`. */
export const listVisitRows = (database, { table, columns, joins }, caller, filters, page) => {
    const { after, limit } = page;
    const scope = buildVisitScope(database, table, caller, narrowFiltersToCursor(filters, after));
    const condition = joinConditions([
        scope.condition,
        after && "(visit.date, visit.visited_ms, visit.pk) < (?, ?, ?)",
    ]);
    // The subquery picks the page, so only its rows are joined.
    return getStatement(
        database,
        `SELECT ${columns} FROM ${table} AS visit ${joins}
         WHERE visit.pk IN (SELECT visit.pk FROM ${scope.source} WHERE ${condition}
                            ORDER BY ${NEWEST_VISIT_FIRST} LIMIT @limit)
         ORDER BY ${NEWEST_VISIT_FIRST}`,
    ).all(after ?? [], { ...scope.parameters, limit });
};

/** Yields all rows of `selection` in batches, newest first. */
export const iterateVisitBatches = (database, selection, caller, filters) => {
    const listBatch = page => listVisitRows(database, selection, caller, filters, page);
    return iterateBatches(listBatch, getVisitSortKey);
};

export const findVisitRow = (database, { table, columns, joins }, caller, id) =>
    getStatement(
        database,
        `SELECT ${columns} FROM ${table} AS visit ${joins}
         WHERE visit.id = @id AND ${buildRecordCondition("visit", caller)}`,
    ).get(getRecordParameters(caller, { id }));
