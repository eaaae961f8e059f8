import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import { describe, test } from "node:test";
import { getMediaDirectory } from "../../../server/dataDirectory.js";
import { runCrashRounds } from "../../crash/crashRounds.js";
import { createOrganisation } from "../../support/accounts.js";
import { assertApiError } from "../../support/httpClient.js";
import { buildPhotoForm, createJpeg } from "../../support/records.js";
import { buildSampleAudit, createSampleRecords, SAMPLE_NOW } from "../../support/sampleRecords.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTeamServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

test("acknowledged records and photos survive SIGKILL under load", async () => {
    const { recordCount, photoCount } = await runCrashRounds({ roundCount: 2, seed: 1 });
    assert.ok(recordCount > 0 && photoCount > 0);
});

test("SIGTERM finishes a request in flight, then exits with code 0", async t => {
    const server = await startServerProcess({ DATA_DIR: createTemporaryDirectory() });
    t.after(() => server.stop("SIGKILL"));
    const { accessToken } = await createOrganisation(server);
    const request = http.request(`${server.url}/competitors`, {
        method: "POST",
        headers: {
            Authorization: `Bearer ${accessToken}`,
            "Content-Type": "application/json",
            Expect: "100-continue",
        },
    });
    await once(request, "continue");

    const exitCode = server.stop("SIGTERM");
    await waitUntil(() => server.logLines.some(({ msg }) => msg === "stopping"));
    const [response] = await once(request.end(JSON.stringify({ name: "Rival Foods" })), "response");

    assert.equal(response.resume().statusCode, 201);
    assert.equal(await exitCode, 0);
});

describe("a full disk", () => {
    const startWithSample = async t => {
        const team = await startTeamServer(t, { now: SAMPLE_NOW });
        return { ...team, sample: await createSampleRecords(team.supervisor, team.rep) };
    };

    /** SQLite raises SQLITE_FULL at max_page_count exactly as it does when the disk is full. */
    const postAuditToFullDatabase = async ({ server, rep, sample }) => {
        const line = { brand: "Rival", product: "Cola", price: 1, note: "x".repeat(2000) };
        const audit = { ...buildSampleAudit(sample), competitors: Array(50).fill(line) };
        server.database.pragma("max_page_count = 1");
        return { audit, response: await rep.post("/audits", audit) };
    };

    test("gives an audit a 507 and stores none of it", async t => {
        const team = await startWithSample(t);
        const { audit, response } = await postAuditToFullDatabase(team);

        assertApiError(response, 507, "storage");
        assertApiError(await team.rep.get(`/audits/${audit.id}`), 404, "missing");
    });

    test("accepts the same audit once there is space", async t => {
        const team = await startWithSample(t);
        const { audit } = await postAuditToFullDatabase(team);
        team.server.database.pragma("max_page_count = 1000000");

        assert.equal((await team.rep.post("/audits", audit)).status, 201);
    });

    test("gives a photo a 507 and leaves no partial file", async t => {
        const { server, rep, sample } = await startWithSample(t);
        const listMediaFiles = async () => {
            const entries = await fs.readdir(getMediaDirectory(server.settings.dataDirectory), {
                recursive: true,
                withFileTypes: true,
            });
            return entries.filter(entry => entry.isFile());
        };
        const originalFileCount = (await listMediaFiles()).length;
        const { writeFile } = fs;
        t.mock.method(fs, "writeFile", async (filePath, bytes) => {
            await writeFile(filePath, bytes.subarray(0, 100));
            throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
        });
        const key = sample.day.checkInPhotoKey;

        assertApiError(
            await rep.post("/media", buildPhotoForm(key, await createJpeg())),
            507,
            "storage",
        );
        assertApiError(await rep.get(`/media/${key}`), 404, "missing");
        await waitUntil(async () => (await listMediaFiles()).length === originalFileCount);
    });
});
