import { PbfWriter } from "pbf";
import { Compression, TileType, zxyToTileId } from "pmtiles";

const HEADER_LENGTH = 127;

const encodeVarints = values => {
    const writer = new PbfWriter();
    values.forEach(value => writer.writeVarint(value));
    return writer.finish();
};

/** Returns an uncompressed PMTiles version 3 archive that holds `bytes` as its only tile. */
export const buildPmtilesFile = ({
    tile,
    bytes,
    bounds,
    tileType = TileType.Mvt,
    layerNames = ["roads"],
}) => {
    // Entry count, then the entry's tile id, run length, byte length and offset plus one.
    const directory = encodeVarints([
        1,
        zxyToTileId(tile.zoom, tile.x, tile.y),
        1,
        bytes.length,
        1,
    ]);
    const metadata = Buffer.from(JSON.stringify({ vector_layers: layerNames.map(id => ({ id })) }));
    const sections = [directory, metadata, Buffer.alloc(0), bytes];

    const header = Buffer.alloc(HEADER_LENGTH);
    header.write("PMTiles\x03");
    let offset = HEADER_LENGTH;
    sections.forEach((section, index) => {
        header.writeUInt32LE(offset, 8 + 16 * index);
        header.writeUInt32LE(section.length, 16 + 16 * index);
        offset += section.length;
    });
    header.set([Compression.None, Compression.None, tileType, tile.zoom, tile.zoom], 97);
    [bounds.west, bounds.south, bounds.east, bounds.north].forEach((degrees, index) =>
        header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index),
    );
    return Buffer.concat([header, ...sections]);
};
