import { getStatement } from "../database/connection.js";

/** Records the outlet's stored state as current from `date`. A deleted outlet gets no row. */
export const startOutletHistory = (database, outletPk, date) =>
    getStatement(
        database,
        `INSERT INTO outlet_history
            (org_pk, outlet_pk, user_pk, distributor_pk, weekday_mask, from_date)
        SELECT org_pk, pk, assigned_user_pk, distributor_pk, weekday_mask, ?
        FROM outlets WHERE pk = ? AND deleted = 0`,
    ).run(date, outletPk);

/** Ends the current history row at `date` and starts another if the outlet now differs from it. */
export const updateOutletHistory = (database, outletPk, date) => {
    // max() keeps ranges from overlapping when supervisors' calendars differ by a day.
    const outdatedRow = getStatement(
        database,
        `SELECT history.pk, max(history.from_date, ?) AS endDate, outlets.revision
        FROM outlet_history AS history JOIN outlets ON outlets.pk = history.outlet_pk
        WHERE history.outlet_pk = ? AND history.end_revision IS NULL
            AND (outlets.deleted = 1
                OR history.user_pk IS NOT outlets.assigned_user_pk
                OR history.distributor_pk IS NOT outlets.distributor_pk
                OR history.weekday_mask <> outlets.weekday_mask)`,
    ).get(date, outletPk);
    if (!outdatedRow) {
        return;
    }
    getStatement(
        database,
        "UPDATE outlet_history SET to_date = @endDate, end_revision = @revision WHERE pk = @pk",
    ).run(outdatedRow);
    startOutletHistory(database, outletPk, outdatedRow.endDate);
};

/** Returns whether the outlet is, or has ever been, assigned to the user. */
export const wasOutletAssignedTo = (database, outletPk, userPk) =>
    getStatement(
        database,
        `SELECT 1 FROM outlet_history INDEXED BY outlet_history_by_outlet
        WHERE outlet_pk = ? AND user_pk = ?`,
    ).get(outletPk, userPk) !== undefined;
