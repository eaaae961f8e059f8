import { useMemo, useState } from "react";

const BATCH_SIZE = 500;

/**
 * Returns the list props `{data, onEndReached}`, which supply `items` in batches as the list scrolls.
 * FlashList computes a layout for every item of `data`, including those that it does not mount.
 */
export const useIncrementalData = items => {
    const [maxItemCount, setMaxItemCount] = useState(BATCH_SIZE);
    const data = useMemo(() => items.slice(0, maxItemCount), [items, maxItemCount]);
    const appendBatch = () => setMaxItemCount(maxItemCount + BATCH_SIZE);
    return { data, onEndReached: data.length < items.length ? appendBatch : undefined };
};
