import { MAX_CLOCK_SKEW_MS } from "../../rules/limits.js";

/**
 * Returns whether the phone's clock was wrong at upload, or whether one of the capture `timestamps`
 * is impossible: later than the upload, or earlier than the user's account or the first timestamp.
 */
export const detectClockSkew = (timestamps, { user, receivedAt, clockSkewed = false }) => {
    const earliestMs = Date.parse(user.createdAt) - MAX_CLOCK_SKEW_MS;
    const latestMs = receivedAt.getTime() + MAX_CLOCK_SKEW_MS;
    const timesMs = timestamps.map(Date.parse);
    const isImpossible = timeMs => timeMs < earliestMs || timeMs < timesMs[0] || timeMs > latestMs;
    return clockSkewed || timesMs.some(isImpossible);
};
