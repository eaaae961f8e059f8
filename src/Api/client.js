import { createCancelledError, isRejection } from "./ApiError.js";
import { postRefresh } from "./auth.js";

/** Returns a function whose concurrent callers share one run of `operation`. */
const shareConcurrentCalls = operation => {
    let pendingCall = null;
    return () => {
        pendingCall ??= operation().finally(() => {
            pendingCall = null;
        });
        return pendingCall;
    };
};

/**
 * Returns the API client of one sign-in. It holds that sign-in's tokens and no others, so a request
 * that outlives a sign-out can never be sent as the next user.
 */
export const createApiClient = ({
    connection,
    session,
    onSessionRefreshed,
    onSessionExpired,
    onDisabledChange,
}) => {
    let tokens = session;
    let isClosed = false;

    const getHeaders = () => ({ Authorization: `Bearer ${tokens.accessToken}` });

    const assertOpen = () => {
        if (isClosed) {
            throw createCancelledError();
        }
    };

    const refreshTokens = shareConcurrentCalls(async () => {
        try {
            tokens = await postRefresh(connection, { refreshToken: tokens.refreshToken });
        } catch (error) {
            if (!isClosed && (error.status === 401 || isRejection(error))) {
                onSessionExpired();
            }
            throw error;
        }
        assertOpen();
        await onSessionRefreshed(tokens);
    });

    const runWithRefresh = async operation => {
        assertOpen();
        const usedTokens = tokens;
        try {
            return await operation();
        } catch (error) {
            if (error.status !== 401) {
                throw error;
            }
        }
        assertOpen();
        // A slow request can come back with 401 after another one has already refreshed.
        if (usedTokens === tokens) {
            await refreshTokens();
        }
        return operation();
    };

    const sendRequest = async request => {
        try {
            const response = await runWithRefresh(() =>
                connection.sendRequest({
                    ...request,
                    headers: { ...request.headers, ...getHeaders() },
                }),
            );
            onDisabledChange(false);
            return response;
        } catch (error) {
            if (error.code === "disabled") {
                onDisabledChange(true);
            }
            throw error;
        }
    };

    const requestJson = async request => (await sendRequest(request)).data;

    /** Resolves with `{data, etag}`, or with null when the resource still matches `etag`. */
    const getIfChanged = async (path, query, etag) => {
        const headers = etag ? { "If-None-Match": etag } : {};
        const response = await sendRequest({ method: "GET", path, query, headers });
        return response.status === 304 ? null : response;
    };

    const getAuthorizedRequest = (path, query) => ({
        url: connection.buildUrl(path, query),
        headers: getHeaders(),
    });

    return {
        get: (path, query, options) => requestJson({ method: "GET", path, query, ...options }),
        post: (path, body, options) => requestJson({ method: "POST", path, body, ...options }),
        patch: (path, body, options) => requestJson({ method: "PATCH", path, body, ...options }),
        delete: path => requestJson({ method: "DELETE", path }),
        getIfChanged,
        getAuthorizedRequest,
        runAuthorized: (path, query, operation) =>
            runWithRefresh(() => operation(getAuthorizedRequest(path, query))),
        /** Resolves with the current user, having refreshed the access token if it had expired. */
        verifySession: shareConcurrentCalls(() => requestJson({ method: "GET", path: "/me" })),
        close: () => {
            isClosed = true;
        },
    };
};
