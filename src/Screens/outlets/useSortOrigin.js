import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { getDistanceMeters } from "../../../rules/geo.js";
import { MAX_FIX_ACCURACY_METERS } from "../../../rules/limits.js";
import { useLocationFix } from "../../Components/location/useLocationFix.js";

const FIRST_FIX_TIMEOUT_MS = 1000;

/**
 * Returns the `origin` that the outlet list is sorted from. So that rows never move during a tap,
 * a fix is applied automatically only once per focus, and only before `lockOrder` is called.
 * Afterwards `isOutdated` reports a newer fix and `applyFix` applies it.
 */
export const useSortOrigin = () => {
    const isFocused = useIsFocused();
    const locationFix = useLocationFix({ enabled: isFocused });
    const { fix, status } = locationFix;
    const [origin, setOrigin] = useState(null);
    const [hasTimedOut, setHasTimedOut] = useState(false);
    const isLockedRef = useRef(false);
    const isOutdated =
        Boolean(fix) && (!origin || getDistanceMeters(origin, fix) > MAX_FIX_ACCURACY_METERS);

    useEffect(() => {
        const timer = setTimeout(() => setHasTimedOut(true), FIRST_FIX_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, []);

    useEffect(() => {
        if (!isFocused) {
            isLockedRef.current = false;
        } else if (fix && !isLockedRef.current) {
            isLockedRef.current = true;
            setOrigin(currentOrigin => (isOutdated ? fix : currentOrigin));
        }
    }, [isFocused, fix, isOutdated]);

    const lockOrder = useCallback(() => {
        isLockedRef.current = true;
    }, []);

    return {
        locationFix,
        origin,
        isOutdated,
        isWaiting: !origin && !hasTimedOut && status !== "failed",
        lockOrder,
        applyFix: () => setOrigin(fix),
    };
};
