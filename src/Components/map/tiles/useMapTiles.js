import { useQueries } from "@tanstack/react-query";
import { useState } from "react";
import {
    BUNDLED_TILE_ZOOMS,
    getTileKey,
    isTileCovered,
    listTilesInBox,
    wrapTile,
} from "../../../../rules/mapTiles.js";
import { getDrawnBox } from "../layout/camera.js";
import { loadBundledDrawing } from "./bundledTiles.js";
import { MAX_STREET_TILE_ZOOM } from "./streetTileStore.js";
import { useStreetTileStore } from "./useStreetTileStore.js";

const MIN_STREET_TILE_ZOOM = 7;
// The next zoom's tiles are used slightly early, drawn at three quarters of their size.
const TILE_ZOOM_BIAS = 0.4;
const MAX_ANCESTOR_DEPTH = 4;
const QUERY_OPTIONS = { staleTime: Infinity, gcTime: 60_000, structuralSharing: false };

const listStreetTiles = (view, coverage) => {
    const zoom = Math.floor(view.camera.zoom + TILE_ZOOM_BIAS);
    return coverage && zoom >= MIN_STREET_TILE_ZOOM
        ? listTilesInBox(getDrawnBox(view), Math.min(zoom, coverage.maxZoom, MAX_STREET_TILE_ZOOM))
        : [];
};

const listBundledTiles = view => {
    const zooms = BUNDLED_TILE_ZOOMS.filter(zoom => zoom <= view.camera.zoom + TILE_ZOOM_BIAS);
    return listTilesInBox(getDrawnBox(view), Math.max(0, ...zooms));
};

const readStoredAncestor = async (store, coverage, { zoom, x, y }) => {
    for (let depth = 1; depth <= MAX_ANCESTOR_DEPTH; depth += 1) {
        const scale = 2 ** depth;
        const tile = { zoom: zoom - depth, x: Math.floor(x / scale), y: Math.floor(y / scale) };
        const drawing = await store.readDrawing(coverage, wrapTile(tile));
        if (drawing) {
            return { tile, drawing };
        }
    }
    return null;
};

const hasContent = loadedTile =>
    Boolean(loadedTile) &&
    (loadedTile.isBundled || Object.keys(loadedTile.drawing.paths).length > 0);

const useTileQueries = (sourceKey, tiles, loadTile) => {
    const results = useQueries({
        queries: tiles.map(tile => ({
            ...QUERY_OPTIONS,
            queryKey: ["map", ...sourceKey, getTileKey(tile)],
            queryFn: ({ signal }) => loadTile(tile, signal),
        })),
    });
    return {
        loadedTiles: results.map(result => result.data).filter(hasContent),
        failedTiles: tiles.filter((_, index) => results[index].isError),
        isPending: results.some(result => result.isPending),
    };
};

/** Returns the tiles of the last view that finished loading. */
const useSettledTiles = (loadedTiles, isPending) => {
    const [settledTiles, setSettledTiles] = useState([]);
    const isUnchanged =
        settledTiles.length === loadedTiles.length &&
        settledTiles.every((loadedTile, index) => loadedTile === loadedTiles[index]);
    if (!isPending && !isUnchanged) {
        setSettledTiles(loadedTiles);
    }
    return settledTiles;
};

const removeDuplicates = loadedTiles => [
    ...new Map(loadedTiles.map(loadedTile => [getTileKey(loadedTile.tile), loadedTile])).values(),
];

/**
 * Loads what `view` shows: street tiles where they exist, a stored coarser tile where one cannot be
 * downloaded, and the bundled world map under any gap. `tiles` is `[{tile, drawing, isBundled}]`.
 */
export const useMapTiles = (view, coverage) => {
    const store = useStreetTileStore();
    const visibleTiles = listStreetTiles(view, coverage);
    const streets = useTileQueries(
        ["streets", coverage?.version],
        visibleTiles.filter(tile => isTileCovered(wrapTile(tile), coverage)),
        async (tile, signal) => ({
            tile,
            drawing: await store.loadDrawing(coverage, wrapTile(tile), signal),
        }),
    );
    const ancestors = useTileQueries(["ancestors", coverage?.version], streets.failedTiles, tile =>
        readStoredAncestor(store, coverage, tile),
    );

    const isLoadingStreets = coverage === undefined || streets.isPending || ancestors.isPending;
    const streetTiles = [...ancestors.loadedTiles, ...streets.loadedTiles];
    const hasGap = streetTiles.length === 0 || streetTiles.length < visibleTiles.length;
    const world = useTileQueries(
        ["bundled"],
        hasGap && !isLoadingStreets ? listBundledTiles(view) : [],
        async tile => ({
            tile,
            drawing: await loadBundledDrawing(wrapTile(tile)),
            isBundled: true,
        }),
    );

    const isLoading = isLoadingStreets || world.isPending;
    const loadedTiles = removeDuplicates([...world.loadedTiles, ...streetTiles]);
    const settledTiles = useSettledTiles(loadedTiles, isLoading);
    return {
        tiles: isLoading ? removeDuplicates([...settledTiles, ...loadedTiles]) : settledTiles,
        isLoading,
        hasFailed: streets.failedTiles.length > ancestors.loadedTiles.length,
    };
};
