import assert from "node:assert/strict";
import { test } from "node:test";
import { createLinks } from "../../../src/Device/createLinks.js";

// Each call resolves to the URL that it opened.
const linking = { openURL: async url => url };
const androidLinks = createLinks({ linking, platform: "android" });
const iosLinks = createLinks({ linking, platform: "ios" });

const OUTLET_WITHOUT_POSITION = { lat: null, lng: null, name: "Amani", address: "4 Mill & Co #2" };

test("an outlet's name cannot alter the geo: URL", async () => {
    const url = await androidLinks.openDirections({ lat: -0.28, lng: 36.07, name: "A&B (2) #1" });
    assert.equal(url, "geo:-0.28,36.07?q=-0.28,36.07(A%26B%202%20%231)");
});

test("Android directions use the address of an outlet without a position", async () => {
    const url = await androidLinks.openDirections(OUTLET_WITHOUT_POSITION);
    assert.equal(url, "geo:0,0?q=4%20Mill%20%26%20Co%20%232");
});

test("iOS directions use the address of an outlet without a position", async () => {
    const url = await iosLinks.openDirections(OUTLET_WITHOUT_POSITION);
    assert.equal(url, "https://maps.apple.com/?daddr=4%20Mill%20%26%20Co%20%232");
});

test("a number in Bengali digits is dialled in ASCII digits", async () => {
    assert.equal(await androidLinks.callPhone("০১৭১১ ২৩৪"), "tel:01711234");
});

test("a number cannot carry a carrier service code", async () => {
    assert.equal(await androidLinks.callPhone("*21*555#"), "tel:21555");
});
