import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone } from "../support/browser.js";
import { startEstablishedTeam } from "../support/establishedTeam.js";
import { openMenuItem } from "../support/navigation.js";
import { uploadDay } from "../support/routeDay.js";
import { waitUntil } from "../support/waitUntil.js";

const TWO_HOURS_MS = 2 * 60 * 60_000;
const VIEWPORT_WIDTH = 390;

const openDayWithPhoto = async t => {
    const { server, rep } = await startEstablishedTeam(t);
    await uploadDay(rep, { date: "2027-04-01" });
    const phone = await openPhone(t, { server, account: rep, width: VIEWPORT_WIDTH });
    await openMenuItem(phone, "Attendance History");
    await phone.tap(/^Thu 1 Apr/);
    await phone
        .getByRole("button", "View check-in photo")
        .locator("img")
        .waitFor({ state: "attached" });
    return { server, phone };
};

/** Returns the locator of the full-screen image. */
const openViewer = async phone => {
    await phone.tap("View check-in photo");
    const image = phone.getByRole("dialog", "Check-in photo").locator("img");
    await image.waitFor({ state: "attached" });
    return image;
};

const getScale = async image => (await image.boundingBox()).width / VIEWPORT_WIDTH;

const doubleTap = phone => phone.page.mouse.dblclick(VIEWPORT_WIDTH / 2, 400);

test("a history photo opens full-screen after the access token has expired", async t => {
    const { server, phone } = await openDayWithPhoto(t);
    server.clock.advance(TWO_HOURS_MS);

    const [refreshResponse] = await Promise.all([
        phone.page.waitForResponse(/\/auth\/refresh$/),
        openViewer(phone),
    ]);

    assert.equal(refreshResponse.status(), 200);
    await phone.assertAccessible();
    await phone.saveScreenshot("photo-viewer");
});

test("a double tap toggles the zoom", async t => {
    const { phone } = await openDayWithPhoto(t);
    const image = await openViewer(phone);

    await doubleTap(phone);
    await waitUntil(async () => (await getScale(image)) === 3);
    await phone.saveScreenshot("photo-viewer-zoomed");

    await doubleTap(phone);
    await waitUntil(async () => (await getScale(image)) === 1);
});

test("a pinch zooms in", async t => {
    const { phone } = await openDayWithPhoto(t);
    const image = await openViewer(phone);
    const devToolsSession = await phone.page.context().newCDPSession(phone.page);
    const dispatchTouches = (type, offsetX) =>
        devToolsSession.send("Input.dispatchTouchEvent", {
            type,
            touchPoints: [
                { id: 0, x: VIEWPORT_WIDTH / 2 - offsetX, y: 400 },
                { id: 1, x: VIEWPORT_WIDTH / 2 + offsetX, y: 400 },
            ],
        });

    await dispatchTouches("touchStart", 20);
    for (const offsetX of [40, 60, 90, 120, 160]) {
        await dispatchTouches("touchMove", offsetX);
    }

    await waitUntil(async () => (await getScale(image)) > 2);
});
