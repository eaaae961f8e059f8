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

/**
 * Returns true when the phone's clock agreed with the server's at the latest response or, with no
 * response since launch, at `lastRefresh`.
 */
export const isClockConfirmed = ({ clockSkewMs, lastRefresh }) => {
    if (clockSkewMs !== null) {
        return !isClockSkewed(clockSkewMs, 0);
    }
    return (
        Boolean(lastRefresh) && !isClockSkewed(Date.parse(lastRefresh.at), lastRefresh.serverTimeMs)
    );
};
