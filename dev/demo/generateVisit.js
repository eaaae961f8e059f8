import { addDaysToDate } from "../../rules/dates.js";
import { buildPhotoKey } from "../../rules/photos.js";
import { isCampaignActive } from "../../rules/territory.js";
import {
    COMPETITOR_NOTES,
    COMPETITOR_OFFERS,
    FOLLOW_UP_TASKS,
    SHOPKEEPER_COMMENTS,
} from "./demoCatalog.js";

const MAX_STOCK_LINE_COUNT = 100;
const DEGREES_PER_METER = 1 / 111_000;

export const generatePhotoKey = (random, user, type, recordId) =>
    buildPhotoKey({ orgId: user.orgId, type, recordId, photoId: random.nextId() });

/** Most fixes are at `outlet`; a few are off-site, mocked or absent, so that every flag occurs. */
const generateFix = (random, outlet) => {
    if (random.nextBoolean(0.01)) {
        return { lat: null, lng: null, accuracy: null, mocked: false };
    }
    const offsetMeters = random.nextBoolean(0.02)
        ? random.nextInteger(350, 900)
        : random.nextInteger(-30, 30);
    return {
        lat: outlet.lat + offsetMeters * DEGREES_PER_METER,
        lng: outlet.lng,
        accuracy: random.nextInteger(6, 40),
        mocked: random.nextBoolean(0.003),
    };
};

const generateCompetitorLines = random =>
    COMPETITOR_OFFERS.filter(() => random.nextBoolean(0.35)).map(offer => ({
        ...offer,
        price: offer.price + 5 * random.nextInteger(-1, 2),
        note: random.nextBoolean(0.2) ? random.pickItem(COMPETITOR_NOTES) : "",
    }));

const generateDamageLine = ({ random, products, date, photoKey }) => {
    const isExpired = random.nextBoolean(0.4);
    return {
        productId: random.pickItem(products).id,
        qty: random.nextInteger(1, 6),
        reason: isExpired ? "expired" : "damaged",
        expiryDate: isExpired ? addDaysToDate(date, -random.nextInteger(1, 30)) : null,
        photoKey,
    };
};

export const generateAudit = ({ random, user, territory, day, outlet, startedAt, submittedAt }) => {
    const id = random.nextId();
    const photos = [];
    const addPhoto = step => {
        const key = generatePhotoKey(random, user, "audit", id);
        photos.push({ step, key });
        return key;
    };
    addPhoto(1);

    // Derived from the outlet's id, so its shelf size and product range persist between visits.
    const outletHash = parseInt(outlet.id.slice(0, 6), 16);
    const shelfTotalFacings = 20 + (outletHash % 40);
    const lineCount = Math.min(territory.products.length, MAX_STOCK_LINE_COUNT);
    const firstIndex = outletHash % (territory.products.length - lineCount + 1);
    const products = territory.products.slice(firstIndex, firstIndex + lineCount);
    const sharePercent = 30 + (outletHash % 31) + random.nextInteger(-8, 8);

    return {
        id,
        outletId: outlet.id,
        attendanceDayId: day.id,
        startedAt,
        submittedAt,
        ...generateFix(random, outlet),
        shelfOurFacings: Math.round((shelfTotalFacings * sharePercent) / 100),
        shelfTotalFacings,
        shelfCompliant: random.nextBoolean(0.8),
        rating: random.pickItem([2, 3, 4, 4, 4, 5, 5]),
        comment: random.nextBoolean(0.3) ? random.pickItem(SHOPKEEPER_COMMENTS) : "",
        placements: products.slice(0, Math.ceil(lineCount / 4)).map(product => ({
            productId: product.id,
            eyeLevel: random.nextBoolean(0.6),
            planogramOk: random.nextBoolean(0.82),
            note: "",
        })),
        competitors: generateCompetitorLines(random),
        stock: products.map((product, index) => {
            const isOutOfStock = random.nextBoolean(0.02 + 0.14 / (index + 1));
            return {
                productId: product.id,
                shelfQty: isOutOfStock ? 0 : random.nextInteger(2, 24),
                storeQty: isOutOfStock ? 0 : 12 * random.nextInteger(0, 3),
            };
        }),
        damages: random.nextBoolean(0.1)
            ? [generateDamageLine({ random, products, date: day.date, photoKey: addPhoto(5) })]
            : [],
        promos: territory.campaigns
            .filter(campaign => isCampaignActive(campaign, day.date))
            .map(campaign => {
                const visible = random.nextBoolean(0.75);
                return {
                    campaignId: campaign.id,
                    visible,
                    posm: visible && random.nextBoolean(0.7),
                    photoKey: null,
                };
            }),
        photos,
        followUp: random.nextBoolean(0.06)
            ? {
                  dueDate: addDaysToDate(day.date, random.nextInteger(2, 7)),
                  task: random.pickItem(FOLLOW_UP_TASKS),
              }
            : null,
    };
};

export const generateMissedVisit = ({ random, user, day, outlet, startedAt }) => {
    const id = random.nextId();
    return {
        id,
        outletId: outlet.id,
        attendanceDayId: day.id,
        visitedAt: startedAt,
        reason: random.nextBoolean(0.8) ? "closed" : "refused",
        note: "",
        ...generateFix(random, outlet),
        photoKey: generatePhotoKey(random, user, "visit", id),
    };
};
