import { isSupervisor } from "../../rules/accounts.js";
import { hashToken } from "../accounts/secrets.js";
import { ApiError, createDisabledError, createUnauthenticatedError } from "../errors.js";
import { findUserByAccessToken } from "../queries/sessions.js";
import { setLastContact } from "../queries/users.js";

const CONTACT_WRITE_INTERVAL_MS = 60_000;

const getBearerToken = request => /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];

/** Sets `request.caller`. The user is read on every request, so disabling acts immediately. */
export const createAuthenticator = ({ database, writer, clock, logger }) => {
    const recordContact = (user, now) => {
        const isRecent =
            user.lastContactAt !== null &&
            Math.abs(now.getTime() - Date.parse(user.lastContactAt)) < CONTACT_WRITE_INTERVAL_MS;
        if (!isRecent) {
            // Not awaited: a read must not wait for a write, nor fail on a full disk.
            writer
                .write(() => setLastContact(database, user.pk, now))
                .catch(error => logger.warn({ err: error }, "last contact update failed"));
        }
    };

    return (request, _response, next) => {
        const now = clock.getNow();
        const accessToken = getBearerToken(request);
        const user = accessToken && findUserByAccessToken(database, hashToken(accessToken), now);
        if (!user) {
            throw createUnauthenticatedError();
        }
        if (!user.active) {
            throw createDisabledError();
        }
        request.caller = user;
        recordContact(user, now);
        next();
    };
};

export const requireSupervisor = (request, _response, next) => {
    if (!isSupervisor(request.caller)) {
        throw new ApiError("forbidden", "Only a supervisor can do this.");
    }
    next();
};
