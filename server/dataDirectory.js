import { existsSync, mkdirSync } from "node:fs";
import path from "node:path";

export const getDatabasePath = dataDirectory => path.join(dataDirectory, "shelftrail.db");

export const getMediaDirectory = dataDirectory => path.join(dataDirectory, "media");

/** Creates the directory for its owner only: it holds password hashes, positions and faces. */
export const createDataDirectory = dataDirectory =>
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });

/** For commands, which must not create an empty database in a mistyped directory. */
export const getExistingDatabasePath = dataDirectory => {
    const databasePath = getDatabasePath(dataDirectory);
    if (!existsSync(databasePath)) {
        throw new Error(`No Shelftrail database exists in ${dataDirectory}.`);
    }
    return databasePath;
};
