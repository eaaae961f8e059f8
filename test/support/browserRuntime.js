import { once } from "node:events";
import express from "express";
import { chromium } from "playwright-core";
import { getBuildDirectory } from "./browserBuild.js";
import { findChromium } from "./browserExecutable.js";

const DISABLED_FEATURES = [
    // Together these cost over a second of CPU time for each browser context.
    "SpareRendererForSitePerProcess",
    "WebUIOmniboxAimPopup",
    "WebUIOmniboxPopup",
    // This list replaces Playwright's own, which prevents background requests and lost input.
    "AimEnabled",
    "MediaRouter",
    "NetworkTimeServiceQuerying",
    "OptimizationHints",
    "PaintHolding",
    "PreconnectToSearch",
];

const CHROMIUM_ARGUMENTS = [
    `--disable-features=${DISABLED_FEATURES.join(",")}`,
    "--disable-gpu",
    "--disable-quic",
    // A phone has no same-origin policy, so the server sends no CORS headers.
    "--disable-web-security",
];

/** Starts Chromium and a static server for the app's build. */
export const startRuntime = async () => {
    const buildDirectory = await getBuildDirectory();
    const browser = await chromium.launch({
        executablePath: findChromium(),
        args: CHROMIUM_ARGUMENTS,
    });
    const staticServer = express()
        .use(express.static(buildDirectory, { immutable: true, maxAge: "1d" }))
        .listen(0, "127.0.0.1");
    await once(staticServer, "listening");

    const close = async () => {
        await browser.close();
        staticServer.close();
    };
    return { browser, appUrl: `http://127.0.0.1:${staticServer.address().port}/app/`, close };
};
