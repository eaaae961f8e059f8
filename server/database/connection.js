import Database from "better-sqlite3";
import { applyMigrations, assertFormatSupported } from "./migrations.js";

const MAX_IDLE_WAL_BYTES = 64 * 1024 * 1024;
// A checkpoint copies each changed page once, so a longer interval copies far fewer pages.
const CHECKPOINT_INTERVAL_PAGES = 12_000;
const PAGE_CACHE_KIBIBYTES = 48 * 1024;

const configureWrites = database => {
    database.pragma("journal_mode = WAL");
    // FULL syncs the log at every commit, so an acknowledged write survives a power failure.
    database.pragma("synchronous = FULL");
    database.pragma("foreign_keys = ON");
    // Keeps the savepoint journals of a group commit out of temporary files.
    database.pragma("temp_store = MEMORY");
    database.pragma(`wal_autocheckpoint = ${CHECKPOINT_INTERVAL_PAGES}`);
    database.pragma(`cache_size = -${PAGE_CACHE_KIBIBYTES}`);
    database.pragma(`journal_size_limit = ${MAX_IDLE_WAL_BYTES}`);
};

/** Opens `filePath` and, unless `readonly`, migrates it. Throws when its format is too new. */
export const openDatabase = (filePath, { readonly = false } = {}) => {
    const database = new Database(filePath, { readonly });
    try {
        assertFormatSupported(database);
        if (!readonly) {
            configureWrites(database);
            applyMigrations(database);
        }
        return database;
    } catch (error) {
        database.close();
        throw error;
    }
};

const statementCaches = new WeakMap();

/** Returns the prepared statement for `sql`, compiled once per connection. */
export const getStatement = (database, sql) => {
    if (!statementCaches.has(database)) {
        statementCaches.set(database, new Map());
    }
    const statements = statementCaches.get(database);
    if (!statements.has(sql)) {
        statements.set(sql, database.prepare(sql));
    }
    return statements.get(sql);
};
