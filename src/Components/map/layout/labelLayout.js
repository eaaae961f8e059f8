import { mapLabelStyles } from "../../../Config/mapTheme.js";
import { isInViewport } from "./camera.js";
import { getScreenDistance } from "./markerLayout.js";
import { toViewportPoint } from "./tileLayout.js";

const STYLE_PRIORITY = Object.keys(mapLabelStyles);
const MIN_ZOOM_BY_STYLE = { neighbourhood: 10.5, highway: 11, majorRoad: 12, minorRoad: 13.5 };
const MAX_PLACE_ZOOM = 15.5;
const AREA_PER_LABEL = 7000;
const MAX_LABEL_COUNT = 32;
const MAX_CANDIDATE_COUNT = 400;
// SVG text cannot be measured before it is drawn; this is the average advance of Poppins.
const CHARACTER_WIDTH_EM = 0.58;
const COLLISION_DIAMETER = 18;
const EDGE_MARGIN = 8;
// A name may overhang the straight part of its street, or few winding streets would be named.
const MIN_SHARE_ON_STREET = 0.7;
const STREET_FRACTIONS = [0.5, 0.15, 0.85];
const PLACE_OFFSETS = [0, 24, -24];

const getTextWidth = (name, style) =>
    name.length * mapLabelStyles[style].fontSize * CHARACTER_WIDTH_EM;

/** Returns the fractions of a segment between which it is inside the viewport (Liang-Barsky). */
const getVisibleFractions = (start, end, size) => {
    let [from, to] = [0, 1];
    for (const [axis, length] of Object.entries({ x: size.width, y: size.height })) {
        const crossings = [EDGE_MARGIN, length - EDGE_MARGIN].map(
            edge => (edge - start[axis]) / (end[axis] - start[axis]),
        );
        from = Math.max(from, Math.min(...crossings));
        to = Math.min(to, Math.max(...crossings));
    }
    return { from, to };
};

const listStreetCandidates = (placedTile, [name, style, startX, startY, endX, endY], size) => {
    const start = toViewportPoint(placedTile, startX, startY);
    const end = toViewportPoint(placedTile, endX, endY);
    const width = getTextWidth(name, style);
    const textFraction = (width * MIN_SHARE_ON_STREET) / getScreenDistance(start, end);
    if (textFraction > 1) {
        return [];
    }
    const { from, to } = getVisibleFractions(start, end, size);
    const spareFraction = to - from - textFraction;
    // The arctangent of the slope is within a right angle, so text is never upside down.
    const angle = Math.atan((end.y - start.y) / (end.x - start.x));
    return (spareFraction >= 0 ? STREET_FRACTIONS : []).map(share => {
        const fraction = from + textFraction / 2 + spareFraction * share;
        const x = start.x + (end.x - start.x) * fraction;
        const y = start.y + (end.y - start.y) * fraction;
        return { name, style, width, angle, x, y };
    });
};

const listPlaceCandidates = (placedTile, [name, style, tileX, tileY], size) => {
    const anchor = toViewportPoint(placedTile, tileX, tileY);
    if (!isInViewport(anchor, size)) {
        return [];
    }
    const label = { name, style, width: getTextWidth(name, style), angle: 0, x: anchor.x };
    // Without streets around it, a town needs a dot, and its name stands above or below that.
    return placedTile.isBundled
        ? [-11, 13].map(offset => ({ ...label, y: anchor.y + offset, dot: anchor }))
        : PLACE_OFFSETS.map(offset => ({ ...label, y: anchor.y + offset }));
};

const listCandidates = (placedTiles, { camera, size }) => {
    const isShown = ([, style]) =>
        style in mapLabelStyles && camera.zoom >= (MIN_ZOOM_BY_STYLE[style] ?? -Infinity);
    return placedTiles.flatMap(placedTile => {
        const { places, streets } = placedTile.drawing;
        return [
            ...(camera.zoom <= MAX_PLACE_ZOOM ? places : [])
                .filter(isShown)
                .flatMap(place => listPlaceCandidates(placedTile, place, size)),
            ...streets
                .filter(isShown)
                .flatMap(street => listStreetCandidates(placedTile, street, size)),
        ];
    });
};

/** Approximates a label, at any angle, by a row of circles. */
const listCollisionCircles = ({ x, y, width, angle }) => {
    const gapCount = Math.ceil(width / COLLISION_DIAMETER);
    return Array.from({ length: gapCount + 1 }, (_, index) => {
        const offset = (index / gapCount - 0.5) * (width - EDGE_MARGIN);
        return {
            x: x + offset * Math.cos(angle),
            y: y + offset * Math.sin(angle),
            diameter: COLLISION_DIAMETER,
        };
    });
};

/** Returns labels that overlap neither each other nor `obstacles`, a list of `{x, y, diameter}`. */
export const layOutLabels = (placedTiles, view, obstacles) => {
    const { size } = view;
    const maxCount = Math.min(MAX_LABEL_COUNT, (size.width * size.height) / AREA_PER_LABEL);
    const candidates = listCandidates(placedTiles, view);
    const rankedCandidates = STYLE_PRIORITY.flatMap(style =>
        candidates.filter(candidate => candidate.style === style),
    );
    const occupiedCircles = [...obstacles];
    const isFree = circle =>
        isInViewport(circle, size, -EDGE_MARGIN) &&
        occupiedCircles.every(
            other => getScreenDistance(circle, other) >= (circle.diameter + other.diameter) / 2,
        );

    const labelsByName = new Map();
    for (const candidate of rankedCandidates.slice(0, MAX_CANDIDATE_COUNT)) {
        if (labelsByName.size < maxCount && !labelsByName.has(candidate.name)) {
            const circles = listCollisionCircles(candidate);
            if (circles.every(isFree)) {
                labelsByName.set(candidate.name, candidate);
                occupiedCircles.push(...circles);
            }
        }
    }
    return [...labelsByName.values()];
};
