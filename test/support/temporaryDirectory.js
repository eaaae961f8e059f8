import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directories = [];

process.on("exit", () => {
    directories.forEach(directory => rmSync(directory, { recursive: true, force: true }));
});

/** Returns a new empty directory that is deleted when the process exits. */
export const createTemporaryDirectory = () => {
    const directory = mkdtempSync(path.join(tmpdir(), "shelftrail-test-"));
    directories.push(directory);
    return directory;
};
