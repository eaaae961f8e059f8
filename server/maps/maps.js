import { LRUCache } from "lru-cache";
import { hasPosition } from "../../rules/geo.js";
import { getTileKey, isTileCovered } from "../../rules/mapTiles.js";
import { findStreetAddress, findTownAddress } from "./addresses.js";
import { openStreetFile } from "./streetFile.js";
import { createStreetIndex } from "./streetIndex.js";
import { createTileDrawing, EMPTY_DRAWING } from "./tileDrawing.js";

const MAX_CACHED_DRAWING_CHARACTERS = 8_000_000;
const EMPTY_DRAWING_JSON = JSON.stringify(EMPTY_DRAWING);

/** Creates the server's `maps` dependency. Data is read on first use; `streetSource` is optional. */
export const createMaps = ({ streetSource = null, logger } = {}) => {
    const coverage = streetSource?.coverage ?? null;
    const streetIndex = streetSource && createStreetIndex(streetSource);

    const drawingCache = new LRUCache({
        maxSize: MAX_CACHED_DRAWING_CHARACTERS,
        sizeCalculation: json => json.length,
        ignoreFetchAbort: true,
        fetchMethod: async (_key, _staleValue, { context: tile }) => {
            const bytes = await streetSource.readTile(tile);
            const zooms = { zoom: tile.zoom, maxZoom: coverage.maxZoom };
            return bytes
                ? JSON.stringify(await createTileDrawing(bytes, zooms))
                : EMPTY_DRAWING_JSON;
        },
    });

    const getDrawingJson = async tile =>
        coverage && isTileCovered(tile, coverage)
            ? drawingCache.fetch(getTileKey(tile), { context: tile })
            : EMPTY_DRAWING_JSON;

    const logLookupFailure = error => {
        logger?.error({ err: error }, "Address lookup failed");
        return null;
    };

    /** Resolves to an address or null. It never rejects, so it cannot fail a check-in. */
    const findAddress = async position => {
        if (!hasPosition(position)) {
            return null;
        }
        const streetAddress =
            streetIndex && (await findStreetAddress(position, streetIndex).catch(logLookupFailure));
        return streetAddress ?? findTownAddress(position).catch(logLookupFailure);
    };

    return { coverage, getDrawingJson, findAddress };
};

/** Rejects with a message for the operator when `mapFile` is set but unusable. */
export const openMaps = async ({ mapFile, logger }) =>
    createMaps({ streetSource: mapFile ? await openStreetFile(mapFile) : null, logger });
