import { LRUCache } from "lru-cache";
import {
    getTileKey,
    getWorldWidthMeters,
    isTileCovered,
    listTilesAround,
    projectPosition,
    TILE_EXTENT,
    wrapTile,
} from "../../rules/mapTiles.js";
import { getLineDistance, getPointDistance } from "./geometry.js";
import { listFeatures, parseVectorTile } from "./streetFeatures.js";

const MAX_CACHED_POINT_COUNT = 150_000;
const STREET_SEARCH = { layerName: "roads", zoom: 15, radiusMeters: 250 };
const NEIGHBOURHOOD_SEARCH = { layerName: "places", zoom: 14, radiusMeters: 700 };
const LOCALITY_SEARCH = { layerName: "places", zoom: 12, radiusMeters: 8000 };
// A locality is stored as one point, so its extent is estimated from its class.
const LOCALITY_RADII_METERS = { city: 8000, town: 3000, village: 1200 };
// A footway beside a street is a worse address than the street.
const PATH_PENALTY_METERS = 20;

const findLowest = (candidates, getScore) =>
    candidates.reduce(
        (best, candidate) => (!best || getScore(candidate) < getScore(best) ? candidate : best),
        null,
    );

const getShapeDistance = (point, shape) =>
    shape.length === 1 ? getPointDistance(point, shape[0]) : getLineDistance(point, shape);

/** Each finder takes a position and resolves to `{name, distanceMeters}` or null. */
export const createStreetIndex = ({ coverage, readTile }) => {
    const featureCache = new LRUCache({
        maxSize: MAX_CACHED_POINT_COUNT,
        sizeCalculation: features => 1 + features.flatMap(({ shapes }) => shapes.flat()).length,
        ignoreFetchAbort: true,
        fetchMethod: async (_key, _staleValue, { context: { tile, layerName } }) => {
            const bytes = await readTile(tile);
            const features = bytes ? listFeatures(parseVectorTile(bytes), layerName) : [];
            return features.filter(({ name, style }) => name && style !== "rail");
        },
    });

    const measureTileFeatures = async (position, unwrappedTile, layerName) => {
        const tile = wrapTile(unwrappedTile);
        if (!isTileCovered(tile, coverage)) {
            return [];
        }
        const features = await featureCache.fetch(`${layerName}/${getTileKey(tile)}`, {
            context: { tile, layerName },
        });
        const tileCount = 2 ** tile.zoom;
        const worldPoint = projectPosition(position);
        const point = {
            x: (worldPoint.x * tileCount - unwrappedTile.x) * TILE_EXTENT,
            y: (worldPoint.y * tileCount - unwrappedTile.y) * TILE_EXTENT,
        };
        const metersPerUnit = getWorldWidthMeters(position.lat) / tileCount / TILE_EXTENT;
        return features.map(({ name, style, shapes }) => ({
            name,
            style,
            distanceMeters:
                Math.min(...shapes.map(shape => getShapeDistance(point, shape))) * metersPerUnit,
        }));
    };

    const listNearbyFeatures = async (position, { layerName, zoom, radiusMeters }) => {
        const tiles = listTilesAround(position, radiusMeters, Math.min(zoom, coverage.maxZoom));
        const featureLists = await Promise.all(
            tiles.map(tile => measureTileFeatures(position, tile, layerName)),
        );
        return featureLists.flat().filter(feature => feature.distanceMeters <= radiusMeters);
    };

    const findStreet = async position =>
        findLowest(
            await listNearbyFeatures(position, STREET_SEARCH),
            road => road.distanceMeters + (road.style === "path" ? PATH_PENALTY_METERS : 0),
        );

    const findNeighbourhood = async position => {
        const places = await listNearbyFeatures(position, NEIGHBOURHOOD_SEARCH);
        const neighbourhoods = places.filter(place => place.style === "neighbourhood");
        return findLowest(neighbourhoods, place => place.distanceMeters);
    };

    const findLocality = async position => {
        const getRelativeDistance = place =>
            place.distanceMeters / LOCALITY_RADII_METERS[place.style];
        const places = await listNearbyFeatures(position, LOCALITY_SEARCH);
        const localities = places.filter(
            place => place.style in LOCALITY_RADII_METERS && getRelativeDistance(place) <= 1,
        );
        return findLowest(localities, getRelativeDistance);
    };

    return { findStreet, findNeighbourhood, findLocality };
};
