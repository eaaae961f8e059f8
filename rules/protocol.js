/** Present on every API response; a captive portal or a proxy's error page lacks it. */
export const API_MARKER_HEADER = "X-Shelftrail-Api";
export const SERVER_TIME_HEADER = "X-Server-Time";
export const CLIENT_TIME_HEADER = "X-Client-Time";

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

/** Returns the backoff before the next upload attempt; `failureCount` is at least 1. */
export const getRetryDelayMs = failureCount =>
    RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
