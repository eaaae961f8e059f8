import { mapSizes } from "../../../Config/mapTheme.js";
import { isInViewport, STREET_ZOOM, toScreenPoint } from "./camera.js";

const CLUSTERED_KINDS = new Set(["person", "outlet"]);
const CLUSTER_DISTANCE = 44;
// Above this count every kind clusters, because fanning out would cover the map.
const MAX_SEPARATE_MARKER_COUNT = 60;
const FAN_RING_COUNT = 5;
const FAN_STEP = 15;
const VISIBLE_MARGIN = 8;

/** Offsets to try for an overlapping marker, nearest first. */
const FAN_OFFSETS = Array.from({ length: FAN_RING_COUNT + 1 }).flatMap((_ring, ringIndex) =>
    Array.from({ length: Math.max(1, 8 * ringIndex) }, (_step, stepIndex) => {
        const angle = (2 * Math.PI * stepIndex) / Math.max(1, 8 * ringIndex);
        const radius = ringIndex * FAN_STEP;
        return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
    }),
);

export const getScreenDistance = (first, second) =>
    Math.hypot(first.x - second.x, first.y - second.y);

const groupMarkers = (items, canCluster) => {
    const groups = [];
    for (const { marker, anchor } of items) {
        const nearbyGroup =
            canCluster(marker) &&
            groups.find(
                group =>
                    canCluster(group.markers[0]) &&
                    getScreenDistance(group.anchor, anchor) < CLUSTER_DISTANCE,
            );
        if (nearbyGroup) {
            nearbyGroup.markers.push(marker);
        } else {
            groups.push({ anchor, markers: [marker] });
        }
    }
    return groups;
};

const getDiameter = markers =>
    markers.length > 1 || CLUSTERED_KINDS.has(markers[0].kind) ? mapSizes.person : mapSizes.marker;

const findFreePoint = ({ anchor, diameter }, placements, size) => {
    const isFree = point =>
        placements.every(
            other => getScreenDistance(other.point, point) >= (other.diameter + diameter) / 2,
        );
    if (isFree(anchor)) {
        return anchor;
    }
    const candidates = FAN_OFFSETS.map(({ x, y }) => ({ x: anchor.x + x, y: anchor.y + y }));
    return (
        candidates.find(point => isInViewport(point, size, -diameter / 2) && isFree(point)) ??
        anchor
    );
};

/**
 * Returns `[{markers, anchor, point, diameter}]` for the visible markers in drawing order. Several
 * `markers` are a cluster. `point` differs from the true `anchor` when that would hide another.
 */
export const layOutMarkers = (markers, view) => {
    const items = markers
        .map(marker => ({ marker, anchor: toScreenPoint(marker, view) }))
        .filter(({ anchor }) => isInViewport(anchor, view.size, VISIBLE_MARGIN));
    const isCrowded = items.length > MAX_SEPARATE_MARKER_COUNT;
    const canCluster = ({ kind, selected }) =>
        kind !== "current" &&
        !selected &&
        (isCrowded || (CLUSTERED_KINDS.has(kind) && view.camera.zoom < STREET_ZOOM));

    const currentPositions = [];
    const placements = [];
    for (const group of groupMarkers(items, canCluster)) {
        const placement = { ...group, point: group.anchor, diameter: getDiameter(group.markers) };
        if (group.markers[0].kind === "current") {
            currentPositions.push(placement);
        } else {
            placements.push({
                ...placement,
                point: findFreePoint(placement, placements, view.size),
            });
        }
    }
    return [...currentPositions, ...placements];
};
