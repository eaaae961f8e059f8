// Decides which of a day's captures count. `captures` are in order of arrival.
import { buildTimestamp, getCaptureDate, getCaptureOffset } from "../../rules/dates.js";
import { MAX_CLOCK_SKEW_MS } from "../../rules/limits.js";

const wasReceivedBefore = (capture, timestamp) =>
    Date.parse(capture.receivedAt) + MAX_CLOCK_SKEW_MS < Date.parse(timestamp);

/**
 * Returns true when `capture` is a check-in made on an earlier date than it states: it arrived
 * before that date began, or both it and a check-out arrived before its stated time.
 */
export const isMisdatedCheckIn = (capture, captures) => {
    const { type, at } = capture;
    if (type !== "checkIn" || !wasReceivedBefore(capture, at)) {
        return false;
    }
    const dateStart = buildTimestamp(getCaptureDate(at), "00:00", getCaptureOffset(at));
    return (
        wasReceivedBefore(capture, dateStart) ||
        captures.some(other => other.type === "checkOut" && wasReceivedBefore(other, at))
    );
};

/** The first check-in that is not misdated supersedes all captures that arrived before it. */
export const dropSupersededCaptures = captures => {
    const validCheckInIndex = captures.findIndex(
        capture => capture.type === "checkIn" && !isMisdatedCheckIn(capture, captures),
    );
    return validCheckInIndex === -1 ? captures : captures.slice(validCheckInIndex);
};

/** Returns `{checkIn, checkOut}`: of each type, the first capture not superseded, or undefined. */
export const selectCountedCaptures = captures => {
    const candidates = dropSupersededCaptures(captures);
    return {
        checkIn: candidates.find(capture => capture.type === "checkIn"),
        checkOut: candidates.find(capture => capture.type === "checkOut"),
    };
};

export const selectConflicts = captures => {
    const countedCaptures = selectCountedCaptures(captures);
    return captures.filter(capture => capture !== countedCaptures[capture.type]);
};
