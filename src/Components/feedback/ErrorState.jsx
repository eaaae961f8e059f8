import { AlertCircle } from "react-native-feather";
import { createRetryAction } from "./createRetryAction.js";
import { describeError } from "./describeError.js";
import EmptyState from "./EmptyState.jsx";
import OfflineState from "./OfflineState.jsx";

const ErrorState = ({ error, onRetry }) => {
    if (error?.isOffline) {
        return <OfflineState onRetry={onRetry} />;
    }
    return (
        <EmptyState
            icon={AlertCircle}
            tone="error"
            title="This could not be loaded"
            message={describeError(error)}
            action={createRetryAction(onRetry)}
        />
    );
};

export default ErrorState;
