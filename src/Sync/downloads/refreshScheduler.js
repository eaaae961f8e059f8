import { createStore } from "zustand/vanilla";
import { toCaptureTimestamp } from "../../../rules/dates.js";
import { getRetryDelayMs } from "../../../rules/protocol.js";
import { coalesceCalls } from "../concurrency.js";

const VALUE_NAME = "lastRefresh";
const REFRESH_INTERVAL_MS = 15 * 60_000;

/**
 * Runs `refreshData` on request, again after each interval, and with backoff after a failure.
 * `lastRefresh` keeps the server's time, which exposes a reset phone clock even while offline.
 */
export const openRefreshScheduler = async ({
    storage,
    clock,
    startTimer,
    refreshData,
    getServerTimeMs,
}) => {
    const storedValue = await storage.readValue(VALUE_NAME).catch(() => null);
    const store = createStore(() => ({
        lastRefresh: storedValue,
        isRefreshing: false,
        error: null,
    }));
    let failureCount = 0;
    let cancelTimer = null;
    let isStopped = false;

    const refresh = coalesceCalls(async () => {
        cancelTimer?.();
        store.setState({ isRefreshing: true });
        try {
            await refreshData();
            const lastRefresh = {
                at: toCaptureTimestamp(clock.getNow()),
                serverTimeMs: getServerTimeMs(),
            };
            await storage.writeValue(VALUE_NAME, lastRefresh);
            failureCount = 0;
            store.setState({ isRefreshing: false, error: null, lastRefresh });
        } catch (error) {
            failureCount += 1;
            store.setState({ isRefreshing: false, error });
        }
        if (!isStopped) {
            const delayMs = failureCount > 0 ? getRetryDelayMs(failureCount) : REFRESH_INTERVAL_MS;
            cancelTimer = startTimer(refresh, delayMs);
        }
    });

    const stop = () => {
        isStopped = true;
        cancelTimer?.();
    };

    return { store, refresh, stop };
};
