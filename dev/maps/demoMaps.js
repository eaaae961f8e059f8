import GeoJsonTiler from "geojson-vt";
import vectorTileEncoder from "vt-pbf";
import { createMaps } from "../../server/maps/maps.js";
import { DEMO_CENTER } from "../demo/demoAccounts.js";
import { PLAN_LAYERS } from "./planLayers.js";
import { createStreetPlan } from "./streetPlan.js";

const HALF_SPAN_DEGREES = 0.12;

const DEMO_COVERAGE = {
    version: "demo-1",
    minZoom: 10,
    maxZoom: 15,
    bounds: {
        west: DEMO_CENTER.lng - HALF_SPAN_DEGREES,
        south: DEMO_CENTER.lat - HALF_SPAN_DEGREES,
        east: DEMO_CENTER.lng + HALF_SPAN_DEGREES,
        north: DEMO_CENTER.lat + HALF_SPAN_DEGREES,
    },
    attribution: { text: "Made-up streets", url: null },
};

let streetPlan = null;
const tilersByLayer = new Map();

const getTiler = layer => {
    if (!tilersByLayer.has(layer)) {
        streetPlan ??= createStreetPlan();
        const collection = { type: "FeatureCollection", features: layer.listFeatures(streetPlan) };
        tilersByLayer.set(layer, new GeoJsonTiler(collection, { maxZoom: DEMO_COVERAGE.maxZoom }));
    }
    return tilersByLayer.get(layer);
};

const readTile = async ({ zoom, x, y }) => {
    const layersByName = {};
    for (const layer of PLAN_LAYERS.filter(({ minZoom }) => zoom >= minZoom)) {
        layersByName[layer.name] ??= { features: [] };
        layersByName[layer.name].features.push(
            ...(getTiler(layer).getTile(zoom, x, y)?.features ?? []),
        );
    }
    return vectorTileEncoder.fromGeojsonVt(layersByName, { version: 2 });
};

/** Serves the made-up plan as vector tiles, so the server reads it as it reads `MAP_FILE`. */
export const demoStreetSource = { coverage: DEMO_COVERAGE, readTile };

export const createDemoMaps = ({ logger } = {}) =>
    createMaps({ streetSource: demoStreetSource, logger });
