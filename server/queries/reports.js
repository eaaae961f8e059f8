// `filters` is {from, to, userId, distributorId}.
import { getStatement } from "../database/connection.js";
import { buildFilterCondition, getRecordParameters } from "./recordConditions.js";
import { buildVisitScope, NEWEST_VISIT_FIRST } from "./visitFilters.js";

const HISTORY_ON_LAST_DATE = "history.from_date <= @to AND @to < history.to_date";

// In ascending order, successive look-ups in an index by outlet hit the same pages.
const serializePks = pks => JSON.stringify(pks.toSorted((first, second) => first - second));

export const listDailyFacings = (database, caller, filters) => {
    const { source, condition, parameters } = buildVisitScope(database, "audits", caller, filters);
    return getStatement(
        database,
        `SELECT visit.date, count(*) AS auditCount, sum(shelf_our_facings) AS ourFacings,
                sum(shelf_total_facings) AS totalFacings
         FROM ${source} WHERE ${condition} GROUP BY visit.date ORDER BY visit.date`,
    ).all(parameters);
};

/** Returns the outlet pk of each row of `table` ("audits" or "missed_visits") in `filters`. */
export const listVisitOutletPks = (database, table, caller, filters) => {
    const { source, condition, parameters } = buildVisitScope(database, table, caller, filters);
    const sql = `SELECT json_group_array(visit.outlet_pk) AS pks FROM ${source} WHERE ${condition}`;
    return JSON.parse(getStatement(database, sql).get(parameters).pks);
};

/** Returns the outlets that existed, with the given rep and distributor, on the date `to`. */
export const listTerritoryOutletPks = (database, caller, { to, userId, distributorId }) =>
    getStatement(
        database,
        `SELECT history.outlet_pk FROM outlet_history AS history
         WHERE ${buildFilterCondition("history", { userId, distributorId })}
           AND ${HISTORY_ON_LAST_DATE}`,
    )
        .pluck()
        .all(getRecordParameters(caller, { to, userId, distributorId }));

const selectLastDate = table =>
    `coalesce((SELECT max(date) FROM ${table} WHERE outlet_pk = outlet.value AND date <= @to), '')`;

/** Returns a page of `outletPks`, ordered by their last visit up to `to`; never visited is first. */
export const listOutletsByLastVisit = (database, outletPks, { to, offset, limit }) =>
    getStatement(
        database,
        `WITH page AS (
             SELECT outlet.value AS outlet_pk,
                    max(${selectLastDate("audits")}, ${selectLastDate("missed_visits")}) AS last_date
             FROM json_each(@outletPks) AS outlet
             ORDER BY last_date, outlet_pk LIMIT @limit OFFSET @offset)
         SELECT outlets.pk AS outletPk, outlets.id AS outletId, outlets.name AS outletName,
                distributors.name AS distributorName, users.name AS userName,
                nullif(page.last_date, '') AS lastVisitDate
         FROM page CROSS JOIN outlets ON outlets.pk = page.outlet_pk
         LEFT JOIN outlet_history AS history
             ON history.outlet_pk = outlets.pk AND ${HISTORY_ON_LAST_DATE}
         LEFT JOIN distributors ON distributors.pk = history.distributor_pk
         LEFT JOIN users ON users.pk = history.user_pk
         ORDER BY page.last_date, page.outlet_pk`,
    ).all({ outletPks: serializePks(outletPks), to, offset, limit });

const selectFromPreviousAudit = column => `
    SELECT previous.${column} FROM audits AS previous INDEXED BY audits_by_outlet
    WHERE previous.outlet_pk = visit.outlet_pk
      AND (previous.date, previous.visited_ms, previous.pk)
          < (visit.date, visit.visited_ms, visit.pk)
    ORDER BY previous.date DESC, previous.visited_ms DESC, previous.pk DESC LIMIT 1`;

const selectFromLatestAudit = (columns, outletPkExpression, filters) => `
    SELECT ${columns} FROM audits AS visit INDEXED BY audits_by_outlet
    WHERE visit.outlet_pk = ${outletPkExpression} AND ${buildFilterCondition("visit", filters)}
    ORDER BY ${NEWEST_VISIT_FIRST} LIMIT 1`;

/**
 * Returns those of `outletPks` whose last audit in `filters` has a lower shelf share than the
 * outlet's audit before it, largest fall first.
 */
export const listShelfShareDropOutletPks = (database, caller, filters, outletPks) => {
    const change = `visit.shelf_share - (${selectFromPreviousAudit("shelf_share")})`;
    return getStatement(
        database,
        `WITH changes AS MATERIALIZED (
             SELECT outlet.value AS outlet_pk,
                    (${selectFromLatestAudit(change, "outlet.value", filters)}) AS change
             FROM json_each(@outletPks) AS outlet)
         SELECT outlet_pk FROM changes WHERE change < 0 ORDER BY change, outlet_pk`,
    )
        .pluck()
        .all(getRecordParameters(caller, { ...filters, outletPks: serializePks(outletPks) }));
};

/** Returns the `auditPk` of the outlet's last audit in `filters`, and the `previousAuditPk`. */
export const findLatestAuditPair = (database, caller, filters, outletPk) => {
    const columns = `visit.pk AS auditPk, (${selectFromPreviousAudit("pk")}) AS previousAuditPk`;
    return getStatement(database, selectFromLatestAudit(columns, "@outletPk", filters)).get(
        getRecordParameters(caller, { ...filters, outletPk }),
    );
};
