import { getStatement } from "../database/connection.js";

export const getLatestRevision = (database, orgPk) =>
    getStatement(database, "SELECT revision FROM organisations WHERE pk = ?").get(orgPk).revision;

/**
 * Reserves one revision for each of `rowCount` changed rows and returns the first. No two rows
 * share a revision, so it can serve as a cursor.
 */
export const allocateRevision = (database, orgPk, rowCount = 1) => {
    const firstRevision = getLatestRevision(database, orgPk) + 1;
    getStatement(database, "UPDATE organisations SET revision = revision + ? WHERE pk = ?").run(
        rowCount,
        orgPk,
    );
    return firstRevision;
};

/** Cursors are comparable only within one epoch: a restored database reuses revisions and keys. */
export const getDatabaseEpoch = database =>
    getStatement(database, "SELECT epoch FROM database_identity").get().epoch;

export const renewDatabaseEpoch = database =>
    getStatement(database, "UPDATE database_identity SET epoch = hex(randomblob(8))").run();
