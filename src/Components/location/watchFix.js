import { hasPosition, isFreshPosition, isUsableFix } from "../../../rules/geo.js";
import { MAX_FIX_ACCURACY_METERS, MAX_FIX_AGE_MS } from "../../../rules/limits.js";

export const SEARCHING_STATE = {
    status: "searching",
    fix: null,
    bestAccuracy: null,
    failure: null,
};

/**
 * Watches `location` and calls `onChange({status, fix, bestAccuracy, failure})`. The watch fails
 * after `timeoutMs` without a usable position. A fix that is not renewed within MAX_FIX_AGE_MS
 * expires, and the search starts again. Returns a function that stops the watch.
 */
export const watchFix = ({ location, clock, timeoutMs, onChange }) => {
    let state = SEARCHING_STATE;
    let timeoutFailure;
    let previousPosition;
    let timer;
    let stopPositionWatch;
    let isStopped = false;

    const setState = changes => {
        state = { ...state, ...changes };
        onChange(state);
    };

    const restartTimer = (callback, delayMs) => {
        clearTimeout(timer);
        timer = setTimeout(callback, delayMs);
    };

    const stopWatch = () => {
        isStopped = true;
        clearTimeout(timer);
        stopPositionWatch?.();
        stopPositionWatch = undefined;
    };

    const reportFailure = failure => {
        stopWatch();
        setState({ status: "failed", fix: null, failure });
    };

    const handleUnusablePosition = (position, isFresh) => {
        if (!isFresh) {
            timeoutFailure ??= "stale";
        } else if (position.accuracy > MAX_FIX_ACCURACY_METERS) {
            timeoutFailure = "inaccurate";
            setState({ bestAccuracy: Math.min(position.accuracy, state.bestAccuracy ?? Infinity) });
        }
    };

    const handlePosition = position => {
        if (isStopped || !hasPosition(position)) {
            return;
        }
        const context = { now: clock.getNow(), previousPosition };
        previousPosition = position;
        if (isUsableFix(position, context)) {
            restartTimer(startSearch, MAX_FIX_AGE_MS);
            setState({ status: "ready", fix: position });
        } else if (state.status === "searching") {
            handleUnusablePosition(position, isFreshPosition(position, context));
        }
    };

    const handleError = error => {
        // "unavailable" is transient: the receiver may still find a position before the timeout.
        if (!isStopped && error.code !== "unavailable") {
            reportFailure(error.code);
        }
    };

    const startSearch = () => {
        timeoutFailure = undefined;
        setState(SEARCHING_STATE);
        restartTimer(() => reportFailure(timeoutFailure ?? "unavailable"), timeoutMs);
        stopPositionWatch?.();
        stopPositionWatch = location.watchPosition(handlePosition, handleError);
    };

    const handlePermission = isGranted => {
        if (isStopped) {
            return;
        }
        if (isGranted) {
            startSearch();
        } else {
            reportFailure("denied");
        }
    };

    location.requestPermission().then(handlePermission, () => handlePermission(false));
    return stopWatch;
};
