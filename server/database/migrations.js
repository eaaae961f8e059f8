import { readdirSync, readFileSync } from "node:fs";

const MIGRATIONS_DIRECTORY = new URL("../migrations/", import.meta.url);

const migrations = readdirSync(MIGRATIONS_DIRECTORY)
    .filter(fileName => /^\d{3}-.+\.sql$/.test(fileName))
    .sort()
    .map(fileName => ({ version: Number.parseInt(fileName, 10), fileName }));

export const FORMAT_VERSION = migrations.at(-1).version;

const getFormatVersion = database => database.pragma("user_version", { simple: true });

export const assertFormatSupported = database => {
    const storedVersion = getFormatVersion(database);
    if (storedVersion > FORMAT_VERSION) {
        throw new Error(
            `${database.name} has format version ${storedVersion}, but this release supports ` +
                `versions up to ${FORMAT_VERSION}. Upgrade Shelftrail. The file was not modified.`,
        );
    }
};

/** Applies all pending migrations in one transaction, so a failed upgrade changes nothing. */
export const applyMigrations = database => {
    // Returns before taking the write lock, which another connection may hold.
    if (getFormatVersion(database) === FORMAT_VERSION) {
        return;
    }
    const applyPendingMigrations = database.transaction(() => {
        const storedVersion = getFormatVersion(database);
        for (const { fileName } of migrations.filter(({ version }) => version > storedVersion)) {
            database.exec(readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY), "utf8"));
        }
        database.pragma(`user_version = ${FORMAT_VERSION}`);
    });
    applyPendingMigrations.immediate();
};
