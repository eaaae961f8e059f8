import { useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { buildSearchText, foldText } from "../../../rules/text.js";

const cachesBySelector = new WeakMap();

/** Folding is the slow part of a search, so each item is folded once per `getSearchValues`. */
const buildSearchIndex = (items, getSearchValues) => {
    if (!cachesBySelector.has(getSearchValues)) {
        cachesBySelector.set(getSearchValues, new WeakMap());
    }
    const textsByItem = cachesBySelector.get(getSearchValues);
    return items.map(item => {
        if (!textsByItem.has(item)) {
            textsByItem.set(item, buildSearchText(...getSearchValues(item)));
        }
        return textsByItem.get(item);
    });
};

/**
 * Filters `items` by the strings that `getSearchValues` returns, ignoring case and accents.
 * `getSearchValues` must be a stable function. A list given `listRef` scrolls to its top on search.
 */
export const useSearch = (items, getSearchValues) => {
    const [searchText, setSearchText] = useState("");
    const listRef = useRef(null);
    const query = useDeferredValue(foldText(searchText));
    const searchIndex = useMemo(
        () => buildSearchIndex(items, getSearchValues),
        [items, getSearchValues],
    );
    const results = useMemo(
        () => (query ? items.filter((_item, index) => searchIndex[index].includes(query)) : items),
        [items, searchIndex, query],
    );

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query]);

    return { searchText, setSearchText, results, listRef };
};
