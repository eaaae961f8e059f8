import { getTileKey, TILE_EXTENT } from "../../../../rules/mapTiles.js";
import { getWorldSize } from "./camera.js";

/** Adds the viewport offset and the scale from tile units to points to a `{tile, drawing}`. */
export const placeTile = (loadedTile, { camera, size }) => {
    const { tile } = loadedTile;
    const worldSize = getWorldSize(camera.zoom);
    const tileSize = worldSize / 2 ** tile.zoom;
    return {
        ...loadedTile,
        key: getTileKey(tile),
        left: size.width / 2 + tile.x * tileSize - camera.x * worldSize,
        top: size.height / 2 + tile.y * tileSize - camera.y * worldSize,
        scale: tileSize / TILE_EXTENT,
    };
};

export const toViewportPoint = ({ left, top, scale }, x, y) => ({
    x: left + x * scale,
    y: top + y * scale,
});
