// Reads the columns that audits and missed visits share. The table's alias is always `visit`.
import { hasPosition } from "../../rules/geo.js";
import { getStatement } from "../database/connection.js";
import { selectPendingPhotoKeys } from "./photos.js";

export const VISIT_JOINS = `
    JOIN users ON users.pk = visit.user_pk
    JOIN attendance_days AS day ON day.pk = visit.day_pk
    JOIN outlets ON outlets.pk = visit.outlet_pk
    LEFT JOIN distributors ON distributors.pk = visit.distributor_pk`;

export const CAPTURE_FLAG_COLUMNS = `
    visit.lat, visit.lng, visit.mocked, visit.off_site AS offSite,
    visit.clock_skewed AS clockSkewed`;

export const VISIT_FLAG_COLUMNS = `
    ${CAPTURE_FLAG_COLUMNS}, ${selectPendingPhotoKeys("visit")} AS pendingPhotoKeys`;

export const VISIT_COLUMNS = `
    visit.pk, visit.id, visit.date, visit.visited_at AS visitedAt, visit.visited_ms AS visitedMs,
    visit.accuracy, visit.distance_m AS distanceM, visit.received_at AS receivedAt,
    users.id AS userId, users.name AS userName, day.id AS attendanceDayId,
    outlets.id AS outletId, outlets.name AS outletName, outlets.code AS outletCode,
    outlets.lat AS outletLat, outlets.lng AS outletLng,
    distributors.id AS distributorId, distributors.name AS distributorName,
    ${VISIT_FLAG_COLUMNS}`;

/** Returns the flags that were fixed on arrival. `row` has CAPTURE_FLAG_COLUMNS. */
export const listCaptureFlags = row =>
    [
        row.offSite && "offSite",
        !hasPosition(row) && "noFix",
        row.mocked && "mockedLocation",
        row.clockSkewed && "clockSkew",
    ].filter(Boolean);

export const listPendingPhotoKeys = row => JSON.parse(row.pendingPhotoKeys);

/** `row` has VISIT_FLAG_COLUMNS. */
export const listVisitFlags = row =>
    listPendingPhotoKeys(row).length > 0
        ? [...listCaptureFlags(row), "photosPending"]
        : listCaptureFlags(row);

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
    offSite: row.offSite === null ? null : Boolean(row.offSite),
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
