import assert from "node:assert/strict";
import { cp, readFile, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const PROJECT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

/** Deliberate bugs: each replaces `original` in `file`, and must break an `expectedFailure` invariant. */
export const MUTANTS = [
    {
        name: "confirms a capture without waiting for the storage write",
        file: "src/Sync/storage/recordStore.js",
        original: "await storage.writeValue(RECORD_PREFIX + key, next);",
        replacement: "storage.writeValue(RECORD_PREFIX + key, next).catch(() => {});",
        expectedFailure: /^lost/,
    },
    {
        name: "lets a response clear a newer revision",
        file: "src/Sync/queue/record.js",
        original: "record.revision === sentRevision",
        replacement: "true",
        expectedFailure: /^lost/,
    },
    {
        name: "shares one queue between users",
        file: "src/Sync/storage/storageKeys.js",
        original: "encodeURIComponent(userId)",
        replacement: '"anyone"',
        expectedFailure: /^leaked/,
    },
    {
        name: "takes a proxy's response for the server's",
        file: "src/Api/connection.js",
        original: "!response.getHeader(API_MARKER_HEADER)",
        replacement: "false",
        expectedFailure: /^(stuck|lost)/,
    },
    {
        name: "sends an audit before its day",
        file: "src/Sync/queue/uploadTasks.js",
        original: "!findBlockingRecord(records, record)",
        replacement: "true",
        expectedFailure: /^stuck/,
    },
    {
        name: "also sends an audit under a second id",
        file: "src/Api/uploads.js",
        original: 'createPostSender("/audits")',
        replacement: `async (api, { id, body }) => {
            const sentId = body.photos.length > 0 ? id : crypto.randomUUID();
            await api.post("/audits", { ...body, id: sentId });
            return api.post("/audits", body);
        }`,
        expectedFailure: /^doubled/,
    },
    {
        name: "cleans up the photos of drafts",
        file: "src/Sync/storage/photoCleanup.js",
        original: "record.draft?.photoKeys ?? []",
        replacement: "[]",
        expectedFailure: /^lost/,
    },
];

/** Resolves with `createSessionManager` from a temporary copy of the data layer with the bug in it. */
export const importMutant = async ({ file, original, replacement }) => {
    const directory = createTemporaryDirectory();
    for (const name of ["package.json", "src/Api", "src/Sync"]) {
        await cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), {
            recursive: true,
        });
    }
    for (const name of ["node_modules", "rules"]) {
        await symlink(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), "junction");
    }
    const source = await readFile(path.join(directory, file), "utf8");
    assert.ok(source.includes(original), `${file} no longer contains: ${original}`);
    await writeFile(path.join(directory, file), source.replace(original, replacement));
    const mutatedModule = await import(
        pathToFileURL(path.join(directory, "src/Sync/sessionManager.js"))
    );
    return mutatedModule.createSessionManager;
};
