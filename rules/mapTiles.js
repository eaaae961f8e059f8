// A "position" is {lat, lng}. A "world point" is its Web Mercator {x, y}, each from 0 to 1 with
// the origin in the north-west. A "tile" is addressed as {zoom, x, y}.
import { EARTH_RADIUS_METERS, toRadians } from "./geo.js";

/** Length of a tile's side in the units of its path data and labels. */
export const TILE_EXTENT = 4096;
export const BUNDLED_TILE_ZOOMS = [0, 2, 4, 6];

const MAX_MERCATOR_LATITUDE = 85.0511;

export const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

export const projectPosition = ({ lat, lng }) => {
    const latitude = toRadians(clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE));
    return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
};

/** `x` may lie outside 0 to 1; the longitude is wrapped. */
export const unprojectPoint = ({ x, y }) => ({
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - Math.floor(x)) * 360 - 180,
});

export const getWorldWidthMeters = latitude =>
    2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(toRadians(latitude));

export const getTileKey = ({ zoom, x, y }) => `${zoom}/${x}/${y}`;

/** Returns the address under which `tile` is stored when its column lies past the antimeridian. */
export const wrapTile = ({ zoom, x, y }) => {
    const columnCount = 2 ** zoom;
    return { zoom, x: ((x % columnCount) + columnCount) % columnCount, y };
};

/** Lists the tiles that overlap a box of world points. Columns are not wrapped. */
export const listTilesInBox = ({ left, top, right, bottom }, zoom) => {
    const toIndex = coordinate => Math.floor(coordinate * 2 ** zoom);
    const lastRow = Math.min(toIndex(bottom), 2 ** zoom - 1);
    const tiles = [];
    for (let y = Math.max(0, toIndex(top)); y <= lastRow; y += 1) {
        for (let x = toIndex(left); x <= toIndex(right); x += 1) {
            tiles.push({ zoom, x, y });
        }
    }
    return tiles;
};

export const listTilesAround = (position, radiusMeters, zoom) => {
    const { x, y } = projectPosition(position);
    const radius = radiusMeters / getWorldWidthMeters(unprojectPoint({ x, y }).lat);
    const box = { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
    return listTilesInBox(box, zoom);
};

/** `coverage` is {minZoom, maxZoom, bounds: {west, south, east, north}}; `tile` is wrapped. */
export const isTileCovered = (tile, { minZoom, maxZoom, bounds }) => {
    const tileCount = 2 ** tile.zoom;
    const northWest = projectPosition({ lat: bounds.north, lng: bounds.west });
    const southEast = projectPosition({ lat: bounds.south, lng: bounds.east });
    return (
        tile.zoom >= minZoom &&
        tile.zoom <= maxZoom &&
        tile.x + 1 > northWest.x * tileCount &&
        tile.x < southEast.x * tileCount &&
        tile.y + 1 > northWest.y * tileCount &&
        tile.y < southEast.y * tileCount
    );
};
