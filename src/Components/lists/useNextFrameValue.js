import { useEffect, useState } from "react";

/**
 * Returns `value` one frame late, starting from `initialValue`. It replaces `useDeferredValue` for
 * list data: FlashList mutates its layout while rendering, and throws if that render is interrupted.
 */
export const useNextFrameValue = (value, initialValue = value) => {
    const [delayedValue, setDelayedValue] = useState(initialValue);
    useEffect(() => {
        const frameId = requestAnimationFrame(() => setDelayedValue(value));
        return () => cancelAnimationFrame(frameId);
    }, [value]);
    return delayedValue;
};
