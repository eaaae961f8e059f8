import { getStatement } from "../database/connection.js";

export const getLatestRevision = (database, orgPk) =>
    getStatement(database, "SELECT revision FROM organisations WHERE pk = ?").get(orgPk).revision;

/** Returns a revision for one changed row. No two rows share one, so it can serve as a cursor. */
export const allocateRevision = (database, orgPk) => {
    getStatement(database, "UPDATE organisations SET revision = revision + 1 WHERE pk = ?").run(
        orgPk,
    );
    return getLatestRevision(database, orgPk);
};

/** Cursors are comparable only within one epoch: a restored database reuses revisions and keys. */
export const getDatabaseEpoch = database =>
    getStatement(database, "SELECT epoch FROM database_identity").get().epoch;

export const renewDatabaseEpoch = database =>
    getStatement(database, "UPDATE database_identity SET epoch = hex(randomblob(8))").run();
