import { hasPosition } from "../../../../rules/geo.js";
import {
    getTileKey,
    isTileCovered,
    listTilesAround,
    wrapTile,
} from "../../../../rules/mapTiles.js";
import { getStreetCoverage, getTileDrawing } from "../../../Api/maps.js";

export const MAX_STREET_TILE_ZOOM = 15;

const KEY_PREFIX = "streetTiles/";
const FORMAT_VERSION = 1;
const MAX_STORED_CHARACTERS = 20_000_000;
const MIN_STORED_ZOOM = 10;
// Outlets are snapped to a grid of about 450 m, so thousands of them cost few tile calculations.
const GRID_CELLS_PER_DEGREE = 250;
const STORED_RADIUS_METERS = 650;

const listGridPositions = outlets => {
    const snapToGrid = degrees =>
        Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
    const positions = outlets
        .filter(hasPosition)
        .map(({ lat, lng }) => ({ lat: snapToGrid(lat), lng: snapToGrid(lng) }));
    return [...new Map(positions.map(point => [`${point.lat},${point.lng}`, point])).values()];
};

/** Coarse zooms come first, so a territory that exceeds the size limit loses only detail. */
const listTilesForOutlets = (outlets, coverage) => {
    const positions = listGridPositions(outlets);
    const tilesByKey = new Map();
    for (let zoom = MIN_STORED_ZOOM; zoom <= MAX_STREET_TILE_ZOOM; zoom += 1) {
        const radiusMeters = STORED_RADIUS_METERS * 2 ** (MAX_STREET_TILE_ZOOM - zoom);
        positions
            .flatMap(position => listTilesAround(position, radiusMeters, zoom))
            .map(wrapTile)
            .forEach(tile => tilesByKey.set(getTileKey(tile), tile));
    }
    return [...tilesByKey.values()].filter(tile => isTileCovered(tile, coverage));
};

/** Keeps street tiles for offline use. `scope` names one user on one server. */
export const createStreetTileStore = ({
    api,
    storage,
    scope,
    maxCharacterCount = MAX_STORED_CHARACTERS,
}) => {
    const scopePrefix = `${KEY_PREFIX}${FORMAT_VERSION}/${scope}/`;
    const coverageKey = `${scopePrefix}coverage`;
    const sizesKey = `${scopePrefix}sizes`;
    const getStorageKey = (coverage, tile) =>
        `${scopePrefix}${coverage.version}/${getTileKey(tile)}`;

    // Every entry can be downloaded again, so an unreadable one counts as absent.
    const readJson = key =>
        storage
            .getItem(key)
            .then(JSON.parse)
            .catch(() => null);

    const readDrawing = (coverage, tile) => readJson(getStorageKey(coverage, tile));

    const loadDrawing = async (coverage, tile, signal) =>
        (await readDrawing(coverage, tile)) ?? getTileDrawing(api, tile, { signal });

    const loadCoverage = async () => {
        const entry = await readJson(coverageKey);
        return entry ? entry.coverage : getStreetCoverage(api);
    };

    const refreshCoverage = async () => {
        const coverage = await getStreetCoverage(api);
        await storage.setItem(coverageKey, JSON.stringify({ coverage }));
        return coverage;
    };

    /** Removes every other street tile, those of other users too, and returns the remaining keys. */
    const removeOtherTiles = async tileKeys => {
        const retainedKeys = new Set([coverageKey, sizesKey, ...tileKeys]);
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
        await storage.removeMany(keys.filter(key => !retainedKeys.has(key)));
        return new Set(keys.filter(key => retainedKeys.has(key)));
    };

    /** Downloads the missing tiles around `outlets`, one at a time, up to the size limit. */
    const storeTilesAround = async (outlets, coverage, signal) => {
        const tiles = coverage ? listTilesForOutlets(outlets, coverage) : [];
        const keys = tiles.map(tile => getStorageKey(coverage, tile));
        const storedKeys = await removeOtherTiles(keys);
        const previousSizes = await readJson(sizesKey);
        const sizes = Object.fromEntries(keys.map(key => [key, previousSizes?.[key]]));
        let characterCount = keys
            .filter(key => storedKeys.has(key))
            .reduce((total, key) => total + (sizes[key] ?? 0), 0);
        const exceedsLimit = key => characterCount + (sizes[key] ?? 0) > maxCharacterCount;

        for (const [index, key] of keys.entries()) {
            if (storedKeys.has(key) && sizes[key]) {
                continue;
            }
            if (exceedsLimit(key)) {
                return;
            }
            const json = JSON.stringify(await getTileDrawing(api, tiles[index], { signal }));
            // The size is written first, so an interruption cannot leave a tile uncounted.
            sizes[key] = json.length;
            await storage.setItem(sizesKey, JSON.stringify(sizes));
            if (exceedsLimit(key)) {
                return;
            }
            await storage.setItem(key, json);
            characterCount += json.length;
        }
    };

    return { readDrawing, loadDrawing, loadCoverage, refreshCoverage, storeTilesAround };
};
