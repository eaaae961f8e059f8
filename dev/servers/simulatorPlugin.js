import express from "express";
import { AIRPLANE_MODE_COOKIE, API_PATH, CLOCK_PATH, MAILS_PATH } from "./paths.js";

const dropRequestInAirplaneMode = (request, _response, next) => {
    if (request.headers.cookie?.includes(`${AIRPLANE_MODE_COOKIE}=true`)) {
        request.socket.destroy();
    } else {
        next();
    }
};

const createSimulatorApp = ({ mails, clock }) =>
    express()
        .use(API_PATH, dropRequestInAirplaneMode)
        .get(MAILS_PATH, (_request, response) => response.json(mails))
        .put(CLOCK_PATH, express.json(), (request, response) => {
            clock.setOffset(request.body.offsetMs);
            response.sendStatus(204);
        });

/** A Vite plugin that serves the dev panel's routes and injects `launchConfig` into each page. */
export const createSimulatorPlugin = ({ launchConfig, mails, clock }) => ({
    name: "simulator",
    configureServer: server => {
        server.middlewares.use(createSimulatorApp({ mails, clock }));
    },
    transformIndexHtml: () => [
        { tag: "script", children: `window.launchConfig = ${JSON.stringify(launchConfig)};` },
    ],
});
