import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_SETTINGS } from "../../dev/device/defaultSettings.js";
import { openPhone, startScreenServer } from "../support/browser.js";
import { DEVICE_CONTRACT } from "../support/deviceContract.js";

// Evaluated in the page.
const createContractContext = download => ({
    device: window.simulator.device,
    download,
    capturePhoto: () => window.simulator.captureScene("back"),
    getActivity: window.simulator.activityStore.getState,
    measureImage: async uri => {
        const { width, height } = await createImageBitmap(await (await fetch(uri)).blob());
        return { width, height };
    },
});

test("the browser stand-in meets the device contract", async t => {
    const server = await startScreenServer(t);
    const { accessToken } = await server.createOrganisation();
    const phone = await openPhone(t, { server });
    const context = await phone.page.evaluateHandle(createContractContext, {
        url: `${server.url}/me`,
        headers: { Authorization: `Bearer ${accessToken}` },
    });

    for (const { name, settings, run, expected } of DEVICE_CONTRACT) {
        await t.test(name, async () => {
            await phone.changeSettings({ ...DEFAULT_SETTINGS, ...settings });
            assert.deepEqual(await context.evaluate(run), expected);
        });
    }
});
