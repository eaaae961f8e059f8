// These functions write, so they run inside `writer.write`.
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { createDisabledError, createUnauthenticatedError } from "../errors.js";
import {
    deleteExpiredSessions,
    findSession,
    insertAccessToken,
    insertSession,
    setSessionExpiry,
} from "../queries/sessions.js";
import { getUserByPk, toSessionUser } from "../queries/users.js";
import { generateToken, hashToken } from "./secrets.js";

const ACCESS_TOKEN_LIFETIME_HOURS = 1;
const SESSION_IDLE_LIFETIME_DAYS = 180;

const issueAccessToken = (database, { sessionPk, userPk, refreshToken, now }) => {
    const user = getUserByPk(database, userPk);
    if (!user.active) {
        throw createDisabledError();
    }
    const accessToken = generateToken();
    insertAccessToken(database, {
        sessionPk,
        tokenHash: hashToken(accessToken),
        expiresAt: addHours(now, ACCESS_TOKEN_LIFETIME_HOURS),
    });
    return { accessToken, refreshToken, user: toSessionUser(user) };
};

export const startSession = (database, userPk, now) => {
    deleteExpiredSessions(database, userPk, now);
    const refreshToken = generateToken();
    const sessionPk = insertSession(database, {
        userPk,
        refreshTokenHash: hashToken(refreshToken),
        expiresAt: addDays(now, SESSION_IDLE_LIFETIME_DAYS),
    });
    return issueAccessToken(database, { sessionPk, userPk, refreshToken, now });
};

/** The refresh token is not rotated, so a refresh whose response was lost can be repeated. */
export const refreshSession = (database, refreshToken, now) => {
    const session = findSession(database, hashToken(refreshToken), now);
    if (!session) {
        throw createUnauthenticatedError();
    }
    setSessionExpiry(database, session.pk, addDays(now, SESSION_IDLE_LIFETIME_DAYS));
    return issueAccessToken(database, {
        sessionPk: session.pk,
        userPk: session.userPk,
        refreshToken,
        now,
    });
};
