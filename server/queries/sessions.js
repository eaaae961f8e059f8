import { getStatement } from "../database/connection.js";
import { SELECT_USERS } from "./users.js";

// More than one, so a delayed duplicate of a refresh does not revoke the token in use.
const MAX_ACCESS_TOKENS_PER_SESSION = 20;

const SELECT_USER_BY_ACCESS_TOKEN = `${SELECT_USERS}
    JOIN sessions ON sessions.user_pk = users.pk
    JOIN access_tokens ON access_tokens.session_pk = sessions.pk
    WHERE access_tokens.token_hash = ? AND access_tokens.expires_at_ms > ?`;

export const findUserByAccessToken = (database, tokenHash, now) =>
    getStatement(database, SELECT_USER_BY_ACCESS_TOKEN).get(tokenHash, now.getTime());

export const findSession = (database, refreshTokenHash, now) =>
    getStatement(
        database,
        `SELECT pk, user_pk AS userPk FROM sessions
        WHERE refresh_token_hash = ? AND expires_at_ms > ?`,
    ).get(refreshTokenHash, now.getTime());

export const insertSession = (database, { userPk, refreshTokenHash, expiresAt }) =>
    getStatement(
        database,
        "INSERT INTO sessions (user_pk, refresh_token_hash, expires_at_ms) VALUES (?, ?, ?)",
    ).run(userPk, refreshTokenHash, expiresAt.getTime()).lastInsertRowid;

export const setSessionExpiry = (database, sessionPk, expiresAt) =>
    getStatement(database, "UPDATE sessions SET expires_at_ms = ? WHERE pk = ?").run(
        expiresAt.getTime(),
        sessionPk,
    );

/** Also deletes the session's oldest access tokens beyond the limit. */
export const insertAccessToken = (database, { sessionPk, tokenHash, expiresAt }) => {
    getStatement(
        database,
        "INSERT INTO access_tokens (session_pk, token_hash, expires_at_ms) VALUES (?, ?, ?)",
    ).run(sessionPk, tokenHash, expiresAt.getTime());
    getStatement(
        database,
        `DELETE FROM access_tokens WHERE pk IN (
            SELECT pk FROM access_tokens WHERE session_pk = ? ORDER BY pk DESC LIMIT -1 OFFSET ?
        )`,
    ).run(sessionPk, MAX_ACCESS_TOKENS_PER_SESSION);
};

export const deleteSession = (database, refreshTokenHash) =>
    getStatement(database, "DELETE FROM sessions WHERE refresh_token_hash = ?").run(
        refreshTokenHash,
    );

export const deleteUserSessions = (database, userPk) =>
    getStatement(database, "DELETE FROM sessions WHERE user_pk = ?").run(userPk);

export const deleteExpiredSessions = (database, userPk, now) =>
    getStatement(database, "DELETE FROM sessions WHERE user_pk = ? AND expires_at_ms <= ?").run(
        userPk,
        now.getTime(),
    );
