import { randomUUID } from "node:crypto";
import { createSession } from "../../dev/app/createSession.js";
import { Phone } from "./browserPhone.js";
import { startRuntime } from "./browserRuntime.js";
import { TEST_POSITION } from "./records.js";

export const TEST_DATE = "2027-04-14";
export const TEST_NOW = new Date(`${TEST_DATE}T10:00:00+06:00`);

const TEST_TIME_ZONE = "Asia/Dhaka";
const SAFE_AREA_INSETS = { top: 24, bottom: 16 };
const ACTION_TIMEOUT_MS = Number(process.env.ACTION_TIMEOUT_MS ?? 15_000);

/** Opens a phone with empty storage. Options that are not named here are device settings. */
export const createPhone = async (runtime, options) => {
    const {
        server,
        account,
        width = 390,
        height = 844,
        pixelRatio = 1,
        timeZone = TEST_TIME_ZONE,
        now = TEST_NOW,
        fakeTimers = false,
        initialUrl,
        ...settings
    } = options;
    const session = account && (await createSession(server.url, account));
    const context = await runtime.browser.newContext({
        viewport: { width, height },
        deviceScaleFactor: pixelRatio,
        timezoneId: timeZone,
        locale: "en-GB",
        reducedMotion: "reduce",
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    const devToolsSession = await context.newCDPSession(page);
    await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    if (fakeTimers) {
        await page.clock.install();
    }
    await page.addInitScript(launchConfig => Object.assign(window, { launchConfig }), {
        runId: randomUUID(),
        serverUrl: server.url,
        session,
        initialUrl,
        settings: {
            position: TEST_POSITION,
            clockOffsetMs: new Date(now) - Date.now(),
            ...settings,
        },
    });
    return new Phone({ page, devToolsSession, server });
};

/** Loads the app. With an `account`, waits for the Dashboard and the first list refresh. */
export const loadApp = async (runtime, phone, { account }) => {
    const isChangesResponse = response => new URL(response.url()).pathname === "/changes";
    await Promise.all([
        account && phone.page.waitForResponse(isChangesResponse),
        phone.page.goto(runtime.appUrl).then(() => phone.assertNoErrors()),
    ]);
    if (account) {
        await phone.waitForDashboard();
    }
};

/** Opens the app outside a test, in a browser of its own that `phone.close()` stops. */
export const launchPhone = async options => {
    const runtime = await startRuntime();
    try {
        const phone = await createPhone(runtime, options);
        await loadApp(runtime, phone, options);
        phone.page.context().once("close", runtime.close);
        return phone;
    } catch (error) {
        await runtime.close();
        throw error;
    }
};
