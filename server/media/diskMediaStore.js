import { randomUUID } from "node:crypto";
import { mkdirSync, rmSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { syncToDisk } from "../syncToDisk.js";

/** Holds files that are still being written. Nothing in it is referenced by the database. */
export const INCOMING_DIRECTORY_NAME = "incoming";

/**
 * Returns a media store that keeps its files under `rootDirectory`. A `name` is a relative path.
 * `writeFile` is atomic, and durable once it resolves; `readFile` resolves to null for no file.
 */
export const createDiskMediaStore = rootDirectory => {
    const incomingDirectory = path.join(rootDirectory, INCOMING_DIRECTORY_NAME);
    rmSync(incomingDirectory, { recursive: true, force: true });
    mkdirSync(incomingDirectory, { recursive: true });

    const durableDirectoryNames = new Set(["."]);

    // A new directory survives a power failure only after its parent has been synced.
    const createDurableDirectory = async name => {
        if (durableDirectoryNames.has(name)) {
            return;
        }
        const parentName = path.dirname(name);
        await createDurableDirectory(parentName);
        await fs.mkdir(path.join(rootDirectory, name), { recursive: true });
        await syncToDisk(path.join(rootDirectory, parentName));
        durableDirectoryNames.add(name);
    };

    const writeFile = async (name, bytes) => {
        const filePath = path.join(rootDirectory, name);
        const temporaryPath = path.join(incomingDirectory, randomUUID());
        await createDurableDirectory(path.dirname(name));
        try {
            await fs.writeFile(temporaryPath, bytes, { flush: true });
            await fs.rename(temporaryPath, filePath);
        } catch (error) {
            await fs.rm(temporaryPath, { force: true });
            throw error;
        }
        await syncToDisk(path.dirname(filePath));
    };

    const readFile = async name => {
        try {
            return await fs.readFile(path.join(rootDirectory, name));
        } catch (error) {
            if (error.code === "ENOENT") {
                return null;
            }
            throw error;
        }
    };

    return { writeFile, readFile };
};
