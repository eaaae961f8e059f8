// `npm run tiles` writes both files. They load as flat buffers, so nothing is parsed or sorted here.
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliDecompress } from "node:zlib";
import { around } from "geokdbush";
import KDBush from "kdbush";

/** A serialised KDBush of longitudes and latitudes. */
export const TOWN_TREE_URL = new URL("data/townTree.br", import.meta.url);
/** One line per town, in the order of the tree's ids: name, region, country, latitude, longitude. */
export const TOWN_TABLE_URL = new URL("data/townTable.br", import.meta.url);

const NEWLINE_BYTE = 0x0a;

const readCompressedFile = async url => promisify(brotliDecompress)(await readFile(url));

const loadTownIndex = async () => {
    const [treeBytes, table] = await Promise.all(
        [TOWN_TREE_URL, TOWN_TABLE_URL].map(readCompressedFile),
    );
    const tree = KDBush.from(new Uint8Array(treeBytes).buffer);
    const lineOffsets = new Uint32Array(tree.numItems + 1);
    for (let index = 0; index < tree.numItems; index += 1) {
        lineOffsets[index + 1] = table.indexOf(NEWLINE_BYTE, lineOffsets[index]) + 1;
    }
    return { tree, table, lineOffsets };
};

let townIndexPromise = null;

/** Resolves to `{name, region, country, lat, lng}`, or null with no town in `maxDistanceMeters`. */
export const findNearestTown = async (position, maxDistanceMeters) => {
    townIndexPromise ??= loadTownIndex();
    const { tree, table, lineOffsets } = await townIndexPromise;
    const [index] = around(tree, position.lng, position.lat, 1, maxDistanceMeters / 1000);
    if (index === undefined) {
        return null;
    }
    const line = table.toString("utf8", lineOffsets[index], lineOffsets[index + 1] - 1);
    const [name, region, country, lat, lng] = line.split("\t");
    return { name, region, country, lat: Number(lat), lng: Number(lng) };
};
