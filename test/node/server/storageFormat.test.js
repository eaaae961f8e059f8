import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { describe, test } from "node:test";
import Database from "better-sqlite3";
import { openDatabase } from "../../../server/database/connection.js";
import { FORMAT_VERSION } from "../../../server/database/migrations.js";
import { getDatabasePath } from "../../../server/dataDirectory.js";
import { createAccountClient, postRefresh, postSignIn } from "../../support/accounts.js";
import { assertContains } from "../../support/assertContains.js";
import { getSuccessBody } from "../../support/httpClient.js";
import { readResponses, SAMPLE_NOW } from "../../support/sampleRecords.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";

const SAMPLES_DIRECTORY = new URL("../../fixtures/server/", import.meta.url);

const sampleNames = readdirSync(SAMPLES_DIRECTORY)
    .filter(fileName => fileName.endsWith(".sql"))
    .map(fileName => fileName.replace(".sql", ""));

const readSampleFile = fileName => readFileSync(new URL(fileName, SAMPLES_DIRECTORY), "utf8");

const readSchema = database =>
    database.prepare("SELECT name, sql FROM sqlite_schema ORDER BY name").all();

const startServerOnSample = async (t, sampleName) => {
    const sample = JSON.parse(readSampleFile(`${sampleName}.json`));
    const dataDirectory = createTemporaryDirectory();
    new Database(getDatabasePath(dataDirectory)).exec(readSampleFile(`${sampleName}.sql`)).close();
    const server = await startTestServer({
        onDisk: true,
        now: SAMPLE_NOW,
        environment: { DATA_DIR: dataDirectory },
    });
    t.after(server.close);
    for (const [name, base64] of Object.entries(sample.mediaFiles)) {
        await server.mediaStore.writeFile(name, Buffer.from(base64, "base64"));
    }
    return { server, sample };
};

test("the current format has a sample", () => {
    assert.ok(
        sampleNames.includes(`format-${FORMAT_VERSION}`),
        "Run node test/fixtures/server/createSample.js",
    );
});

for (const sampleName of sampleNames) {
    describe(sampleName, () => {
        test("serves every record and photo as it did when written", async t => {
            const { server, sample } = await startServerOnSample(t, sampleName);
            const account = createAccountClient(
                server,
                getSuccessBody(await postSignIn(server, sample)),
            );

            assertContains(
                await readResponses(account, Object.keys(sample.responses)),
                sample.responses,
            );
        });

        test("keeps its sessions", async t => {
            const { server, sample } = await startServerOnSample(t, sampleName);
            assert.equal((await postRefresh(server, sample)).status, 200);
        });

        test("migrates to the schema of a new database", async t => {
            const { server } = await startServerOnSample(t, sampleName);
            assert.deepEqual(readSchema(server.database), readSchema(openDatabase(":memory:")));
        });
    });
}
