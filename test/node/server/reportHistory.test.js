import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { auditSchema } from "../../../rules/audit.js";
import { storeAudit } from "../../../server/queries/auditWrites.js";
import { countPendingRollupBatches, ROLLUP_BATCH_SIZE } from "../../../server/queries/rollups.js";
import { findAccountByEmail, getUserByPk } from "../../../server/queries/users.js";
import { assertInvalidField } from "../../support/httpClient.js";
import {
    assignOutlet,
    getJson,
    postAudit,
    postDay,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";
import { buildAudit, buildDayTimestamp } from "../../support/records.js";
import { createItem } from "../../support/territory.js";

const MARCH_OVERVIEW = "/reports/overview?from=2027-03-01&to=2027-03-31";

describe("GET /reports/overview", () => {
    test("keeps last month's figures when the territory changes today", async context => {
        const { server, supervisor, rep, day, outlet, distributor } =
            await startWorkingDayFixture(context);
        const nextRep = await server.createMember(supervisor);
        const unvisitedOutlet = await createItem(supervisor, "outlets", {
            assignedUserId: rep.user.id,
            distributorId: distributor.id,
        });
        await postAudit(rep, day, outlet, { followUp: { dueDate: day.date, task: "Restock" } });
        server.clock.setNow("2027-04-10T12:00:00.000Z");
        const scopes = [
            "",
            `userId=${rep.user.id}`,
            `userId=${nextRep.user.id}`,
            `distributorId=${distributor.id}`,
        ];
        const getOverviews = () =>
            Promise.all(scopes.map(scope => getJson(supervisor, `${MARCH_OVERVIEW}&${scope}`)));
        const expectedOverviews = await getOverviews();

        await assignOutlet(supervisor, outlet, nextRep);
        await assignOutlet(supervisor, unvisitedOutlet, nextRep);
        await supervisor.patch(`/outlets/${outlet.id}`, { distributorId: null });
        await supervisor.delete(`/outlets/${unvisitedOutlet.id}`);
        await createItem(supervisor, "outlets", { assignedUserId: rep.user.id });

        assert.deepEqual(await getOverviews(), expectedOverviews);
    });

    test("gives another organisation no percentage instead of zero", async context => {
        const { server, rep, day, outlet, products } = await startWorkingDayFixture(context);
        await postAudit(rep, day, outlet, { stock: [{ productId: products[0].id, shelfQty: 0 }] });
        const other = await server.createOrganisation();
        for (const scope of ["", `userId=${rep.user.id}`]) {
            const overview = await getJson(other, `${MARCH_OVERVIEW}&${scope}`);
            for (const figure of [
                "coverage",
                "shelfShare",
                "planogram",
                "promotions",
                "outOfStock",
            ]) {
                assert.equal(overview[figure].percent, null, figure);
            }
        }
    });

    test("counts as overdue neither a completed follow-up nor one due today", async context => {
        const { supervisor, rep, outlet } = await startWorkingDayFixture(context);
        const day = await postDay(rep, { date: "2027-03-30" });
        const postFollowUp = dueDate =>
            postAudit(rep, day, outlet, { followUp: { dueDate, task: "Restock" } });
        const overdue = await postFollowUp("2027-03-30");
        const completed = await postFollowUp("2027-03-30");
        await postFollowUp("2027-03-31");
        await rep.patch(`/followups/${completed.id}`, { done: true });
        const { count, items } = (await getJson(supervisor, MARCH_OVERVIEW)).overdueFollowUps;
        assert.deepEqual([count, items[0].id], [1, overdue.id]);
    });

    test("refuses a reversed range and one over two years", async context => {
        const { supervisor } = await startWorkingDayFixture(context);
        for (const from of ["2027-04-01", "2025-01-01"]) {
            assertInvalidField(
                await supervisor.get(`/reports/overview?from=${from}&to=2027-03-31`),
                "to",
            );
        }
    });
});

describe("roll-ups", () => {
    const storeAuditsBelowBatchSize = ({ server, rep, day, outlet }) => {
        const { database } = server;
        const user = getUserByPk(database, findAccountByEmail(database, rep.email).pk);
        const upload = { user, receivedAt: server.clock.getNow() };
        return server.writer.write(() => {
            for (let count = 1; count < ROLLUP_BATCH_SIZE; count += 1) {
                storeAudit(database, auditSchema.parse(buildAudit(day, outlet)), upload);
            }
        });
    };

    test("applies a full batch without waiting for a report", async context => {
        const fixture = await startWorkingDayFixture(context);
        await storeAuditsBelowBatchSize(fixture);
        await postAudit(fixture.rep, fixture.day, fixture.outlet);
        await fixture.server.writer.flush();
        assert.equal(countPendingRollupBatches(fixture.server.database), 0);
    });

    test("keeps the upload when its roll-up fails", async context => {
        const fixture = await startWorkingDayFixture(context);
        const { server, rep, day, outlet } = fixture;
        await storeAuditsBelowBatchSize(fixture);
        server.database.exec("DROP TABLE daily_summaries");
        const { id } = await postAudit(rep, day, outlet);
        assert.equal((await rep.get(`/audits/${id}`)).status, 200);
        assert.ok(server.logLines.some(line => line.msg === "roll-up failed"));
    });

    test("lets a later count replace one from a clock set years ahead", async context => {
        const { server, supervisor, rep, day, outlet, products } =
            await startWorkingDayFixture(context);
        const productId = products[0].id;
        const postCount = (startedAt, shelfQty) =>
            postAudit(rep, day, outlet, { startedAt, stock: [{ productId, shelfQty }] });
        await postCount("2099-01-01T10:00:00.000+06:00", 0);
        server.clock.setNow(buildDayTimestamp(day, "22:00"));
        await postCount(buildDayTimestamp(day, "21:00"), 5);
        assert.equal(
            (await getJson(supervisor, `/reports/stock-outs?productId=${productId}`)).count,
            0,
        );
    });
});
