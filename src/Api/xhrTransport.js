import { ApiError, createCancelledError } from "./ApiError.js";

/**
 * Sends one request and resolves with `{status, text, getHeader}`. It uses XMLHttpRequest because
 * its timeout is enforced natively: a JavaScript timer around fetch stalls in the background.
 */
export const sendXhrRequest = ({ method, url, headers, body, timeoutMs, signal }) =>
    new Promise((resolve, reject) => {
        if (signal?.aborted) {
            reject(createCancelledError());
            return;
        }
        const request = new XMLHttpRequest();
        request.open(method, url);
        request.timeout = timeoutMs;
        for (const [name, value] of Object.entries(headers)) {
            request.setRequestHeader(name, value);
        }
        request.onload = () =>
            resolve({
                status: request.status,
                text: request.responseText,
                getHeader: name => request.getResponseHeader(name),
            });
        request.onerror = () => reject(new ApiError({ code: "offline" }));
        request.ontimeout = () => reject(new ApiError({ code: "timeout" }));
        request.onabort = () => reject(createCancelledError());
        signal?.addEventListener("abort", () => request.abort());
        request.send(body);
    });
