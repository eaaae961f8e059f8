import { once } from "node:events";
import { createServer } from "node:http";
import { installMessageClasses } from "./messageClasses.js";

// Longer than the idle timeout of common reverse proxies, which would otherwise reuse a
// connection that this server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 20;

const getServerUrl = server => {
    const { address, family, port } = server.address();
    return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
};

/** Serves the Express `app`. `close` refuses new connections and waits for requests in flight. */
export const startHttpServer = async (app, { host, port }) => {
    const options = { ...installMessageClasses(app), keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
    const server = createServer(options, app);
    await once(server.listen(port, host), "listening").catch(error => {
        throw new Error(`HOST ${host} and PORT ${port} cannot be used: ${error.message}`, {
            cause: error,
        });
    });

    const close = async ({ timeoutMs = SHUTDOWN_TIMEOUT_MS } = {}) => {
        // Without these two steps a keep-alive connection would stay open until the timeout.
        server.prependListener("request", (_request, response) =>
            response.setHeader("Connection", "close"),
        );
        const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
        const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
        await once(server.close(), "close");
        clearInterval(idleCheck);
        clearTimeout(timeout);
    };

    return { url: getServerUrl(server), close };
};
