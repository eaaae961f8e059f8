import { ApiError } from "../errors.js";

const DISK_FULL_CODES = new Set(["SQLITE_FULL", "ENOSPC", "EDQUOT"]);
const CLIENT_DISCONNECT_CODE = "ERR_STREAM_PREMATURE_CLOSE";

const toApiError = error => {
    if (error instanceof ApiError) {
        return error;
    }
    // Express and its body parser set a 4xx status on errors that the request caused.
    if (error.status >= 400 && error.status < 500) {
        return new ApiError("malformed", "The request could not be read.");
    }
    if (DISK_FULL_CODES.has(error.code)) {
        return new ApiError("storage", "The server has no space left. Tell whoever runs it.");
    }
    return new ApiError("internal", "The server had a problem. Try again shortly.");
};

export const handleUnknownRoute = () => {
    throw new ApiError("missing", "The server has nothing at this address.");
};

export const createErrorHandler = logger => (error, _request, response, _next) => {
    const { status, code, message, fields, details, retryAfterSeconds } = toApiError(error);
    response.locals.errorCode = code;
    if (status >= 500 && error.code !== CLIENT_DISCONNECT_CODE) {
        response.locals.unexpectedError = error;
        // The request's own log line has already been written.
        if (response.closed) {
            logger.error({ err: error }, "request failed after its connection closed");
        }
    }
    // Aborting the connection is the only way to mark a partly sent download as incomplete.
    if (response.headersSent) {
        response.destroy();
        return;
    }
    if (retryAfterSeconds) {
        response.set("Retry-After", String(retryAfterSeconds));
    }
    // Replaces the headers that a download route may have set before it failed.
    response.removeHeader("Content-Disposition");
    response.set("Cache-Control", "no-store").type("json");
    response.status(status).json({ code, message, fields, details });
};
