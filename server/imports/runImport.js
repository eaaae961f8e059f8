import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { ApiError } from "../errors.js";

const WORKER_URL = new URL("./importWorker.js", import.meta.url);

const receiveMessage = async worker => {
    const [{ failure, ...message }] = await once(worker, "message");
    if (failure) {
        const error = failure.name === "ApiError" ? new ApiError(failure.code) : new Error();
        throw Object.assign(error, failure);
    }
    return message;
};

/**
 * Imports `bytes` on a worker thread, so that reads never wait, and other writes wait only while
 * rows are stored. The thread exits afterwards, which releases the parser's memory.
 */
export const runImport = async ({ database, writer }, bytes, options) => {
    const worker = new Worker(WORKER_URL, {
        workerData: { bytes, databasePath: database.name, options },
    });
    const { layout } = await receiveMessage(worker);

    const applyRows = () => {
        worker.postMessage("apply");
        return receiveMessage(worker);
    };
    const { summary } = await (options.dryRun ? applyRows() : writer.runExclusive(applyRows));
    return { ...summary, ...layout };
};
