import { getStatement } from "../database/connection.js";

const INSERT_HISTORY = `
    INSERT INTO outlet_history (org_pk, outlet_pk, user_pk, distributor_pk, weekday_mask, from_date)`;

const OUTLET_STATE_COLUMNS = `
    outlets.org_pk, outlets.pk, outlets.assigned_user_pk, outlets.distributor_pk,
    outlets.weekday_mask`;

/** Records the state of new outlets as current from `date`. */
export const startOutletHistory = (database, outletPks, date) =>
    getStatement(
        database,
        `${INSERT_HISTORY} SELECT ${OUTLET_STATE_COLUMNS}, ?
        FROM json_each(?) AS keys CROSS JOIN outlets ON outlets.pk = keys.value`,
    ).run(date, JSON.stringify(outletPks));

const findOutdatedHistoryPks = (database, outletPks) =>
    getStatement(
        database,
        `SELECT history.pk FROM json_each(?) AS keys
        CROSS JOIN outlets ON outlets.pk = keys.value
        CROSS JOIN outlet_history AS history ON history.outlet_pk = outlets.pk
        WHERE history.end_revision IS NULL
            AND (outlets.deleted = 1
                OR history.user_pk IS NOT outlets.assigned_user_pk
                OR history.distributor_pk IS NOT outlets.distributor_pk
                OR history.weekday_mask <> outlets.weekday_mask)`,
    )
        .all(JSON.stringify(outletPks))
        .map(({ pk }) => pk);

/**
 * For each outlet that now differs from its current history row, ends that row at `date` and,
 * unless the outlet is deleted, starts another.
 */
export const updateOutletHistory = (database, outletPks, date) => {
    const historyPks = findOutdatedHistoryPks(database, outletPks);
    if (historyPks.length === 0) {
        return;
    }
    const parameters = { historyPks: JSON.stringify(historyPks), date };
    // max() keeps ranges from overlapping when supervisors' calendars differ by a day.
    getStatement(
        database,
        `UPDATE outlet_history SET to_date = max(from_date, @date),
            end_revision = (SELECT revision FROM outlets WHERE outlets.pk = outlet_pk)
        WHERE pk IN (SELECT value FROM json_each(@historyPks))`,
    ).run(parameters);
    getStatement(
        database,
        `${INSERT_HISTORY} SELECT ${OUTLET_STATE_COLUMNS}, history.to_date
        FROM json_each(@historyPks) AS keys
        CROSS JOIN outlet_history AS history ON history.pk = keys.value
        CROSS JOIN outlets ON outlets.pk = history.outlet_pk
        WHERE outlets.deleted = 0`,
    ).run(parameters);
};

/** Returns whether the outlet is, or has ever been, assigned to the user. */
export const wasOutletAssignedTo = (database, outletPk, userPk) =>
    getStatement(
        database,
        `SELECT 1 FROM outlet_history INDEXED BY outlet_history_by_outlet
        WHERE outlet_pk = ? AND user_pk = ?`,
    ).get(outletPk, userPk) !== undefined;
