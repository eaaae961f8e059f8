import multer from "multer";
import { MAX_PHOTO_BYTES } from "../../rules/limits.js";
import { ApiError } from "../errors.js";

const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;
const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTES = 1024;

const parseForm = multer({
    limits: {
        fileSize: MAX_PHOTO_BYTES,
        files: 1,
        fields: MAX_FIELD_COUNT,
        fieldSize: MAX_FIELD_BYTES,
    },
}).single("file");

const createLimitError = () =>
    new ApiError("limit", `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);

const toApiError = error =>
    error.code === "LIMIT_FILE_SIZE"
        ? createLimitError()
        : new ApiError("malformed", "Send the photo as a form with a key and one file.");

/** Middleware that reads the multipart form into `request.body` and `request.file`. */
export const parsePhotoForm = (request, response, next) => {
    if (Number(request.get("Content-Length")) > MAX_PHOTO_BYTES + MAX_FORM_OVERHEAD_BYTES) {
        throw createLimitError();
    }
    parseForm(request, response, error => next(error && toApiError(error)));
};
