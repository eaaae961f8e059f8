import { runCommand } from "./runCommand.js";
import { readSettings } from "./settings.js";
import { startServer } from "./startServer.js";

// The listeners stay registered because npm forwards a terminal's signal a second time.
const waitForStopSignal = () =>
    new Promise(resolve => {
        process.on("SIGTERM", resolve);
        process.on("SIGINT", resolve);
    });

await runCommand(async () => {
    const settings = readSettings(process.env);
    const server = await startServer({ settings });
    const { logger } = server.dependencies;
    const stopSignal = waitForStopSignal();
    logger.info({ url: server.url, dataDirectory: settings.dataDirectory }, "listening");

    logger.info({ signal: await stopSignal }, "stopping");
    await server.close();
    logger.info("stopped");
});
