import { getStatement } from "../database/connection.js";
import { toWeekdays } from "./territoryDefinitions.js";

const WEEKDAYS_BY_MASK = Array.from({ length: 2 ** 7 }, (_, mask) => toWeekdays(mask));

/** Returns the outlets that were assigned to a user on `date`. Each `id` is the outlet's pk. */
export const listAssignedOutlets = (database, { userPk, date }) => {
    // Two parallel JSON arrays cost far less to fetch than a row for each outlet.
    const row = getStatement(
        database,
        `SELECT json_group_array(outlet_pk) AS outletPks, json_group_array(weekday_mask) AS masks
         FROM outlet_history WHERE user_pk = @userPk AND from_date <= @date AND @date < to_date`,
    ).get({ userPk, date });
    const masks = JSON.parse(row.masks);
    return JSON.parse(row.outletPks).map((id, index) => ({
        id,
        visitWeekdays: WEEKDAYS_BY_MASK[masks[index]],
    }));
};

/** Returns the follow-ups due by `date` and not completed before it. `outletId` is the outlet's pk. */
export const listDueFollowUps = (database, { orgPk, date }) =>
    getStatement(
        database,
        `SELECT outlet_pk AS outletId, due_date AS dueDate, done, NULL AS doneDate FROM follow_ups
         WHERE org_pk = @orgPk AND done = 0 AND due_date <= @date
         UNION ALL
         SELECT outlet_pk, due_date, done, done_date
         FROM follow_ups INDEXED BY follow_ups_by_done_date
         WHERE org_pk = @orgPk AND done_date >= @date AND due_date <= @date AND done = 1`,
    ).all({ orgPk, date });

const selectPendingPhoto = table => `
    SELECT 1 FROM ${table} AS visit
    CROSS JOIN pending_photos ON pending_photos.user_pk = @userPk AND record_id = visit.id
    WHERE visit.day_pk = @dayPk`;

// CASE skips reading the visit rows for a user who has no pending photo at all.
const SELECT_VISIT_TOTALS = `
    SELECT json_group_array(outlet_pk) AS outletPks,
           json_group_array(json(flags)) FILTER (WHERE flags <> '[]') AS flagLists,
           CASE WHEN EXISTS (SELECT 1 FROM pending_photos WHERE user_pk = @userPk)
               THEN EXISTS (${selectPendingPhoto("audits")})
                   OR EXISTS (${selectPendingPhoto("missed_visits")})
           END AS hasPendingPhoto
    FROM (SELECT outlet_pk, flags FROM audits WHERE day_pk = @dayPk
          UNION ALL
          SELECT outlet_pk, flags FROM missed_visits WHERE day_pk = @dayPk)`;

/** Returns the outlet pks and the flags of a day's visits. Either may hold repeats. */
export const getVisitTotals = (database, { dayPk, userPk }) => {
    const row = getStatement(database, SELECT_VISIT_TOTALS).get({ dayPk, userPk });
    const storedFlags = JSON.parse(row.flagLists).flat();
    return {
        outletPks: JSON.parse(row.outletPks),
        flags: row.hasPendingPhoto ? [...storedFlags, "photosPending"] : storedFlags,
    };
};

const selectLastFix = (table, type) => `
    SELECT '${type}' AS type, visit.visited_at AS at, visit.lat, visit.lng, outlets.name AS locationName
    FROM ${table} AS visit CROSS JOIN outlets ON outlets.pk = visit.outlet_pk
    WHERE visit.day_pk = ? AND instr(visit.flags, '"noFix"') = 0
    ORDER BY visit.visited_ms DESC LIMIT 1`;

const LAST_FIX_QUERIES = [
    selectLastFix("audits", "audit"),
    selectLastFix("missed_visits", "missed"),
];

/** Returns a day's last audit and last missed visit that have a position. */
export const listLastVisitFixes = (database, dayPk) =>
    LAST_FIX_QUERIES.flatMap(sql => getStatement(database, sql).all(dayPk));
