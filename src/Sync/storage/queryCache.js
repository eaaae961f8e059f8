import { createSerialRunner, ignoreError } from "../concurrency.js";

const INDEX_NAME = "queryIndex";
export const MAX_QUERY_COUNT = 80;
export const MAX_QUERY_LENGTH = 400_000;
export const MAX_TOTAL_QUERY_LENGTH = 3_000_000;

const getValueName = queryHash => `query/${queryHash}`;

/** Returns how many of the leading entries of `index` fit within the limits. */
const countFittingEntries = index => {
    let totalLength = 0;
    return index.slice(0, MAX_QUERY_COUNT).filter(entry => {
        totalLength += entry.length;
        return totalLength <= MAX_TOTAL_QUERY_LENGTH;
    }).length;
};

/**
 * Returns a bounded store of the most recently fetched responses, for reading offline. It holds
 * only copies of server data, so a failed read or write is treated as a cache miss.
 */
export const createQueryCache = storage => {
    const runInOrder = createSerialRunner();

    const storeResponse = async (queryHash, data) => {
        const { length } = JSON.stringify(data);
        const isStorable = data !== null && length <= MAX_QUERY_LENGTH;
        const storedIndex = (await storage.readValue(INDEX_NAME)) ?? [];
        const otherEntries = storedIndex.filter(entry => entry.queryHash !== queryHash);
        const index = isStorable ? [{ queryHash, length }, ...otherEntries] : otherEntries;
        const keptCount = countFittingEntries(index);
        const evictedEntries = isStorable ? index.slice(keptCount) : [{ queryHash }];
        // In this order, an interrupted write leaves no value that the index does not list.
        await storage.removeValues(evictedEntries.map(entry => getValueName(entry.queryHash)));
        await storage.writeValue(INDEX_NAME, index.slice(0, keptCount));
        if (isStorable) {
            await storage.writeValue(getValueName(queryHash), data);
        }
    };

    return {
        readResponse: queryHash => storage.readValue(getValueName(queryHash)).catch(() => null),
        /** A `data` of null removes the stored response. */
        writeResponse: (queryHash, data) =>
            runInOrder(() => storeResponse(queryHash, data)).catch(ignoreError),
    };
};
