import Button from "../controls/Button.jsx";
import LoadingState from "../feedback/LoadingState.jsx";
import QueryState from "../feedback/QueryState.jsx";
import RefreshErrorNotice from "../feedback/RefreshErrorNotice.jsx";
import List from "./List.jsx";

/** A list over a useStoredPages result. `items` overrides the rows, to merge in local records. */
const PagedList = ({ query, items = query.items, header, empty, ...listProps }) => {
    const { error, hasMore, isLoading, isLoadingMore, loadMore, refetch } = query;
    const isOutOfDate = Boolean(error) && items.length > 0;
    const loadMoreButton = hasMore && (
        <Button variant="text" label="Load more" busy={isLoadingMore} onPress={loadMore} />
    );

    return (
        <List
            data={items}
            header={
                (header || isOutOfDate) && (
                    <>
                        {isOutOfDate && <RefreshErrorNotice query={query} />}
                        {header}
                    </>
                )
            }
            footer={isLoading && items.length > 0 ? <LoadingState /> : loadMoreButton}
            empty={<QueryState query={query}>{() => empty}</QueryState>}
            onRefresh={refetch}
            // After a failure only the button loads more, so that scrolling does not retry in a loop.
            onEndReached={hasMore && !error && !isLoadingMore ? () => loadMore() : undefined}
            {...listProps}
        />
    );
};

export default PagedList;
