import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { setImmediate as waitForNextTurn } from "node:timers/promises";
import { openDatabase } from "../../../server/database/connection.js";
import { FORMAT_VERSION } from "../../../server/database/migrations.js";
import { createWriter } from "../../../server/database/writer.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";

const SYNCHRONOUS_FULL = 2;

const openFileDatabase = (t, filePath = path.join(createTemporaryDirectory(), "test.db")) => {
    const database = openDatabase(filePath);
    t.after(() => database.close());
    return database;
};

describe("openDatabase", () => {
    test("uses WAL with full sync, also when reopening a file", t => {
        const database = openFileDatabase(t, openFileDatabase(t).name);

        assert.equal(database.pragma("journal_mode", { simple: true }), "wal");
        assert.equal(database.pragma("synchronous", { simple: true }), SYNCHRONOUS_FULL);
    });

    test("refuses a newer format without modifying the file", t => {
        const database = openFileDatabase(t);
        database.pragma("journal_mode = DELETE");
        database.pragma(`user_version = ${FORMAT_VERSION + 1}`);
        database.close();
        const originalBytes = readFileSync(database.name);

        assert.throws(() => openDatabase(database.name), /Upgrade Shelftrail/);
        assert.ok(readFileSync(database.name).equals(originalBytes));
    });
});

describe("writer", () => {
    const createFixture = t => {
        const database = openFileDatabase(t);
        database.exec("CREATE TABLE notes (text TEXT)");
        const otherConnection = openFileDatabase(t, database.name);
        return {
            database,
            otherConnection,
            writer: createWriter(database),
            insertNote: text => database.prepare("INSERT INTO notes VALUES (?)").run(text),
            readCommittedNotes: () =>
                otherConnection.prepare("SELECT text FROM notes").pluck().all(),
        };
    };

    const getStatuses = async writes =>
        (await Promise.allSettled(writes)).map(({ status }) => status);

    test("resolves only after the commit", async t => {
        const { writer, insertNote, readCommittedNotes } = createFixture(t);
        await writer.write(() => insertNote("first"));
        assert.deepEqual(readCommittedNotes(), ["first"]);
    });

    test("commits the writes of one event-loop turn together", async t => {
        const { writer, insertNote, readCommittedNotes } = createFixture(t);
        const [, notesCommittedMidGroup] = await Promise.all([
            writer.write(() => insertNote("first")),
            writer.write(readCommittedNotes),
        ]);
        assert.deepEqual(notesCommittedMidGroup, []);
    });

    test("rolls back only the write that throws", async t => {
        const { writer, insertNote, readCommittedNotes } = createFixture(t);
        const statuses = await getStatuses([
            writer.write(() => insertNote("first")),
            writer.write(() => {
                insertNote("second");
                throw new Error("Validation failed");
            }),
            writer.write(() => insertNote("third")),
        ]);

        assert.deepEqual(statuses, ["fulfilled", "rejected", "fulfilled"]);
        assert.deepEqual(readCommittedNotes(), ["first", "third"]);
    });

    test("rejects the whole group when a full disk aborts the transaction", async t => {
        const { database, writer, insertNote, readCommittedNotes } = createFixture(t);
        database.pragma("max_page_count = 1");
        const statuses = await getStatuses(
            ["first", "x".repeat(1_000_000), "third"].map(text =>
                writer.write(() => insertNote(text)),
            ),
        );

        assert.deepEqual(statuses, ["rejected", "rejected", "rejected"]);
        assert.deepEqual(readCommittedNotes(), []);
    });

    test("defers writes while an exclusive task holds the write lock", async t => {
        const { otherConnection, writer, insertNote, readCommittedNotes } = createFixture(t);
        let deferredWrite;
        await writer.runExclusive(async () => {
            otherConnection.exec("BEGIN IMMEDIATE");
            deferredWrite = writer.write(() => insertNote("deferred"));
            await waitForNextTurn();
            otherConnection.exec("INSERT INTO notes VALUES ('exclusive'); COMMIT");
        });
        await deferredWrite;

        assert.deepEqual(readCommittedNotes(), ["exclusive", "deferred"]);
    });

    test("resumes after an exclusive task fails", async t => {
        const { writer, insertNote, readCommittedNotes } = createFixture(t);
        await assert.rejects(writer.runExclusive(() => Promise.reject(new Error("Worker failed"))));
        await writer.write(() => insertNote("first"));

        assert.deepEqual(readCommittedNotes(), ["first"]);
    });
});
