import assert from "node:assert/strict";
import { test } from "node:test";
import {
    clampTransform,
    FITTED_TRANSFORM,
    MAX_SCALE,
    scaleTransform,
} from "../../../src/Components/photo/zoomTransform.js";

const VIEWPORT_SIZE = { width: 400, height: 800 };
const LANDSCAPE_IMAGE_SIZE = { width: 1600, height: 1200 };
const VIEWPORT_CENTER = { x: 200, y: 400 };

test("zooming keeps the focal point in place", () => {
    const transform = scaleTransform(FITTED_TRANSFORM, 2, { x: 300, y: 350 }, VIEWPORT_SIZE);
    assert.deepEqual(transform, { x: -100, y: 50, scale: 2 });
});

test("the scale stays between 1 and MAX_SCALE", () => {
    const scales = [0.1, 100].map(
        scaleChange =>
            scaleTransform(FITTED_TRANSFORM, scaleChange, VIEWPORT_CENTER, VIEWPORT_SIZE).scale,
    );
    assert.deepEqual(scales, [1, MAX_SCALE]);
});

test("a pan stops at the edge of the image", () => {
    const transform = clampTransform(
        { x: 9000, y: -9000, scale: 4 },
        LANDSCAPE_IMAGE_SIZE,
        VIEWPORT_SIZE,
    );
    assert.deepEqual(transform, { x: 600, y: -200, scale: 4 });
});

test("the image stays centred on an axis where it fits the viewport", () => {
    const transform = clampTransform(
        { x: 50, y: 50, scale: 2 },
        LANDSCAPE_IMAGE_SIZE,
        VIEWPORT_SIZE,
    );
    assert.deepEqual(transform, { x: 50, y: 0, scale: 2 });
});
