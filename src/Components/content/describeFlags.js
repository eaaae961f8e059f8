import { AlertTriangle, UploadCloud } from "react-native-feather";
import { FLAGS } from "../../../rules/flags.js";

const PENDING_APPEARANCE = { tone: "neutral", icon: UploadCloud };
const WARNING_APPEARANCE = { tone: "warning", icon: AlertTriangle };

/** Returns display data for `flagCodes`, skipping codes that only a newer server knows. */
export const describeFlags = flagCodes =>
    (flagCodes ?? [])
        .filter(code => code in FLAGS)
        .map(code => ({
            code,
            ...FLAGS[code],
            ...(code === "photosPending" ? PENDING_APPEARANCE : WARNING_APPEARANCE),
        }));
