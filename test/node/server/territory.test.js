import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { TERRITORY_RESOURCES } from "../../../server/queries/territoryDefinitions.js";
import { assertApiError } from "../../support/httpClient.js";
import { buildItem, createItem, createTerritory } from "../../support/territory.js";
import { startTeamServer } from "../../support/testServer.js";

const listNames = async (account, path) =>
    (await account.get(path)).body.items.map(({ name }) => name);

for (const resource of TERRITORY_RESOURCES) {
    describe(resource, () => {
        test("a patch changes only the fields that it names", async t => {
            const { supervisor } = await startTeamServer(t);
            const item = await createItem(supervisor, resource, {
                ours: false,
                visitWeekdays: [1, 7],
            });
            await supervisor.patch(`/${resource}/${item.id}`, {
                name: "Renamed",
                id: randomUUID(),
            });

            assert.deepEqual((await supervisor.get(`/${resource}`)).body, {
                items: [{ ...item, name: "Renamed" }],
                next: null,
            });
        });

        test("a deleted item leaves the list", async t => {
            const { supervisor } = await startTeamServer(t);
            const item = await createItem(supervisor, resource);

            assert.equal((await supervisor.delete(`/${resource}/${item.id}`)).status, 204);
            assertApiError(await supervisor.get(`/${resource}/${item.id}`), 404, "missing");
            assert.deepEqual(await listNames(supervisor, `/${resource}`), []);
        });
    });
}

for (const [resource, field] of Object.entries({
    distributors: "code",
    outlets: "code",
    products: "sku",
})) {
    describe(`the ${field} of ${resource}`, () => {
        test("is unique in any letter case", async t => {
            const { supervisor } = await startTeamServer(t);
            await createItem(supervisor, resource, { [field]: "É-1a" });
            const response = await supervisor.post(
                `/${resource}`,
                buildItem(resource, { [field]: "é-1A" }),
            );

            assertApiError(response, 409, "conflict");
            assert.deepEqual(Object.keys(response.body.fields), [field]);
        });

        test("can be reused after a deletion", async t => {
            const { supervisor } = await startTeamServer(t);
            const item = await createItem(supervisor, resource, { [field]: "A-1" });
            await supervisor.delete(`/${resource}/${item.id}`);

            assert.equal((await supervisor.post(`/${resource}`, item)).status, 201);
        });
    });
}

describe("lists", () => {
    const startWithProducts = async (t, names) => {
        const { supervisor } = await startTeamServer(t);
        await Promise.all(names.map(name => createItem(supervisor, "products", { name })));
        return supervisor;
    };

    test("pages follow name order and split equal names without loss", async t => {
        const supervisor = await startWithProducts(t, ["Tea", "éclair", "Tea", "Apple"]);
        const { body: firstPage } = await supervisor.get("/products?limit=3");
        const { body: lastPage } = await supervisor.get(
            `/products?limit=3&cursor=${firstPage.next}`,
        );
        const items = [...firstPage.items, ...lastPage.items];

        assert.deepEqual(
            items.map(({ name }) => name),
            ["Apple", "éclair", "Tea", "Tea"],
        );
        assert.equal(new Set(items.map(({ id }) => id)).size, 4);
        assert.equal(lastPage.next, null);
    });

    test("search ignores letter case and accents", async t => {
        const supervisor = await startWithProducts(t, ["Café Noir", "Tea"]);
        assert.deepEqual(await listNames(supervisor, "/products?q=CAFE"), ["Café Noir"]);
    });

    test("search has no wildcard characters", async t => {
        const supervisor = await startWithProducts(t, ["Juice 100%", "Tea"]);
        assert.deepEqual(await listNames(supervisor, "/products?q=%25"), ["Juice 100%"]);
    });

    test("a limit above 1,000 is refused", async t => {
        const { rep } = await startTeamServer(t);
        assertApiError(await rep.get("/products?limit=1001"), 422, "invalid");
    });

    test("an invalid cursor is refused", async t => {
        const { rep } = await startTeamServer(t);
        assertApiError(await rep.get("/products?cursor=invalid"), 400, "malformed");
    });
});

