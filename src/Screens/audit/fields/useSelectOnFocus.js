import { useState } from "react";
import { Platform } from "react-native";

/**
 * Returns input props that select an existing `value` on focus, so that typing replaces it.
 * A constant `selectTextOnFocus` is not safe: Android selects again on the next layout pass, which
 * can follow the first keystroke, and "52" is then entered as "2".
 */
export const useSelectOnFocus = value => {
    const [isFocused, setIsFocused] = useState(false);

    const handleFocus = event => {
        setIsFocused(true);
        // iOS applies `selectTextOnFocus` only in the `focus()` command, which a tap does not run.
        if (Platform.OS === "ios" && value !== "") {
            event.currentTarget.setSelection(0, value.length);
        }
    };

    return {
        selectTextOnFocus: value !== "" && !isFocused,
        onFocus: handleFocus,
        onBlur: () => setIsFocused(false),
    };
};
