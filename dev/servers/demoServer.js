import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createLogger } from "../../server/logger.js";
import { readSettings } from "../../server/settings.js";
import { startServer } from "../../server/startServer.js";
import { seedDemo } from "../demo/seedDemo.js";
import { createDemoMaps } from "../maps/demoMaps.js";
import { createTemporaryMediaStore } from "../temporaryMediaStore.js";

const createAdjustableClock = () => {
    let offsetMs = 0;
    return {
        getNow: () => new Date(Date.now() + offsetMs),
        setOffset: newOffsetMs => {
            offsetMs = newOffsetMs;
        },
    };
};

/** Starts the real server on the demo organisation. `close` deletes all of its data. */
export const startDemoServer = async ({ host, smtpUrl, publicUrl }) => {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), "shelftrail-demo-"));
    const settings = readSettings({
        HOST: host,
        PORT: "0",
        DATA_DIR: dataDirectory,
        SMTP_URL: smtpUrl,
        PUBLIC_URL: publicUrl,
        SIGNUP: "open",
    });
    const logger = createLogger().child({}, { level: "warn" });
    const clock = createAdjustableClock();
    const maps = createDemoMaps({ logger });
    const mediaStore = await createTemporaryMediaStore();
    const server = await startServer({ settings, logger, clock, maps, mediaStore });
    const { database } = server.dependencies;
    const { positions } = await seedDemo({ database, mediaStore, now: clock.getNow() });

    const close = async () => {
        await server.close();
        await mediaStore.removeDirectory();
        await rm(dataDirectory, { recursive: true });
    };
    return { url: server.url, clock, positions, close };
};
