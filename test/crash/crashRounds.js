// Kills the production server with SIGKILL while clients upload, then checks what it acknowledged.
import assert from "node:assert/strict";
import { setTimeout as delay } from "node:timers/promises";
import fc from "fast-check";
import { addDaysToDate } from "../../rules/dates.js";
import { openDatabase } from "../../server/database/connection.js";
import { getDatabasePath } from "../../server/dataDirectory.js";
import { createMember, createOrganisation } from "../support/accounts.js";
import { assertContains } from "../support/assertContains.js";
import { getSuccessBody } from "../support/httpClient.js";
import {
    buildAttendanceDay,
    buildMissedVisit,
    buildPhotoForm,
    createJpeg,
} from "../support/records.js";
import { buildSampleAudit, createSampleRecords, SAMPLE_DATE } from "../support/sampleRecords.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { waitUntil } from "../support/waitUntil.js";

const CLIENT_COUNT = 8;

const killPointArbitrary = fc.noBias(
    fc.record({
        uploadCount: fc.integer({ min: 40, max: 160 }),
        delayMs: fc.integer({ min: 0, max: 20 }),
    }),
);

const buildRecordUpload = (path, record) => ({
    path,
    body: record,
    readPath: `${path}/${record.id}`,
    expected: record,
});

const buildPhotoUpload = (key, jpeg) => {
    // Trailing bytes make each photo a distinct file in the content-addressed media store.
    const bytes = Buffer.concat([jpeg, Buffer.from(key)]);
    return {
        path: "/media",
        body: buildPhotoForm(key, bytes),
        readPath: `/media/${key}`,
        expected: bytes,
    };
};

function* generateUploads(sample, jpeg) {
    const { user, day, items } = sample;
    for (let dayCount = 1; ; dayCount += 1) {
        const audit = buildSampleAudit(sample);
        const date = addDaysToDate(SAMPLE_DATE, -dayCount);
        yield buildRecordUpload("/audits", audit);
        yield buildPhotoUpload(audit.photos[0].key, jpeg);
        yield buildRecordUpload("/missed-visits", buildMissedVisit(user, day, items.outlets));
        yield buildRecordUpload("/attendance", buildAttendanceDay(user, { date }));
    }
}

/** Returns every upload that was sent, each with the `response` it received, if any. */
const uploadUntilKilled = async ({ serverProcess, rep, uploadSource, killPoint }) => {
    const uploads = [];
    const runClient = async () => {
        let upload;
        do {
            upload = uploadSource.next().value;
            uploads.push(upload);
            upload.response = await rep.post(upload.path, upload.body).catch(() => null);
        } while (upload.response);
    };
    const clients = Array.from({ length: CLIENT_COUNT }, runClient);
    await waitUntil(() => uploads.length >= killPoint.uploadCount);
    await delay(killPoint.delayMs);
    await serverProcess.stop("SIGKILL");
    await Promise.all(clients);
    return uploads;
};

/** An interrupted upload is sent again, as a phone would; a partial write would then conflict. */
const assertUploadStored = async (rep, { path, body, response, readPath, expected }) => {
    getSuccessBody(response ?? (await rep.post(path, body)));
    assertContains(getSuccessBody(await rep.get(readPath)), expected);
};

const assertDatabaseConsistent = (dataDirectory, expectedAuditCount) => {
    const database = openDatabase(getDatabasePath(dataDirectory), { readonly: true });
    assert.equal(database.pragma("integrity_check", { simple: true }), "ok");
    assert.deepEqual(database.pragma("foreign_key_check"), []);
    for (const table of ["audits", "follow_ups"]) {
        const rowCount = database.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
        assert.equal(rowCount, expectedAuditCount, `row count of ${table}`);
    }
    database.close();
};

/** Throws on any lost, altered or duplicated upload; otherwise returns the upload counts. */
export const runCrashRounds = async ({ roundCount, seed }) => {
    const environment = { DATA_DIR: createTemporaryDirectory() };
    const counts = { recordCount: 0, photoCount: 0, interruptedCount: 0 };
    let serverProcess = await startServerProcess(environment);
    try {
        // The accounts read `server.url` on every request, so they follow each restart.
        const server = { url: serverProcess.url };
        const supervisor = await createOrganisation(server);
        const rep = await createMember(server, supervisor);
        const sample = await createSampleRecords(supervisor, rep);
        const uploadSource = generateUploads(sample, await createJpeg({ width: 320, height: 240 }));
        let auditCount = 1;

        for (const killPoint of fc.sample(killPointArbitrary, { seed, numRuns: roundCount })) {
            const uploads = await uploadUntilKilled({
                serverProcess,
                rep,
                uploadSource,
                killPoint,
            });
            serverProcess = await startServerProcess(environment);
            server.url = serverProcess.url;
            for (const upload of uploads) {
                await assertUploadStored(rep, upload);
            }
            const acknowledged = uploads.filter(({ response }) => response);
            counts.photoCount += acknowledged.filter(({ path }) => path === "/media").length;
            counts.recordCount += acknowledged.filter(({ path }) => path !== "/media").length;
            counts.interruptedCount += uploads.length - acknowledged.length;
            auditCount += uploads.filter(({ path }) => path === "/audits").length;
        }
        assertDatabaseConsistent(environment.DATA_DIR, auditCount);
        return counts;
    } finally {
        await serverProcess.stop("SIGKILL");
    }
};
