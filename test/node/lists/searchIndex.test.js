import assert from "node:assert/strict";
import { test } from "node:test";
import { createSearchIndex } from "../../../src/Components/lists/searchIndex.js";

const CAFE = { name: "Café Mart" };
const KIOSK = { name: "Kiosk" };
const MARKET = { name: "Market Stores" };

const getSearchValues = item => [item.name];

test("findMatches returns the matching items in their order", () => {
    const index = createSearchIndex([MARKET, KIOSK, CAFE], getSearchValues);

    assert.deepEqual(index.findMatches("mar"), [MARKET, CAFE]);
});

test("findMatches includes items that the first batch has not indexed", t => {
    const frameCallbacks = [];
    globalThis.requestAnimationFrame = callback => frameCallbacks.push(callback);
    t.after(() => delete globalThis.requestAnimationFrame);
    const index = createSearchIndex([...Array(1200).fill(KIOSK), CAFE], getSearchValues);
    index.startIndexing();
    frameCallbacks[0]();

    assert.deepEqual(index.findMatches("cafe"), [CAFE]);
});

test("an index of reordered items folds none of them again", t => {
    const selector = t.mock.fn(getSearchValues);
    createSearchIndex([CAFE, KIOSK], selector).findMatches("kiosk");

    createSearchIndex([KIOSK, CAFE], selector).findMatches("kiosk");

    assert.equal(selector.mock.callCount(), 2);
});
