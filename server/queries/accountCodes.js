import { getStatement } from "../database/connection.js";
import { SELECT_USERS } from "./users.js";

export const insertCode = (database, { codeHash, userPk, expiresAt }) =>
    getStatement(
        database,
        "INSERT INTO account_codes (code_hash, user_pk, expires_at_ms) VALUES (?, ?, ?)",
    ).run(codeHash, userPk, expiresAt.getTime());

export const deleteCodes = (database, userPk) =>
    getStatement(database, "DELETE FROM account_codes WHERE user_pk = ?").run(userPk);

export const findUserByCode = (database, { email, codeHash, now }) =>
    getStatement(
        database,
        `${SELECT_USERS} JOIN account_codes ON account_codes.user_pk = users.pk
        WHERE account_codes.code_hash = ? AND account_codes.expires_at_ms > ? AND users.email = ?`,
    ).get(codeHash, now.getTime(), email);
