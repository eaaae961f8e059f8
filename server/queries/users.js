import { randomUUID } from "node:crypto";
import { buildSearchText } from "../../rules/text.js";
import { getStatement } from "../database/connection.js";
import { buildPage, FIRST_NAME_SORT_KEY, getNameSortKey } from "../paging.js";
import { allocateRevision } from "./revisions.js";

export const SELECT_USERS = `
    SELECT users.pk, users.id, users.org_pk AS orgPk, organisations.id AS orgId,
        organisations.name AS orgName, users.email, users.name, users.role, users.active,
        users.password_hash IS NULL AS invited, users.last_contact_at AS lastContactAt,
        users.created_at AS createdAt, users.search_text AS searchText
    FROM users JOIN organisations ON organisations.pk = users.org_pk`;

export const toUserItem = row => ({
    id: row.id,
    orgId: row.orgId,
    email: row.email,
    name: row.name,
    role: row.role,
    active: Boolean(row.active),
    invited: Boolean(row.invited),
    lastContactAt: row.lastContactAt,
});

export const toSessionUser = row => ({ ...toUserItem(row), orgName: row.orgName });

export const getUserByPk = (database, pk) =>
    getStatement(database, `${SELECT_USERS} WHERE users.pk = ?`).get(pk);

export const findUser = (database, orgPk, id) =>
    getStatement(database, `${SELECT_USERS} WHERE users.org_pk = ? AND users.id = ?`).get(
        orgPk,
        id,
    );

export const findUserByEmail = (database, orgPk, email) =>
    getStatement(database, `${SELECT_USERS} WHERE users.org_pk = ? AND users.email = ?`).get(
        orgPk,
        email,
    );

/** Returns the credentials of the one user, in any organisation, who can sign in as `email`. */
export const findAccountByEmail = (database, email) =>
    getStatement(
        database,
        `SELECT pk, email, name, active, password_hash AS passwordHash
        FROM users WHERE email = ? AND password_hash IS NOT NULL`,
    ).get(email);

export const listAllUsers = (database, orgPk) =>
    getStatement(
        database,
        `${SELECT_USERS} WHERE users.org_pk = ? ORDER BY users.search_text, users.pk`,
    ).all(orgPk);

export const getUserPage = (database, orgPk, { q = "", limit, after }) => {
    const rows = getStatement(
        database,
        `${SELECT_USERS}
        WHERE users.org_pk = ? AND (users.search_text, users.pk) > (?, ?)
            AND instr(users.search_text, ?) > 0
        ORDER BY users.search_text, users.pk LIMIT ?`,
    ).all(orgPk, ...(after ?? FIRST_NAME_SORT_KEY), q, limit + 1);
    return buildPage(rows, limit, { getSortKey: getNameSortKey, toItem: toUserItem });
};

export const hasActiveSupervisor = (database, orgPk) =>
    getStatement(
        database,
        `SELECT 1 FROM users
        WHERE org_pk = ? AND role = 'supervisor' AND active = 1 AND password_hash IS NOT NULL`,
    ).get(orgPk) !== undefined;

/** A user without a `passwordHash` is a pending invitation. */
export const insertUser = (
    database,
    { id = randomUUID(), orgPk, email, name, role, passwordHash = null, createdAt },
) => {
    const { lastInsertRowid } = getStatement(
        database,
        `INSERT INTO users
            (id, org_pk, email, name, search_text, role, password_hash, created_at, revision)
        VALUES
            (@id, @orgPk, @email, @name, @searchText, @role, @passwordHash, @createdAt, @revision)`,
    ).run({
        id,
        orgPk,
        email,
        name,
        searchText: buildSearchText(name, email),
        role,
        passwordHash,
        createdAt: new Date(createdAt).toISOString(),
        revision: allocateRevision(database, orgPk),
    });
    return { pk: lastInsertRowid, id };
};

/** Fields that `changes` omits keep the values in `user`. */
export const updateUser = (database, user, changes) => {
    const { name = user.name, role = user.role, active = user.active } = changes;
    getStatement(
        database,
        `UPDATE users SET name = @name, search_text = @searchText, role = @role, active = @active,
            revision = @revision
        WHERE pk = @pk`,
    ).run({
        pk: user.pk,
        name,
        searchText: buildSearchText(name, user.email),
        role,
        active: Number(active),
        revision: allocateRevision(database, user.orgPk),
    });
};

export const recordDemotion = (database, userPk, now) =>
    getStatement(database, "UPDATE users SET demoted_at = ? WHERE pk = ?").run(
        now.toISOString(),
        userPk,
    );

export const wasDemotedAfter = (database, userPk, timestamp) =>
    getStatement(database, "SELECT 1 FROM users WHERE pk = ? AND demoted_at >= ?").get(
        userPk,
        new Date(timestamp).toISOString(),
    ) !== undefined;

export const setPasswordHash = (database, user, passwordHash) =>
    getStatement(database, "UPDATE users SET password_hash = ?, revision = ? WHERE pk = ?").run(
        passwordHash,
        allocateRevision(database, user.orgPk),
        user.pk,
    );

/** Allocates no revision; otherwise supervisors would download the user list on every refresh. */
export const setLastContact = (database, userPk, now) =>
    getStatement(database, "UPDATE users SET last_contact_at = ? WHERE pk = ?").run(
        now.toISOString(),
        userPk,
    );
