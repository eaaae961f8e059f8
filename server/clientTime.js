import { getCaptureDate, getCaptureOffset, toTimestampAtOffset } from "../rules/dates.js";
import { timestampField } from "../rules/fields.js";
import { CLIENT_TIME_HEADER } from "../rules/protocol.js";

/** Returns the phone's clock as sent, or null when the header is absent or invalid. */
export const getClientTime = request => {
    const header = request.get(CLIENT_TIME_HEADER);
    return header && timestampField.safeParse(header).success ? header : null;
};

/**
 * Returns today's date on the caller's calendar: the server's clock at the phone's UTC offset, so
 * a wrong phone clock cannot backdate a change. A client that sends no offset gets UTC.
 */
export const getCallerDate = (request, clock) => {
    const clientTime = getClientTime(request);
    const offset = clientTime ? getCaptureOffset(clientTime) : "Z";
    return getCaptureDate(toTimestampAtOffset(clock.getNow(), offset));
};
