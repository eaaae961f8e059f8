import { useCallback, useEffect, useState } from "react";
import { FIX_TIMEOUT_MS } from "../../../rules/limits.js";
import { useDevice } from "../../Device/DeviceContext.js";
import { useAppStateChange } from "../../Device/useAppStateChange.js";
import { SEARCHING_STATE, watchFix } from "./watchFix.js";

const IDLE_STATE = { ...SEARCHING_STATE, status: "idle" };

/** Returns the state of `watchFix` and `retry()`. Each new position re-renders the caller. */
export const useLocationFix = ({ enabled = true, timeoutMs = FIX_TIMEOUT_MS } = {}) => {
    const { location, clock } = useDevice();
    const [state, setState] = useState(SEARCHING_STATE);
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        if (!enabled) {
            return undefined;
        }
        const stopWatch = watchFix({ location, clock, timeoutMs, onChange: setState });
        return () => {
            stopWatch();
            setState(SEARCHING_STATE);
        };
    }, [enabled, location, clock, timeoutMs, retryCount]);

    const retry = useCallback(() => setRetryCount(count => count + 1), []);

    // The timer that expires a fix does not count the time that Android spends in deep sleep.
    useAppStateChange(appState => {
        if (appState === "active" && state.status === "ready") {
            retry();
        }
    });

    return { ...(enabled ? state : IDLE_STATE), retry };
};
