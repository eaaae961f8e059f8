import http from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";
import { ApiError } from "../../src/Api/ApiError.js";

const encodeBody = async body => {
    if (!(body instanceof FormData)) {
        return { payload: body };
    }
    const encoded = new Response(body);
    return {
        payload: Buffer.from(await encoded.arrayBuffer()),
        headers: { "Content-Type": encoded.headers.get("Content-Type") },
    };
};

const readResponse = async response => {
    const bytes = await buffer(response);
    const isCompressed = response.headers["content-encoding"] === "gzip";
    return {
        status: response.statusCode,
        text: (isCompressed ? gunzipSync(bytes) : bytes).toString(),
        getHeader: name => response.headers[name.toLowerCase()] ?? null,
    };
};

/**
 * The app's transport for Node, which has no XMLHttpRequest. It avoids fetch, which adds
 * `Cache-Control: no-cache` to conditional requests and so never receives a 304.
 */
export const sendNodeRequest = async ({ method, url, headers, body, timeoutMs }) => {
    const encoded = await encodeBody(body);
    const signal = AbortSignal.timeout(timeoutMs);
    const allHeaders = { "Accept-Encoding": "gzip", ...encoded.headers, ...headers };
    return new Promise((resolve, reject) => {
        http.request(url, { method, headers: allHeaders, signal }, resolve)
            .on("error", reject)
            .end(encoded.payload);
    })
        .then(readResponse)
        .catch(cause => {
            throw new ApiError({ code: signal.aborted ? "timeout" : "offline", cause });
        });
};
