import { useRef } from "react";
import { useDevice } from "../../Device/DeviceContext.js";
import { useAppStateChange } from "../../Device/useAppStateChange.js";

/**
 * Returns a function that opens the system settings; `onReturn` runs when the user comes back.
 * It must not run on every foreground event: Android reports one after each permission prompt,
 * so a denied permission would be requested in a loop.
 */
export const useOpenSettings = onReturn => {
    const { links } = useDevice();
    const isInSettingsRef = useRef(false);

    useAppStateChange(appState => {
        if (appState === "active" && isInSettingsRef.current) {
            isInSettingsRef.current = false;
            onReturn();
        }
    });

    return () => {
        isInSettingsRef.current = true;
        return links.openSettings();
    };
};
