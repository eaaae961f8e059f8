import { WifiOff } from "react-native-feather";
import { createRetryAction } from "./createRetryAction.js";
import EmptyState from "./EmptyState.jsx";

const OfflineState = ({
    message = "This is not saved on your phone yet. Try again when you have signal.",
    onRetry,
}) => (
    <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="No connection"
        message={message}
        action={createRetryAction(onRetry)}
    />
);

export default OfflineState;
