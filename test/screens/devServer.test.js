import assert from "node:assert/strict";
import { test } from "node:test";
import { DEMO_ACCOUNTS } from "../../dev/demo/demoAccounts.js";
import { startDevServer } from "../../dev/servers/devServer.js";
import { startRuntime } from "../support/browserRuntime.js";

// The first start also pre-bundles the app's dependencies.
const LOAD_TIMEOUT_MS = 120_000;

test("a test login on the dev page opens that user's Dashboard", async t => {
    const runtime = await startRuntime();
    t.after(runtime.close);
    const devServer = await startDevServer(0);
    t.after(devServer.close);
    const rep = DEMO_ACCOUNTS.find(account => account.role === "rep");
    const page = await runtime.browser.newPage();
    page.setDefaultTimeout(LOAD_TIMEOUT_MS);

    await page.goto(devServer.url);
    await page.getByRole("button", { name: rep.email }).click();

    const greeting = page.frameLocator("iframe").getByText(/^Hello, /);
    assert.equal(await greeting.innerText(), `Hello, ${rep.name}`);
});
