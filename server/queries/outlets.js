// `writeContext` is {orgPk, date}, as in territoryWrites.js.
import { getStatement } from "../database/connection.js";
import { updateOutletHistory } from "./outletHistory.js";
import { allocateRevision } from "./revisions.js";
import { toWeekdayMask } from "./territoryDefinitions.js";

/** Returns the keys of those `outletIds` that exist in the organisation and are not deleted. */
export const findOutletPks = (database, orgPk, outletIds) =>
    getStatement(
        database,
        `SELECT outlets.pk FROM json_each(?) AS ids CROSS JOIN outlets ON outlets.id = ids.value
        WHERE outlets.org_pk = ? AND outlets.deleted = 0`,
    )
        .all(JSON.stringify(outletIds), orgPk)
        .map(({ pk }) => pk);

// One statement for all rows: inside a savepoint, a statement per row takes quadratic time.
const setOutletColumn = (database, { orgPk, date }, outletPks, { column, value }) => {
    const firstRevision = allocateRevision(database, orgPk, outletPks.length);
    getStatement(
        database,
        `UPDATE outlets SET ${column} = @value, revision = @firstRevision + keys.key
        FROM json_each(@outletPks) AS keys
        WHERE outlets.pk = keys.value AND ${column} IS NOT @value`,
    ).run({ outletPks: JSON.stringify(outletPks), value, firstRevision });
    updateOutletHistory(database, outletPks, date);
};

export const assignOutlets = (database, writeContext, outletPks, userPk) =>
    setOutletColumn(database, writeContext, outletPks, {
        column: "assigned_user_pk",
        value: userPk,
    });

export const scheduleOutlets = (database, writeContext, outletPks, visitWeekdays) =>
    setOutletColumn(database, writeContext, outletPks, {
        column: "weekday_mask",
        value: toWeekdayMask(visitWeekdays),
    });

export const detachOutletsFromDistributor = (database, writeContext, distributorPk) => {
    const outletPks = getStatement(
        database,
        "SELECT pk FROM outlets WHERE distributor_pk = ? AND deleted = 0",
    )
        .all(distributorPk)
        .map(({ pk }) => pk);
    setOutletColumn(database, writeContext, outletPks, { column: "distributor_pk", value: null });
};

/** Sets the outlet's last audit date unless it already has the same or a later one. */
export const advanceLastAuditDate = (database, { orgPk, outletPk, date }) => {
    const isUpToDate = getStatement(
        database,
        "SELECT 1 FROM outlets WHERE pk = ? AND last_audit_date >= ?",
    ).get(outletPk, date);
    if (!isUpToDate) {
        getStatement(
            database,
            "UPDATE outlets SET last_audit_date = ?, revision = ? WHERE pk = ? AND org_pk = ?",
        ).run(date, allocateRevision(database, orgPk), outletPk, orgPk);
    }
};
