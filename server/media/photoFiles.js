// Files are named by the hash of their content, so concurrent or repeated uploads cannot
// overwrite one photo with another.
import { createHash } from "node:crypto";
import sharp from "sharp";
import { MAX_PHOTO_PIXELS } from "../../rules/limits.js";
import { ApiError, createFieldError } from "../errors.js";

const THUMBNAIL_LONG_EDGE_PIXELS = 320;
const THUMBNAIL_QUALITY = 70;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

// Each photo is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

const createDamagedPhotoError = () =>
    createFieldError("file", "The photo is damaged or is not a JPEG. Take it again.");

const throwDamagedPhotoError = () => {
    throw createDamagedPhotoError();
};

const hasJpegMarkers = bytes =>
    bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE) &&
    bytes.lastIndexOf(JPEG_END_MARKER) !== -1;

/** Decodes all of `bytes`, which also proves that they are a whole JPEG. */
const createThumbnail = async bytes => {
    if (!hasJpegMarkers(bytes)) {
        throw createDamagedPhotoError();
    }
    // Some phone cameras write files that decode with warnings, which sharp refuses by default.
    const image = sharp(bytes, { failOn: "error", limitInputPixels: false });
    const { width, height } = await image.metadata().catch(throwDamagedPhotoError);
    if (width * height > MAX_PHOTO_PIXELS) {
        const megapixels = MAX_PHOTO_PIXELS / 1_000_000;
        throw new ApiError("limit", `A photo can have at most ${megapixels} megapixels.`);
    }
    return image
        .autoOrient()
        .resize(THUMBNAIL_LONG_EDGE_PIXELS, THUMBNAIL_LONG_EDGE_PIXELS, {
            fit: "inside",
            withoutEnlargement: true,
        })
        .jpeg({ quality: THUMBNAIL_QUALITY })
        .toBuffer()
        .catch(throwDamagedPhotoError);
};

export const getPhotoStoreName = ({ orgId, contentHash, isThumbnail }) => {
    const hex = contentHash.toString("hex");
    return `${orgId}/${hex.slice(0, 2)}/${hex}${isThumbnail ? ".thumb" : ""}.jpg`;
};

export const getContentHash = bytes => createHash("sha256").update(bytes).digest();

/** Validates `bytes`, stores the photo and its thumbnail, and returns the content hash. */
export const writePhotoFiles = async (
    mediaStore,
    { orgId, bytes, contentHash = getContentHash(bytes) },
) => {
    const thumbnail = await createThumbnail(bytes);
    await mediaStore.writeFile(getPhotoStoreName({ orgId, contentHash }), bytes);
    await mediaStore.writeFile(
        getPhotoStoreName({ orgId, contentHash, isThumbnail: true }),
        thumbnail,
    );
    return contentHash;
};

/** `photo` is `{orgId, contentHash, isThumbnail}`. Resolves to null when the file is gone. */
export const readPhotoFile = (mediaStore, photo) => mediaStore.readFile(getPhotoStoreName(photo));
