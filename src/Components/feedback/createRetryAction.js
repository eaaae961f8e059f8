import { RefreshCw } from "react-native-feather";

export const createRetryAction = onRetry =>
    onRetry && { label: "Try again", icon: RefreshCw, variant: "secondary", onPress: onRetry };
