import { buildSearchText } from "../../../rules/text.js";

const ITEMS_PER_FRAME = 500;

// Folding is the slow part of a search, so an item keeps its text when its list is sorted or updated.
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

export const createSearchIndex = (items, getSearchValues) => {
    const texts = [];

    const indexNextItems = itemCount =>
        items
            .slice(texts.length, texts.length + itemCount)
            .forEach(item => texts.push(getSearchText(item, getSearchValues)));

    /** Fills the index over several frames, ahead of the first keystroke. Returns a cancel function. */
    const startIndexing = () => {
        const indexBatch = () => {
            indexNextItems(ITEMS_PER_FRAME);
            if (texts.length < items.length) {
                frameId = requestAnimationFrame(indexBatch);
            }
        };
        let frameId = requestAnimationFrame(indexBatch);
        return () => cancelAnimationFrame(frameId);
    };

    /** `query` must be folded. An empty one returns `items` itself. */
    const findMatches = query => {
        if (query === "") {
            return items;
        }
        indexNextItems(items.length);
        return items.filter((_item, index) => texts[index].includes(query));
    };

    return { startIndexing, findMatches };
};
