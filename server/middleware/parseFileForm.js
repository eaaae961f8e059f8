import multer from "multer";
import { ApiError } from "../errors.js";

const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;
const FIELD_LIMITS = { files: 1, fields: 10, fieldSize: 4096 };

/** Returns middleware that reads a multipart form into `request.body` and `request.file`. */
export const createFileFormParser = ({ maxFileBytes, limitMessage }) => {
    const parseForm = multer({ limits: { ...FIELD_LIMITS, fileSize: maxFileBytes } }).single(
        "file",
    );
    const toApiError = error =>
        error.code === "LIMIT_FILE_SIZE"
            ? new ApiError("limit", limitMessage)
            : new ApiError("malformed", 'Send a multipart form with one part named "file".');

    return (request, response, next) => {
        if (Number(request.get("Content-Length")) > maxFileBytes + MAX_FORM_OVERHEAD_BYTES) {
            throw new ApiError("limit", limitMessage);
        }
        parseForm(request, response, error => next(error && toApiError(error)));
    };
};
