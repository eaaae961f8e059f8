import { missedVisitSchema } from "../../rules/missedVisit.js";
import { getStatement } from "../database/connection.js";
import { assertSameUpload } from "./duplicateUploads.js";
import { registerPhotoReference } from "./photos.js";
import { findVisitRow, iterateVisitBatches, listVisitRows } from "./visitFilters.js";
import { listPendingPhotoKeys, toVisitItem, VISIT_COLUMNS, VISIT_JOINS } from "./visitReads.js";
import {
    findVisitPk,
    resolveVisitValues,
    VISIT_INSERT_COLUMNS,
    VISIT_INSERT_PARAMETERS,
} from "./visitWrites.js";

const SELECTION = {
    table: "missed_visits",
    columns: `${VISIT_COLUMNS}, visit.reason, visit.note, visit.photo_key AS photoKey`,
    joins: VISIT_JOINS,
};

export const toMissedVisitItem = row =>
    toVisitItem(row, {
        visitedAt: row.visitedAt,
        reason: row.reason,
        note: row.note,
        photoKey: row.photoKey,
        photoUploaded: listPendingPhotoKeys(row).length === 0,
    });

export const findMissedVisitItem = (database, caller, id) => {
    const row = findVisitRow(database, SELECTION, caller, id);
    return row && toMissedVisitItem(row);
};

export const listMissedVisitRows = (database, caller, filters, page) =>
    listVisitRows(database, SELECTION, caller, filters, page);

export function* iterateMissedVisits(database, caller, filters) {
    for (const rows of iterateVisitBatches(database, SELECTION, caller, filters)) {
        yield* rows.map(toMissedVisitItem);
    }
}

export const storeMissedVisit = (database, visit, upload) => {
    const { user } = upload;
    const { id, reason, note, photoKey } = visit;
    if (findVisitPk(database, "missed_visits", id)) {
        assertSameUpload({
            schema: missedVisitSchema,
            body: visit,
            storedItem: findMissedVisitItem(database, user, id),
            user,
            recordName: "visit",
        });
        return { created: false };
    }
    const values = resolveVisitValues(database, { visit, timestamps: [visit.visitedAt] }, upload);
    registerPhotoReference(database, user, {
        type: "visit",
        recordId: id,
        key: photoKey,
        field: "photoKey",
    });
    getStatement(
        database,
        `INSERT INTO missed_visits (${VISIT_INSERT_COLUMNS}, reason, note, photo_key)
         VALUES (${VISIT_INSERT_PARAMETERS}, ?, ?, ?)`,
    ).run(values, reason, note.toWellFormed(), photoKey);
    return { created: true };
};
