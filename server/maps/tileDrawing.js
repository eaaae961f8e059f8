// The server converts a vector tile to one SVG path per style, so a phone decodes no geometry.
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { TILE_EXTENT } from "../../rules/mapTiles.js";
import { encodePathData, getPointDistance, splitIntoChords } from "./geometry.js";
import { listFeatures, parseVectorTile } from "./streetFeatures.js";

// All lengths are in tile units; eight units are one point on screen at the tile's own zoom.
const DETAILED_ENCODING = { minStep: 3, minSpan: 12 };
const OVERVIEW_ENCODING = { minStep: 12, minSpan: 32 };
const DETAILED_CHORDS = { tolerance: 24, minLength: 120 };
const OVERVIEW_CHORDS = { tolerance: 40, minLength: 280 };
const MIN_BUILDING_ZOOM = 15;

export const EMPTY_DRAWING = { paths: {}, streets: [], places: [] };

const listStreetLabels = (roads, { tolerance, minLength }) =>
    roads
        .filter(({ name, style }) => name && style !== "rail" && style !== "path")
        .flatMap(({ name, style, shapes }) =>
            shapes
                .flatMap(line => splitIntoChords(line, tolerance))
                .filter(chord => getPointDistance(...chord) >= minLength)
                .map(([start, end]) => [name, style, start.x, start.y, end.x, end.y]),
        );

const listPlaceLabels = places =>
    places
        .map(({ name, style, shapes }) => [name, style, shapes[0][0].x, shapes[0][0].y])
        .filter(([name, , x, y]) => name && Math.min(x, y) >= 0 && Math.max(x, y) < TILE_EXTENT);

/**
 * Returns `{paths: {style: pathData}, streets: [[name, style, x1, y1, x2, y2]],
 * places: [[name, style, x, y]]}`. A tile at `maxZoom` keeps more detail, as it is shown enlarged.
 */
export const createTileDrawing = async (bytes, { zoom, maxZoom }) => {
    const vectorTile = parseVectorTile(bytes);
    const isDetailed = zoom === maxZoom;
    const encoding = isDetailed ? DETAILED_ENCODING : OVERVIEW_ENCODING;
    const paths = {};
    const addPaths = (features, options) => {
        for (const { style, shapes } of features) {
            paths[style] = (paths[style] ?? "") + encodePathData(shapes, options);
        }
    };

    const layerNames = ["earth", "landuse", "water", "boundaries"];
    if (zoom >= MIN_BUILDING_ZOOM) {
        layerNames.push("buildings");
    }
    for (const layerName of layerNames) {
        addPaths(listFeatures(vectorTile, layerName), encoding);
        await yieldToEventLoop();
    }
    const roads = listFeatures(vectorTile, "roads");
    addPaths(roads, { minStep: encoding.minStep });

    return {
        paths,
        streets: listStreetLabels(roads, isDetailed ? DETAILED_CHORDS : OVERVIEW_CHORDS),
        places: listPlaceLabels(listFeatures(vectorTile, "places")),
    };
};
