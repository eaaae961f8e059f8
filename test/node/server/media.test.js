import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import { describe, test } from "node:test";
import sharp from "sharp";
import { MAX_PHOTO_BYTES } from "../../../rules/limits.js";
import { getMediaDirectory } from "../../../server/dataDirectory.js";
import { assertContains } from "../../support/assertContains.js";
import { assertApiError, assertInvalidField } from "../../support/httpClient.js";
import {
    getJson,
    postAudit,
    postPhoto,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";
import { createJpeg, createPhotoKey } from "../../support/records.js";

const jpeg = await createJpeg({ width: 640, height: 480 });

const padJpeg = byteLength => Buffer.concat([jpeg], byteLength);

const listMediaFiles = async server => {
    const directory = getMediaDirectory(server.settings.dataDirectory);
    const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
    return entries.filter(entry => entry.isFile());
};

/** Zeroes the scan header's spectral end, as some Samsung cameras do. Decoders warn about it. */
const buildNonconformingJpeg = () => {
    const bytes = Buffer.from(jpeg);
    const spectralEndOffset = 12;
    bytes[bytes.indexOf("ffda", "hex") + spectralEndOffset] = 0;
    return bytes;
};

describe("POST /media", () => {
    test("returns each kind of camera JPEG byte for byte", async context => {
        const { rep, supervisor, day } = await startWorkingDayFixture(context);
        const files = {
            baseline: jpeg,
            progressive: await sharp(jpeg).jpeg({ progressive: true }).toBuffer(),
            greyscale: await sharp(jpeg).toColourspace("b-w").jpeg().toBuffer(),
            "with decoder warnings": buildNonconformingJpeg(),
            "with a trailer, at the size limit": padJpeg(MAX_PHOTO_BYTES),
        };
        for (const [name, bytes] of Object.entries(files)) {
            const key = createPhotoKey(rep.user, "attendance", day.id);
            assert.deepEqual(
                (await postPhoto(rep, key, bytes)).body,
                { key, uploaded: true },
                name,
            );
            assert.ok(bytes.equals((await supervisor.get(`/media/${key}`)).body), name);
        }
    });

    test("refuses a file that is not a whole JPEG and writes nothing", async context => {
        const { server, rep, day } = await startWorkingDayFixture(context);
        const firstHalf = jpeg.subarray(0, jpeg.length / 2);
        const files = [
            Buffer.alloc(0),
            firstHalf,
            Buffer.concat([firstHalf], jpeg.length),
            jpeg.subarray(0, -2),
            Buffer.from("ffd8ffe0ffd9", "hex"),
            await sharp(jpeg).png().toBuffer(),
        ];
        for (const bytes of files) {
            assertInvalidField(await postPhoto(rep, day.checkInPhotoKey, bytes), "file");
        }
        assert.deepEqual(await listMediaFiles(server), []);
    });

    test("refuses a photo over the byte limit", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        const bytes = padJpeg(MAX_PHOTO_BYTES + 1);
        assertApiError(await postPhoto(rep, day.checkInPhotoKey, bytes), 413, "limit");
    });

    test("refuses a photo over the pixel limit", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        const create = { width: 4001, height: 4000, channels: 3, background: "white" };
        const bytes = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
        assertApiError(await postPhoto(rep, day.checkInPhotoKey, bytes), 413, "limit");
    });

    test("accepts the same bytes again", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        await postPhoto(rep, day.checkInPhotoKey, jpeg);
        assert.equal((await postPhoto(rep, day.checkInPhotoKey, jpeg)).status, 200);
    });

    test("keeps the acknowledged one of two photos sent under one key", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        const key = day.checkInPhotoKey;
        const files = [await createJpeg({ seed: 1 }), await createJpeg({ seed: 2 })];
        const responses = await Promise.all(files.map(bytes => postPhoto(rep, key, bytes)));
        const statuses = responses.map(response => response.status);
        assert.deepEqual(statuses.toSorted(), [200, 409]);
        assert.deepEqual((await rep.get(`/media/${key}`)).body, files[statuses.indexOf(200)]);
    });

    test("refuses a key that is malformed or not the caller's", async context => {
        const { supervisor, day } = await startWorkingDayFixture(context);
        const keys = [
            day.checkInPhotoKey,
            createPhotoKey({ orgId: randomUUID() }, "audit", randomUUID()),
            createPhotoKey(supervisor.user, "audit", ".."),
        ];
        for (const key of keys) {
            assertInvalidField(await postPhoto(supervisor, key), "key");
        }
    });

    test("leaves no file and no row when the disk is full", async context => {
        const { server, rep, day } = await startWorkingDayFixture(context);
        const { writeFile } = fs;
        context.mock.method(fs, "writeFile", async (filePath, bytes) => {
            await writeFile(filePath, bytes.subarray(0, 100));
            throw Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
        });
        assertApiError(await postPhoto(rep, day.checkInPhotoKey), 507, "storage");
        assert.deepEqual(await listMediaFiles(server), []);
        assert.equal((await getJson(rep, `/attendance/${day.id}`)).checkInPhotoUploaded, false);
    });
});

describe("photos of a record", () => {
    test("shows which photo is missing, whether the others came before or after", async context => {
        const { rep, day, outlet } = await startWorkingDayFixture(context);
        const id = randomUUID();
        const photos = [1, 5, 6].map(step => ({
            step,
            key: createPhotoKey(rep.user, "audit", id),
        }));
        await postPhoto(rep, photos[0].key);
        await postAudit(rep, day, outlet, { id, photos });
        await postPhoto(rep, photos[2].key);
        const audit = await getJson(rep, `/audits/${id}`);
        assert.deepEqual(
            audit.photos.map(photo => photo.uploaded),
            [true, false, true],
        );
        assert.deepEqual(audit.flags, ["photosPending"]);
    });

    test("clears photosPending when the last photo arrives", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        await postPhoto(rep, day.checkInPhotoKey);
        assertContains(await getJson(rep, `/attendance/${day.id}`), {
            checkInPhotoUploaded: true,
            flags: [],
        });
    });

    test("shows only a photo that the record's own user uploaded", async context => {
        const { rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        const id = randomUUID();
        const key = createPhotoKey(rep.user, "audit", id);
        await postPhoto(supervisor, key, await createJpeg({ seed: 2 }));
        await postAudit(rep, day, outlet, { id, photos: [{ step: 1, key }] });
        assertApiError(await supervisor.get(`/media/${key}`), 404, "missing");
        await postPhoto(rep, key, jpeg);
        assert.deepEqual((await supervisor.get(`/media/${key}`)).body, jpeg);
    });
});

describe("GET /media", () => {
    test("returns an upright thumbnail", async context => {
        const { rep, day } = await startWorkingDayFixture(context);
        const portrait = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();
        await postPhoto(rep, day.checkInPhotoKey, portrait);
        const { body } = await rep.get(`/media/${day.checkInPhotoKey}?size=thumb`);
        assertContains(await sharp(body).metadata(), { format: "jpeg", width: 240, height: 320 });
    });

    test("hides a photo from other reps and organisations", async context => {
        const { server, rep, supervisor, day } = await startWorkingDayFixture(context);
        await postPhoto(rep, day.checkInPhotoKey);
        for (const other of [
            await server.createMember(supervisor),
            await server.createOrganisation(),
        ]) {
            assertApiError(await other.get(`/media/${day.checkInPhotoKey}`), 404, "missing");
        }
    });
});
