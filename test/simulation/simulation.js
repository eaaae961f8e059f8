// Runs the real data layer against the real server under generated schedules of captures and faults.
import assert from "node:assert/strict";
import fc from "fast-check";
import { createRandom } from "../../dev/demo/random.js";
import { getRetryDelayMs } from "../../rules/protocol.js";
import { createHeadlessPhone } from "../support/headlessPhone.js";
import { startTestServer } from "../support/testServer.js";
import {
    assertCapturesAccountedFor,
    assertQueueDrained,
    assertUsersIsolated,
} from "./invariants.js";
import { createLedger } from "./ledger.js";
import { createFaultyNetwork } from "./network.js";
import { seedOrganisation } from "./organisation.js";
import { createScheduler } from "./scheduler.js";
import { USER_ACTIONS } from "./userActions.js";
import { killApp, ENVIRONMENT_EVENTS } from "./environmentEvents.js";

// Local time, so that a schedule crosses midnight at the same step in every time zone.
const START_TIME = new Date(2027, 3, 14, 9);
const MAX_DRAIN_OPERATION_COUNT = 5000;
const STEP_WEIGHTS = {
    submitAudit: 8,
    toggleFollowUp: 5,
    saveDraft: 3,
    submitMissedVisit: 2,
    endDay: 2,
    killApp: 3,
    freeStorage: 4,
    fireTimers: 2,
};

const stepArbitrary = fc.record({
    name: fc.oneof(
        ...Object.keys({ ...USER_ACTIONS, ...ENVIRONMENT_EVENTS }).map(name => ({
            arbitrary: fc.constant(name),
            weight: STEP_WEIGHTS[name] ?? 1,
        })),
    ),
    operationCount: fc.oneof(fc.nat(4), fc.nat(30)),
});

const scheduleArbitrary = fc.record({
    seed: fc.noShrink(fc.noBias(fc.nat())),
    faultRate: fc.constantFrom(0, 0.1, 0.3, 0.6),
    steps: fc.noBias(fc.array(stepArbitrary, { maxLength: 32, size: "max" })),
});

const createEnvironment = async ({ server, seed, createManager, countEvent }) => {
    server.clock.setNow(START_TIME);
    const random = createRandom(seed);
    const scheduler = createScheduler(random);
    const network = createFaultyNetwork({ random, scheduler, countEvent });
    return {
        ...(await seedOrganisation(server)),
        server,
        random,
        scheduler,
        network,
        countEvent,
        ledger: createLedger(),
        photoBytes: new Map(),
        lostPhotoKeys: new Set(),
        isUserWaiting: false,
        isSignOutDue: false,
        phone: createHeadlessPhone({
            serverUrl: server.url,
            now: START_TIME,
            transport: network.transport,
            runOperation: scheduler.enqueueDeviceOperation,
            createManager,
        }),
    };
};

const drainOperations = async ({ scheduler }) =>
    assert.ok(
        await scheduler.runOperations(MAX_DRAIN_OPERATION_COUNT),
        "stuck: the app never goes idle",
    );

const startSignIn = ({ phone, server }, { email, password }) =>
    phone.getActions().signIn({ serverUrl: server.url, email, password });

const completeSignIn = (environment, rep) =>
    Promise.all([startSignIn(environment, rep), drainOperations(environment)]);

const startUserAction = (environment, action) => {
    if (environment.phone.getSession().status === "signedOut") {
        return startSignIn(environment, environment.reps[0]).catch(() =>
            environment.countEvent("signInFailed"),
        );
    }
    if (environment.isSignOutDue) {
        environment.isSignOutDue = false;
        return environment.phone.getActions().signOut();
    }
    return action(environment);
};

/** A user acts only once the app has opened and has answered their previous action. */
const runUserAction = async (environment, action) => {
    while (environment.isUserWaiting || environment.phone.getSession().status === "restoring") {
        const isIdle = await environment.scheduler.runOperations(1);
        assert.ok(!(isIdle && environment.isUserWaiting), "stuck: an action never finished");
    }
    environment.isUserWaiting = true;
    Promise.resolve(startUserAction(environment, action)).then(() => {
        environment.isUserWaiting = false;
    });
};

const runSchedule = async (environment, { faultRate, steps }) => {
    const { phone, network } = environment;
    phone.startApp();
    await completeSignIn(environment, environment.reps[0]);
    network.faultRate = faultRate;
    for (const { name, operationCount } of steps) {
        environment.countEvent(name);
        await (name in USER_ACTIONS
            ? runUserAction(environment, USER_ACTIONS[name])
            : ENVIRONMENT_EVENTS[name](environment));
        await environment.scheduler.runOperations(operationCount);
        assertUsersIsolated(environment);
    }
};

const verifyAfterRecovery = async environment => {
    const { phone, network } = environment;
    Object.assign(network, { faultRate: 0, isOnline: true });
    phone.hardware.isStorageFull = false;
    // The backoff timers alone must empty the queue, with no help from the user or a relaunch.
    await drainOperations(environment);
    phone.fireTimers(getRetryDelayMs(Infinity));
    await drainOperations(environment);
    assertQueueDrained(environment);

    killApp(environment);
    await drainOperations(environment);
    for (const rep of environment.reps.filter(
        ({ id }) => environment.ledger.listConfirmedEntries(id).length > 0,
    )) {
        if (phone.getSession().user?.id !== rep.id) {
            await completeSignIn(environment, rep);
        }
        await network.deliverDelayedRequests();
        assertUsersIsolated(environment);
        await assertCapturesAccountedFor(environment);
    }
};

const createMemoryMediaStore = () => {
    const files = new Map();
    return {
        writeFile: async (name, bytes) => files.set(name, bytes),
        readFile: async name => files.get(name) ?? null,
    };
};

/**
 * Runs `scheduleCount` schedules from `seed` and resolves with how often each event occurred. It
 * rejects with the shortest failing schedule found. `createManager` replaces the data layer under
 * test, and any other option goes to fast-check.
 */
export const runSimulation = async ({ scheduleCount, createManager, ...options }) => {
    const server = await startTestServer({ mediaStore: createMemoryMediaStore() });
    const eventCounts = {};
    const countEvent = name => {
        eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    };
    const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
        server.logLines.length = 0;
        const environment = await createEnvironment({
            server,
            seed: schedule.seed,
            createManager,
            countEvent,
        });
        await runSchedule(environment, schedule);
        await verifyAfterRecovery(environment);
    });
    try {
        await fc.assert(property, { numRuns: scheduleCount, ...options });
        return eventCounts;
    } finally {
        await server.close();
    }
};
