import { createSerialQueue } from "../serialQueue.js";

/**
 * Returns the group-commit writer. The writes of one event-loop turn share one transaction, and
 * therefore one fsync, without giving up durability or isolation.
 */
export const createWriter = database => {
    const enqueue = createSerialQueue();
    let pendingWrites = [];

    // better-sqlite3 runs a nested transaction function as a savepoint.
    const runInSavepoint = database.transaction(operation => operation());

    const runOperation = operation => {
        try {
            return { succeeded: true, value: runInSavepoint(operation) };
        } catch (error) {
            // SQLite may roll back the whole transaction on a full disk or an I/O error.
            if (!database.inTransaction) {
                throw error;
            }
            return { succeeded: false, error };
        }
    };

    const runGroup = database.transaction(writes =>
        writes.map(({ operation }) => runOperation(operation)),
    );

    const commitPendingWrites = () => {
        const writes = pendingWrites;
        pendingWrites = [];
        if (writes.length === 0) {
            return;
        }
        try {
            runGroup.immediate(writes).forEach((outcome, index) => {
                if (outcome.succeeded) {
                    writes[index].resolve(outcome.value);
                } else {
                    writes[index].reject(outcome.error);
                }
            });
        } catch (error) {
            writes.forEach(({ reject }) => reject(error));
        }
    };

    const flush = () => enqueue(database, commitPendingWrites);

    return {
        /**
         * Runs the synchronous `operation` in its own savepoint and resolves with its result after
         * the commit. An operation that throws is rolled back alone.
         */
        write: operation =>
            new Promise((resolve, reject) => {
                pendingWrites.push({ operation, resolve, reject });
                if (pendingWrites.length === 1) {
                    setImmediate(flush);
                }
            }),

        /**
         * Defers all writes until the asynchronous `task` settles, so that another connection can
         * hold the write lock without blocking this thread on SQLITE_BUSY.
         */
        runExclusive: task => enqueue(database, task),

        /** Resolves when every write and exclusive task submitted so far has settled. */
        flush,
    };
};
