import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDiskMediaStore } from "../server/media/diskMediaStore.js";

/** Returns a media store in a new temporary directory, which `removeDirectory` deletes. */
export const createTemporaryMediaStore = async () => {
    const directory = await mkdtemp(path.join(tmpdir(), "shelftrail-media-"));
    return {
        ...createDiskMediaStore(directory),
        directory,
        removeDirectory: () => rm(directory, { recursive: true, force: true, maxRetries: 3 }),
    };
};
