import { useRef, useState } from "react";
import { describeError } from "../feedback/describeError.js";
import { showToast } from "../feedback/toastStore.js";

/**
 * Returns `[runAction, isPending]`. While a promise returned by `action` is pending, further calls
 * are ignored; a failure is shown as a toast.
 */
export const useAsyncAction = action => {
    const [isPending, setIsPending] = useState(false);
    // A second tap can arrive before React renders `isPending`, so the guard is a ref.
    const isRunningRef = useRef(false);

    const runAction = async (...parameters) => {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        try {
            const result = action(...parameters);
            if (typeof result?.then === "function") {
                setIsPending(true);
                await result;
            }
        } catch (error) {
            showToast(describeError(error), { tone: "error" });
        } finally {
            isRunningRef.current = false;
            setIsPending(false);
        }
    };

    return [runAction, isPending];
};
