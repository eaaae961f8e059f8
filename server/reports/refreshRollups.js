import { applyRollupBatch, countPendingRollupBatches } from "../queries/rollups.js";

/** Resolves once the report tables include every audit that was stored before the call. */
export const refreshRollups = async ({ database, writer }) => {
    const batchCount = countPendingRollupBatches(database);
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
        await writer.write(() => applyRollupBatch(database));
    }
};
