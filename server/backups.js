// A backup has the layout of a data directory: the database file and the media directory.
import { constants, existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { parsePhotoKey } from "../rules/photos.js";
import { openDatabase } from "./database/connection.js";
import {
    createDataDirectory,
    getDatabasePath,
    getExistingDatabasePath,
    getMediaDirectory,
} from "./dataDirectory.js";
import { INCOMING_DIRECTORY_NAME } from "./media/diskMediaStore.js";
import { getPhotoStoreName } from "./media/photoFiles.js";
import { iterateAllPhotos } from "./queries/photoInventory.js";
import { renewDatabaseEpoch } from "./queries/revisions.js";
import { syncToDisk } from "./syncToDisk.js";

// SQLite restarts a backup whenever a write lands between two steps, so it is taken in one.
const ALL_PAGES = 2 ** 31 - 1;

const useDatabase = async (filePath, options, task) => {
    const database = openDatabase(filePath, options);
    try {
        return await task(database);
    } finally {
        database.close();
    }
};

const assertDatabaseIntact = database => {
    const result = database.pragma("quick_check", { simple: true });
    if (result !== "ok") {
        throw new Error(`The database failed its integrity check: ${result}`);
    }
};

const copyFile = async (sourcePath, targetPath) => {
    await fs.copyFile(sourcePath, targetPath, constants.COPYFILE_FICLONE);
    await syncToDisk(targetPath);
};

const copyMediaDirectory = async (sourceDirectory, targetDirectory) => {
    await fs.mkdir(targetDirectory, { recursive: true });
    for await (const entry of await fs.opendir(sourceDirectory)) {
        const sourcePath = path.join(sourceDirectory, entry.name);
        const targetPath = path.join(targetDirectory, entry.name);
        if (!entry.isDirectory()) {
            await copyFile(sourcePath, targetPath);
        } else if (entry.name !== INCOMING_DIRECTORY_NAME) {
            await copyMediaDirectory(sourcePath, targetPath);
        }
    }
    await syncToDisk(targetDirectory);
};

const assertPathUnused = targetPath => {
    if (existsSync(targetPath)) {
        throw new Error(
            `${targetPath} already exists and was not modified. Use another directory.`,
        );
    }
};

/** Runs `build(partialPath)`, then renames the result, so `targetPath` is complete or absent. */
const createAtomically = async (targetPath, build) => {
    assertPathUnused(targetPath);
    const partialPath = `${targetPath}.partial-${process.pid}`;
    try {
        await build(partialPath);
        await syncToDisk(partialPath);
        await fs.rename(partialPath, targetPath);
    } catch (error) {
        await fs.rm(partialPath, { recursive: true, force: true });
        throw error;
    }
    await syncToDisk(path.dirname(targetPath));
};

/**
 * Safe while the server runs. A photo's file is written before its row and never changes, so
 * copying the database first guarantees that every photo it lists is copied too.
 */
export const createBackup = async ({ dataDirectory, backupDirectory }) => {
    const sourcePath = getExistingDatabasePath(dataDirectory);
    await createAtomically(backupDirectory, async partialDirectory => {
        const snapshotPath = getDatabasePath(partialDirectory);
        createDataDirectory(partialDirectory);
        await useDatabase(sourcePath, { readonly: true }, database =>
            database.backup(snapshotPath, { progress: () => ALL_PAGES }),
        );
        await syncToDisk(snapshotPath);
        await useDatabase(snapshotPath, { readonly: true }, assertDatabaseIntact);
        // A read-only connection leaves its empty write-ahead log and index behind.
        await fs.rm(`${snapshotPath}-wal`, { force: true });
        await fs.rm(`${snapshotPath}-shm`, { force: true });
        await copyMediaDirectory(
            getMediaDirectory(dataDirectory),
            getMediaDirectory(partialDirectory),
        );
    });
};

const listMissingPhotoKeys = (database, mediaDirectory) => {
    const missingKeys = [];
    for (const { key, contentHash } of iterateAllPhotos(database)) {
        const name = getPhotoStoreName({ orgId: parsePhotoKey(key).orgId, contentHash });
        if (!existsSync(path.join(mediaDirectory, name))) {
            missingKeys.push(key);
        }
    }
    return missingKeys;
};

/**
 * Refuses a `dataDirectory` that holds a database, and a damaged or newer backup. Resolves with
 * `missingPhotoKeys`: the photos that the backup's database lists but its media directory lacks.
 */
export const restoreBackup = async ({ dataDirectory, backupDirectory }) => {
    const snapshotPath = getExistingDatabasePath(backupDirectory);
    const databasePath = getDatabasePath(dataDirectory);
    // SQLite would replay another database's write-ahead log into the restored file.
    assertPathUnused(`${databasePath}-wal`);
    await createAtomically(databasePath, async partialPath => {
        createDataDirectory(dataDirectory);
        await copyFile(snapshotPath, partialPath);
        // The copy inherits the mode of the backup, which may be read-only.
        await fs.chmod(partialPath, 0o600);
        await useDatabase(partialPath, { readonly: false }, database => {
            assertDatabaseIntact(database);
            renewDatabaseEpoch(database);
        }).catch(error => {
            throw new Error(`${snapshotPath} cannot be restored: ${error.message}`, {
                cause: error,
            });
        });
        await copyMediaDirectory(
            getMediaDirectory(backupDirectory),
            getMediaDirectory(dataDirectory),
        );
    });
    const missingPhotoKeys = await useDatabase(databasePath, { readonly: false }, database =>
        listMissingPhotoKeys(database, getMediaDirectory(dataDirectory)),
    );
    return { missingPhotoKeys };
};
