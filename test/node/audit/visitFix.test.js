import assert from "node:assert/strict";
import { test } from "node:test";
import { shouldStoreFix } from "../../../src/Screens/audit/form/visitFix.js";

const ON_SITE_FIX = { lat: 23.7801, lng: 90.41 };
const OFF_SITE_FIX = { lat: 23.8, lng: 90.41 };

const buildVisit = overrides => ({
    storedFix: null,
    outlet: { lat: 23.78, lng: 90.41 },
    startedAt: "2027-04-14T10:00:00.000+06:00",
    now: new Date("2027-04-14T10:05:00.000+06:00"),
    ...overrides,
});

test("the first fix is stored even when it is off-site", () => {
    assert.equal(shouldStoreFix(OFF_SITE_FIX, buildVisit()), true);
});

test("a fix taken after leaving does not replace the fix at the outlet", () => {
    assert.equal(shouldStoreFix(OFF_SITE_FIX, buildVisit({ storedFix: ON_SITE_FIX })), false);
});

test("a fix at the outlet replaces one taken on the way there", () => {
    assert.equal(shouldStoreFix(ON_SITE_FIX, buildVisit({ storedFix: OFF_SITE_FIX })), true);
});

test("a fix taken hours after the visit is not stored", () => {
    const visit = buildVisit({ now: new Date("2027-04-14T19:00:00.000+06:00") });

    assert.equal(shouldStoreFix(OFF_SITE_FIX, visit), false);
});
