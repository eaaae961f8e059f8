import { createStore } from "zustand/vanilla";
import { getRetryDelayMs } from "../../../rules/protocol.js";
import { listPhotoTasks, listRecordTasks } from "./uploadTasks.js";

/**
 * Sends whatever `recordStore` holds as queued: one record and one photo at a time, records first.
 * Each task backs off on its own timer, so one that keeps failing delays no other, and a change of
 * the phone's clock has no effect. Backoff is not stored: a launch tries everything at once.
 */
export const createUploadQueue = ({ api, recordStore, photos, clock, startTimer, onSettled }) => {
    // `retries` maps a task id to {failureCount, error, nextAttemptMs}.
    const store = createStore(() => ({ recordTaskId: null, photoTaskId: null, retries: {} }));
    const backoffTimers = new Map();
    let hasSettledTask = false;
    let isStopped = false;
    let sendNowCount = 0;

    const findDueTask = tasks => tasks.find(task => !backoffTimers.has(task.id));

    const cancelBackoffTimers = () => {
        backoffTimers.forEach(cancelTimer => cancelTimer());
        backoffTimers.clear();
    };

    const scheduleRetry = (taskId, { error, isImmediate }) => {
        const failureCount = (store.getState().retries[taskId]?.failureCount ?? 0) + 1;
        const delayMs = isImmediate ? 0 : getRetryDelayMs(failureCount);
        if (!isImmediate && !isStopped) {
            const handleTimeout = () => {
                backoffTimers.delete(taskId);
                startDueTasks();
            };
            backoffTimers.set(taskId, startTimer(handleTimeout, delayMs));
        }
        return { failureCount, error, nextAttemptMs: clock.getNow().getTime() + delayMs };
    };

    const runTask = async (slotName, task) => {
        const initialSendNowCount = sendNowCount;
        let retry;
        store.setState({ [slotName]: task.id });
        try {
            await task.run({ api, recordStore, photos });
            hasSettledTask = true;
        } catch (error) {
            // A `sendNow` call during the request skips the backoff.
            retry = scheduleRetry(task.id, {
                error,
                isImmediate: sendNowCount > initialSendNowCount,
            });
        }
        const { [task.id]: _previousRetry, ...retries } = store.getState().retries;
        store.setState({
            [slotName]: null,
            retries: retry ? { ...retries, [task.id]: retry } : retries,
        });
        startDueTasks();
    };

    const startDueTasks = () => {
        const { recordTaskId, photoTaskId } = store.getState();
        if (isStopped || recordTaskId) {
            return;
        }
        const { records } = recordStore.store.getState();
        const recordTask = findDueTask(listRecordTasks(records));
        if (recordTask) {
            runTask("recordTaskId", recordTask);
            return;
        }
        if (photoTaskId) {
            return;
        }
        const photoTask = findDueTask(listPhotoTasks(records));
        if (photoTask) {
            runTask("photoTaskId", photoTask);
        } else if (hasSettledTask) {
            hasSettledTask = false;
            onSettled();
        }
    };

    const unsubscribe = recordStore.store.subscribe((state, previousState) => {
        if (state.records !== previousState.records) {
            startDueTasks();
        }
    });

    return {
        store,
        sendNow: () => {
            sendNowCount += 1;
            cancelBackoffTimers();
            startDueTasks();
        },
        stop: () => {
            isStopped = true;
            unsubscribe();
            cancelBackoffTimers();
        },
    };
};
