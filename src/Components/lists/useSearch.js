import { useEffect, useMemo, useRef, useState } from "react";
import { foldText } from "../../../rules/text.js";
import { createSearchIndex } from "./searchIndex.js";
import { useNextFrameValue } from "./useNextFrameValue.js";

/**
 * Filters `items` by the strings that `getSearchValues` returns, ignoring case and accents.
 * `getSearchValues` must be a stable function. `results` follows `searchText` by one frame, so
 * typing never waits for the rows. A list given `listRef` scrolls to its top on each search.
 */
export const useSearch = (items, getSearchValues) => {
    const [searchText, setSearchText] = useState("");
    const listRef = useRef(null);
    const query = useNextFrameValue(foldText(searchText));
    const index = useMemo(
        () => createSearchIndex(items, getSearchValues),
        [items, getSearchValues],
    );
    const results = useMemo(() => index.findMatches(query), [index, query]);

    useEffect(() => index.startIndexing(), [index]);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query]);

    return { searchText, setSearchText, results, listRef };
};
