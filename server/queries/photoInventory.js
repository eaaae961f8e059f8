import { getStatement } from "../database/connection.js";

/** Returns an iterator over `{key, contentHash}` of the photos of all organisations. */
export const iterateAllPhotos = database =>
    getStatement(database, "SELECT key, content_hash AS contentHash FROM photos").iterate();
