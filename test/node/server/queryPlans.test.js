import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import Database from "better-sqlite3";
import { applyMigrations } from "../../../server/database/migrations.js";
import { getJson, postPhoto } from "../../support/recordFixture.js";
import { startReportFixture } from "../../support/reportFixture.js";

// Single-row tables, and the intermediate results of a query. Any other name is a growing table.
const SCANNABLE_SOURCES =
    /^SCAN (database_identity|rollup_progress|changes|page|CONSTANT ROW|\(subquery-\d+\)|\w+ VIRTUAL TABLE)( |$)/;
// SQLite builds an automatic index by scanning the table.
const isFullScan = step =>
    (step.startsWith("SCAN") && !SCANNABLE_SOURCES.test(step)) || step.includes("AUTOMATIC");

/** Returns a migrated database, and the array to which it appends each read that it runs. */
const createRecordingDatabase = () => {
    const database = new Database(":memory:");
    applyMigrations(database);
    const reads = [];
    const prepare = database.prepare.bind(database);
    database.prepare = sql => {
        const statement = prepare(sql);
        for (const methodName of ["get", "all", "iterate"]) {
            const runStatement = statement[methodName].bind(statement);
            statement[methodName] = (...parameters) => {
                const getSteps = () =>
                    prepare(`EXPLAIN QUERY PLAN ${sql}`)
                        .all(...parameters)
                        .map(row => row.detail);
                reads.push({ sql, getSteps });
                return runStatement(...parameters);
            };
        }
        return statement;
    };
    return { database, reads };
};

const { database, reads } = createRecordingDatabase();
const fixture = await startReportFixture({ after }, { seed: 1, database });
const { supervisor, rep, outlet, distributor, products, audits, visits } = fixture;
const [day] = (await getJson(rep, "/attendance")).items;
await postPhoto(rep, day.checkInPhotoKey);

/** Requests the first two pages of `path` and returns the plan steps of the reads that they ran. */
const collectPlanSteps = async (account, path) => {
    reads.length = 0;
    const page = await getJson(account, `${path}&limit=1`);
    const cursor = page.next ?? page.cursor;
    if (cursor) {
        await getJson(account, `${path}&limit=1&cursor=${cursor}`);
    }
    const readsBySql = new Map(reads.map(read => [read.sql, read]));
    return [...readsBySql.values()].flatMap(read => read.getSteps());
};

const DATES = "from=2027-03-01&to=2027-03-31";
const USER = `userId=${rep.user.id}`;
const OUTLET = `outletId=${outlet.id}`;
const DISTRIBUTOR = `distributorId=${distributor.id}`;
const SEARCHES = ["", "q=corner", "q=north"];
const VISIT_QUERIES = [...SEARCHES, DATES, USER, OUTLET, DISTRIBUTOR];
const REPORT_QUERIES = [DATES, `${DATES}&${USER}`, `${DATES}&${DISTRIBUTOR}`];

const QUERIES_BY_SHARED_PATH = {
    "/distributors": SEARCHES,
    "/srs": [...SEARCHES, DISTRIBUTOR],
    "/outlets": [...SEARCHES, DISTRIBUTOR, `assignedUserId=${rep.user.id}`],
    "/products": SEARCHES,
    "/campaigns": [""],
    "/competitors": [""],
    "/changes": [""],
    "/attendance": ["", DATES, USER],
    "/audits": [...VISIT_QUERIES, `${DATES}&finding=outOfStock`],
    "/missed-visits": VISIT_QUERIES,
    "/followups": ["", "done=false&dueBy=2027-03-31", USER, OUTLET, DISTRIBUTOR],
    "/last-visits": [""],
};

const QUERIES_BY_SUPERVISOR_PATH = {
    "/users": ["", "q=rafi"],
    "/team": [""],
    "/reports/overview": REPORT_QUERIES,
    "/reports/outlets": REPORT_QUERIES,
    "/reports/products": REPORT_QUERIES,
    "/reports/competitor-prices": REPORT_QUERIES,
    "/reports/shelf-share-drops": REPORT_QUERIES,
    "/reports/stock-outs": REPORT_QUERIES.map(query => `${query}&productId=${products[0].id}`),
};

const assertNoFullScan = async (account, path) =>
    assert.deepEqual(
        { path, scans: (await collectPlanSteps(account, path)).filter(isFullScan) },
        { path, scans: [] },
    );

const testPaths = (account, queriesByPath) => {
    for (const [path, queries] of Object.entries(queriesByPath)) {
        test(`${path} scans no growing table for a ${account.user.role}`, async () => {
            for (const query of queries) {
                await assertNoFullScan(account, `${path}?${query}`);
            }
        });
    }
};

describe("query plans", () => {
    test("detects a full scan", () => {
        database.prepare("SELECT pk FROM audits AS visit WHERE rating = ?").all(5);
        assert.deepEqual(reads.at(-1).getSteps().filter(isFullScan), ["SCAN visit"]);
    });

    testPaths(rep, QUERIES_BY_SHARED_PATH);
    testPaths(supervisor, { ...QUERIES_BY_SHARED_PATH, ...QUERIES_BY_SUPERVISOR_PATH });

    test("a single record is read without a scan", async () => {
        const missedVisit = visits.find(visit => !audits.includes(visit));
        await assertNoFullScan(supervisor, `/attendance/${day.id}?`);
        await assertNoFullScan(supervisor, `/audits/${audits[0].id}?`);
        await assertNoFullScan(supervisor, `/missed-visits/${missedVisit.id}?`);
        await assertNoFullScan(supervisor, `/media/${day.checkInPhotoKey}?`);
    });

    // With one organisation on a server, a search by org_pk alone reads every row too.
    test("a report reads visits by date, not by organisation alone", async () => {
        for (const query of REPORT_QUERIES) {
            const steps = await collectPlanSteps(supervisor, `/reports/overview?${query}`);
            const searches = steps.filter(step => /INDEX (audits|missed_visits)_by/.test(step));
            assert.notEqual(searches.length, 0);
            assert.deepEqual(
                searches.filter(step => !step.includes("date")),
                [],
            );
        }
    });
});
