// Writes the README's pictures from the demo organisation.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import sharp from "sharp";
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from "../dev/demo/demoAccounts.js";
import { seedDemo } from "../dev/demo/seedDemo.js";
import { createDemoMaps } from "../dev/maps/demoMaps.js";
import { advanceToStep, fillShelf } from "../test/support/auditWizard.js";
import { launchPhone } from "../test/support/browserLaunch.js";
import { openMenuItem } from "../test/support/navigation.js";
import { startTestServer } from "../test/support/testServer.js";
import { startDay } from "../test/support/workingDay.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../docs/images");
// Long enough for map tiles and photos to load, and for a toast to disappear.
const RENDER_DELAY_MS = 4000;
const [SUPERVISOR, REP, WORKING_REP] = DEMO_ACCOUNTS;

const now = new Date(2027, 2, 18, 13, 40);
const server = await startTestServer({ now, maps: createDemoMaps() });
const { positions } = await seedDemo({
    database: server.database,
    mediaStore: server.mediaStore,
    now,
});

/** Runs each of `steps` on the phone of `account`, and writes the resulting screens side by side. */
const captureScreens = async (fileName, account, steps) => {
    const phone = await launchPhone({
        server,
        now,
        account: { ...account, password: DEMO_PASSWORD },
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        position: positions[0],
        pixelRatio: 1.5,
    });
    const screenshots = [];
    for (const runStep of steps) {
        await runStep(phone);
        await delay(RENDER_DELAY_MS);
        screenshots.push(await phone.page.screenshot());
    }
    await phone.close();
    await sharp(screenshots, { join: { across: steps.length, shim: 24, background: "white" } })
        .png({ palette: true })
        .toFile(path.join(OUTPUT_DIRECTORY, fileName));
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });

await captureScreens("rep.png", REP, [
    startDay,
    phone => openMenuItem(phone, "Today's Plan"),
    phone => phone.getByText(positions[0].label.replace(/^At /, "")).click(),
    async phone => {
        await phone.tap("Start Audit");
        await fillShelf(phone);
        await advanceToStep(phone, "Stock count");
    },
]);

await captureScreens("supervisor.png", SUPERVISOR, [
    phone => openMenuItem(phone, "Team"),
    phone => phone.getByText(WORKING_REP.name).click(),
    async phone => {
        await phone.relaunch();
        await openMenuItem(phone, "Overview");
    },
    phone =>
        phone
            .getByRole("button", /points$/)
            .first()
            .click(),
]);

await server.close();
