import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;

/** Polls `getValue` until it returns a truthy value, and resolves with that value. */
export const waitUntil = async (getValue, { timeoutMs = 20_000 } = {}) => {
    const deadline = performance.now() + timeoutMs;
    while (performance.now() < deadline) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await delay(POLL_INTERVAL_MS);
    }
    throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${getValue}`);
};
