import { getTileKey } from "../../rules/mapTiles.js";

/** Resolves to the zooms and bounds for which the server has streets, or null. */
export const getStreetCoverage = async api => (await api.get("/map/streets")).streets;

export const getTileDrawing = (api, tile, options) =>
    api.get(`/map/tiles/${getTileKey(tile)}`, undefined, options);
