import { memo } from "react";
import Toolbar from "../layout/Toolbar.jsx";
import List from "./List.jsx";
import NoMatchesState from "./NoMatchesState.jsx";
import SearchBox from "./SearchBox.jsx";
import { useIncrementalData } from "./useIncrementalData.js";
import { useSearch } from "./useSearch.js";

// Memoised, so that a keystroke renders only the search box until the results change.
const ResultList = memo(({ results, hasItems, header, empty, ...listProps }) => {
    const dataProps = useIncrementalData(results);
    return (
        <List
            {...dataProps}
            header={typeof header === "function" ? header(results) : header}
            empty={hasItems ? <NoMatchesState /> : empty}
            {...listProps}
        />
    );
});

/**
 * `filters` stays fixed under the search box. `header` scrolls with the rows; it is an element, or
 * a function that receives the matching items and returns one.
 */
const SearchList = ({ items, getSearchValues, searchLabel = "Search", filters, ...listProps }) => {
    const { searchText, setSearchText, results, listRef } = useSearch(items, getSearchValues);
    const hasItems = items.length > 0;

    return (
        <>
            {hasItems || filters ? (
                <Toolbar>
                    <SearchBox
                        label={searchLabel}
                        value={searchText}
                        onChange={setSearchText}
                        count={results.length}
                    />
                    {filters}
                </Toolbar>
            ) : null}
            <ResultList ref={listRef} results={results} hasItems={hasItems} {...listProps} />
        </>
    );
};

export default SearchList;
