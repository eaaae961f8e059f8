import assert from "node:assert/strict";
import { test } from "node:test";
import { territorySchemas } from "../../../rules/territory.js";
import { insertTerritoryItem } from "../../../server/queries/territoryWrites.js";
import {
    launchHeadlessPhone,
    START_DATE,
    startSignedInPhone,
} from "../../support/headlessFixture.js";
import { createItem } from "../../support/territory.js";

const readListNames = async (phone, listName) => {
    const { lists } = phone.getWorkspace();
    await lists.loadList(listName);
    return lists.store.getState().lists[listName].items.map(item => item.name);
};

const insertProducts = ({ database }, productCount) => {
    const { pk: orgPk } = database.prepare("SELECT pk FROM organisations").get();
    for (let index = 0; index < productCount; index += 1) {
        const values = territorySchemas.products.parse({
            sku: `S${index}`,
            name: `Product ${index}`,
        });
        insertTerritoryItem(database, "products", { orgPk, date: START_DATE }, values);
    }
};

test("a list opens offline after a relaunch, sorted without regard to case or accents", async t => {
    const { phone, supervisor } = await startSignedInPhone(t);
    for (const name of ["Zenith", "Éclair", "delta"]) {
        await createItem(supervisor, "distributors", { name });
    }
    await phone.refreshAll();

    await phone.setOnline(false);
    await phone.relaunch();

    assert.deepEqual(await readListNames(phone, "distributors"), ["delta", "Éclair", "Zenith"]);
});

test("a list is not read into memory until it is used", async t => {
    const { phone } = await startSignedInPhone(t);

    assert.deepEqual(phone.getWorkspace().lists.store.getState().lists, {});
});

test("additions and removals reach an open list and its stored copy", async t => {
    const { phone, supervisor, rep, outlet } = await startSignedInPhone(t);
    await readListNames(phone, "outlets");
    await createItem(supervisor, "outlets", { name: "New Bazaar", assignedUserId: rep.user.id });
    await supervisor.delete(`/outlets/${outlet.id}`);

    await phone.refreshAll();

    assert.deepEqual(await readListNames(phone, "outlets"), ["New Bazaar"]);
    await phone.relaunch();
    assert.deepEqual(await readListNames(phone, "outlets"), ["New Bazaar"]);
});

test("a change that could not be stored is applied by the next refresh", async t => {
    const { phone, supervisor, outlet } = await startSignedInPhone(t);
    await supervisor.patch(`/outlets/${outlet.id}`, { name: "Renamed Store" });
    phone.hardware.isStorageFull = true;
    await phone.refreshAll();

    phone.hardware.isStorageFull = false;
    await phone.refreshAll();

    assert.deepEqual(await readListNames(phone, "outlets"), ["Renamed Store"]);
});

test("an interrupted download shows no partial list and continues where it stopped", async t => {
    const { server, phone } = await startSignedInPhone(t);
    insertProducts(server, 2100);
    phone.requests.length = 0;
    server.addFault({
        type: "fail",
        path: "/changes",
        matches: () => phone.countRequests("GET /changes") === 2,
    });
    await phone.refreshAll();
    assert.deepEqual(await readListNames(phone, "products"), []);

    await phone.advanceTimers(5000);

    assert.equal((await readListNames(phone, "products")).length, 2100);
    assert.equal(phone.countRequests("GET /changes"), 3);
});

test("a corrupt list is downloaded again", async t => {
    const { phone, outlet } = await startSignedInPhone(t);
    const { values } = phone.hardware;
    values.set(
        [...values.keys()].find(key => key.includes("/list/outlets/")),
        "[{",
    );

    await phone.relaunch();

    assert.deepEqual(await readListNames(phone, "outlets"), [outlet.name]);
});

test("a supervisor who becomes a rep loses the organisation's outlets and people", async t => {
    const { server, supervisor } = await startSignedInPhone(t);
    const member = await server.createMember(supervisor, { role: "supervisor" });
    const phone = await launchHeadlessPhone(server, member);
    assert.equal((await readListNames(phone, "outlets")).length, 1);

    await supervisor.patch(`/users/${member.user.id}`, { role: "rep" });
    await phone.refreshAll();

    assert.deepEqual(await readListNames(phone, "outlets"), []);
    assert.deepEqual(await readListNames(phone, "users"), []);
});
