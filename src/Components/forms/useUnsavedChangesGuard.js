import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmAction } from "../feedback/confirmStore.js";

const DEFAULT_CONFIRMATION = {
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
};

/**
 * Asks for confirmation before the screen is removed while `hasChanges` is true. Returns a function
 * that turns the guard off, to call between a successful save and the navigation that follows.
 */
export const useUnsavedChangesGuard = (hasChanges, confirmation) => {
    const navigation = useNavigation();
    const isLeaveAllowedRef = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        if (
            isLeaveAllowedRef.current ||
            (await confirmAction({ ...DEFAULT_CONFIRMATION, ...confirmation }))
        ) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isLeaveAllowedRef.current = true;
    };
};
