import { toCaptureTimestamp } from "../../rules/dates.js";
import { API_MARKER_HEADER, CLIENT_TIME_HEADER, SERVER_TIME_HEADER } from "../../rules/protocol.js";
import { ApiError } from "./ApiError.js";

const JSON_TIMEOUT_MS = 30_000;
// Lets a large audit through on a link as slow as 8 kbit/s.
const TIMEOUT_MS_PER_CHARACTER = 1;
export const BULK_TIMEOUT_MS = 180_000;
const BODYLESS_STATUSES = [204, 304];

const encodeQuery = query =>
    Object.entries(query ?? {})
        .filter(([, value]) => value !== null && value !== undefined && value !== "")
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
        .join("&");

const encodeBody = body => {
    if (body instanceof FormData) {
        return { body, timeoutMs: BULK_TIMEOUT_MS };
    }
    if (body === undefined) {
        return { timeoutMs: JSON_TIMEOUT_MS };
    }
    const text = JSON.stringify(body);
    return {
        body: text,
        headers: { "Content-Type": "application/json" },
        timeoutMs: JSON_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER,
    };
};

const parseBody = response => {
    if (!response.getHeader(API_MARKER_HEADER)) {
        throw new ApiError({ code: "unexpectedResponse" });
    }
    try {
        return BODYLESS_STATUSES.includes(response.status) ? null : JSON.parse(response.text);
    } catch (cause) {
        throw new ApiError({ code: "unexpectedResponse", cause });
    }
};

/**
 * Returns the HTTP layer for `serverUrl` without authentication. `onReachable` receives
 * the server's time with every API response, and `onUnreachable` is called when none arrives.
 */
export const createConnection = ({ serverUrl, transport, clock, onReachable, onUnreachable }) => {
    const buildUrl = (path, query) =>
        [`${serverUrl}${path}`, encodeQuery(query)].filter(Boolean).join("?");

    const exchangeRequest = async ({ method, path, query, body, headers, timeoutMs, signal }) => {
        const encoded = encodeBody(body);
        const response = await transport({
            method,
            url: buildUrl(path, query),
            headers: {
                [CLIENT_TIME_HEADER]: toCaptureTimestamp(clock.getNow()),
                ...encoded.headers,
                ...headers,
            },
            body: encoded.body,
            timeoutMs: timeoutMs ?? encoded.timeoutMs,
            signal,
        });
        const data = parseBody(response);
        onReachable?.(Date.parse(response.getHeader(SERVER_TIME_HEADER)));
        if (response.status >= 400) {
            throw new ApiError({ ...data, status: response.status });
        }
        return { status: response.status, data, etag: response.getHeader("ETag") };
    };

    const sendRequest = request =>
        exchangeRequest(request).catch(error => {
            if (error.isOffline) {
                onUnreachable?.();
            }
            throw error;
        });

    return { buildUrl, sendRequest };
};
