import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { isCompleteJpeg } from "../../../src/Device/jpeg.js";

const createImage = () =>
    sharp({ create: { width: 64, height: 48, channels: 3, background: "teal" } });

const checkContent = content =>
    isCompleteJpeg({
        size: content.length,
        readBytes: async (offset, length) => content.toString("latin1", offset, offset + length),
    });

const embedThumbnail = (photo, thumbnail) => {
    const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
    segmentHeader.writeUInt16BE(thumbnail.length + 2, 2);
    return Buffer.concat([photo.subarray(0, 2), segmentHeader, thumbnail, photo.subarray(2)]);
};

const jpeg = await createImage().jpeg().toBuffer();

test("accepts a JPEG with an embedded thumbnail", async () => {
    assert.equal(await checkContent(embedThumbnail(jpeg, jpeg)), true);
});

test("accepts a progressive JPEG", async () => {
    assert.equal(
        await checkContent(await createImage().jpeg({ progressive: true }).toBuffer()),
        true,
    );
});

test("accepts vendor data of any length after the end marker", async () => {
    // The middle three put the end marker on the boundary of a 16 KB chunk.
    for (const byteCount of [1, 16_382, 16_383, 16_384, 500_000]) {
        const content = Buffer.concat([jpeg, Buffer.alloc(byteCount)]);
        assert.equal(await checkContent(content), true, `${byteCount} trailing bytes`);
    }
});

test("rejects a JPEG truncated at any byte, even after its thumbnail's end marker", async () => {
    const content = embedThumbnail(jpeg, jpeg);
    for (let byteCount = 0; byteCount < content.length; byteCount += 1) {
        assert.equal(
            await checkContent(content.subarray(0, byteCount)),
            false,
            `${byteCount} bytes`,
        );
    }
});

test("rejects a PNG", async () => {
    assert.equal(await checkContent(await createImage().png().toBuffer()), false);
});
