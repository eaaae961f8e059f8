import { getShelfShare } from "../../../rules/audit.js";
import { getCaptureDate } from "../../../rules/dates.js";
import { countPhotos } from "../queue/record.js";
import { createTimeComparator } from "../sorting.js";

const compareByStartTime = createTimeComparator("startedAt");

const toAuditSummary = ({ id, outletId, outletName, capturedAt }) => ({
    id,
    outletId,
    outletName,
    startedAt: capturedAt,
});

export const listDraftSummaries = drafts => drafts.map(toAuditSummary).sort(compareByStartTime);

const toAuditRow = (record, user) => {
    const { body, serverRow } = record;
    const pendingPhotoCount = (body?.photos.length ?? 0) - countPhotos(record, "uploaded");
    return {
        ...serverRow,
        ...toAuditSummary(record),
        userId: user.id,
        userName: user.name,
        date: getCaptureDate(record.capturedAt),
        submittedAt: body?.submittedAt ?? null,
        status: record.state,
        shelfShare: body && getShelfShare(body.shelfOurFacings, body.shelfTotalFacings),
        rating: body?.rating ?? null,
        // The server's row dates from before the photos were sent.
        flags: (serverRow?.flags ?? []).filter(
            flag => flag !== "photosPending" || pendingPhotoCount > 0,
        ),
        error: record.error,
        pendingPhotoCount,
    };
};

/** Returns the audits among `records` as rows of `GET /audits`, newest first. */
export const listAuditRows = (records, user) =>
    records
        .filter(record => record.type === "audit")
        .map(record => toAuditRow(record, user))
        .sort(compareByStartTime)
        .reverse();

/** Returns a submitted `record` in the shape of `GET /audits/:id`. */
export const toAuditDetail = (record, user) => {
    const { body, lineNames, photos } = record;
    const addProductName = line => ({ ...line, productName: lineNames[line.productId] });
    const isUploaded = key => photos.some(photo => photo.key === key && photo.state === "uploaded");
    return {
        ...body,
        ...toAuditRow(record, user),
        placements: body.placements.map(addProductName),
        stock: body.stock.map(addProductName),
        damages: body.damages.map(addProductName),
        promos: body.promos.map(line => ({ ...line, campaignName: lineNames[line.campaignId] })),
        photos: body.photos.map(photo => ({ ...photo, uploaded: isUploaded(photo.key) })),
    };
};

const toLastVisit = ({ id, outletId, capturedAt, body }) => ({
    outletId,
    auditId: id,
    date: getCaptureDate(capturedAt),
    startedAt: capturedAt,
    stock: body.stock,
    competitors: body.competitors,
});

/** Returns the latest of `storedVisit` and the audits of `outletId` among `records`, or null. */
export const mergeLastVisit = ({ records, storedVisit, outletId }) =>
    records
        .filter(record => record.type === "audit" && record.outletId === outletId)
        .filter(record => record.state !== "failed")
        .map(toLastVisit)
        .concat(storedVisit ?? [])
        .sort(compareByStartTime)
        .pop() ?? null;
