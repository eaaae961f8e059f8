import { differenceInMinutes } from "date-fns/differenceInMinutes";
import {
    describeDuration,
    describeTimestamp,
    getCaptureTime,
    toCaptureTimestamp,
} from "../../../rules/dates.js";
import { joinDetails } from "../../../rules/text.js";

export const MEMBER_STATUSES = {
    notStarted: { label: "Not started", tone: "warning" },
    open: { label: "Working", tone: "success" },
    closed: { label: "Day ended", tone: "neutral" },
    autoClosed: { label: "Auto-closed", tone: "warning" },
};

export const describeWorkingTimes = ({ checkInAt, checkOutAt, minutesWorked }) => {
    if (!checkInAt) {
        return "No check-in has arrived today";
    }
    if (minutesWorked === null) {
        return `Started ${getCaptureTime(checkInAt)}`;
    }
    return `${getCaptureTime(checkInAt)} to ${getCaptureTime(checkOutAt)} · ${describeDuration(minutesWorked)}`;
};

export const describeProgress = ({ plannedCount, plannedVisitedCount, visitedCount }) => {
    const unplannedCount = visitedCount - plannedVisitedCount;
    const plannedText = `${plannedVisitedCount} of ${plannedCount} planned visited`;
    return unplannedCount > 0 ? `${plannedText}, and ${unplannedCount} more` : plannedText;
};

export const describeLastSeen = ({ at, locationName }) =>
    joinDetails(`Last seen ${getCaptureTime(at)}`, locationName);

/** Warns of unsent records when `lastContactAt` is 60 minutes old or more. */
export const describeLastContact = ({ invited, lastContactAt }, now) => {
    if (!lastContactAt) {
        return invited ? "Invited, has not joined yet" : "Phone has not been in contact yet";
    }
    const minuteCount = differenceInMinutes(now, lastContactAt);
    if (minuteCount < 2) {
        return "Phone in contact just now";
    }
    if (minuteCount < 60) {
        return `Phone in contact ${minuteCount} min ago`;
    }
    const timestamp = toCaptureTimestamp(new Date(lastContactAt));
    return `No contact since ${describeTimestamp(timestamp)}. Work may be waiting on the phone.`;
};
