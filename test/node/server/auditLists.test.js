import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { encodeCursor } from "../../../server/paging.js";
import { assertContains } from "../../support/assertContains.js";
import { assertApiError } from "../../support/httpClient.js";
import {
    assignOutlet,
    getJson,
    listAllPages,
    listIds,
    postAudit,
    postDay,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";
import { buildDayTimestamp } from "../../support/records.js";
import { createItem } from "../../support/territory.js";

describe("GET /audits", () => {
    test("pages newest first without losing audits that share a start time", async context => {
        const { rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        const latest = await postAudit(rep, day, outlet, {
            startedAt: buildDayTimestamp(day, "16:00"),
        });
        const first = await postAudit(rep, day, outlet);
        const second = await postAudit(rep, day, outlet);
        const earliest = await postAudit(rep, await postDay(rep, { date: "2027-03-02" }), outlet);
        const audits = await listAllPages(supervisor, "/audits?limit=1");
        assert.deepEqual(audits, [latest, second, first, earliest]);
    });

    test("applies each filter", async context => {
        const { rep, supervisor, day, outlet, distributor } = await startWorkingDayFixture(context);
        const audit = await postAudit(rep, day, outlet);
        const otherOutlet = await createItem(supervisor, "outlets", {
            name: "Café Über",
            code: "K_9",
        });
        const otherDay = await postDay(supervisor, { date: "2027-03-30" });
        const otherAudit = await postAudit(supervisor, otherDay, otherOutlet);
        const expectedIdsByQuery = {
            "from=2027-03-31": [audit.id],
            "to=2027-03-30": [otherAudit.id],
            [`userId=${rep.user.id}`]: [audit.id],
            [`outletId=${otherOutlet.id}`]: [otherAudit.id],
            [`distributorId=${distributor.id}`]: [audit.id],
            [`distributorId=${distributor.id}&userId=${supervisor.user.id}`]: [],
            [`userId=${randomUUID()}`]: [],
            "q=CAFE%20ub": [otherAudit.id],
            "q=_": [otherAudit.id],
            "q=north": [audit.id],
            [`q=${distributor.code}`]: [audit.id],
            "q=%25": [],
        };
        for (const [query, expectedIds] of Object.entries(expectedIdsByQuery)) {
            assert.deepEqual(await listIds(supervisor, `/audits?${query}`), expectedIds, query);
        }
    });

    test("finds the audits of a deleted outlet by its name", async context => {
        const { rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        const audit = await postAudit(rep, day, outlet);
        await supervisor.delete(`/outlets/${outlet.id}`);
        assert.deepEqual(await listIds(supervisor, "/audits?q=corner"), [audit.id]);
    });

    test("hides an audit from the outlet's next rep and from other organisations", async context => {
        const { server, rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        const audit = await postAudit(rep, day, outlet);
        const nextRep = await server.createMember(supervisor);
        await assignOutlet(supervisor, outlet, nextRep);
        for (const other of [nextRep, await server.createOrganisation()]) {
            assert.deepEqual(await listIds(other, `/audits?outletId=${outlet.id}`), []);
            assert.deepEqual((await getJson(other, "/last-visits")).items, []);
            assertApiError(await other.get(`/audits/${audit.id}`), 404, "missing");
        }
    });
});

describe("GET /last-visits", () => {
    test("returns the latest capture of an outlet, not the latest upload", async context => {
        const { rep, day, outlet, products } = await startWorkingDayFixture(context);
        const stock = [{ productId: products[0].id, shelfQty: 5, storeQty: null }];
        const latest = await postAudit(rep, day, outlet, { stock });
        await postAudit(rep, await postDay(rep, { date: "2027-03-02" }), outlet);
        assert.deepEqual((await getJson(rep, "/last-visits")).items, [
            {
                outletId: outlet.id,
                auditId: latest.id,
                date: day.date,
                startedAt: latest.startedAt,
                stock,
                competitors: [],
            },
        ]);
    });

    test("returns only the audits that arrived after the cursor", async context => {
        const { rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        await postAudit(rep, day, outlet);
        const { cursor } = await getJson(rep, "/last-visits");
        const otherOutlet = await createItem(supervisor, "outlets", {
            assignedUserId: rep.user.id,
        });
        const audit = await postAudit(rep, day, otherOutlet);
        const { items } = await getJson(rep, `/last-visits?cursor=${cursor}`);
        assert.deepEqual(
            items.map(item => item.auditId),
            [audit.id],
        );
    });

    test("starts again for a cursor whose audit a restore removed", async context => {
        const { rep, day, outlet } = await startWorkingDayFixture(context);
        await postAudit(rep, day, outlet);
        const { items } = await getJson(
            rep,
            `/last-visits?cursor=${encodeCursor([1, randomUUID()])}`,
        );
        assert.equal(items.length, 1);
    });

    test("ends a page early when its audits are large", async context => {
        const { rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        const competitors = Array(60).fill({ brand: "Rival", note: "x".repeat(2000) });
        await postAudit(rep, day, outlet, { competitors });
        await postAudit(
            rep,
            day,
            await createItem(supervisor, "outlets", { assignedUserId: rep.user.id }),
        );
        const firstPage = await getJson(rep, "/last-visits");
        const secondPage = await getJson(rep, `/last-visits?cursor=${firstPage.cursor}`);
        assert.deepEqual([firstPage.items.length, firstPage.hasMore], [1, true]);
        assert.deepEqual([secondPage.items.length, secondPage.hasMore], [1, false]);
    });
});

describe("/followups", () => {
    const postFollowUp = async ({ rep, day, outlet }, dueDate = "2027-04-02") =>
        (await postAudit(rep, day, outlet, { followUp: { dueDate, task: "Restock" } })).id;

    test("lists the earliest due date first", async context => {
        const fixture = await startWorkingDayFixture(context);
        const laterId = await postFollowUp(fixture, "2027-04-09");
        const earlierId = await postFollowUp(fixture, "2027-04-01");
        const followUps = await listAllPages(fixture.rep, "/followups?limit=1");
        assert.deepEqual(
            followUps.map(followUp => followUp.id),
            [earlierId, laterId],
        );
    });

    test("includes the dueBy date", async context => {
        const fixture = await startWorkingDayFixture(context);
        const id = await postFollowUp(fixture, "2027-04-02");
        await postFollowUp(fixture, "2027-04-03");
        assert.deepEqual(await listIds(fixture.supervisor, "/followups?dueBy=2027-04-02"), [id]);
    });

    test("lets the outlet's next rep complete it, and still shows it to its author", async context => {
        const fixture = await startWorkingDayFixture(context);
        const { server, rep, supervisor, outlet } = fixture;
        const id = await postFollowUp(fixture);
        const nextRep = await server.createMember(supervisor);
        await assignOutlet(supervisor, outlet, nextRep);
        assertContains((await nextRep.patch(`/followups/${id}`, { done: true })).body, {
            id,
            done: true,
        });
        assert.deepEqual(await listIds(rep, "/followups?done=true"), [id]);
        assert.deepEqual(await listIds(rep, "/followups?done=false"), []);
    });

    test("hides it from other reps and organisations", async context => {
        const fixture = await startWorkingDayFixture(context);
        const { server, supervisor, outlet } = fixture;
        const id = await postFollowUp(fixture);
        for (const other of [
            await server.createMember(supervisor),
            await server.createOrganisation(),
        ]) {
            assert.deepEqual(await listIds(other, `/followups?outletId=${outlet.id}`), []);
            assertApiError(await other.patch(`/followups/${id}`, { done: true }), 404, "missing");
        }
    });
});
