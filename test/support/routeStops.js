import { getRouteLengthMeters, orderStops, sortByDistance } from "../../rules/routeOrder.js";

const TOWN_CORNER = { lat: 23.75, lng: 90.38 };
const TOWN_SIZE_DEGREES = 0.06;
const MARKET_SIZE_DEGREES = 0.008;
const MARKET_COUNT = 5;

const createPoint = (random, corner = TOWN_CORNER, sizeDegrees = TOWN_SIZE_DEGREES) => ({
    lat: corner.lat + random.nextFloat() * sizeDegrees,
    lng: corner.lng + random.nextFloat() * sizeDegrees,
});

/** Returns `{origin, stops}`. `layout` is "uniform", or "clustered" for a few dense markets. */
export const createRouteProblem = (random, stopCount, layout = "uniform") => {
    const markets = Array.from({ length: MARKET_COUNT }, () => createPoint(random));
    const createStop = () =>
        layout === "clustered"
            ? createPoint(random, random.pickItem(markets), MARKET_SIZE_DEGREES)
            : createPoint(random);
    return { origin: createPoint(random), stops: Array.from({ length: stopCount }, createStop) };
};

const orderNearestFirst = (stops, origin) => {
    const [nearestStop, ...otherStops] = sortByDistance(stops, origin);
    return nearestStop ? [nearestStop, ...orderNearestFirst(otherStops, nearestStop)] : [];
};

/** Returns the mean fraction by which `orderStops` is shorter than nearest-first on `problems`. */
export const getMeanRouteSaving = problems => {
    const savings = problems.map(({ origin, stops }) => {
        const meters = getRouteLengthMeters([origin, ...orderStops(stops, origin)]);
        return 1 - meters / getRouteLengthMeters([origin, ...orderNearestFirst(stops, origin)]);
    });
    return savings.reduce((sum, saving) => sum + saving, 0) / savings.length;
};
