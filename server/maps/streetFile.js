import { open } from "node:fs/promises";
import { PMTiles, TileType } from "pmtiles";

const MAGIC_TEXT = "PMTiles";
const OPENSTREETMAP_ATTRIBUTION = {
    text: "© OpenStreetMap",
    url: "https://www.openstreetmap.org/copyright",
};

const createByteSource = (filePath, fileHandle) => ({
    getKey: () => filePath,
    getBytes: async (offset, length) => {
        const bytes = new Uint8Array(length);
        await fileHandle.read(bytes, 0, length, offset);
        return { data: bytes.buffer };
    },
});

const readStreetSource = async (filePath, fileHandle) => {
    const byteSource = createByteSource(filePath, fileHandle);
    const { data: magicBytes } = await byteSource.getBytes(0, MAGIC_TEXT.length);
    if (Buffer.from(magicBytes).toString() !== MAGIC_TEXT) {
        throw new Error("it is not a PMTiles file");
    }
    const archive = new PMTiles(byteSource);
    const header = await archive.getHeader().catch(cause => {
        throw new Error("its header is damaged", { cause });
    });
    const { size, mtimeMs } = await fileHandle.stat();
    if (size < header.tileDataOffset + header.tileDataLength) {
        throw new Error("it is truncated; download it again");
    }
    if (header.tileType !== TileType.Mvt) {
        throw new Error("it does not hold vector tiles (MVT)");
    }
    const metadata = await archive.getMetadata();
    if (!metadata.vector_layers?.some(layer => layer.id === "roads")) {
        throw new Error('it has no "roads" layer, so it is not a Protomaps basemap extract');
    }
    const { minZoom, maxZoom, minLon, minLat, maxLon, maxLat } = header;
    return {
        coverage: {
            version: `${size.toString(36)}-${Math.round(mtimeMs).toString(36)}`,
            minZoom,
            maxZoom,
            bounds: { west: minLon, south: minLat, east: maxLon, north: maxLat },
            attribution: OPENSTREETMAP_ATTRIBUTION,
        },
        readTile: async ({ zoom, x, y }) => (await archive.getZxy(zoom, x, y))?.data,
        close: () => fileHandle.close(),
    };
};

/**
 * Opens a PMTiles extract as a street source: `{coverage, readTile(tile), close()}`, where
 * `readTile` resolves to MVT bytes, or to undefined for a tile that the file lacks.
 */
export const openStreetFile = async filePath => {
    let fileHandle;
    try {
        fileHandle = await open(filePath);
        return await readStreetSource(filePath, fileHandle);
    } catch (cause) {
        await fileHandle?.close();
        const reason = cause.code === "ENOENT" ? "it does not exist" : cause.message;
        throw new Error(`MAP_FILE ${filePath} cannot be used: ${reason}. See docs/maps.md.`, {
            cause,
        });
    }
};
