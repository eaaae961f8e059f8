import Toolbar from "../layout/Toolbar.jsx";
import List from "./List.jsx";
import NoMatchesState from "./NoMatchesState.jsx";
import SearchBox from "./SearchBox.jsx";
import { useSearch } from "./useSearch.js";

/** `filters` is an element, or a function that receives the matching items and returns one. */
const SearchList = ({
    items,
    getSearchValues,
    searchLabel = "Search",
    filters,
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
                    {typeof filters === "function" ? filters(results) : filters}
                </Toolbar>
            ) : null}
            <List
                ref={listRef}
                data={results}
                empty={hasItems ? <NoMatchesState /> : empty}
                {...listProps}
            />
        </>
    );
};

export default SearchList;
