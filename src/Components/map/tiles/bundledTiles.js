import { getTileKey } from "../../../../rules/mapTiles.js";

// Dynamic imports keep these files from being evaluated at launch; Metro still bundles them.
const TILE_FILE_LOADERS = {
    0: () => import("../../../../assets/tiles/zoom0.json"),
    2: () => import("../../../../assets/tiles/zoom2.json"),
    4: () => import("../../../../assets/tiles/zoom4.json"),
    6: () => import("../../../../assets/tiles/zoom6.json"),
};
const OPEN_SEA_DRAWING = { paths: {}, streets: [], places: [] };

export const loadBundledDrawing = async tile => {
    const tileFile = await TILE_FILE_LOADERS[tile.zoom]();
    const json = tileFile.default[getTileKey(tile)];
    return json ? JSON.parse(json) : OPEN_SEA_DRAWING;
};
