import { useRefreshAll } from "../../stores/session.js";
import ErrorState from "./ErrorState.jsx";
import LoadingState from "./LoadingState.jsx";

/** Renders `children` once `list`, a stored list's `{isLoading, error}`, has something to show. */
const StoredListState = ({ list, isLoading, children }) => {
    const refreshAll = useRefreshAll();
    if (list.error) {
        return <ErrorState error={list.error} onRetry={refreshAll} />;
    }
    return list.isLoading || isLoading ? <LoadingState /> : children;
};

export default StoredListState;
