import assert from "node:assert/strict";
import { test } from "node:test";
import { createDemoMaps } from "../../dev/maps/demoMaps.js";
import { getTileKey, listTilesAround } from "../../rules/mapTiles.js";
import { startEstablishedTeam } from "../support/establishedTeam.js";
import { openPhone } from "../support/browser.js";
import { openMenuItem } from "../support/navigation.js";
import {
    listRouteAddresses,
    MISSED_STOP_NUMBER,
    OFF_SITE_STOP_NUMBER,
    uploadRouteDay,
} from "../support/routeDay.js";
import { startSetupTest } from "../support/setupScreens.js";
import { createItem } from "../support/territory.js";
import { waitUntil } from "../support/waitUntil.js";
import { openOutlet } from "../support/workingDay.js";

const maps = createDemoMaps();

const waitForMapLabel = (phone, text) =>
    phone.page.locator("svg text", { hasText: text }).first().waitFor();

const dragMouse = async ({ page: { mouse } }, start, distanceX) => {
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(start.x + distanceX, start.y, { steps: 8 });
    await mouse.up();
};

test("the map of a twelve-stop day", async t => {
    const team = await startEstablishedTeam(t, { maps });
    await uploadRouteDay(team);
    const phone = await openPhone(t, { server: team.server, account: team.rep });
    await openMenuItem(phone, "Attendance History");
    await phone.tap(/^Tue 13 Apr/);
    await waitForMapLabel(phone, /Road|Avenue/);
    const getStopBox = stopNumber =>
        phone.getByRole("button", new RegExp(`^Stop ${stopNumber},`)).boundingBox();

    await t.test("numbers the stops in time order between the start and the end", async () => {
        const markers = phone.getByRole("button", /^(Stop|Check-in|Check-out) \d/);
        const labels = await markers.evaluateAll(nodes => nodes.map(node => node.ariaLabel));

        assert.equal(labels.length, 14);
        assert.match(labels[0], /^Check-in 08:05, .*Nakuru$/);
        assert.equal(labels[1], "Stop 1, Shop 1, 10:40");
        assert.match(labels[OFF_SITE_STOP_NUMBER], /off-site$/);
        assert.match(labels[13], /^Check-out 17:20/);
        await phone.saveScreenshot("attendance-day");
        await phone.assertAccessible();
    });

    await t.test("pans with a sideways drag", async () => {
        const mapBox = await phone.getByRole("img", /^Map of the day/).boundingBox();
        const boxBefore = await getStopBox(6);

        await dragMouse(phone, { x: mapBox.x + 20, y: mapBox.y + 20 }, 48);

        await phone.getByRole("button", "Re-centre map").waitFor();
        assert.ok((await getStopBox(6)).x > boxBefore.x + 20);
        await phone.tap("Re-centre map");
    });

    await t.test("names side streets after zooming in", async () => {
        await phone.tap("Zoom in");
        await phone.tap("Zoom in");

        await waitForMapLabel(phone, /Street|Lane|Close/);
    });

    await t.test("opens full screen and closes again", async () => {
        await phone.tap("Open full-screen map");
        await phone.getByRole("dialog", "Map").locator("svg text").first().waitFor();
        await phone.saveScreenshot("map-full-screen");
        await phone.tap("Close map");

        await phone.page.getByRole("dialog").waitFor({ state: "detached" });
    });

    await t.test("leads from a missed stop to its detail", async () => {
        await phone.tap(new RegExp(`^Shop ${MISSED_STOP_NUMBER} .*Shop closed`));

        await phone.waitForText("Shutters down");
        await phone.assertAccessible();
        await phone.saveScreenshot("missed-visit-detail");
    });
});

test("an outlet's streets are shown offline without having been opened before", async t => {
    const { server, supervisor, rep } = await startEstablishedTeam(t, { maps });
    const [{ lat, lng, street }] = listRouteAddresses();
    const outlet = { name: "Amani Stores", lat, lng, assignedUserId: rep.user.id };
    await createItem(supervisor, "outlets", outlet);
    const phone = await openPhone(t, { server, account: rep });
    const lastTileKey = getTileKey(listTilesAround(outlet, 400, 15).at(-1));
    await phone.page.evaluate(async tileKey => {
        const { storage } = window.simulator.device;
        while (!(await storage.getAllKeys()).some(key => key.endsWith(tileKey))) {
            await new Promise(requestAnimationFrame);
        }
    }, lastTileKey);
    await phone.setAirplaneMode(true);
    await phone.relaunch();

    await openOutlet(phone, outlet.name);

    await waitForMapLabel(phone, street);
    await phone.saveScreenshot("map-outlet");
});

test("an outlet's pin in Setup", async t => {
    const { openSetup } = await startSetupTest(t, { maps });
    const phone = await openSetup("Outlets");
    await phone.tap("Add outlet");
    await phone.fillField("Coordinates", "-0.28500, 36.07000");
    const pin = phone.getByRole("img", "Outlet pin");
    const readLongitude = async () =>
        Number((await phone.getByLabel("Coordinates").inputValue()).split(",")[1]);
    const measureLongitudeChange = async movePin => {
        await pin.hover();
        const initialLongitude = await readLongitude();
        const { x, y, width, height } = await pin.boundingBox();
        await movePin({ x: x + width / 2, y: y + height / 2 });
        await waitUntil(async () => (await readLongitude()) !== initialLongitude);
        return (await readLongitude()) - initialLongitude;
    };

    // At street zoom, 100 points are 0.00107 degrees of longitude.
    await t.test("moves to where the map is tapped", async () => {
        const change = await measureLongitudeChange(({ x, y }) =>
            phone.page.mouse.click(x - 100, y),
        );

        assert.equal(change.toFixed(3), "-0.001");
    });

    await t.test("can be dragged", async () => {
        const change = await measureLongitudeChange(center => dragMouse(phone, center, 100));

        assert.equal(change.toFixed(3), "0.001");
        await phone.saveScreenshot("map-pin");
    });
});
