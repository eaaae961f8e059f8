import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCoordinatePair } from "../../../rules/coordinates.js";
import { parseTypedDecimal, parseTypedInteger } from "../../../rules/numbers.js";
import { foldText } from "../../../rules/text.js";

const INTEGER_CASES = {
    " 12 ": 12,
    "১২": 12,
    "١٢": 12,
    "۱۲": 12,
    "": null,
    "1,000": NaN,
    "1e3": NaN,
    "0x10": NaN,
};
const DECIMAL_CASES = { "12,50": 12.5, "12.": 12, ".5": 0.5, "١٢٫٥": 12.5, "1,234.5": NaN };
const COORDINATE_CASES = {
    "23.5, 90.25": { lat: 23.5, lng: 90.25 },
    "(23.5,90.25)": { lat: 23.5, lng: 90.25 },
    "23,5; 90,25": { lat: 23.5, lng: 90.25 },
    "23,5, 90,25": { lat: 23.5, lng: 90.25 },
    "−23.5 −46.25": { lat: -23.5, lng: -46.25 },
    "23.5° S, 46.25° W": { lat: -23.5, lng: -46.25 },
    "23°30′00″S 46°15′00″W": { lat: -23.5, lng: -46.25 },
    "0,0": { lat: null, lng: null },
};

for (const [text, expected] of Object.entries(INTEGER_CASES)) {
    test(`the typed integer "${text}" is ${expected}`, () =>
        assert.equal(parseTypedInteger(text), expected));
}

for (const [text, expected] of Object.entries(DECIMAL_CASES)) {
    test(`the typed decimal "${text}" is ${expected}`, () =>
        assert.equal(parseTypedDecimal(text), expected));
}

for (const [text, expected] of Object.entries(COORDINATE_CASES)) {
    test(`the coordinates "${text}" are parsed`, () =>
        assert.deepEqual(parseCoordinatePair(text), expected));
}

for (const text of ["23,78", "23,78,90", "91, 10", "23.5E 90.2N", "Market Street"]) {
    test(`the coordinates "${text}" are refused`, () =>
        assert.equal(typeof parseCoordinatePair(text).error, "string"));
}

test("folding removes case, accents and repeated spaces", () => {
    assert.equal(foldText("  ÉPICERIE  Łódź Straße "), "epicerie lodz strasse");
});
