// The street plan is laid out as [east, north] metres from the centre of the demo town.
import { toRadians } from "../../rules/geo.js";
import { getWorldWidthMeters } from "../../rules/mapTiles.js";
import { DEMO_CENTER } from "../demo/demoAccounts.js";

/** Returns a repeatable value from 0 to 1 for a list of numbers, whatever was generated before. */
export const getNoise = (...keys) => {
    const value = keys.reduce((state, key) => Math.sin(state + key * 12.9898) * 43758.5453, 1);
    return value - Math.floor(value);
};

export const getDotProduct = (first, second) => first[0] * second[0] + first[1] * second[1];

export const movePoint = (point, direction, distance) => [
    point[0] + direction[0] * distance,
    point[1] + direction[1] * distance,
];

export const subtractPoints = (first, second) => movePoint(first, second, -1);

export const getLength = vector => Math.hypot(...vector);

export const getDirection = degrees => [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];

export const getNormal = ([east, north]) => [-north, east];

/** Returns points from `start` to `end`, both included, at most `maxStep` apart. */
export const sampleSegment = ([start, end], maxStep) => {
    const vector = subtractPoints(end, start);
    const stepCount = Math.max(1, Math.ceil(getLength(vector) / maxStep));
    return Array.from({ length: stepCount + 1 }, (_, index) =>
        movePoint(start, vector, index / stepCount),
    );
};

export const listEdges = polygon =>
    polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);

/** Cuts a convex polygon along the line `normal · point = offset` and keeps the lower side. */
export const cutPolygon = (polygon, normal, offset) => {
    const remainder = [];
    const cutLine = [];
    for (const [start, end] of listEdges(polygon)) {
        const startHeight = getDotProduct(normal, start) - offset;
        const endHeight = getDotProduct(normal, end) - offset;
        if (startHeight <= 0) {
            remainder.push(start);
        }
        if (startHeight * endHeight < 0) {
            const fraction = startHeight / (startHeight - endHeight);
            const crossing = movePoint(start, subtractPoints(end, start), fraction);
            remainder.push(crossing);
            cutLine.push(crossing);
        }
    }
    return { remainder, cutLine };
};

/** Converts a plan point to a position through a smooth distortion that bends straight streets. */
export const toPosition = ([east, north]) => {
    const bentEast = east + 90 * Math.sin(north / 620) + 22 * Math.sin((east + north) / 260);
    const bentNorth = north + 80 * Math.sin(east / 540) + 20 * Math.sin((east - north) / 310);
    return {
        lat: DEMO_CENTER.lat + (bentNorth / getWorldWidthMeters(0)) * 360,
        lng: DEMO_CENTER.lng + (bentEast / getWorldWidthMeters(DEMO_CENTER.lat)) * 360,
    };
};
