import assert from "node:assert/strict";
import path from "node:path";
import { findAccessibilityViolations, findUnwrappedText } from "./browserAccessibility.js";

const VISIBLE = { visible: true };

const readShare = async shareIndex => {
    const { objectUrl, ...share } = window.simulator.activityStore.getState().shares[shareIndex];
    if (!objectUrl) {
        return share;
    }
    const response = await fetch(objectUrl);
    return { ...share, content: new Uint8Array(await response.arrayBuffer()) };
};

/** Drives the app in one browser context: its screens and its simulated hardware. */
export class Phone {
    /** Uncaught errors and console errors since the phone was opened. */
    errors = [];
    #devToolsSession;
    #pickedFiles = [];
    #nextShareIndex = 0;

    constructor({ page, devToolsSession, server }) {
        this.page = page;
        this.server = server;
        this.#devToolsSession = devToolsSession;
        page.on("filechooser", chooser => chooser.setFiles(this.#pickedFiles));
        page.on("pageerror", error => this.errors.push(error.stack || error.message));
        page.on("console", message => {
            // Chromium logs every failed request, including those that the app handles.
            if (
                message.type() === "error" &&
                !message.text().startsWith("Failed to load resource")
            ) {
                this.errors.push(message.text());
            }
        });
    }

    getByText(text) {
        return this.page.getByText(text, { exact: true }).filter(VISIBLE);
    }

    getByRole(role, name) {
        return this.page.getByRole(role, { name, exact: true }).filter(VISIBLE);
    }

    getByLabel(label) {
        return this.page.getByLabel(label, { exact: true }).filter(VISIBLE);
    }

    async tap(name, role = "button") {
        await this.getByRole(role, name).click();
    }

    async fillField(label, text) {
        await this.getByLabel(label).fill(text);
    }

    async waitForText(text) {
        await this.getByText(text).first().waitFor();
    }

    async waitForTextToDisappear(text) {
        await this.getByText(text).first().waitFor({ state: "detached" });
    }

    async signIn({ email, password }) {
        await this.fillField("E-mail", email);
        await this.fillField("Password", password);
        await this.tap("Sign in");
        await this.waitForDashboard();
    }

    async waitForDashboard() {
        await this.waitForText(/^Hello, /);
    }

    async pickDate(date) {
        const dialog = this.getByRole("dialog", "Date picker");
        // Assigned directly: the focus trap of an open Modal can take the keystrokes.
        await dialog.getByLabel("Select date").evaluate((input, value) => {
            input.value = value;
        }, date);
        await dialog.getByRole("button", { name: "OK" }).click();
        await dialog.waitFor({ state: "detached" });
    }

    async changeSettings(changes) {
        await this.page.evaluate(values => window.simulator.changeSettings(values), changes);
    }

    async setAirplaneMode(isAirplaneMode) {
        const urlPattern = `${this.server.url}/**`;
        if (isAirplaneMode) {
            await this.page.route(urlPattern, route => route.abort("internetdisconnected"));
        } else {
            await this.page.unroute(urlPattern);
        }
        await this.changeSettings({ isAirplaneMode });
    }

    async setClock(now) {
        await this.page.evaluate(
            time => window.simulator.changeSettings({ clockOffsetMs: time - Date.now() }),
            new Date(now).getTime(),
        );
    }

    /** Needs the `fakeTimers` option. Each timer that becomes due fires once. */
    async advanceTimers(durationMs) {
        await this.page.clock.fastForward(durationMs);
    }

    async relaunch() {
        this.#nextShareIndex = 0;
        await this.page.reload();
    }

    async bringToForeground() {
        await this.page.evaluate(() => {
            for (const value of ["hidden", "visible"]) {
                Object.defineProperty(document, "visibilityState", { value, configurable: true });
                document.dispatchEvent(new Event("visibilitychange"));
            }
        });
    }

    async openLink(url) {
        await this.page.evaluate(link => window.simulator.deliverLink(link), url);
    }

    /** Sets what the file picker returns; a null `file` cancels it. */
    async setPickedFile(file) {
        this.#pickedFiles = file
            ? [
                  {
                      name: file.name,
                      mimeType: "application/octet-stream",
                      buffer: Buffer.from(file.content),
                  },
              ]
            : [];
    }

    getOpenedUrls() {
        return this.page.evaluate(() => window.simulator.activityStore.getState().openedUrls);
    }

    /** Returns the next `{text}` or `{fileName, mimeType, content}` sent to the share sheet. */
    async waitForShare() {
        const shareIndex = this.#nextShareIndex;
        this.#nextShareIndex += 1;
        await this.page.waitForFunction(
            index => index < window.simulator.activityStore.getState().shares.length,
            shareIndex,
        );
        const share = await this.page.evaluate(readShare, shareIndex);
        return share.content ? { ...share, content: Buffer.from(share.content) } : share;
    }

    listPhotos() {
        return this.page.evaluate(() => window.simulator.device.photos.listPhotos());
    }

    async resize(width, height = this.page.viewportSize().height) {
        await this.page.setViewportSize({ width, height });
    }

    async slowCpu(rate) {
        await this.#devToolsSession.send("Emulation.setCPUThrottlingRate", { rate });
    }

    async assertAccessible() {
        assert.deepEqual(await findAccessibilityViolations(this.page), []);
        const unwrappedText = await findUnwrappedText(this.page);
        assert.deepEqual(
            unwrappedText,
            [],
            `Strings outside <Text>: ${JSON.stringify(unwrappedText)}`,
        );
    }

    /** Writes `name`.png to SCREENSHOT_DIR, if that variable is set. */
    async saveScreenshot(name) {
        const outputDirectory = process.env.SCREENSHOT_DIR;
        if (outputDirectory) {
            await this.page.screenshot({
                path: path.join(outputDirectory, `${name}.png`),
                animations: "disabled",
            });
        }
    }

    assertNoErrors() {
        assert.ok(this.errors.length === 0, `The app reported errors:\n${this.errors.join("\n")}`);
    }

    async close() {
        await this.page.context().close();
        this.assertNoErrors();
    }
}
