import { Platform } from "react-native";
import { MAX_FIX_ACCURACY_METERS } from "../../../rules/limits.js";

const OPEN_SKY_ADVICE = "Step outside or near a window and try again.";

// With Precise Location off, iOS still grants the permission, and reports positions that are
// kilometres wide and minutes old. The location library does not expose that setting.
const CAN_BE_APPROXIMATE = Platform.OS === "ios";
const UNUSABLE_POSITION_ADVICE = CAN_BE_APPROXIMATE
    ? `Check that Precise Location is on in Settings. ${OPEN_SKY_ADVICE}`
    : OPEN_SKY_ADVICE;

/** `{title, advice, hasSettingsLink}` by the `failure` code of `watchFix`. */
export const FIX_FAILURES = {
    denied: {
        title: "Location access is off",
        advice: "Your position shows where you worked. Allow precise location in Settings, then come back.",
        hasSettingsLink: true,
    },
    disabled: {
        title: "Location is switched off",
        advice: "Switch on location on this phone and try again.",
    },
    unavailable: { title: "No GPS signal", advice: OPEN_SKY_ADVICE },
    inaccurate: {
        title: "The GPS signal is too weak",
        advice: `Your position must be accurate to ${MAX_FIX_ACCURACY_METERS} m. ${UNUSABLE_POSITION_ADVICE}`,
        hasSettingsLink: CAN_BE_APPROXIMATE,
    },
    stale: {
        title: "The phone only has an old position",
        advice: UNUSABLE_POSITION_ADVICE,
        hasSettingsLink: CAN_BE_APPROXIMATE,
    },
};
