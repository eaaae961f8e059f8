import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createPasswordHasher } from "../../server/accounts/passwords.js";
import { createApp } from "../../server/app.js";
import { openDatabase } from "../../server/database/connection.js";
import { openDependencies } from "../../server/dependencies.js";
import { startHttpServer } from "../../server/httpServer.js";
import { createLogger } from "../../server/logger.js";
import { createMaps } from "../../server/maps/maps.js";
import { readSettings } from "../../server/settings.js";
import { createMember, createOrganisation } from "./accounts.js";
import { sendRequest } from "./httpClient.js";
import { createFaultInjector } from "./serverFaults.js";

const TEST_SCRYPT_COST = 16;

/** Follows real time until `initialNow`, `setNow` or `advance` fixes it. */
const createTestClock = initialNow => {
    let fixedNow = initialNow;
    const getNow = () => new Date(fixedNow ?? Date.now());
    const setNow = now => {
        fixedNow = now;
    };
    return { getNow, setNow, advance: durationMs => setNow(getNow().getTime() + durationMs) };
};

const createRecordingMailer = mails => ({
    sendMail: async mail => {
        mails.push(mail);
        return true;
    },
});

/**
 * Starts the real app on a loopback port, with open sign-up and an in-memory database unless
 * `onDisk`. `environment` holds settings; any other option replaces that dependency.
 */
export const startTestServer = async ({ onDisk = false, now, environment, ...overrides } = {}) => {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "shelftrail-test-"));
    const mails = [];
    const logLines = [];
    const { dependencies, closeDependencies } = await openDependencies({
        settings: readSettings({
            PORT: "0",
            DATA_DIR: temporaryDirectory,
            SIGNUP: "open",
            ...environment,
        }),
        database: onDisk ? undefined : openDatabase(":memory:"),
        clock: createTestClock(now),
        logger: createLogger({ write: line => logLines.push(JSON.parse(line)) }),
        mailer: createRecordingMailer(mails),
        maps: createMaps(),
        passwordHasher: createPasswordHasher({ cost: TEST_SCRYPT_COST }),
        ...overrides,
    });
    const app = createApp(dependencies);
    const { handler, addFault, clearFaults } = createFaultInjector(app, dependencies.clock);
    const httpServer = await startHttpServer(handler, dependencies.settings);

    const server = {
        ...dependencies,
        url: httpServer.url,
        app,
        mails,
        logLines,
        addFault,
        clearFaults,
        request: (method, requestPath, options) =>
            sendRequest(server.url, method, requestPath, options),
        createOrganisation: options => createOrganisation(server, options),
        createMember: (supervisor, options) => createMember(server, supervisor, options),
        close: async () => {
            await httpServer.close({ timeoutMs: 0 });
            await closeDependencies();
            await rm(temporaryDirectory, { recursive: true, force: true, maxRetries: 3 });
        },
    };
    return server;
};

/** Starts a test server with one supervisor and one rep, and closes it after the test. */
export const startTeamServer = async (testContext, options) => {
    const server = await startTestServer(options);
    testContext.after(() => server.close());
    const supervisor = await server.createOrganisation();
    return { server, supervisor, rep: await server.createMember(supervisor) };
};
