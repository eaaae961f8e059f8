import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import { fileURLToPath } from "node:url";
import { createServer as createViteServer } from "vite";
import { startDemoServer } from "./demoServer.js";
import { startMailCatcher } from "./mailCatcher.js";
import { API_PATH } from "./paths.js";
import { createSimulatorPlugin } from "./simulatorPlugin.js";

// The demo passwords are public, so nothing listens beyond this machine.
const HOST = "127.0.0.1";
const VITE_CONFIG_PATH = fileURLToPath(new URL("../../vite.config.js", import.meta.url));

// A tab left open across a restart polls the port while the demo data is being created.
const respondWhileStarting = (_request, response) =>
    response.writeHead(503, { Refresh: "1" }).end("Shelftrail is starting...");

const listenOnFreePort = async (httpServer, preferredPort) => {
    try {
        await once(httpServer.listen(preferredPort, HOST), "listening");
    } catch (error) {
        if (error.code !== "EADDRINUSE") {
            throw error;
        }
        await once(httpServer.listen(0, HOST), "listening");
    }
    return `http://${HOST}:${httpServer.address().port}`;
};

/** Serves the dev panel, the app and the demo API from one origin. */
export const startDevServer = async preferredPort => {
    const httpServer = createHttpServer(respondWhileStarting);
    const url = await listenOnFreePort(httpServer, preferredPort);
    const serverUrl = `${url}${API_PATH}`;
    const mailCatcher = await startMailCatcher(HOST);
    const demoServer = await startDemoServer({
        host: HOST,
        smtpUrl: mailCatcher.url,
        publicUrl: serverUrl,
    });
    const { clock, positions } = demoServer;
    const launchConfig = {
        runId: randomUUID(),
        serverUrl,
        positions,
        settings: { position: positions[0] },
    };

    const viteServer = await createViteServer({
        configFile: VITE_CONFIG_PATH,
        appType: "mpa",
        logLevel: "warn",
        plugins: [createSimulatorPlugin({ launchConfig, mails: mailCatcher.mails, clock })],
        server: {
            middlewareMode: true,
            ws: { server: httpServer },
            warmup: { clientFiles: ["./app/main.jsx", "./panel/main.jsx"] },
            proxy: {
                [`${API_PATH}/`]: {
                    target: demoServer.url,
                    rewrite: path => path.slice(API_PATH.length),
                },
            },
        },
    });
    httpServer.off("request", respondWhileStarting).on("request", viteServer.middlewares);

    const close = async () => {
        await viteServer.close();
        httpServer.close().closeAllConnections();
        await demoServer.close();
        await mailCatcher.close();
    };
    return { url, serverUrl, close };
};
