const OFFLINE_MESSAGES = {
    offline: "No connection. Check your signal and try again.",
    timeout: "The server took too long to answer. Check your signal and try again.",
    unexpectedResponse:
        "Something other than the Shelftrail server answered. Check the server address, or sign in to this Wi-Fi.",
};

/** The one error type of the data layer. `status` is 0 when the API sent no response. */
export class ApiError extends Error {
    constructor({
        code,
        message = OFFLINE_MESSAGES[code],
        status = 0,
        fields = {},
        details,
        cause,
    }) {
        super(message, { cause });
        this.name = "ApiError";
        this.code = code;
        this.status = status;
        this.fields = fields;
        this.details = details;
        this.isOffline = code in OFFLINE_MESSAGES;
    }
}

export const createCancelledError = () =>
    new ApiError({ code: "cancelled", message: "The request was cancelled." });

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns true when the API refused the request itself, so that repeating it cannot help. */
export const isRejection = error =>
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status) &&
    error.code !== "disabled";
