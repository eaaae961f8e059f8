import { isClockSkewed } from "../../../rules/flags.js";

/**
 * Returns true when the phone's clock disagreed with the latest response, or is now well before a
 * time that the server has already reported. The second test needs no connection.
 */
export const isClockWrong = ({ now, clockSkewMs, lastServerTimeMs }) => {
    const nowMs = now.getTime();
    return (
        isClockSkewed(nowMs, nowMs - (clockSkewMs ?? 0)) ||
        isClockSkewed(nowMs, Math.max(nowMs, lastServerTimeMs ?? nowMs))
    );
};
