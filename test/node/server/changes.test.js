import assert from "node:assert/strict";
import { test } from "node:test";
import { territorySchemas } from "../../../rules/territory.js";
import { MAX_CHANGE_COUNT } from "../../../server/queries/changes.js";
import { insertTerritoryItem } from "../../../server/queries/territoryWrites.js";
import { getSuccessBody } from "../../support/httpClient.js";
import { buildAttendanceDay, buildAudit } from "../../support/records.js";
import { createItem, createTerritory } from "../../support/territory.js";
import { startTeamServer } from "../../support/testServer.js";

const getChanges = async (account, cursor = "") =>
    getSuccessBody(await account.get(`/changes?cursor=${cursor}`));

/** `cursor` is the rep's, after a full download. */
const startWithTerritory = async t => {
    const team = await startTeamServer(t, { now: "2027-03-31T06:00:00Z" });
    const territory = await createTerritory(team.supervisor, team.rep);
    return { ...team, ...territory, cursor: (await getChanges(team.rep)).cursor };
};

const insertAssignedOutlets = ({ database, writer }, rep, outletCount) => {
    const change = {
        orgPk: database.prepare("SELECT pk FROM organisations").get().pk,
        date: "2027-03-31",
    };
    const values = territorySchemas.outlets.parse({ name: "Kiosk", assignedUserId: rep.user.id });
    return writer.write(() =>
        Array.from(
            { length: outletCount },
            () => insertTerritoryItem(database, "outlets", change, values).id,
        ),
    );
};

test("without a cursor, the lists equal those of the list routes", async t => {
    const { supervisor } = await startWithTerritory(t);
    const { reset, lists } = await getChanges(supervisor);

    assert.equal(reset, true);
    assert.equal(Object.keys(lists).length, 7);
    for (const [name, { items }] of Object.entries(lists)) {
        assert.deepEqual(new Set(items), new Set((await supervisor.get(`/${name}`)).body.items));
    }
});

test("a rep receives no user list", async t => {
    const { rep } = await startWithTerritory(t);
    assert.equal((await getChanges(rep)).lists.users, undefined);
});

test("unchanged lists are not sent again", async t => {
    const { rep, cursor } = await startWithTerritory(t);
    assert.deepEqual(await getChanges(rep, cursor), {
        reset: false,
        lists: {},
        cursor,
        hasMore: false,
    });
});

test("only changed and deleted rows are sent", async t => {
    const { supervisor, rep, products, cursor } = await startWithTerritory(t);
    await supervisor.patch(`/products/${products[0].id}`, { name: "Renamed" });
    await supervisor.delete(`/products/${products[1].id}`);

    assert.deepEqual((await getChanges(rep, cursor)).lists, {
        products: { items: [{ ...products[0], name: "Renamed" }], removedIds: [products[1].id] },
    });
});

test("a rep is told of deleted outlets only if they were once theirs", async t => {
    const { supervisor, rep, outlet, cursor } = await startWithTerritory(t);
    const unassignedOutlet = await createItem(supervisor, "outlets");
    await supervisor.delete(`/outlets/${unassignedOutlet.id}`);
    await supervisor.delete(`/outlets/${outlet.id}`);

    assert.deepEqual((await getChanges(rep, cursor)).lists.outlets, {
        items: [],
        removedIds: [outlet.id],
    });
});

test("an outlet unassigned and assigned again is not removed", async t => {
    const { supervisor, rep, outlet, cursor } = await startWithTerritory(t);
    await supervisor.post("/outlets/assign", { outletIds: [outlet.id], userId: null });
    await supervisor.post("/outlets/assign", { outletIds: [outlet.id], userId: rep.user.id });

    assert.deepEqual((await getChanges(rep, cursor)).lists.outlets, {
        items: [outlet],
        removedIds: [],
    });
});

test("an audit that moves lastAuditDate changes the outlet", async t => {
    const { rep, outlet, cursor } = await startWithTerritory(t);
    const day = buildAttendanceDay(rep.user, { date: "2027-03-31" });
    await rep.post("/attendance", day);
    await rep.post("/audits", buildAudit(day, outlet));

    assert.deepEqual((await getChanges(rep, cursor)).lists.outlets.items, [
        { ...outlet, lastAuditDate: "2027-03-31" },
    ]);
});

test("a role change resets the lists", async t => {
    const { supervisor, rep, cursor } = await startWithTerritory(t);
    await supervisor.patch(`/users/${rep.user.id}`, { role: "supervisor" });
    assert.equal((await getChanges(rep, cursor)).reset, true);
});

test("another user's cursor resets the lists", async t => {
    const { server, supervisor, cursor } = await startWithTerritory(t);
    assert.equal((await getChanges(await server.createMember(supervisor), cursor)).reset, true);
});

test("rows beyond the page size arrive on the next page", async t => {
    const { server, rep, cursor } = await startWithTerritory(t);
    const outletIds = await insertAssignedOutlets(server, rep, MAX_CHANGE_COUNT + 1);
    const firstPage = await getChanges(rep, cursor);
    const lastPage = await getChanges(rep, firstPage.cursor);

    assert.deepEqual([firstPage.hasMore, lastPage.hasMore], [true, false]);
    assert.deepEqual(
        firstPage.lists.outlets.items.map(({ id }) => id),
        outletIds.slice(0, -1),
    );
    assert.deepEqual(
        lastPage.lists.outlets.items.map(({ id }) => id),
        outletIds.slice(-1),
    );
});

test("removals count toward the page size", async t => {
    const { server, supervisor, rep, cursor } = await startWithTerritory(t);
    const outletIds = await insertAssignedOutlets(server, rep, MAX_CHANGE_COUNT + 1);
    await supervisor.post("/outlets/assign", { outletIds, userId: null });
    const firstPage = await getChanges(rep, cursor);
    const lastPage = await getChanges(rep, firstPage.cursor);

    assert.deepEqual(firstPage.lists.outlets.removedIds, outletIds.slice(0, -1));
    assert.deepEqual(lastPage.lists.outlets.removedIds, outletIds.slice(-1));
});
