const STATUS_BY_CODE = {
    malformed: 400,
    unauthenticated: 401,
    credentials: 401,
    forbidden: 403,
    disabled: 403,
    missing: 404,
    conflict: 409,
    limit: 413,
    invalid: 422,
    encoding: 422,
    columns: 422,
    format: 422,
    empty: 422,
    rate: 429,
    internal: 500,
    storage: 507,
};

/** An error response. `message` and the values of `fields` are shown to the user. */
export class ApiError extends Error {
    constructor(code, message, { fields, details, retryAfterSeconds } = {}) {
        super(message);
        this.name = "ApiError";
        this.code = code;
        this.status = STATUS_BY_CODE[code];
        this.fields = fields;
        this.details = details;
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

/** Also used for a record that the caller may not see, so its existence is not disclosed. */
export const createMissingError = noun => new ApiError("missing", `This ${noun} was not found.`);

export const createFieldError = (fieldPath, message, code = "invalid") =>
    new ApiError(code, message, { fields: { [fieldPath]: message } });

export const createUnauthenticatedError = () =>
    new ApiError("unauthenticated", "Sign in to continue.");

export const createDisabledError = () =>
    new ApiError("disabled", "This account is disabled. Ask your supervisor to enable it.");
