import { getDistanceMeters } from "../../../../rules/geo.js";
import { TILE_EXTENT, unprojectPoint } from "../../../../rules/mapTiles.js";
import { MAX_BUNDLED_SHAPE_ZOOM } from "../layout/camera.js";

const findNearestPlace = (tiles, camera) => {
    let nearestPlace = null;
    for (const { tile, drawing } of tiles) {
        for (const [name, , tileX, tileY] of drawing.places) {
            const x = (tile.x + tileX / TILE_EXTENT) / 2 ** tile.zoom;
            const y = (tile.y + tileY / TILE_EXTENT) / 2 ** tile.zoom;
            const distance = Math.hypot(x - camera.x, y - camera.y);
            if (!nearestPlace || distance < nearestPlace.distance) {
                nearestPlace = { name, x, y, distance };
            }
        }
    }
    return nearestPlace;
};

/** Returns the caption that explains an empty or incomplete map, or null. */
export const describeTileStatus = ({ tiles, isLoading, hasFailed }, { camera }) => {
    if (isLoading) {
        return tiles.length === 0 ? "Loading map…" : null;
    }
    if (hasFailed) {
        return "Streets here need a connection";
    }
    if (camera.zoom <= MAX_BUNDLED_SHAPE_ZOOM || tiles.some(tile => !tile.isBundled)) {
        return null;
    }
    const place = findNearestPlace(tiles, camera);
    if (!place) {
        return "No street map here";
    }
    const meters = getDistanceMeters(unprojectPoint(camera), unprojectPoint(place));
    return `No streets · ${Math.ceil(meters / 1000)} km from ${place.name}`;
};
