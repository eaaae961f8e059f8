import { millisecondsInDay } from "date-fns/constants";
import { auditSchema, getShelfShare } from "../../rules/audit.js";
import { getStatement } from "../database/connection.js";
import { encodeAuditLines } from "./auditLines.js";
import { findAuditDetail } from "./auditReads.js";
import { assertSameUpload } from "./duplicateUploads.js";
import { insertFollowUp } from "./followUps.js";
import { advanceLastAuditDate } from "./outlets.js";
import { registerPhotoReference } from "./photos.js";
import {
    findVisitPk,
    resolveVisitValues,
    VISIT_INSERT_COLUMNS,
    VISIT_INSERT_PARAMETERS,
} from "./visitWrites.js";

const INSERT_AUDIT = `
    INSERT INTO audits (${VISIT_INSERT_COLUMNS}, submitted_at, shelf_our_facings,
                        shelf_total_facings, shelf_share, shelf_compliant, rating, comment)
    VALUES (${VISIT_INSERT_PARAMETERS}, ?, ?, ?, ?, ?, ?, ?)`;

const INSERT_LINES = `
    INSERT INTO audit_lines (audit_pk, placements, competitors, stock, damages, promos, photos)
    VALUES (?, @placements, @competitors, @stock, @damages, @promos, @photos)`;

const insertAudit = (database, audit, upload) => {
    const timestamps = [audit.startedAt, audit.submittedAt];
    const visitValues = resolveVisitValues(database, { visit: audit, timestamps }, upload);
    const lines = encodeAuditLines(database, upload.user.orgPk, audit);
    const { lastInsertRowid: auditPk } = getStatement(database, INSERT_AUDIT).run(
        visitValues,
        audit.submittedAt,
        audit.shelfOurFacings,
        audit.shelfTotalFacings,
        getShelfShare(audit.shelfOurFacings, audit.shelfTotalFacings),
        Number(audit.shelfCompliant),
        audit.rating,
        audit.comment.toWellFormed(),
    );
    getStatement(database, INSERT_LINES).run(auditPk, lines);
    audit.photos.forEach(({ key }, index) => {
        const photo = { type: "audit", recordId: audit.id, key, field: `photos.${index}.key` };
        registerPhotoReference(database, upload.user, photo);
    });
    if (audit.followUp) {
        insertFollowUp(database, auditPk, audit.followUp);
    }
    // The date only moves forward, so one from a clock set days ahead would hide later audits.
    if (visitValues.visitedMs - upload.receivedAt.getTime() < millisecondsInDay) {
        advanceLastAuditDate(database, visitValues);
    }
    return auditPk;
};

/** Stores `audit` once. Repeating it changes nothing; other content under its id is a conflict. */
export const storeAudit = (database, audit, upload) => {
    const { user } = upload;
    const storedPk = findVisitPk(database, "audits", audit.id);
    if (storedPk) {
        assertSameUpload({
            schema: auditSchema,
            body: audit,
            storedItem: findAuditDetail(database, user, audit.id),
            user,
            recordName: "audit",
        });
        return { created: false, auditPk: storedPk };
    }
    return { created: true, auditPk: insertAudit(database, audit, upload) };
};
