import { useMemo } from "react";
import { useNextFrameValue } from "./useNextFrameValue.js";

/**
 * Returns the first `initialCount` of `items` on mount and all of them from the next render.
 * FlashList fills its viewport before it paints, which delays the response to a tap on a slow phone.
 */
export const useProgressiveItems = (items, initialCount) => {
    const isInitialRender = useNextFrameValue(false, true);
    return useMemo(
        () => (isInitialRender ? items.slice(0, initialCount) : items),
        [isInitialRender, items, initialCount],
    );
};
