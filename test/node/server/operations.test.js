import assert from "node:assert/strict";
import { existsSync, readdirSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { createBackup, restoreBackup } from "../../../server/backups.js";
import { openDatabase } from "../../../server/database/connection.js";
import { FORMAT_VERSION } from "../../../server/database/migrations.js";
import { getDatabasePath, getMediaDirectory } from "../../../server/dataDirectory.js";
import { readSettings } from "../../../server/settings.js";
import { startServer } from "../../../server/startServer.js";
import { createAccountClient } from "../../support/accounts.js";
import { getSuccessBody } from "../../support/httpClient.js";
import { buildPhotoForm, createJpeg } from "../../support/records.js";
import {
    buildSampleAudit,
    createSampleRecords,
    listSamplePaths,
    readResponses,
    SAMPLE_NOW,
} from "../../support/sampleRecords.js";
import { runServerScript } from "../../support/serverProcess.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTeamServer, startTestServer } from "../../support/testServer.js";

const createUnusedPath = () => path.join(createTemporaryDirectory(), "target");

describe("settings", () => {
    test("the defaults listen on loopback, trust no proxy and close sign-up after the first", () => {
        const { host, trustProxy, signup } = readSettings({});
        assert.deepEqual(
            { host, trustProxy, signup },
            { host: "127.0.0.1", trustProxy: false, signup: "first" },
        );
    });

    test("TRUST_PROXY takes a count or a list", () => {
        assert.equal(readSettings({ TRUST_PROXY: "2" }).trustProxy, 2);
        assert.deepEqual(readSettings({ TRUST_PROXY: "loopback, 10.0.0.0/8" }).trustProxy, [
            "loopback",
            "10.0.0.0/8",
        ]);
    });

    const INVALID_VALUES = {
        PORT: "65536",
        HOST: "not a host",
        SMTP_URL: "mail.example.test:25",
        MAIL_FROM: "Shelftrail",
        PUBLIC_URL: "field.example.test",
        TRUST_PROXY: "true",
        SIGNUP: "closed",
    };
    for (const [variable, value] of Object.entries(INVALID_VALUES)) {
        test(`an invalid ${variable} is named`, () => {
            assert.throws(
                () => readSettings({ [variable]: value }),
                new RegExp(`${variable} is invalid`),
            );
        });
    }

    test("an unusable DATA_DIR is named", async () => {
        const filePath = createUnusedPath();
        writeFileSync(filePath, "");
        const settings = readSettings({ DATA_DIR: filePath, PORT: "0" });
        await assert.rejects(startServer({ settings }), /DATA_DIR/);
    });

    test("an occupied PORT is named", async t => {
        const { server } = await startTeamServer(t);
        const { port } = new URL(server.url);
        const settings = readSettings({ DATA_DIR: createUnusedPath(), PORT: port });
        await assert.rejects(startServer({ settings }), new RegExp(`PORT ${port} cannot be used`));
    });

    test("the server exits with code 1 and one line that omits the invalid value", async () => {
        const result = await runServerScript("main.js", {
            environment: { SMTP_URL: "user:secret@host" },
        });
        assert.deepEqual(result, {
            exitCode: 1,
            stdout: "",
            stderr: "SMTP_URL is invalid: expected an smtp:// or smtps:// URL.\n",
        });
    });
});

describe("backup and restore", () => {
    const startSourceServer = async t => {
        const team = await startTeamServer(t, { onDisk: true, now: SAMPLE_NOW });
        return {
            ...team,
            sample: await createSampleRecords(team.supervisor, team.rep),
            dataDirectory: team.server.settings.dataDirectory,
            backupDirectory: createUnusedPath(),
        };
    };

    /** Starts a server on `dataDirectory` and returns a client for the session of `account`. */
    const connectToRestoredServer = async (t, dataDirectory, account) => {
        const server = await startTestServer({
            onDisk: true,
            now: SAMPLE_NOW,
            environment: { DATA_DIR: dataDirectory },
        });
        t.after(server.close);
        return createAccountClient(server, account);
    };

    const restoreAndConnect = async (t, { backupDirectory, supervisor }) => {
        const dataDirectory = createUnusedPath();
        await restoreBackup({ backupDirectory, dataDirectory });
        return connectToRestoredServer(t, dataDirectory, supervisor);
    };

    test("the commands reproduce every record and photo of a running server", async t => {
        const { supervisor, sample, dataDirectory, backupDirectory } = await startSourceServer(t);
        const restoredDirectory = createUnusedPath();
        const args = [backupDirectory];
        await runServerScript("commands/backup.js", {
            args,
            environment: { DATA_DIR: dataDirectory },
        });
        await runServerScript("commands/restore.js", {
            args,
            environment: { DATA_DIR: restoredDirectory },
        });

        const restored = await connectToRestoredServer(t, restoredDirectory, supervisor);
        const paths = listSamplePaths(sample);
        assert.deepEqual(
            await readResponses(restored, paths),
            await readResponses(supervisor, paths),
        );
    });

    test("a backup taken during uploads holds the file of every photo that it lists", async t => {
        const source = await startSourceServer(t);
        const uploadAudits = async seeds => {
            for (const seed of seeds) {
                const audit = buildSampleAudit(source.sample);
                await source.rep.post(
                    "/media",
                    buildPhotoForm(audit.photos[0].key, await createJpeg({ seed })),
                );
                await source.rep.post("/audits", audit);
            }
        };
        await Promise.all([
            uploadAudits([2, 3, 4, 5, 6, 7]),
            uploadAudits([8]).then(() => createBackup(source)),
        ]);

        const restored = await restoreAndConnect(t, source);
        const audits = getSuccessBody(await restored.get("/audits")).items;
        assert.ok(audits.length >= 2);
        for (const { id } of audits) {
            const { photos } = getSuccessBody(await restored.get(`/audits/${id}`));
            assert.equal((await restored.get(`/media/${photos[0].key}`)).status, 200);
        }
    });

    test("a restore lists the photos that the backup lacks", async t => {
        const source = await startSourceServer(t);
        const { backupDirectory, sample } = source;
        await createBackup(source);
        rmSync(path.join(getMediaDirectory(backupDirectory), sample.user.orgId), {
            recursive: true,
        });

        const { exitCode, stderr } = await runServerScript("commands/restore.js", {
            args: [backupDirectory],
            environment: { DATA_DIR: createUnusedPath() },
        });

        assert.deepEqual(
            [exitCode, stderr],
            [1, `The backup lacks 1 photo file:\n${sample.photo.key}\n`],
        );
    });

    test("a restore of a complete backup lists no missing photos", async t => {
        const source = await startSourceServer(t);
        await createBackup(source);

        const result = await restoreBackup({ ...source, dataDirectory: createUnusedPath() });

        assert.deepEqual(result.missingPhotoKeys, []);
    });

    test("a restore makes phones reload their lists", async t => {
        const source = await startSourceServer(t);
        const { cursor } = getSuccessBody(await source.supervisor.get("/changes"));
        await createBackup(source);

        const restored = await restoreAndConnect(t, source);
        assert.equal((await restored.get(`/changes?cursor=${cursor}`)).body.reset, true);
    });

    const createDatabaseDirectory = (formatVersion = FORMAT_VERSION) => {
        const directory = createTemporaryDirectory();
        openDatabase(getDatabasePath(directory))
            .exec(`PRAGMA user_version = ${formatVersion}`)
            .close();
        return directory;
    };

    test("neither command overwrites its target", async () => {
        const directories = {
            dataDirectory: createDatabaseDirectory(),
            backupDirectory: createDatabaseDirectory(),
        };
        await assert.rejects(createBackup(directories), /already exists/);
        await assert.rejects(restoreBackup(directories), /already exists/);
    });

    test("a backup of a directory without a database fails", async () => {
        const backupDirectory = createUnusedPath();
        await assert.rejects(
            createBackup({ dataDirectory: createUnusedPath(), backupDirectory }),
            /No Shelftrail database/,
        );
        assert.equal(existsSync(backupDirectory), false);
    });

    test("a truncated backup restores nothing", async () => {
        const backupDirectory = createDatabaseDirectory();
        const dataDirectory = createTemporaryDirectory();
        truncateSync(getDatabasePath(backupDirectory), 16_384);

        await assert.rejects(
            restoreBackup({ backupDirectory, dataDirectory }),
            /shelftrail\.db cannot be restored: .*malformed/,
        );
        assert.deepEqual(readdirSync(dataDirectory), []);
    });

    test("a backup from a newer release restores nothing", async () => {
        const backupDirectory = createDatabaseDirectory(FORMAT_VERSION + 1);
        const dataDirectory = createTemporaryDirectory();

        await assert.rejects(
            restoreBackup({ backupDirectory, dataDirectory }),
            /Upgrade Shelftrail/,
        );
        assert.deepEqual(readdirSync(dataDirectory), []);
    });

    test("a restore refuses a directory with a leftover write-ahead log", async () => {
        const dataDirectory = createTemporaryDirectory();
        writeFileSync(`${getDatabasePath(dataDirectory)}-wal`, "");
        await assert.rejects(
            restoreBackup({ backupDirectory: createDatabaseDirectory(), dataDirectory }),
            /-wal already exists/,
        );
    });
});
