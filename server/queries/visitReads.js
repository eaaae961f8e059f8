// Reads the columns that audits and missed visits share. The table's alias is always `visit`.
import { getStatement } from "../database/connection.js";
import { selectPendingPhotoKeys } from "./photos.js";

export const VISIT_JOINS = `
    JOIN users ON users.pk = visit.user_pk
    JOIN attendance_days AS day ON day.pk = visit.day_pk
    JOIN outlets ON outlets.pk = visit.outlet_pk
    LEFT JOIN distributors ON distributors.pk = visit.distributor_pk`;

export const VISIT_COLUMNS = `
    visit.pk, visit.id, visit.date, visit.visited_at AS visitedAt, visit.visited_ms AS visitedMs,
    visit.lat, visit.lng, visit.accuracy, visit.mocked, visit.distance_m AS distanceM,
    visit.flags, visit.received_at AS receivedAt,
    users.id AS userId, users.name AS userName, day.id AS attendanceDayId,
    outlets.id AS outletId, outlets.name AS outletName, outlets.code AS outletCode,
    outlets.lat AS outletLat, outlets.lng AS outletLng,
    distributors.id AS distributorId, distributors.name AS distributorName,
    ${selectPendingPhotoKeys("visit")} AS pendingPhotoKeys`;

export const listPendingPhotoKeys = row => JSON.parse(row.pendingPhotoKeys);

const listVisitFlags = row => {
    const storedFlags = JSON.parse(row.flags);
    return listPendingPhotoKeys(row).length > 0 ? [...storedFlags, "photosPending"] : storedFlags;
};

/** Returns the shared API fields of `row`, which has VISIT_COLUMNS, followed by `ownFields`. */
export const toVisitItem = (row, ownFields) => ({
    id: row.id,
    userId: row.userId,
    userName: row.userName,
    attendanceDayId: row.attendanceDayId,
    date: row.date,
    outletId: row.outletId,
    outletName: row.outletName,
    outletCode: row.outletCode,
    outletLat: row.outletLat,
    outletLng: row.outletLng,
    distributorId: row.distributorId,
    distributorName: row.distributorName,
    lat: row.lat,
    lng: row.lng,
    accuracy: row.accuracy,
    mocked: Boolean(row.mocked),
    distanceM: row.distanceM,
    offSite: row.distanceM === null ? null : JSON.parse(row.flags).includes("offSite"),
    receivedAt: row.receivedAt,
    flags: listVisitFlags(row),
    ...ownFields,
});

/** Returns the audits and missed visits of a day, in time order. */
export const listDayVisits = (database, dayPk) =>
    getStatement(
        database,
        `SELECT ${VISIT_COLUMNS}, 'audit' AS type, NULL AS reason
         FROM audits AS visit ${VISIT_JOINS} WHERE visit.day_pk = @dayPk
         UNION ALL
         SELECT ${VISIT_COLUMNS}, 'missed' AS type, visit.reason
         FROM missed_visits AS visit ${VISIT_JOINS} WHERE visit.day_pk = @dayPk
         ORDER BY visitedMs`,
    )
        .all({ dayPk })
        .map(row => toVisitItem(row, { type: row.type, at: row.visitedAt, reason: row.reason }));
