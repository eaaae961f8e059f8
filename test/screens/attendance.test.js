import assert from "node:assert/strict";
import { test } from "node:test";
import { startEstablishedTeam } from "../support/establishedTeam.js";
import { openPhone } from "../support/browser.js";
import { chooseOption, openMenuItem } from "../support/navigation.js";
import { uploadDay } from "../support/routeDay.js";
import { startDay } from "../support/workingDay.js";

const DAY_ROW_PATTERN = /^\w{3} \d+ (Mar|Apr)/;

const uploadClosedDay = (rep, date, startTime, endTime) =>
    uploadDay(rep, {
        checkInAt: `${date}T${startTime}:00.000+06:00`,
        checkOutAt: `${date}T${endTime}:00.000+06:00`,
    });

const openHistory = async (t, options) => {
    const phone = await openPhone(t, options);
    await openMenuItem(phone, "Attendance History");
    return phone;
};

const listRowTitles = async phone =>
    (await phone.getByRole("button", DAY_ROW_PATTERN).allInnerTexts()).map(
        text => text.split("\n")[0],
    );

test("acceptance 10: filtering to April shows only April days, with times and thumbnails", async t => {
    const { server, rep } = await startEstablishedTeam(t);
    await uploadClosedDay(rep, "2027-03-31", "08:00", "16:00");
    await uploadClosedDay(rep, "2027-04-01", "09:00", "17:30");
    await uploadDay(rep, { date: "2027-04-02" });
    const phone = await openHistory(t, { server, account: rep });
    await chooseOption(phone, "Month", "March");
    await phone.waitForText("08:00 – 16:00");

    await chooseOption(phone, "Month", "April");

    await phone.waitForText("09:00 – 17:30");
    assert.deepEqual(await listRowTitles(phone), ["Fri 2 Apr", "Thu 1 Apr"]);
    await phone
        .getByRole("button", /^Thu 1 Apr/)
        .locator("img")
        .nth(1)
        .waitFor({ state: "attached" });
    await phone.waitForText("1 auto-closed day not counted");
    await phone.assertAccessible();
    await phone.saveScreenshot("attendance-history");
});

test("a check-in at 00:30 on 1 April at +06:00 reads the same from UTC-8", async t => {
    const { server, supervisor, rep } = await startEstablishedTeam(t);
    await uploadClosedDay(rep, "2027-04-01", "00:30", "08:30");

    const phone = await openHistory(t, { server, account: supervisor, timeZone: "Etc/GMT+8" });

    await phone.waitForText("00:30 – 08:30");
    assert.deepEqual(await listRowTitles(phone), ["Thu 1 Apr"]);
    await chooseOption(phone, "Month", "March");
    await phone.waitForText("No days in March 2027");
});

test("a day that has not been sent is listed and opens offline", async t => {
    const { server, rep } = await startEstablishedTeam(t);
    const phone = await openPhone(t, { server, account: rep });
    await phone.setAirplaneMode(true);
    await startDay(phone);

    await openMenuItem(phone, "Attendance History");
    await phone.waitForText("Queued");
    await phone.saveScreenshot("attendance-history-offline");
    await phone.tap(/^Wed 14 Apr/);

    await phone.waitForText("23.78000, 90.41000");
    await phone.waitForText("Dhaka");
    await phone.saveScreenshot("attendance-day-offline");
});

test("a supervisor in another time zone ends an auto-closed day on the rep's clock", async t => {
    const { server, supervisor, rep } = await startEstablishedTeam(t);
    const day = await uploadDay(rep, { date: "2027-04-02" });
    const phone = await openHistory(t, { server, account: supervisor, timeZone: "Etc/GMT+8" });
    await phone.tap(/^Fri 2 Apr/);
    await phone.tap("Add the end time");

    await phone.fillField("End time", "1730");
    await phone.fillField("Reason", "Battery died");
    await phone.assertAccessible();
    await phone.saveScreenshot("attendance-correction");
    await phone.tap("Save");

    await phone.waitForText("End set to 17:30 (none from the phone)");
    await phone.saveScreenshot("attendance-day-corrected");
    await phone.tap("Back");
    await phone.waitForText("Corrected by Sara Supervisor: Battery died");
    await phone.waitForText("8 h 30 min");
    await phone.saveScreenshot("attendance-history-team");
    const { body } = await rep.get(`/attendance/${day.id}`);
    assert.equal(body.effectiveCheckOutAt, "2027-04-02T17:30:00.000+06:00");
});

test("a missing day is added once, although the first reply is lost", async t => {
    const { server, supervisor, rep } = await startEstablishedTeam(t);
    const phone = await openHistory(t, { server, account: supervisor, width: 320 });
    await phone.tap("Add a missing day");
    await chooseOption(phone, "Person", /^Rafi Rep/);
    await phone.tap(/^Date: /);
    await phone.pickDate("2027-04-06");
    await phone.fillField("Start time", "8");
    await phone.fillField("End time", "16.15");
    await phone.fillField("Reason", "Phone was in repair");
    const removeFault = server.addFault({
        type: "dropResponse",
        path: "/attendance/corrections",
        method: "POST",
    });
    await phone.tap("Save");
    await phone.getByRole("alert").first().waitFor();
    await phone.saveScreenshot("attendance-missing-day");
    removeFault();

    await phone.tap("Save");

    await phone.waitForText("08:00 – 16:15");
    const { body } = await rep.get("/attendance");
    assert.equal(body.items[0].corrections.length, 1);
});
