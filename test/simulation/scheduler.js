import { setImmediate as flushMicrotasks } from "node:timers/promises";

/**
 * Holds every device call and every leg of every request until the simulation runs it, so `random`
 * alone decides the interleaving and the app can be killed between any two operations. Device calls
 * keep their order, as they do on a phone; network operations overtake each other freely.
 */
export const createScheduler = random => {
    let pendingOperations = [];

    const createEnqueuer = channel => operation =>
        new Promise((resolve, reject) => {
            const run = () => Promise.resolve().then(operation).then(resolve, reject);
            pendingOperations.push({ channel, run });
        });

    const pickNextOperation = () => {
        const firstDeviceOperation = pendingOperations.find(({ channel }) => channel === "device");
        return random.pickItem(
            pendingOperations.filter(
                entry => entry === firstDeviceOperation || entry.channel === "network",
            ),
        );
    };

    /** Runs up to `maxCount` operations, and resolves with whether none is left. */
    const runOperations = async maxCount => {
        await flushMicrotasks();
        for (let count = 0; count < maxCount && pendingOperations.length > 0; count += 1) {
            const operation = pickNextOperation();
            pendingOperations = pendingOperations.filter(entry => entry !== operation);
            await operation.run();
            await flushMicrotasks();
        }
        return pendingOperations.length === 0;
    };

    return {
        enqueueDeviceOperation: createEnqueuer("device"),
        enqueueNetworkOperation: createEnqueuer("network"),
        runOperations,
        dropOperations: () => {
            pendingOperations = [];
        },
    };
};
