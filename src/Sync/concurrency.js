export const ignoreError = () => {};

/** Returns `runInOrder(operation)`, which starts each operation once the previous one has settled. */
export const createSerialRunner = () => {
    let lastOperation = Promise.resolve();
    return operation => {
        const result = lastOperation.then(operation);
        lastOperation = result.catch(ignoreError);
        return result;
    };
};

/**
 * Returns a function that resolves after a run of `operation` that started after the call. Calls
 * made during one run share the next run.
 */
export const coalesceCalls = operation => {
    const runInOrder = createSerialRunner();
    let nextRun = null;
    return () => {
        nextRun ??= runInOrder(() => {
            nextRun = null;
            return operation();
        });
        return nextRun;
    };
};

/** Calls `callback` after `delayMs` and returns the function that cancels it. */
export const startTimer = (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
};
