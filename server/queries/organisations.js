import { randomUUID } from "node:crypto";
import { getStatement } from "../database/connection.js";

/** `createdAt` is a Date or an ISO timestamp. */
export const insertOrganisation = (database, { id = randomUUID(), name, createdAt }) => {
    const { lastInsertRowid } = getStatement(
        database,
        "INSERT INTO organisations (id, name, created_at) VALUES (?, ?, ?)",
    ).run(id, name, new Date(createdAt).toISOString());
    return { pk: lastInsertRowid, id };
};

export const hasAnyOrganisation = database =>
    getStatement(database, "SELECT 1 FROM organisations LIMIT 1").get() !== undefined;
