import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls `listener(appState)` when the app becomes "active", "inactive" or "background". */
export const useAppStateChange = listener => {
    useEffect(() => {
        const subscription = AppState.addEventListener("change", listener);
        return () => subscription.remove();
    }, [listener]);
};
