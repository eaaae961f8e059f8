import Toolbar from "../layout/Toolbar.jsx";
import List from "./List.jsx";
import NoMatchesState from "./NoMatchesState.jsx";
import SearchBox from "./SearchBox.jsx";
import { useSearch } from "./useSearch.js";

/**
 * `filters` stays fixed under the search box. `header` scrolls with the rows; it is an element, or
 * a function that receives the matching items and returns one.
 */
const SearchList = ({
    items,
    getSearchValues,
    searchLabel = "Search",
    filters,
    header,
    empty,
    ...listProps
}) => {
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
            <List
                ref={listRef}
                data={results}
                header={typeof header === "function" ? header(results) : header}
                empty={hasItems ? <NoMatchesState /> : empty}
                {...listProps}
            />
        </>
    );
};

export default SearchList;
