import assert from "node:assert/strict";
import { test } from "node:test";
import { listTilesAround } from "../../../rules/mapTiles.js";
import { createStreetTileStore } from "../../../src/Components/map/tiles/streetTileStore.js";

const OUTLET = { lat: -0.285, lng: 36.07 };
const DISTANT_OUTLET = { lat: -1.28, lng: 36.82 };
const [OUTLET_TILE] = listTilesAround(OUTLET, 0, 15);
const COVERAGE = {
    version: "1",
    minZoom: 14,
    maxZoom: 15,
    bounds: { west: 35, south: -2, east: 38, north: 1 },
};
const DRAWING = { paths: { land: "M0 0l4096 0 0 4096" }, streets: [], places: [] };
const DRAWING_JSON = JSON.stringify(DRAWING);

const createFixture = (t, { values = new Map(), scope = "first", ...options } = {}) => {
    const storage = {
        getItem: async key => values.get(key) ?? null,
        setItem: async (key, value) => values.set(key, value),
        getAllKeys: async () => [...values.keys()],
        removeMany: async keys => keys.forEach(key => values.delete(key)),
    };
    const get = t.mock.fn(async () => DRAWING);
    const store = createStreetTileStore({ api: { get }, storage, scope, ...options });
    return { store, values, requests: get.mock };
};

test("stored tiles are not downloaded again", async t => {
    const { store, requests } = createFixture(t);
    await store.storeTilesAround([OUTLET, { lat: null, lng: null }], COVERAGE);
    requests.resetCalls();

    await store.storeTilesAround([OUTLET], COVERAGE);

    assert.deepEqual(await store.loadDrawing(COVERAGE, OUTLET_TILE), DRAWING);
    assert.equal(requests.callCount(), 0);
});

test("a full store stays within its limit and downloads nothing more", async t => {
    const { store, values, requests } = createFixture(t, {
        maxCharacterCount: DRAWING_JSON.length * 3.5,
    });
    await store.storeTilesAround([OUTLET], COVERAGE);
    requests.resetCalls();

    await store.storeTilesAround([OUTLET], COVERAGE);

    assert.equal([...values.values()].filter(value => value === DRAWING_JSON).length, 3);
    assert.equal(requests.callCount(), 0);
});

test("an interrupted download resumes", async t => {
    const { store, requests } = createFixture(t);
    requests.mockImplementationOnce(() => Promise.reject(new Error("offline")), 2);
    await assert.rejects(store.storeTilesAround([OUTLET], COVERAGE));

    await store.storeTilesAround([OUTLET], COVERAGE);

    assert.deepEqual(await store.readDrawing(COVERAGE, OUTLET_TILE), DRAWING);
});

for (const [change, outlet, coverage, scope] of [
    ["the territory changes", DISTANT_OUTLET, COVERAGE, "first"],
    ["the extract is replaced", OUTLET, { ...COVERAGE, version: "2" }, "first"],
    ["the extract is removed", OUTLET, null, "first"],
    ["another rep signs in", OUTLET, COVERAGE, "second"],
]) {
    test(`old tiles, and nothing else, are removed when ${change}`, async t => {
        const { store, values } = createFixture(t, { values: new Map([["record", "unsent"]]) });
        await store.storeTilesAround([OUTLET], COVERAGE);

        await createFixture(t, { values, scope }).store.storeTilesAround([outlet], coverage);

        assert.equal(await store.readDrawing(COVERAGE, OUTLET_TILE), null);
        assert.equal(values.get("record"), "unsent");
    });
}
