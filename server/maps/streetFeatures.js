// Reads the Protomaps basemap schema, versions 3 and 4, into this app's styles.
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { TILE_EXTENT } from "../../rules/mapTiles.js";

const LINE_TYPE = 2;
const POLYGON_TYPE = 3;

const ROAD_STYLES = new Map([
    ["highway", "highway"],
    ["major_road", "majorRoad"],
    ["medium_road", "majorRoad"],
    ["minor_road", "minorRoad"],
    ["path", "path"],
    ["rail", "rail"],
]);
// Shops stand on these, although the schema files them under "path" and "other".
const STREET_DETAILS = new Set(["pedestrian", "living_street"]);
const GREEN_KINDS = new Set(
    "park garden forest wood cemetery golf_course pitch playground village_green zoo".split(" "),
);
const BUILT_UP_KINDS = new Set(
    "residential commercial industrial school university college hospital".split(" "),
);
const TOWN_DETAILS = new Set(["city", "town", "village"]);

const STYLE_SELECTORS = {
    earth: ({ type }) => type === POLYGON_TYPE && "land",
    landuse: ({ type, kind }) =>
        type === POLYGON_TYPE &&
        ((GREEN_KINDS.has(kind) && "green") || (BUILT_UP_KINDS.has(kind) && "builtUp")),
    water: ({ type, kind }) =>
        (type === POLYGON_TYPE && "water") ||
        (type === LINE_TYPE && ["river", "canal"].includes(kind) && "river"),
    buildings: ({ type }) => type === POLYGON_TYPE && "building",
    boundaries: ({ kind }) => kind === "country" && "border",
    roads: ({ type, kind, detail }) =>
        type === LINE_TYPE && (STREET_DETAILS.has(detail) ? "minorRoad" : ROAD_STYLES.get(kind)),
    places: ({ kind, detail }) =>
        (kind === "locality" && TOWN_DETAILS.has(detail) && detail) ||
        (["macrohood", "neighbourhood"].includes(kind) && "neighbourhood"),
};

const loadShapes = feature => {
    const scale = TILE_EXTENT / feature.extent;
    const shapes = feature.loadGeometry();
    return scale === 1
        ? shapes
        : shapes.map(points => points.map(point => point.mult(scale).round()));
};

export const parseVectorTile = bytes => new VectorTile(new PbfReader(bytes));

/** Returns `[{style, name, shapes}]` for the features of `layerName` that the app uses. */
export const listFeatures = (vectorTile, layerName) => {
    const layer = vectorTile.layers[layerName];
    const features = [];
    for (let index = 0; index < (layer?.length ?? 0); index += 1) {
        const feature = layer.feature(index);
        const { type, properties } = feature;
        const style = STYLE_SELECTORS[layerName]({
            type,
            kind: properties.kind ?? properties["pmap:kind"],
            detail: properties.kind_detail ?? properties["pmap:kind_detail"],
        });
        if (style) {
            const name = properties.name ? String(properties.name) : null;
            features.push({ style, name, shapes: loadShapes(feature) });
        }
    }
    return features;
};
