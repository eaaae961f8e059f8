import { after } from "node:test";
import { createPhone, loadApp, TEST_NOW } from "./browserLaunch.js";
import { startRuntime } from "./browserRuntime.js";
import { startTestServer } from "./testServer.js";

export { TEST_DATE, TEST_NOW } from "./browserLaunch.js";
export { TEST_POSITION } from "./records.js";

// The tests of one file share a browser.
let runtimePromise;
after(async () => (await runtimePromise)?.close());

const resourcesByTest = new WeakMap();

const reportFailure = async (t, phone) => {
    if (phone.page.isClosed()) {
        return;
    }
    const screenText = await phone.page.locator("body").innerText();
    t.diagnostic(`Screen text: ${screenText.replace(/\n+/g, " | ").slice(0, 1500)}`);
    phone.errors.forEach(error => t.diagnostic(`App error: ${error}`));
    await phone.saveScreenshot(`failed-${t.name.replace(/\W+/g, "-")}`);
};

const releaseResources = async (t, { phones, servers }) => {
    try {
        if (!t.passed) {
            await Promise.all(phones.map(phone => reportFailure(t, phone)));
        }
        await Promise.all(phones.map(phone => phone.close()));
    } finally {
        await Promise.all(servers.map(server => server.close()));
    }
};

const getResources = t => {
    if (!resourcesByTest.has(t)) {
        const resources = { phones: [], servers: [] };
        resourcesByTest.set(t, resources);
        t.after(() => releaseResources(t, resources));
    }
    return resourcesByTest.get(t);
};

/** Starts a test server with its clock at TEST_NOW, and closes it after test `t`. */
export const startScreenServer = async (t, options) => {
    const server = await startTestServer({ now: TEST_NOW, ...options });
    getResources(t).servers.push(server);
    return server;
};

/** Opens the app on a new phone, and closes it after test `t`. An app error fails the test. */
export const openPhone = async (t, options) => {
    runtimePromise ??= startRuntime();
    const runtime = await runtimePromise;
    const phone = await createPhone(runtime, options);
    getResources(t).phones.push(phone);
    await loadApp(runtime, phone, options);
    return phone;
};
