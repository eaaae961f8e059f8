import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone, startScreenServer } from "../support/browser.js";

// Other screen tests depend on these, and would pass without meaning if one stopped working.

const canReachServer = phone =>
    phone.page.evaluate(
        url =>
            fetch(url).then(
                () => true,
                () => false,
            ),
        `${phone.server.url}/health`,
    );

test("airplane mode fails requests, across a relaunch, until it is turned off", async t => {
    const phone = await openPhone(t, { server: await startScreenServer(t) });

    await phone.setAirplaneMode(true);
    await phone.relaunch();
    assert.equal(await canReachServer(phone), false);

    await phone.setAirplaneMode(false);
    assert.equal(await canReachServer(phone), true);
});

test("fontScale enlarges text", async t => {
    const phone = await openPhone(t, { server: await startScreenServer(t) });
    const measureFontSize = () =>
        phone
            .getByText("Password")
            .evaluate(element => parseFloat(getComputedStyle(element).fontSize));
    const normalFontSize = await measureFontSize();

    await phone.changeSettings({ fontScale: 1.5 });
    await phone.relaunch();

    assert.equal(await measureFontSize(), normalFontSize * 1.5);
});
