// Rebuilds the app's world map (assets/tiles) and the server's town index (server/maps/data).
import { writeTownFiles } from "./tiles/townFiles.js";
import { writeWorldTiles } from "./tiles/worldTiles.js";

const byteCount = await writeWorldTiles();
console.log(`World tiles: ${(byteCount / 1e6).toFixed(2)} MB`);
console.log(`Town index: ${await writeTownFiles()} towns`);
