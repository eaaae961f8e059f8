import assert from "node:assert/strict";

/** Asserts that `actual` has the values of `expected`, whatever other fields it has. */
export const assertFields = (actual, expected) =>
    assert.deepEqual(
        Object.fromEntries(Object.keys(expected).map(name => [name, actual[name]])),
        expected,
    );

export const assertInvalidField = (response, fieldPath) =>
    assert.deepEqual(
        [response.status, Object.keys(response.body.fields ?? {})],
        [422, [fieldPath]],
    );
