// Small enough that one batch blocks the event loop for about two milliseconds.
const BATCH_SIZE = 64;

/**
 * Yields the rows of a keyset-paged query in arrays. No statement stays open between batches, so
 * the consumer may use the connection or wait. `listBatch` takes `{after, limit}`.
 */
export function* iterateBatches(listBatch, getSortKey) {
    let after = null;
    while (true) {
        const rows = listBatch({ after, limit: BATCH_SIZE });
        yield rows;
        if (rows.length < BATCH_SIZE) {
            return;
        }
        after = getSortKey(rows.at(-1));
    }
}
