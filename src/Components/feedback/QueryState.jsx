import ErrorState from "./ErrorState.jsx";
import LoadingState from "./LoadingState.jsx";

/** Returns the data of `query`, or undefined while it has nothing to show. */
const getQueryData = ({ data, items, isLoading, error }) => {
    if (!items) {
        return data;
    }
    return items.length === 0 && (isLoading || error) ? undefined : items;
};

/**
 * Renders `children(data)`, or the loading, offline, error or empty state. `query` is a query
 * result (`data`, `refetch`) or a stored list (`items`, `refresh`). Data wins over an error.
 */
const QueryState = ({ query, isEmpty, empty, children }) => {
    const data = getQueryData(query);
    if (data !== undefined) {
        return isEmpty?.(data) ? empty : children(data);
    }
    if (query.error) {
        return <ErrorState error={query.error} onRetry={query.refetch ?? query.refresh} />;
    }
    return <LoadingState />;
};

export default QueryState;
