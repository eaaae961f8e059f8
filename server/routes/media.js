import { Router } from "express";
import { z } from "zod";
import { photoKeyField } from "../../rules/fields.js";
import { MAX_PHOTO_BYTES } from "../../rules/limits.js";
import { createFieldError, createMissingError } from "../errors.js";
import { getContentHash, readPhotoFile, writePhotoFiles } from "../media/photoFiles.js";
import { createFileFormParser } from "../middleware/parseFileForm.js";
import { checkPhotoUpload, findVisiblePhoto, storePhoto } from "../queries/photos.js";
import { parseInput } from "../validation.js";
import { createUploadContext } from "./recordUploads.js";

const parsePhotoForm = createFileFormParser({
    maxFileBytes: MAX_PHOTO_BYTES,
    limitMessage: `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`,
});

const photoFormSchema = z.object({ key: photoKeyField });
const photoQuerySchema = z.object({ size: z.literal("thumb", "Use size=thumb.").optional() });

export const createMediaRouter = ({ database, writer, clock, mediaStore }) => {
    const router = Router();

    router.post("/media", parsePhotoForm, async (request, response) => {
        const { caller, file } = request;
        const { key } = parseInput(photoFormSchema, { key: request.body?.key });
        if (!file) {
            throw createFieldError("file", "Attach the photo.");
        }
        const contentHash = getContentHash(file.buffer);
        // Checked first so that a refused upload leaves no file. A repeated upload is written
        // again, which restores a file that was lost.
        checkPhotoUpload(database, { key, contentHash }, caller);
        await writePhotoFiles(mediaStore, { orgId: caller.orgId, bytes: file.buffer, contentHash });
        const upload = createUploadContext(request, clock);
        await writer.write(() => storePhoto(database, { key, contentHash }, upload));
        response.json({ key, uploaded: true });
    });

    router.get("/media/*key", async (request, response) => {
        const { caller } = request;
        const isThumbnail = parseInput(photoQuerySchema, request.query).size === "thumb";
        const photo = findVisiblePhoto(database, caller, request.params.key.join("/"));
        const bytes =
            photo &&
            (await readPhotoFile(mediaStore, { ...photo, orgId: caller.orgId, isThumbnail }));
        if (!bytes) {
            throw createMissingError("photo");
        }
        // Vary keeps a shared phone's cache from showing one user's photo to the next.
        response.set("Cache-Control", "private, max-age=31536000, immutable").vary("Authorization");
        response.type("jpeg").send(bytes);
    });

    return router;
};
