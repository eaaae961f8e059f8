import { addDaysToDate, getIsoWeekday } from "../../rules/dates.js";
import {
    CAMPAIGN_NAMES,
    COMPETITOR_OFFERS,
    DISTRIBUTOR_NAMES,
    FIRST_NAMES,
    LAST_NAMES,
    OUR_PRODUCT_NAMES,
    SHOP_NAME_PREFIXES,
    SHOP_TYPES,
} from "./demoCatalog.js";

const ROUTES_PER_REP = 3;
const SHOP_NAMES = SHOP_TYPES.flatMap((_type, round) =>
    SHOP_NAME_PREFIXES.map(
        (prefix, index) => `${prefix} ${SHOP_TYPES[(index + round) % SHOP_TYPES.length]}`,
    ),
);

export const createList = (count, createItem) =>
    Array.from({ length: count }, (_item, index) => createItem(index));

/** Cycles through `names`, adding a number from the second round on. */
const getNumberedName = (names, index) => {
    const round = Math.floor(index / names.length);
    return names[index % names.length] + (round === 0 ? "" : ` ${round + 1}`);
};

const createCode = (prefix, index) => `${prefix}-${String(index + 1).padStart(4, "0")}`;

export const generatePersonName = random =>
    `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`;

const generatePhone = random => `+254 700 000 ${random.nextInteger(100, 999)}`;

/** Returns six ISO weekdays that include that of `today`, so today always has a plan. */
const getWorkingWeekdays = today => [1, 2, 3, 4, 5, getIsoWeekday(today) === 7 ? 7 : 6];

/** Consecutive `locations` share a rep and a route; each route is visited twice a week. */
const generateOutlets = ({ random, today, reps, locations, distributors }) => {
    const weekdays = getWorkingWeekdays(today);
    return locations.map((location, index) => {
        const fraction = index / locations.length;
        const routeIndex = Math.floor(fraction * reps.length * ROUTES_PER_REP);
        const weekdayIndex = routeIndex % ROUTES_PER_REP;
        return {
            ...location,
            id: random.nextId(),
            code: createCode("OUT", index),
            name: getNumberedName(SHOP_NAMES, index),
            ownerName: generatePersonName(random),
            ownerPhone: generatePhone(random),
            distributorId: distributors[Math.floor(fraction * distributors.length)].id,
            assignedUserId: reps[Math.floor(routeIndex / ROUTES_PER_REP)].id,
            visitWeekdays: [weekdays[weekdayIndex], weekdays[weekdayIndex + ROUTES_PER_REP]],
        };
    });
};

/** Returns the six territory lists, in an order in which references resolve. */
export const generateTerritory = ({
    random,
    today,
    reps,
    locations,
    productCount,
    distributorCount,
}) => {
    const distributors = createList(distributorCount, index => ({
        id: random.nextId(),
        code: createCode("DST", index),
        name: getNumberedName(DISTRIBUTOR_NAMES, index),
        contactName: generatePersonName(random),
        phone: generatePhone(random),
        address: random.pickItem(locations).address,
    }));
    return {
        distributors,
        srs: createList(distributorCount * 2, index => ({
            id: random.nextId(),
            distributorId: distributors[index % distributorCount].id,
            name: generatePersonName(random),
            phone: generatePhone(random),
        })),
        outlets: generateOutlets({ random, today, reps, locations, distributors }),
        products: createList(productCount, index => ({
            id: random.nextId(),
            sku: createCode("RF", index),
            name: getNumberedName(OUR_PRODUCT_NAMES, index),
            ours: true,
        })),
        campaigns: CAMPAIGN_NAMES.map((name, index) => ({
            id: random.nextId(),
            name,
            startDate: addDaysToDate(today, index * 35 - 90),
            endDate: addDaysToDate(today, index * 50 - 35),
        })),
        competitors: [...new Set(COMPETITOR_OFFERS.map(offer => offer.brand))].map(name => ({
            id: random.nextId(),
            name,
        })),
    };
};
