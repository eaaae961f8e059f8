// Byte sequences are binary strings: one character for each byte.
const START_OF_IMAGE = "\xff\xd8";
const START_OF_SCAN = "\xff\xda";
const END_OF_IMAGE = "\xff\xd9";
const MARKER_PREFIX = "\xff";
const FILL_BYTES = "\xff\xff";
const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;
const CHUNK_BYTES = 16 * 1024;

/** Returns the offset of the image data, after the metadata segments, or null if it is absent. */
const findScanOffset = async file => {
    let offset = MARKER_BYTES;
    while (offset + SEGMENT_HEADER_BYTES <= file.size) {
        const header = await file.readBytes(offset, SEGMENT_HEADER_BYTES);
        if (header.startsWith(START_OF_SCAN)) {
            return offset;
        }
        if (!header.startsWith(MARKER_PREFIX)) {
            return null;
        }
        const segmentLength = header.charCodeAt(2) * 256 + header.charCodeAt(3);
        offset += header.startsWith(FILL_BYTES) ? 1 : MARKER_BYTES + segmentLength;
    }
    return null;
};

/** Searches backwards, because some cameras append vendor data after the end marker. */
const hasEndMarker = async (file, scanOffset) => {
    // Chunks overlap by one byte so that no marker is split between two of them.
    for (let end = file.size; end > scanOffset; end -= CHUNK_BYTES - 1) {
        const start = Math.max(scanOffset, end - CHUNK_BYTES);
        const chunk = await file.readBytes(start, end - start);
        if (chunk.includes(END_OF_IMAGE)) {
            return true;
        }
    }
    return false;
};

/**
 * Returns false when `file`, a `{size, readBytes(offset, length)}`, is empty, truncated or not a
 * JPEG. Only an end marker after the image data counts: the EXIF thumbnail has one of its own.
 */
export const isCompleteJpeg = async file => {
    if (file.size < MARKER_BYTES || (await file.readBytes(0, MARKER_BYTES)) !== START_OF_IMAGE) {
        return false;
    }
    const scanOffset = await findScanOffset(file);
    return scanOffset !== null && hasEndMarker(file, scanOffset);
};
