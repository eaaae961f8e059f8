import { useNavigation } from "@react-navigation/native";
import { ErrorBoundary } from "react-error-boundary";
import { AlertTriangle } from "react-native-feather";
import Button from "../controls/Button.jsx";
import EmptyState from "../feedback/EmptyState.jsx";
import Screen from "./Screen.jsx";

const ErrorFallback = ({ resetErrorBoundary }) => {
    const navigation = useNavigation();
    const canGoBack = navigation.canGoBack();
    return (
        <Screen
            title="Something went wrong"
            menu={!canGoBack}
            footer={canGoBack && <Button label="Go back" onPress={navigation.goBack} />}
        >
            <EmptyState
                icon={AlertTriangle}
                tone="error"
                title="This screen could not be shown"
                message="Your drafts and unsent work are still saved on this phone."
                action={{ label: "Try again", variant: "secondary", onPress: resetErrorBoundary }}
            />
        </Screen>
    );
};

/** Confines a render error to one screen, so navigation and uploads keep running. */
const ScreenErrorBoundary = ({ children }) => (
    <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>
);

export default ScreenErrorBoundary;