describe("outlet rules", () => {
    test("a patch cannot leave half a position", async t => {
        const { supervisor } = await startTeamServer(t);
        const outlet = await createItem(supervisor, "outlets");
        assertApiError(
            await supervisor.patch(`/outlets/${outlet.id}`, { lat: null }),
            422,
            "invalid",
        );
    });

    test("text past the length limits is refused at its field", async t => {
        const { supervisor } = await startTeamServer(t);
        const { body } = await supervisor.post("/outlets", {
            name: "x".repeat(201),
            address: "x".repeat(2001),
        });
        assert.deepEqual(Object.keys(body.fields), ["name", "address"]);
    });

    test("a rep lists only assigned outlets", async t => {
        const { supervisor, rep } = await startTeamServer(t);
        const outlet = await createItem(supervisor, "outlets", { name: "Assigned" });
        await createItem(supervisor, "outlets", { name: "Unassigned" });
        await supervisor.post("/outlets/assign", {
            outletIds: [outlet.id, outlet.id],
            userId: rep.user.id,
        });

        assert.deepEqual(await listNames(rep, "/outlets"), ["Assigned"]);
    });

    test("an assignment with one unknown outlet changes nothing", async t => {
        const { supervisor, rep } = await startTeamServer(t);
        const outlet = await createItem(supervisor, "outlets");
        const response = await supervisor.post("/outlets/assign", {
            outletIds: [outlet.id, randomUUID()],
            userId: rep.user.id,
        });

        assertApiError(response, 422, "invalid");
        assert.deepEqual(await listNames(rep, "/outlets"), []);
    });

    test("scheduling replaces the visit weekdays", async t => {
        const { supervisor } = await startTeamServer(t);
        const outlet = await createItem(supervisor, "outlets", { visitWeekdays: [2] });
        await supervisor.post("/outlets/schedule", {
            outletIds: [outlet.id],
            visitWeekdays: [7, 1],
        });

        assert.deepEqual(
            (await supervisor.get(`/outlets/${outlet.id}`)).body.visitWeekdays,
            [1, 7],
        );
    });

    test("deleting a distributor deletes its SRs and detaches its outlets", async t => {
        const { supervisor, rep } = await startTeamServer(t);
        const { distributor, outlet } = await createTerritory(supervisor, rep);
        await supervisor.delete(`/distributors/${distributor.id}`);

        assert.deepEqual(await listNames(rep, "/srs"), []);
        assert.deepEqual((await rep.get(`/outlets/${outlet.id}`)).body, {
            ...outlet,
            distributorId: null,
        });
    });
});

describe("outlet history", () => {
    const startWithOutlet = async t => {
        const team = await startTeamServer(t, { now: "2027-03-01T12:00:00Z" });
        const outlet = await createItem(team.supervisor, "outlets", { visitWeekdays: [1] });
        team.server.clock.setNow("2027-03-31T20:00:00Z");
        return { ...team, outletPath: `/outlets/${outlet.id}` };
    };

    const readHistory = ({ database }) =>
        database
            .prepare("SELECT from_date, to_date, weekday_mask FROM outlet_history ORDER BY pk")
            .raw()
            .all();

    test("a change counts from the supervisor's calendar date, whatever the phone's clock says", async t => {
        const { server, supervisor, outletPath } = await startWithOutlet(t);
        await supervisor.request("PATCH", outletPath, {
            body: { visitWeekdays: [3] },
            headers: { "X-Client-Time": "1970-01-01T06:00:00.000+06:00" },
        });

        assert.deepEqual(readHistory(server), [
            ["2027-03-01", "2027-04-01", 0b001],
            ["2027-04-01", "9999-12-31", 0b100],
        ]);
    });

    test("a rename adds no row", async t => {
        const { server, supervisor, outletPath } = await startWithOutlet(t);
        await supervisor.patch(outletPath, { name: "Renamed" });
        assert.deepEqual(readHistory(server), [["2027-03-01", "9999-12-31", 0b001]]);
    });

    test("a deletion ends the current row", async t => {
        const { server, supervisor, outletPath } = await startWithOutlet(t);
        await supervisor.delete(outletPath);
        assert.deepEqual(readHistory(server), [["2027-03-01", "2027-03-31", 0b001]]);
    });
});

test("posting one client id twice stores one item, with the later values", async t => {
    const { supervisor } = await startTeamServer(t);
    const id = randomUUID();
    await createItem(supervisor, "competitors", { newId: id, name: "Rival" });
    await createItem(supervisor, "competitors", { newId: id, name: "Rival Foods" });

    assert.deepEqual(await listNames(supervisor, "/competitors"), ["Rival Foods"]);
});

test("posting another organisation's id is refused and changes nothing", async t => {
    const { server, supervisor } = await startTeamServer(t);
    const { id, name } = await createItem(supervisor, "competitors");
    const otherSupervisor = await server.createOrganisation();

    assertApiError(
        await otherSupervisor.post("/competitors", { newId: id, name: "Other" }),
        422,
        "invalid",
    );
    assert.deepEqual(await listNames(supervisor, "/competitors"), [name]);
});

test("an outlet at 0,0 is stored without a position", async t => {
    const { supervisor } = await startTeamServer(t);

    const { lat, lng } = await createItem(supervisor, "outlets", { lat: 0, lng: 0 });

    assert.deepEqual({ lat, lng }, { lat: null, lng: null });
});
