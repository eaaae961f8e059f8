import { useState } from "react";

/**
 * Returns input props that select an existing `value` on focus, so that typing replaces it.
 * A constant `selectTextOnFocus` is not safe: Android selects again on the next layout pass, which
 * can follow the first keystroke, and "52" is then entered as "2".
 */
export const useSelectOnFocus = value => {
    const [isFocused, setIsFocused] = useState(false);
    return {
        selectTextOnFocus: value !== "" && !isFocused,
        onFocus: () => setIsFocused(true),
        onBlur: () => setIsFocused(false),
    };
};
