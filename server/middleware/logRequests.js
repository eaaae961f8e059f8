/** Logs one line per request. Headers, bodies and query strings may hold secrets and are omitted. */
export const createRequestLogger = logger => (request, response, next) => {
    const startTimeMs = performance.now();
    const { method, path, ip } = request;

    response.on("close", () => {
        const { errorCode, unexpectedError } = response.locals;
        const entry = {
            method,
            path,
            status: response.headersSent ? response.statusCode : null,
            code: errorCode,
            durationMs: Math.round(performance.now() - startTimeMs),
            ip,
            userId: request.caller?.id,
        };
        if (unexpectedError) {
            logger.error({ ...entry, err: unexpectedError }, "request failed");
        } else {
            logger.info(entry, response.writableFinished ? "request" : "request aborted");
        }
    });
    next();
};
