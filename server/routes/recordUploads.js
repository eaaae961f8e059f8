import { isClockSkewed } from "../../rules/flags.js";
import { getClientTime } from "../clientTime.js";

/** Returns the `upload` argument of the queries that store a record. */
export const createUploadContext = (request, clock) => {
    const receivedAt = clock.getNow();
    const clientTime = getClientTime(request);
    return {
        user: request.caller,
        receivedAt,
        clockSkewed:
            clientTime !== null && isClockSkewed(Date.parse(clientTime), receivedAt.getTime()),
    };
};

export const sendStoredRecord = (response, { created, item }) =>
    response.status(created ? 201 : 200).json(item);
