import assert from "node:assert/strict";
import { test } from "node:test";
import { FIX_TIMEOUT_MS, MAX_FIX_AGE_MS } from "../../../rules/limits.js";
import { watchFix } from "../../../src/Components/location/watchFix.js";

const NOW_MS = Date.parse("2027-04-14T10:00:00+06:00");
const DAY_MS = 86_400_000;
const POSITION = { lat: 23.78, lng: 90.41, accuracy: 20, timestamp: NOW_MS, mocked: false };

const startWatch = async (t, { isGranted = true } = {}) => {
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const watch = { state: null, activeWatchCount: 0 };
    const permission = Promise.resolve(isGranted);
    const location = {
        requestPermission: () => permission,
        watchPosition: (onPosition, onError) => {
            watch.activeWatchCount += 1;
            watch.emitPosition = overrides => onPosition({ ...POSITION, ...overrides });
            watch.emitError = code => onError({ code });
            return () => {
                watch.activeWatchCount -= 1;
            };
        },
    };
    watch.stop = watchFix({
        location,
        clock: { getNow: () => new Date(NOW_MS) },
        timeoutMs: FIX_TIMEOUT_MS,
        onChange: state => {
            watch.state = state;
        },
    });
    await permission;
    return watch;
};

const UNUSABLE_POSITIONS = [
    ["yesterday's position", { timestamp: NOW_MS - DAY_MS }, "stale"],
    ["position 0,0", { lat: 0, lng: 0 }, "unavailable"],
    ["an accuracy of 900 m", { accuracy: 900 }, "inaccurate"],
];

for (const [description, overrides, expectedFailure] of UNUSABLE_POSITIONS) {
    test(`${description} fails as "${expectedFailure}" at the timeout`, async t => {
        const watch = await startWatch(t);
        watch.emitPosition(overrides);
        t.mock.timers.tick(FIX_TIMEOUT_MS - 1);
        assert.equal(watch.state.status, "searching");
        t.mock.timers.tick(1);
        assert.equal(watch.state.failure, expectedFailure);
    });
}

test("a usable position cancels the timeout", async t => {
    const watch = await startWatch(t);
    watch.emitPosition();
    t.mock.timers.tick(FIX_TIMEOUT_MS);
    assert.deepEqual(watch.state.fix, POSITION);
});

test("an inaccurate position does not replace a fix", async t => {
    const watch = await startWatch(t);
    watch.emitPosition();
    watch.emitPosition({ lat: 24, accuracy: 900 });
    assert.deepEqual(watch.state.fix, POSITION);
});

test("a fix that is not renewed expires", async t => {
    const watch = await startWatch(t);
    watch.emitPosition();
    t.mock.timers.tick(MAX_FIX_AGE_MS);
    assert.equal(watch.state.fix, null);
    assert.equal(watch.state.status, "searching");
});

test("a phone with a wrong clock gets a fix from the second position", async t => {
    const watch = await startWatch(t);
    watch.emitPosition({ timestamp: NOW_MS + DAY_MS });
    watch.emitPosition({ timestamp: NOW_MS + DAY_MS + 1000 });
    assert.equal(watch.state.status, "ready");
});

test("a denied permission fails without a position watch", async t => {
    const watch = await startWatch(t, { isGranted: false });
    assert.equal(watch.state.failure, "denied");
    assert.equal(watch.activeWatchCount, 0);
});

test("disabled location fails before the timeout", async t => {
    const watch = await startWatch(t);
    watch.emitError("disabled");
    assert.equal(watch.state.failure, "disabled");
});

test("a transient error does not end the search", async t => {
    const watch = await startWatch(t);
    watch.emitError("unavailable");
    watch.emitPosition();
    assert.equal(watch.state.status, "ready");
});

test("stopping after a restarted search leaves no position watch", async t => {
    const watch = await startWatch(t);
    watch.emitPosition();
    t.mock.timers.tick(MAX_FIX_AGE_MS);
    watch.stop();
    assert.equal(watch.activeWatchCount, 0);
});
