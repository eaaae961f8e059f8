import { MAX_FIX_ACCURACY_METERS } from "../../../rules/limits.js";

const OPEN_SKY_ADVICE = "Step outside or near a window and try again.";

/** Display text by the `failure` code of `watchFix`. */
export const FIX_FAILURES = {
    denied: {
        title: "Location access is off",
        advice: "Your position shows where you worked. Allow precise location in Settings, then come back.",
    },
    disabled: {
        title: "Location is switched off",
        advice: "Switch on location on this phone and try again.",
    },
    unavailable: { title: "No GPS signal", advice: OPEN_SKY_ADVICE },
    inaccurate: {
        title: "The GPS signal is too weak",
        advice: `Your position must be accurate to ${MAX_FIX_ACCURACY_METERS} m. ${OPEN_SKY_ADVICE}`,
    },
    stale: { title: "The phone only has an old position", advice: OPEN_SKY_ADVICE },
};
