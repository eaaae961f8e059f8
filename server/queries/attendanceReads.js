import { isSupervisor } from "../../rules/accounts.js";
import { getStatement } from "../database/connection.js";
import { toDayItem } from "./attendanceDayItems.js";
import { iterateBatches } from "./batches.js";
import { selectConflicts } from "./countedCaptures.js";
import { listCompletedFollowUps } from "./followUps.js";
import { selectPendingPhotoKeys } from "./photos.js";
import {
    buildRecordCondition,
    getRecordParameters,
    joinConditions,
    narrowFiltersToCursor,
} from "./recordConditions.js";
import { listDayVisits } from "./visitReads.js";

const DAY_COLUMNS = `
    day.pk, day.id, day.date, day.received_at AS receivedAt,
    users.id AS userId, users.name AS userName, users.email AS userEmail,
    (SELECT count(*) FROM audits WHERE day_pk = day.pk) AS auditCount,
    (SELECT count(*) FROM missed_visits WHERE day_pk = day.pk) AS missedVisitCount,
    max((SELECT coalesce(max(visited_ms), 0) FROM audits WHERE day_pk = day.pk),
        (SELECT coalesce(max(visited_ms), 0) FROM missed_visits WHERE day_pk = day.pk)
    ) AS lastVisitMs,
    ${selectPendingPhotoKeys("day")} AS pendingPhotoKeys`;

export const listCaptures = (database, dayPk) =>
    getStatement(
        database,
        `SELECT type, captured_at AS at, lat, lng, accuracy, mocked, photo_key AS photoKey, address,
                clock_skewed AS clockSkewed, received_at AS receivedAt
         FROM attendance_captures WHERE day_pk = ? ORDER BY pk`,
    ).all(dayPk);

export const listCorrections = (database, dayPk) =>
    getStatement(
        database,
        `SELECT correction.id, check_in_at AS checkInAt, check_out_at AS checkOutAt, reason,
                users.name AS correctedByName, corrected_at AS correctedAt
         FROM attendance_corrections AS correction JOIN users ON users.pk = corrected_by_pk
         WHERE day_pk = ? ORDER BY correction.pk`,
    ).all(dayPk);

const loadDay = (database, row) => ({
    ...row,
    pendingPhotoKeys: JSON.parse(row.pendingPhotoKeys),
    captures: listCaptures(database, row.pk),
    corrections: listCorrections(database, row.pk),
});

export const getDaySortKey = day => [day.date, day.pk];

/** Returns up to `limit` stored days, newest first. `toDayItem` converts one for the API. */
export const listStoredDays = (database, caller, listFilters, { after, limit }) => {
    const filters = narrowFiltersToCursor(listFilters, after);
    const indexSuffix = filters.userId || !isSupervisor(caller) ? "user" : "org";
    const condition = joinConditions([
        buildRecordCondition("day", caller, filters),
        after && "(day.date, day.pk) < (?, ?)",
    ]);
    const rows = getStatement(
        database,
        `SELECT ${DAY_COLUMNS}
         FROM attendance_days AS day INDEXED BY attendance_days_by_${indexSuffix}
         JOIN users ON users.pk = day.user_pk
         WHERE ${condition} ORDER BY day.date DESC, day.pk DESC LIMIT @limit`,
    ).all(after ?? [], getRecordParameters(caller, { ...filters, limit }));
    return database.transaction(() => rows.map(row => loadDay(database, row)))();
};

export function* iterateStoredDays(database, caller, filters) {
    const listBatch = page => listStoredDays(database, caller, filters, page);
    for (const days of iterateBatches(listBatch, getDaySortKey)) {
        yield* days;
    }
}

/** Yields the API's day rows, newest first, with their status at the Date `now`. */
export function* iterateAttendanceDays(database, caller, filters, { now }) {
    for (const day of iterateStoredDays(database, caller, filters)) {
        yield toDayItem(day, now);
    }
}

const findDay = (database, caller, id) => {
    const row = getStatement(
        database,
        `SELECT ${DAY_COLUMNS} FROM attendance_days AS day JOIN users ON users.pk = day.user_pk
         WHERE day.id = @id AND ${buildRecordCondition("day", caller)}`,
    ).get(getRecordParameters(caller, { id }));
    return row && loadDay(database, row);
};

export const findDayItem = (database, caller, id, { now }) => {
    const day = findDay(database, caller, id);
    return day && toDayItem(day, now);
};

const toConflictItem = ({ clockSkewed, ...capture }) => ({
    ...capture,
    mocked: Boolean(capture.mocked),
});

export const findDayDetail = (database, caller, id, { now }) => {
    const day = findDay(database, caller, id);
    return (
        day && {
            ...toDayItem(day, now),
            visits: listDayVisits(database, day.pk),
            completedFollowUps: listCompletedFollowUps(database, {
                orgPk: caller.orgPk,
                dayPk: day.pk,
                date: day.date,
            }),
            conflicts: selectConflicts(day.captures).map(toConflictItem),
        }
    );
};
