// Runs the app's real data layer in Node, on an in-memory device with manual timers.
import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { ApiError } from "../../src/Api/ApiError.js";
import { createSessionManager } from "../../src/Sync/sessionManager.js";
import { countUploads, listUploadItems } from "../../src/Sync/views/uploads.js";
import { createHardware, createMemoryDevice } from "./memoryDevice.js";
import { sendNodeRequest } from "./nodeTransport.js";

/** Once the process is killed, none of its calls starts or returns. */
const createProcess = () => {
    const appProcess = { isKilled: false, pendingCalls: new Set(), timers: new Set(), uptimeMs: 0 };
    const blockIfKilled = () => appProcess.isKilled && new Promise(() => {});
    appProcess.trackCall = async startCall => {
        await blockIfKilled();
        const call = startCall();
        appProcess.pendingCalls.add(call);
        return call.finally(() => appProcess.pendingCalls.delete(call)).finally(blockIfKilled);
    };
    appProcess.startTimer = (callback, delayMs) => {
        const timer = { callback, dueMs: appProcess.uptimeMs + delayMs };
        appProcess.timers.add(timer);
        return () => appProcess.timers.delete(timer);
    };
    return appProcess;
};

export const createHeadlessPhone = ({
    serverUrl,
    now,
    transport = sendNodeRequest,
    runOperation = async operation => operation(),
    createManager = createSessionManager,
}) => {
    const hardware = createHardware(now);
    const requests = [];
    let appProcess = createProcess();
    let manager;
    let isOnline = true;

    const sendRequest = async request => {
        requests.push(`${request.method} ${new URL(request.url).pathname}`);
        if (!isOnline) {
            throw new ApiError({ code: "offline" });
        }
        return transport(request);
    };

    /** Kills the running app, if any, and starts it again. */
    const startApp = () => {
        appProcess.isKilled = true;
        appProcess = createProcess();
        hardware.networkListeners.clear();
        const { trackCall, startTimer } = appProcess;
        manager = createManager({
            device: createMemoryDevice(hardware, operation =>
                trackCall(() => runOperation(operation)),
            ),
            transport: request => trackCall(() => sendRequest(request)),
            startTimer,
        });
        manager.start();
    };

    const fireTimers = durationMs => {
        appProcess.uptimeMs += durationMs;
        hardware.nowMs += durationMs;
        for (const timer of [...appProcess.timers]) {
            if (timer.dueMs <= appProcess.uptimeMs && appProcess.timers.delete(timer)) {
                timer.callback();
            }
        }
    };

    const waitUntilIdle = async () => {
        do {
            await Promise.allSettled(appProcess.pendingCalls);
            await flushMicrotasks();
        } while (appProcess.pendingCalls.size > 0);
    };

    const wrapWithIdleWait =
        action =>
        async (...parameters) => {
            await action(...parameters);
            await waitUntilIdle();
        };

    const getSession = () => manager.store.getState();
    const getWorkspace = () => getSession().workspace;
    const getRecordState = () => getWorkspace().recordStore.store.getState();

    return {
        hardware,
        requests,
        startApp,
        fireTimers,
        waitUntilIdle,
        getSession,
        getWorkspace,
        getActions: () => manager.actions,
        getRecords: () => getRecordState().records,
        getDrafts: () => getRecordState().drafts,
        getCounts: () => countUploads(getRecordState()),
        listUploads: () =>
            listUploadItems(getRecordState().records, getWorkspace().queue.store.getState()),
        countRequests: request => requests.filter(sentRequest => sentRequest === request).length,
        relaunch: wrapWithIdleWait(startApp),
        advanceTimers: wrapWithIdleWait(fireTimers),
        refreshAll: wrapWithIdleWait(() => manager.refreshAll()),
        signIn: wrapWithIdleWait(({ email, password }) =>
            manager.actions.signIn({ serverUrl, email, password }),
        ),
        signOut: wrapWithIdleWait(() => manager.actions.signOut()),
        setOnline: wrapWithIdleWait(value => {
            isOnline = value;
            hardware.networkListeners.forEach(listener => listener(value));
        }),
    };
};
