import compression from "compression";
import express from "express";
import helmet from "helmet";
import { API_MARKER_HEADER, SERVER_TIME_HEADER } from "../rules/protocol.js";
import { createAuthenticator } from "./middleware/authenticate.js";
import { createErrorHandler, handleUnknownRoute } from "./middleware/handleErrors.js";
import { createRequestLogger } from "./middleware/logRequests.js";
import { parseJsonBody } from "./middleware/parseJson.js";
import { createAuthRouter } from "./routes/auth.js";
import { authenticatedRouterFactories } from "./routes/index.js";

/** Returns the Express app. See dependencies.js for the members of `dependencies`. */
export const createApp = dependencies => {
    const { clock, logger, settings } = dependencies;
    const app = express();
    app.set("trust proxy", settings.trustProxy);
    app.set("x-powered-by", false);

    app.use(createRequestLogger(logger));
    app.use(helmet());
    app.use((_request, response, next) => {
        response.setHeader(API_MARKER_HEADER, "1");
        response.setHeader(SERVER_TIME_HEADER, clock.getNow().toISOString());
        response.setHeader("Cache-Control", "no-store");
        next();
    });
    app.use(compression());

    app.get("/health", (_request, response) => response.status(204).end());
    app.use("/auth", parseJsonBody);
    app.use(createAuthRouter(dependencies));

    // Authentication precedes parsing, so an anonymous request's body is never buffered here.
    app.use(createAuthenticator(dependencies), parseJsonBody);
    for (const createRouter of authenticatedRouterFactories) {
        app.use(createRouter(dependencies));
    }

    app.use(handleUnknownRoute, createErrorHandler(logger));
    return app;
};
