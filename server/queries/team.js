import { getStatement } from "../database/connection.js";
import { toWeekdays } from "./territoryDefinitions.js";
import { VISIT_FLAG_COLUMNS } from "./visitReads.js";

/** Returns the outlets that were assigned to a user on `date`. Each `id` is the outlet's pk. */
export const listAssignedOutlets = (database, { userPk, date }) =>
    getStatement(
        database,
        `SELECT weekday_mask AS weekdayMask, json_group_array(outlet_pk) AS outletPks
         FROM outlet_history
         WHERE user_pk = @userPk AND from_date <= @date AND @date < to_date GROUP BY weekday_mask`,
    )
        .all({ userPk, date })
        .flatMap(({ weekdayMask, outletPks }) => {
            const visitWeekdays = toWeekdays(weekdayMask);
            return JSON.parse(outletPks).map(id => ({ id, visitWeekdays }));
        });

/** Returns the open follow-ups due by `date`. Each `outletId` is the outlet's pk. */
export const listDueFollowUps = (database, { orgPk, date }) =>
    getStatement(
        database,
        `SELECT outlet_pk AS outletId, due_date AS dueDate FROM follow_ups
         WHERE org_pk = ? AND done = 0 AND due_date <= ?`,
    ).all(orgPk, date);

const selectVisits = (table, type) => `
    SELECT '${type}' AS type, visit.outlet_pk AS outletPk, visit.visited_at AS at,
           ${VISIT_FLAG_COLUMNS}
    FROM ${table} AS visit WHERE visit.day_pk = @dayPk`;

/** Returns a day's visits in no order, without the joins that `listDayVisits` makes. */
export const listVisitActivity = (database, dayPk) =>
    getStatement(
        database,
        `${selectVisits("audits", "audit")} UNION ALL ${selectVisits("missed_visits", "missed")}`,
    ).all({ dayPk });

export const getOutletName = (database, outletPk) =>
    getStatement(database, "SELECT name FROM outlets WHERE pk = ?").get(outletPk).name;
