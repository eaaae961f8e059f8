import { isSupervisor } from "../../rules/accounts.js";
import { getStatement } from "../database/connection.js";
import { createMissingError } from "../errors.js";
import { buildFilterCondition, getRecordParameters, joinConditions } from "./recordConditions.js";

const COLUMNS = `
    follow_up.audit_pk AS auditPk, audits.id, outlets.id AS outletId, outlets.name AS outletName,
    users.id AS userId, users.name AS userName, follow_up.due_date AS dueDate, follow_up.task,
    follow_up.done, follow_up.done_date AS doneDate`;

const JOINS = `
    JOIN audits ON audits.pk = follow_up.audit_pk
    JOIN outlets ON outlets.pk = follow_up.outlet_pk
    JOIN users ON users.pk = follow_up.user_pk`;

// A rep sees the follow-ups that they wrote and those at the outlets now assigned to them.
const REP_CONDITION = `follow_up.audit_pk IN (
    SELECT audit_pk FROM follow_ups WHERE user_pk = @callerPk
    UNION ALL
    SELECT audit_pk FROM follow_ups WHERE outlet_pk IN (
        SELECT pk FROM outlets WHERE assigned_user_pk = @callerPk AND deleted = 0))`;

const buildCondition = (caller, filters) =>
    joinConditions([
        buildFilterCondition("follow_up", filters),
        !isSupervisor(caller) && REP_CONDITION,
        filters.done !== undefined && `follow_up.done = ${filters.done ? 1 : 0}`,
        filters.dueBy && "follow_up.due_date <= @dueBy",
    ]);

const chooseIndexClause = (caller, filters) => {
    if (filters.outletId) {
        return "INDEXED BY follow_ups_by_outlet";
    }
    if (!isSupervisor(caller)) {
        // REP_CONDITION supplies the primary keys.
        return "NOT INDEXED";
    }
    if (filters.userId) {
        return "INDEXED BY follow_ups_by_user";
    }
    return `INDEXED BY follow_ups_by_${filters.done === undefined ? "org" : "state"}`;
};

export const getFollowUpSortKey = row => [row.dueDate, row.auditPk];

export const toFollowUpItem = row => ({
    id: row.id,
    auditId: row.id,
    outletId: row.outletId,
    outletName: row.outletName,
    userId: row.userId,
    userName: row.userName,
    dueDate: row.dueDate,
    task: row.task,
    done: Boolean(row.done),
    doneDate: row.doneDate,
});

/** `filters` is `{outletId, userId, distributorId, done, dueBy}`. Earliest due date first. */
export const listFollowUpRows = (database, caller, filters, { after, limit }) => {
    const condition = joinConditions([
        buildCondition(caller, filters),
        after && "(follow_up.due_date, follow_up.audit_pk) > (?, ?)",
    ]);
    return getStatement(
        database,
        `SELECT ${COLUMNS}
         FROM follow_ups AS follow_up ${chooseIndexClause(caller, filters)} ${JOINS}
         WHERE ${condition} ORDER BY follow_up.due_date, follow_up.audit_pk LIMIT @limit`,
    ).all(after ?? [], getRecordParameters(caller, { ...filters, limit }));
};

export const countFollowUps = (database, caller, filters) =>
    getStatement(
        database,
        `SELECT count(*) AS count FROM follow_ups AS follow_up ${chooseIndexClause(caller, filters)}
         WHERE ${buildCondition(caller, filters)}`,
    ).get(getRecordParameters(caller, filters)).count;

/** Returns the follow-ups completed on `date` at the outlets that day `dayPk` visited. */
export const listCompletedFollowUps = (database, { orgPk, dayPk, date }) =>
    getStatement(
        database,
        `SELECT outlets.id AS outletId, due_date AS dueDate, done_date AS doneDate
         FROM follow_ups AS follow_up INDEXED BY follow_ups_by_done_date
         JOIN outlets ON outlets.pk = follow_up.outlet_pk
         WHERE follow_up.org_pk = @orgPk AND done_date = @date AND done = 1
             AND follow_up.outlet_pk IN (
                 SELECT outlet_pk FROM audits WHERE day_pk = @dayPk
                 UNION ALL
                 SELECT outlet_pk FROM missed_visits WHERE day_pk = @dayPk)`,
    )
        .all({ orgPk, dayPk, date })
        .map(row => ({ ...row, done: true }));

export const insertFollowUp = (database, auditPk, { dueDate, task }) =>
    getStatement(
        database,
        `INSERT INTO follow_ups (audit_pk, org_pk, user_pk, outlet_pk, distributor_pk, due_date, task)
         SELECT pk, org_pk, user_pk, outlet_pk, distributor_pk, ?, ? FROM audits WHERE pk = ?`,
    ).run(dueDate, task.toWellFormed(), auditPk);

/** `id` is the id of the follow-up's audit. A repeated completion keeps the first `doneDate`. */
export const setFollowUpDone = (database, { id, done, doneDate }, { user }) => {
    const row = getStatement(
        database,
        `SELECT ${COLUMNS} FROM follow_ups AS follow_up ${JOINS}
         WHERE audits.id = @id AND ${buildCondition(user, {})}`,
    ).get(getRecordParameters(user, { id }));
    if (!row) {
        throw createMissingError("follow-up");
    }
    const storedDoneDate = done && !row.done ? doneDate : row.doneDate;
    const sql = "UPDATE follow_ups SET done = ?, done_date = ? WHERE audit_pk = ?";
    getStatement(database, sql).run(Number(done), storedDoneDate, row.auditPk);
    return toFollowUpItem({ ...row, done, doneDate: storedDoneDate });
};
