import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { FIX_TIMEOUT_MS } from "../../rules/limits.js";
import { fillShelf, startAudit } from "../support/auditWizard.js";
import { TEST_DATE, TEST_POSITION } from "../support/browser.js";
import { createRepScenario } from "../support/repScenario.js";
import { startDay, takePhoto } from "../support/workingDay.js";

const COORDINATES = "23.78000, 90.41000";

const tapTwice = (phone, buttonName) =>
    phone.page.getByRole("button", { name: buttonName, disabled: false }).evaluate(button => {
        button.click();
        button.click();
    });

test("acceptance 2: Start Day opens a day with its time and coordinates", async t => {
    const { openRepPhone, waitForItem } = await createRepScenario(t);
    const phone = await openRepPhone({ accuracy: 20 });
    await phone.tap("Start Day");
    await takePhoto(phone, "Add check-in photo");
    await phone.waitForText("Accurate to 20 m");
    await phone.assertAccessible();
    await phone.tap("Submit check-in");

    const day = await waitForItem("/attendance", item => item.checkInPhotoUploaded);
    assert.equal(day.status, "open");
    assert.deepEqual({ lat: day.checkInLat, lng: day.checkInLng }, TEST_POSITION);
    await phone.getByRole("button", "End Day").waitFor();
    await phone.waitForText(day.checkInAt.slice(11, 16));
    await phone.waitForText(COORDINATES);
});

test("acceptance 3: a denied camera is explained and creates no record", async t => {
    const { openRepPhone, listItems } = await createRepScenario(t);
    const phone = await openRepPhone({ hasCameraPermission: false });
    await phone.tap("Start Day");
    await phone.waitForText("Camera access is off");
    await phone.tap("Open Settings");

    assert.deepEqual(await phone.getOpenedUrls(), ["app-settings:"]);
    assert.ok(await phone.getByRole("button", "Submit check-in").isDisabled());
    assert.deepEqual(await listItems("/attendance"), []);
});

test("location allowed in Settings is used on return to the app", async t => {
    const { openRepPhone } = await createRepScenario(t);
    const phone = await openRepPhone({ hasLocationPermission: false });
    await phone.tap("Start Day");
    await phone.waitForText("Location access is off");
    await phone.tap("Open Settings");
    await phone.changeSettings({ hasLocationPermission: true });
    await phone.bringToForeground();

    await phone.waitForText(COORDINATES);
});

test("double taps on Start Day and End Day store one capture each", async t => {
    const { openRepPhone, waitForItem, supervisor } = await createRepScenario(t);
    const phone = await openRepPhone();
    await tapTwice(phone, "Start Day");
    await takePhoto(phone, "Add check-in photo");
    await tapTwice(phone, "Submit check-in");
    await tapTwice(phone, "End Day");
    await takePhoto(phone, "Add check-out photo");
    await tapTwice(phone, "Submit check-out");
    await phone.waitForText("Everything is sent");

    const { id } = await waitForItem("/attendance");
    const { body: day } = await supervisor.get(`/attendance/${id}`);
    assert.equal(day.status, "closed");
    assert.deepEqual(day.conflicts, []);
});

test("a damaged photo is not kept and asks for a retake", async t => {
    const { openRepPhone } = await createRepScenario(t);
    const phone = await openRepPhone({ isPhotoDamaged: true });
    await phone.tap("Start Day");
    await phone.tap("Add check-in photo");
    await phone.tap("Take photo");
    await phone.waitForText(/came out damaged/);
    await phone.assertAccessible();
    await phone.changeSettings({ isPhotoDamaged: false });
    await phone.tap("Take photo");
    await phone.tap("Use photo");

    assert.equal((await phone.listPhotos()).length, 1);
});

test("a wrong clock is reported, and the day is kept and flagged", async t => {
    const { openRepPhone, waitForItem } = await createRepScenario(t);
    const phone = await openRepPhone({ now: `${TEST_DATE}T06:00:00+06:00` });
    await phone.waitForText("This phone's clock is wrong");
    await startDay(phone);

    assert.ok((await waitForItem("/attendance")).flags.includes("clockSkew"));
});

test("a day left open past midnight closes, and a new one starts", async t => {
    const nextMorning = "2027-04-15T08:00:00+06:00";
    const { server, openRepPhone, waitForItem } = await createRepScenario(t, { hasOpenDay: true });
    const phone = await openRepPhone();
    await phone.waitForText("Day open");
    server.clock.setNow(nextMorning);
    await phone.setClock(nextMorning);
    await startDay(phone);

    const today = await waitForItem("/attendance", day => day.date === "2027-04-15");
    const yesterday = await waitForItem("/attendance", day => day.date === TEST_DATE);
    assert.equal(today.status, "open");
    assert.equal(yesterday.status, "autoClosed");
    assert.equal(yesterday.minutesWorked, null);
});

test("a 900 m position times out with a reason and a retry", async t => {
    const { openRepPhone } = await createRepScenario(t);
    const phone = await openRepPhone({ accuracy: 900, fakeTimers: true });
    await phone.tap("Start Day");
    await phone.waitForText(/Accurate to 900 m so far/);
    await phone.advanceTimers(FIX_TIMEOUT_MS);
    await phone.waitForText("The GPS signal is too weak");
    await phone.changeSettings({ accuracy: 20 });
    await phone.tap("Try again");

    await phone.waitForText(COORDINATES);
});

test("a check-in that cannot be stored keeps its photo for another try", async t => {
    const { openRepPhone, waitForItem } = await createRepScenario(t);
    const phone = await openRepPhone();
    await phone.tap("Start Day");
    await takePhoto(phone, "Add check-in photo");
    await phone.changeSettings({ isStorageFull: true });
    await phone.tap("Submit check-in");
    await phone.waitForText(/could not be saved on the phone/);
    await phone.changeSettings({ isStorageFull: false });
    await phone.tap("Submit check-in");

    await waitForItem("/attendance", day => day.checkInPhotoUploaded);
});

test("End Day says that it is final and names unfinished drafts", async t => {
    const { openRepPhone } = await createRepScenario(t, { hasOpenDay: true });
    const phone = await openRepPhone();
    await phone.waitForText("Day open");
    await startAudit(phone, "Corner Store");
    await fillShelf(phone);
    await phone.tap("Save Draft");
    await phone.getByRole("button", "Resume Draft").waitFor();
    await phone.relaunch();
    await phone.tap("End Day");

    await phone.waitForText("End Day is final");
    await phone.waitForText("1 unfinished audit");
    await phone.getByRole("button", /^Corner Store/).waitFor();
});

test("End Day without signal shows what is still to send", async t => {
    const { openRepPhone } = await createRepScenario(t, { hasOpenDay: true });
    const phone = await openRepPhone();
    await phone.tap("End Day");
    await phone.setAirplaneMode(true);
    await takePhoto(phone, "Add check-out photo");
    await phone.tap("Submit check-out");

    await phone.waitForText(/^1 record waiting/);
    await phone.assertAccessible();
});

test("the Dashboard shows the corrected times of the day", async t => {
    const { openRepPhone, supervisor, rep } = await createRepScenario(t, { hasOpenDay: true });
    await supervisor.post("/attendance/corrections", {
        id: randomUUID(),
        userId: rep.user.id,
        date: TEST_DATE,
        checkInAt: `${TEST_DATE}T07:35:00.000+06:00`,
        reason: "Started at the depot",
    });

    const phone = await openRepPhone();

    await phone.waitForText("07:35");
    await phone.waitForText("Corrected");
    await phone.assertAccessible();
    await phone.saveScreenshot("dashboard-corrected");
});
