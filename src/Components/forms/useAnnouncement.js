import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Sends each new `message` to the screen reader. Native Text and all iOS views ignore aria-live. */
export const useAnnouncement = message => {
    useEffect(() => {
        if (!message) {
            return;
        }
        if (Platform.OS === "ios") {
            // Without `queue`, each of a form's errors would interrupt the previous one.
            AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
        } else {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
};
