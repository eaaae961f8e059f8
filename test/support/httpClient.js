import assert from "node:assert/strict";

const encodeBody = body =>
    typeof body === "string" || body instanceof FormData || body instanceof Uint8Array
        ? body
        : JSON.stringify(body);

/** Returns `{status, headers, body}`. `body` is parsed JSON, a Buffer, or null when empty. */
export const sendRequest = async (serverUrl, method, path, options = {}) => {
    const { body, headers, accessToken, signal } = options;
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}${path}`, {
        method,
        body: encodeBody(body),
        headers: {
            ...(isJsonRequest && { "Content-Type": "application/json" }),
            ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
            ...headers,
        },
        signal,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const result = { status: response.status, headers: response.headers, body: null };
    if (bytes.length === 0) {
        return result;
    }
    const isJsonResponse = response.headers.get("Content-Type")?.startsWith("application/json");
    return { ...result, body: isJsonResponse ? JSON.parse(bytes) : bytes };
};

/** Returns the body of a 2xx `response`, and throws on any other status. */
export const getSuccessBody = ({ status, body }) => {
    if (status < 200 || status > 299) {
        throw new Error(`Expected a 2xx response, received ${status}: ${JSON.stringify(body)}`);
    }
    return body;
};

export const assertApiError = (response, status, code) =>
    assert.deepEqual({ status: response.status, code: response.body?.code }, { status, code });

export const assertInvalidField = (response, fieldPath) =>
    assert.deepEqual(
        [response.status, Object.keys(response.body.fields ?? {})],
        [422, [fieldPath]],
    );
