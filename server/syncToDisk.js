import fs from "node:fs/promises";

/** Calls fsync on the file or directory at `targetPath`. */
export const syncToDisk = async targetPath => {
    const handle = await fs.open(targetPath, "r");
    try {
        await handle.sync();
    } finally {
        await handle.close();
    }
};
