import { randomUUID } from "node:crypto";
import { getSuccessBody } from "./httpClient.js";
import {
    buildAttendanceDay,
    buildAudit,
    buildDayTimestamp,
    buildMissedVisit,
    buildPhotoForm,
    createJpeg,
    createPhotoKey,
} from "./records.js";
import { createItem } from "./territory.js";

// In the past, because the crash test corrects this day on a server that uses the system clock.
export const SAMPLE_DATE = "2021-03-31";
export const SAMPLE_NOW = "2021-03-31T13:00:00.000Z";

/** Returns an audit with one line of every kind, a photo and a follow-up. */
export const buildSampleAudit = ({ user, day, items }) => {
    const id = randomUUID();
    const photoKey = createPhotoKey(user, "audit", id);
    const productId = items.products.id;
    return buildAudit(day, items.outlets, {
        id,
        comment: "Asked for a larger chiller",
        placements: [{ productId, eyeLevel: true, planogramOk: false, note: "Top shelf" }],
        competitors: [{ brand: items.competitors.name, product: "Cola", price: 12.5, note: "" }],
        stock: [{ productId, shelfQty: 0, storeQty: null }],
        damages: [{ productId, qty: 2, reason: "expired", expiryDate: "2021-03-01", photoKey }],
        promos: [{ campaignId: items.campaigns.id, visible: true, posm: false, photoKey: null }],
        photos: [{ step: 5, key: photoKey }],
        followUp: { dueDate: "2021-04-02", task: "Bring the chiller" },
    });
};

export const buildSampleCorrection = ({ user, day }) => ({
    id: randomUUID(),
    userId: user.id,
    date: day.date,
    checkInAt: null,
    checkOutAt: buildDayTimestamp(day, "18:30"),
    reason: "Stayed for a delivery",
});

const createLabelledItems = async (supervisor, user, label) => {
    const createLabelledItem = (resource, fields) =>
        createItem(supervisor, resource, { name: `${label} ${resource}`, ...fields });
    const distributor = await createLabelledItem("distributors");
    return {
        distributors: distributor,
        srs: await createLabelledItem("srs", { distributorId: distributor.id }),
        outlets: await createLabelledItem("outlets", {
            code: `${label}-1`,
            distributorId: distributor.id,
            assignedUserId: user.id,
            visitWeekdays: [3],
        }),
        products: await createLabelledItem("products"),
        campaigns: await createLabelledItem("campaigns"),
        competitors: await createLabelledItem("competitors"),
    };
};

/**
 * Stores one record of every kind as `account`, on SAMPLE_DATE. The result's `items` holds one
 * territory item per resource name, each with `label` in its name.
 */
export const createSampleRecords = async (supervisor, account, label = "Sample") => {
    const { user } = account;
    const items = await createLabelledItems(supervisor, user, label);
    const day = buildAttendanceDay(user, {
        date: SAMPLE_DATE,
        checkOutAt: `${SAMPLE_DATE}T18:00:00.000+06:00`,
    });
    const audit = buildSampleAudit({ user, day, items });
    const missedVisit = buildMissedVisit(user, day, items.outlets);
    const photo = { key: audit.photos[0].key, bytes: await createJpeg({ width: 16, height: 12 }) };

    getSuccessBody(await account.post("/attendance", day));
    getSuccessBody(await account.post("/audits", audit));
    getSuccessBody(await account.post("/missed-visits", missedVisit));
    getSuccessBody(await account.post("/media", buildPhotoForm(photo.key, photo.bytes)));
    getSuccessBody(
        await supervisor.post("/attendance/corrections", buildSampleCorrection({ user, day })),
    );
    return { account, user, items, day, audit, missedVisit, photo };
};

/** Returns the paths whose responses, to a supervisor, show all of `sample`. */
export const listSamplePaths = ({ items, day, audit, photo }) => [
    ...Object.keys(items).map(resource => `/${resource}`),
    "/users",
    "/attendance",
    `/attendance/${day.id}`,
    "/audits",
    `/audits/${audit.id}`,
    "/missed-visits",
    "/followups",
    `/reports/overview?from=${SAMPLE_DATE}&to=${SAMPLE_DATE}`,
    `/media/${photo.key}`,
];

/** Returns an object that maps each of `paths` to its response body; bytes become base64. */
export const readResponses = async (account, paths) => {
    const responses = {};
    for (const path of paths) {
        const body = getSuccessBody(await account.get(path));
        responses[path] = Buffer.isBuffer(body) ? body.toString("base64") : body;
    }
    return responses;
};
