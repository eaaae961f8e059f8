import { getDistanceMeters, hasPosition } from "./geo.js";
import { findShortPath } from "./routeSearch.js";

/** The search is quadratic in the stop count, and no rep reaches more stops than this in a day. */
export const MAX_ROUTED_STOP_COUNT = 100;

/** Returns `points`, nearest to `origin` first. Those with no distance keep their order, last. */
export const sortByDistance = (points, origin) => {
    const distances = points.map(point => getDistanceMeters(origin, point) ?? Number.MAX_VALUE);
    return [...points.keys()]
        .sort((first, second) => distances[first] - distances[second] || first - second)
        .map(index => points[index]);
};

/** Returns the straight-line length through those `points` that have a position. */
export const getRouteLengthMeters = points => {
    const positions = points.filter(hasPosition);
    return positions
        .slice(1)
        .reduce((meters, point, index) => meters + getDistanceMeters(positions[index], point), 0);
};

/** A null point is at distance 0 from all others, which leaves that end of the route free. */
const buildDistanceMatrix = points => {
    const distances = points.map(() => points.map(() => 0));
    for (let row = 0; row < points.length; row++) {
        for (let column = 0; column < row; column++) {
            const meters = getDistanceMeters(points[row], points[column]) ?? 0;
            distances[row][column] = meters;
            distances[column][row] = meters;
        }
    }
    return distances;
};

/**
 * Returns `stops` in a short travel order from `origin`, which may be null. The result depends only
 * on the arguments. Stops beyond the nearest MAX_ROUTED_STOP_COUNT follow by distance, and stops
 * without a position come last.
 */
export const orderStops = (stops, origin) => {
    const nearestStops = sortByDistance(stops, origin ?? stops.find(hasPosition));
    const routedStops = new Set(nearestStops.slice(0, MAX_ROUTED_STOP_COUNT).filter(hasPosition));
    const points = [origin, ...stops.filter(stop => routedStops.has(stop)), null];
    return findShortPath(buildDistanceMatrix(points))
        .slice(1, -1)
        .map(node => points[node])
        .concat(nearestStops.slice(routedStops.size));
};
