// Folding is the slow part of a search, so each item is folded once per `getSearchValues`.
import { buildSearchText } from "../../../rules/text.js";

const ITEMS_PER_FRAME = 500;

const cachesBySelector = new WeakMap();

export const getSearchText = (item, getSearchValues) => {
    if (!cachesBySelector.has(getSearchValues)) {
        cachesBySelector.set(getSearchValues, new WeakMap());
    }
    const textsByItem = cachesBySelector.get(getSearchValues);
    if (!textsByItem.has(item)) {
        textsByItem.set(item, buildSearchText(...getSearchValues(item)));
    }
    return textsByItem.get(item);
};

/** Fills the cache over several frames, ahead of the first keystroke. Returns a cancel function. */
export const precomputeSearchTexts = (items, getSearchValues) => {
    let frameId;
    const scheduleBatch = startIndex => {
        frameId = requestAnimationFrame(() => {
            const endIndex = startIndex + ITEMS_PER_FRAME;
            items.slice(startIndex, endIndex).forEach(item => getSearchText(item, getSearchValues));
            if (endIndex < items.length) {
                scheduleBatch(endIndex);
            }
        });
    };
    scheduleBatch(0);
    return () => cancelAnimationFrame(frameId);
};
