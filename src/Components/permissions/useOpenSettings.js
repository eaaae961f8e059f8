import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { useDevice } from "../../Device/DeviceContext.js";

/**
 * Returns a function that opens the system settings; `onReturn` runs when the user comes back.
 * It must not run on every foreground event: Android reports one after each permission prompt,
 * so a denied permission would be requested in a loop.
 */
export const useOpenSettings = onReturn => {
    const { links } = useDevice();
    const isInSettingsRef = useRef(false);

    useEffect(() => {
        const subscription = AppState.addEventListener("change", appState => {
            if (appState === "active" && isInSettingsRef.current) {
                isInSettingsRef.current = false;
                onReturn();
            }
        });
        return () => subscription.remove();
    }, [onReturn]);

    return () => {
        isInSettingsRef.current = true;
        return links.openSettings();
    };
};
