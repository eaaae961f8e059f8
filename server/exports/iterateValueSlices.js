import { setImmediate as waitForNextTurn } from "node:timers/promises";

const MAX_SLICE_MS = 2;
const MAX_SLICE_ROW_COUNT = 200;

/**
 * Yields the cell values of `rows` in small arrays and gives up the event loop after each, so that
 * a long export does not delay other requests.
 */
export async function* iterateValueSlices(rows, getValues) {
    let slice = [];
    let sliceStartMs = performance.now();
    for (const row of rows) {
        slice.push(getValues(row));
        if (
            slice.length === MAX_SLICE_ROW_COUNT ||
            performance.now() - sliceStartMs > MAX_SLICE_MS
        ) {
            yield slice;
            await waitForNextTurn();
            slice = [];
            sliceStartMs = performance.now();
        }
    }
    yield slice;
}
