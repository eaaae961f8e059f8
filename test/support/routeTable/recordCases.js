import { buildAttendanceDay, buildAudit, buildMissedVisit, buildPhotoForm } from "../records.js";
import { buildSampleAudit, buildSampleCorrection, SAMPLE_DATE } from "../sampleRecords.js";
import { buildImportForm } from "../spreadsheets.js";
import {
    defineBodyCase,
    defineCase,
    defineIdCase,
    defineListCases,
    DUPLICATE_ID,
    getReference,
    PRIVATE,
    PRIVATE_REFERENCE,
    SCOPED,
    SHARED_REFERENCE,
    SUPERVISOR_REFERENCE,
    SUPERVISOR_SCOPED,
} from "./defineCases.js";

const DATE_RANGE = { from: SAMPLE_DATE, to: SAMPLE_DATE };
const VISIT_FILTERS = ["userId", "outletId", "distributorId", "q"];
const REPORT_FILTERS = ["userId", "distributorId"];

/** Each case sends the caller's own record with one field taken from the target's. */
const defineFieldCases = (route, statuses, buildRecord, fieldNames) =>
    fieldNames.map(name =>
        defineBodyCase(route, statuses, name, (target, own) => {
            const record = buildRecord(own);
            return target === own ? record : { ...record, [name]: buildRecord(target)[name] };
        }),
    );

const buildEarlierDay = ({ user }) =>
    buildAttendanceDay(user, { date: "2027-03-30", checkOutAt: "2027-03-30T18:00:00.000+06:00" });

const buildSampleVisit = ({ user, day, items }, overrides) =>
    buildMissedVisit(user, day, items.outlets, overrides);

export const recordCases = [
    ...defineFieldCases("POST /attendance", PRIVATE_REFERENCE, buildEarlierDay, [
        "id",
        "checkInPhotoKey",
        "checkOutPhotoKey",
    ]),
    defineBodyCase("POST /attendance", PRIVATE_REFERENCE, "replay", ({ day }) => day),
    defineBodyCase(
        "POST /attendance/corrections",
        SUPERVISOR_REFERENCE,
        "userId",
        buildSampleCorrection,
    ),
    ...defineListCases("GET /attendance", SCOPED, ["userId"]),
    defineIdCase("GET /attendance/:id", PRIVATE, ({ day }) => day),
    ...defineFieldCases("POST /audits", PRIVATE_REFERENCE, buildSampleAudit, [
        "outletId",
        "attendanceDayId",
        "photos",
        "damages",
    ]),
    ...defineFieldCases("POST /audits", SHARED_REFERENCE, buildSampleAudit, [
        "stock",
        "placements",
        "promos",
    ]),
    defineBodyCase("POST /audits", DUPLICATE_ID, "replay", ({ audit }) => audit),
    defineBodyCase("POST /audits", DUPLICATE_ID, "id", (target, own) =>
        target === own
            ? own.audit
            : buildAudit(own.day, own.items.outlets, { id: target.audit.id }),
    ),
    ...defineListCases("GET /audits", SCOPED, VISIT_FILTERS),
    ...defineListCases("GET /audits", SCOPED, ["userId", "productId"], {
        query: { finding: "outOfStock" },
    }),
    defineIdCase("GET /audits/:id", PRIVATE, ({ audit }) => audit),
    defineCase("GET /last-visits", SCOPED),
    ...defineFieldCases("POST /missed-visits", PRIVATE_REFERENCE, buildSampleVisit, [
        "outletId",
        "attendanceDayId",
        "photoKey",
    ]),
    defineBodyCase("POST /missed-visits", DUPLICATE_ID, "replay", ({ missedVisit }) => missedVisit),
    ...defineListCases("GET /missed-visits", SCOPED, VISIT_FILTERS),
    defineIdCase("GET /missed-visits/:id", PRIVATE, ({ missedVisit }) => missedVisit),
    ...defineListCases("GET /followups", SCOPED, ["outletId", ...REPORT_FILTERS]),
    defineIdCase("PATCH /followups/:id", PRIVATE, ({ audit }) => audit, { done: true }),
    defineBodyCase("POST /media", PRIVATE_REFERENCE, "stored key", ({ photo }) =>
        buildPhotoForm(photo.key, photo.bytes),
    ),
    defineBodyCase("POST /media", PRIVATE_REFERENCE, "pending key", ({ day, photo }) =>
        buildPhotoForm(day.checkInPhotoKey, photo.bytes),
    ),
    ...[undefined, { size: "thumb" }].map(query =>
        defineCase("GET /media/*key", PRIVATE, query?.size, ({ photo }) => ({
            params: { key: photo.key },
            query,
        })),
    ),
];

export const reportCases = [
    ...defineListCases("GET /team", SUPERVISOR_SCOPED, [], { query: { date: SAMPLE_DATE } }),
    ...["overview", "outlets", "products", "competitor-prices", "shelf-share-drops"].flatMap(name =>
        defineListCases(`GET /reports/${name}`, SUPERVISOR_SCOPED, REPORT_FILTERS, {
            query: DATE_RANGE,
        }),
    ),
    ...["productId", ...REPORT_FILTERS].map(name =>
        defineCase("GET /reports/stock-outs", SUPERVISOR_SCOPED, name, target => ({
            query: { productId: target.items.products.id, [name]: getReference(target, name) },
        })),
    ),
];

const buildOutletImport = ({ items }) =>
    buildImportForm(`Code,Name\n${items.outlets.code},Imported\n`);

const defineExportCases = (kind, statuses, filterNames) =>
    [
        ...defineListCases("GET /exports/:kind.:format", statuses, filterNames, {
            params: { kind, format: "csv" },
        }),
        defineCase("GET /exports/:kind.:format", statuses, "xlsx", () => ({
            params: { kind, format: "xlsx" },
        })),
    ].map(exportCase => ({ ...exportCase, variant: `${kind} ${exportCase.variant}` }));

export const spreadsheetCases = [
    defineCase("POST /imports/:kind", SUPERVISOR_SCOPED, "", target => ({
        params: { kind: "outlets" },
        body: buildOutletImport(target),
    })),
    ...defineExportCases("attendance", SCOPED, ["userId"]),
    ...["audits", "stock", "missed-visits"].flatMap(kind =>
        defineExportCases(kind, SCOPED, VISIT_FILTERS),
    ),
    ...["outlets", "products"].flatMap(kind => defineExportCases(kind, SUPERVISOR_SCOPED, [])),
];

export const mapCases = [
    defineCase("GET /geocode", SCOPED, "", () => ({ query: { lat: 23.78, lng: 90.41 } })),
    defineCase("GET /map/streets", SCOPED),
    defineCase("GET /map/tiles/:zoom/:x/:y", SCOPED, "", () => ({
        params: { zoom: 2, x: 2, y: 1 },
    })),
];
