import assert from "node:assert/strict";

const isPlainObject = value => value?.constructor === Object;

const pickExpectedKeys = (actual, expected) => {
    if (Array.isArray(actual) && Array.isArray(expected)) {
        return actual.map((item, index) => pickExpectedKeys(item, expected[index]));
    }
    if (isPlainObject(actual) && isPlainObject(expected)) {
        return Object.fromEntries(
            Object.keys(expected).map(key => [key, pickExpectedKeys(actual[key], expected[key])]),
        );
    }
    return actual;
};

/** Like assert.deepEqual, except that objects in `actual` may have additional keys. */
export const assertContains = (actual, expected) =>
    assert.deepEqual(pickExpectedKeys(actual, expected), expected);
