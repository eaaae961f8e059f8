// Converts the street plan to GeoJSON with the layers and properties of a Protomaps extract.
import {
    getLength,
    getNoise,
    getNormal,
    listEdges,
    movePoint,
    sampleSegment,
    subtractPoints,
    toPosition,
} from "./planGeometry.js";

const CURVE_STEP_METERS = 50;
const PLOT_WIDTH_METERS = 30;
const BUILDING_SETBACK_METERS = 11;

const toCoordinates = point => {
    const { lat, lng } = toPosition(point);
    return [lng, lat];
};

const createFeature = (type, coordinates, properties) => ({
    type: "Feature",
    geometry: { type, coordinates },
    properties,
});

const createPoint = (point, properties) => createFeature("Point", toCoordinates(point), properties);

const createLine = (points, properties) =>
    createFeature("LineString", points.map(toCoordinates), properties);

const createPolygon = (polygon, kind) => {
    const ring = listEdges(polygon).flatMap(edge =>
        sampleSegment(edge, CURVE_STEP_METERS).slice(1),
    );
    return createFeature("Polygon", [[...ring, ring[0]].map(toCoordinates)], { kind });
};

const createRoad = ({ name, segment }, kind) =>
    createLine(sampleSegment(segment, CURVE_STEP_METERS), name ? { kind, name } : { kind });

const listBlocks = plan => plan.districts.flatMap(district => district.blocks);

/** Blocks wind anticlockwise, so the left normal of `edge` points into the block. */
const listFootprints = edge => {
    const vector = subtractPoints(edge[1], edge[0]);
    const direction = movePoint([0, 0], vector, 1 / getLength(vector));
    const inward = getNormal(direction);
    return sampleSegment(edge, PLOT_WIDTH_METERS)
        .slice(1, -2)
        .filter(plot => getNoise(...plot) > 0.1 + getLength(plot) / 9000)
        .map(plot => {
            const width = 13 + 10 * getNoise(...plot, 1);
            const depth = 11 + 12 * getNoise(...plot, 2);
            const frontLeft = movePoint(plot, inward, BUILDING_SETBACK_METERS);
            const frontRight = movePoint(frontLeft, direction, width);
            const backCorners = [frontRight, frontLeft].map(point =>
                movePoint(point, inward, depth),
            );
            return [frontLeft, frontRight, ...backCorners];
        });
};

const EARTH_RING = [
    [30, -5],
    [40, -5],
    [40, 5],
    [30, 5],
    [30, -5],
];

/** `minZoom` is the first zoom at which the features appear in layer `name`. */
export const PLAN_LAYERS = [
    {
        name: "earth",
        minZoom: 0,
        listFeatures: () => [createFeature("Polygon", [EARTH_RING], { kind: "earth" })],
    },
    {
        name: "landuse",
        minZoom: 0,
        listFeatures: plan => [
            ...plan.districts.map(({ polygon }) => createPolygon(polygon, "residential")),
            ...plan.forests.map(polygon => createPolygon(polygon, "forest")),
            ...listBlocks(plan)
                .filter(block => block.isPark)
                .map(({ polygon }) => createPolygon(polygon, "park")),
        ],
    },
    {
        name: "water",
        minZoom: 0,
        listFeatures: plan => [
            createPolygon(plan.lake, "water"),
            createLine(plan.river, { kind: "river" }),
        ],
    },
    {
        name: "roads",
        minZoom: 0,
        listFeatures: plan => [
            createLine(plan.highway, { kind: "highway", name: "Escarpment Highway" }),
            createLine(plan.railway, { kind: "rail" }),
            ...plan.mainRoads.map(road => createRoad(road, "major_road")),
        ],
    },
    {
        name: "roads",
        minZoom: 12,
        listFeatures: plan => plan.streets.map(street => createRoad(street, "minor_road")),
    },
    {
        name: "places",
        minZoom: 0,
        listFeatures: () => [
            createPoint([150, 320], { kind: "locality", kind_detail: "city", name: "Nakuru" }),
        ],
    },
    {
        name: "places",
        minZoom: 11,
        listFeatures: plan =>
            plan.districts.map(({ name, center }) =>
                createPoint(center, { kind: "neighbourhood", name }),
            ),
    },
    {
        name: "buildings",
        minZoom: 15,
        listFeatures: plan =>
            listBlocks(plan)
                .filter(block => !block.isPark)
                .flatMap(block => listEdges(block.polygon))
                .flatMap(listFootprints)
                .map(footprint => createPolygon(footprint, "building")),
    },
];
