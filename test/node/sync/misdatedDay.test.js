import assert from "node:assert/strict";
import { test } from "node:test";
import {
    captureAudit,
    captureCheckIn,
    captureCheckOut,
    getPhoneDayId,
} from "../../support/headlessCaptures.js";
import { launchHeadlessPhone, startSignedInPhone } from "../../support/headlessFixture.js";

const createAprilTime = (dayOfMonth, hour) => new Date(2027, 3, dayOfMonth, hour);

/** On 14 April, the rep works from 09:00 to 17:00 offline with the phone's date set to the 15th. */
const startMisdatedDay = async t => {
    const fixture = await startSignedInPhone(t);
    const { phone } = fixture;
    await phone.setOnline(false);
    phone.hardware.nowMs = createAprilTime(15, 9).getTime();
    await captureCheckIn(phone);
    phone.hardware.nowMs = createAprilTime(15, 17).getTime();
    await captureCheckOut(phone);
    return fixture;
};

/** Works from 08:00 to 18:00 on 15 April, and resolves with the server's day. */
const workRealDay = async ({ phone, outlet, readServer, setClocks }) => {
    setClocks(createAprilTime(15, 8));
    await phone.relaunch();
    await captureCheckIn(phone);
    await captureAudit(phone, outlet);
    await phone.waitUntilIdle();
    setClocks(createAprilTime(15, 18));
    await captureCheckOut(phone);
    await phone.setOnline(true);
    return readServer(`/attendance/${getPhoneDayId(phone)}`);
};

const uploadAt = ({ phone, setClocks }, time) => {
    setClocks(time);
    return phone.setOnline(true);
};

for (const [name, uploadTime] of [
    ["the evening before", createAprilTime(14, 18)],
    ["that morning", createAprilTime(15, 7)],
]) {
    test(`the real day replaces a misdated day that was uploaded ${name}`, async t => {
        const fixture = await startMisdatedDay(t);
        await uploadAt(fixture, uploadTime);

        const day = await workRealDay(fixture);

        assert.deepEqual([day.minutesWorked, day.visitCount], [600, 1]);
    });
}

test("the real day can be worked offline after a misdated day", async t => {
    const fixture = await startMisdatedDay(t);
    await uploadAt(fixture, createAprilTime(14, 18));
    await fixture.phone.setOnline(false);

    assert.equal((await workRealDay(fixture)).minutesWorked, 600);
});

test("replaced captures are kept as conflicts and flag the day", async t => {
    const fixture = await startMisdatedDay(t);
    await uploadAt(fixture, createAprilTime(14, 18));

    const day = await workRealDay(fixture);

    assert.deepEqual(
        day.conflicts.map(capture => capture.type),
        ["checkIn", "checkOut"],
    );
    assert.deepEqual(day.flags, ["clockSkew", "misdatedCheckIn"]);
});

test("queued photos of a misdated day upload after the real check-in", async t => {
    const fixture = await startMisdatedDay(t);
    const { server, phone, readServer, setClocks } = fixture;
    server.addFault({ type: "fail", path: "/media", count: 2 });
    await uploadAt(fixture, createAprilTime(14, 18));
    setClocks(createAprilTime(15, 8));

    await captureCheckIn(phone);
    await phone.refreshAll();

    const { flags } = await readServer(`/attendance/${getPhoneDayId(phone)}`);
    assert.equal(flags.includes("photosPending"), false);
});

test("a phone with a misdated day can end the real day that a second phone started", async t => {
    const fixture = await startMisdatedDay(t);
    const { server, rep, phone, readServer, setClocks } = fixture;
    await uploadAt(fixture, createAprilTime(15, 7));
    const secondPhone = await launchHeadlessPhone(server, rep);
    await captureCheckIn(secondPhone);
    await secondPhone.waitUntilIdle();
    setClocks(createAprilTime(15, 18));
    await phone.refreshAll();

    await captureCheckOut(phone);
    await phone.waitUntilIdle();

    assert.equal((await readServer("/attendance")).items[0].minutesWorked, 660);
});

test("a phone whose clock is still a day ahead can finish its day online", async t => {
    const { phone, outlet, readServer } = await startSignedInPhone(t);
    phone.hardware.nowMs = createAprilTime(15, 9).getTime();
    await captureCheckIn(phone);
    await phone.waitUntilIdle();

    await captureAudit(phone, outlet);
    phone.hardware.nowMs = createAprilTime(15, 17).getTime();
    await captureCheckOut(phone);
    await phone.waitUntilIdle();

    assert.equal((await readServer("/attendance")).items[0].minutesWorked, 480);
});
