import { createStore } from "zustand/vanilla";
import { toCaptureTimestamp } from "../../rules/dates.js";

const POLL_INTERVAL_MS = 1000;

const getLocalMinute = instant => toCaptureTimestamp(instant).slice(0, "YYYY-MM-DDTHH:mm".length);

/**
 * Returns a store of `{now}` that changes once a minute. It polls, because a timer aimed at the next
 * minute would miss a change of the phone's clock.
 */
export const createClockStore = clock => {
    const store = createStore(() => ({ now: clock.getNow() }));

    const updateNow = () => {
        const now = clock.getNow();
        if (getLocalMinute(now) !== getLocalMinute(store.getState().now)) {
            store.setState({ now });
        }
    };

    const startPolling = () => {
        const intervalId = setInterval(updateNow, POLL_INTERVAL_MS);
        return () => clearInterval(intervalId);
    };

    return { ...store, updateNow, startPolling };
};
