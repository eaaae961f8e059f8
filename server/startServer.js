import { createApp } from "./app.js";
import { openDependencies } from "./dependencies.js";
import { startHttpServer } from "./httpServer.js";

/** Starts the server on `options.settings`. Any other option replaces that dependency. */
export const startServer = async options => {
    const { dependencies, closeDependencies } = await openDependencies(options);
    try {
        const httpServer = await startHttpServer(createApp(dependencies), options.settings);
        const close = async () => {
            await httpServer.close();
            await closeDependencies();
        };
        return { url: httpServer.url, dependencies, close };
    } catch (error) {
        await closeDependencies();
        throw error;
    }
};
