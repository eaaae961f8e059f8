import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { summarizeDays } from "../../../rules/attendanceTotals.js";
import { getFieldErrors } from "../../../rules/fields.js";
import {
    createCorrectionFormSchema,
    createCorrectionTarget,
    parseTypedTime,
} from "../../../src/Screens/attendance/correctionForm.js";
import { mergeDays } from "../../../src/Screens/attendance/localDays.js";

const USER = { id: "7b1d3c1e-52f0-4a55-9a0e-0d6f3f1c2a10", name: "Rahim" };
const DATE = "2027-04-02";
const toTimestamp = time => `${DATE}T${time}:00.000+06:00`;

test("totals count auto-closed and open days apart from the hours", () => {
    const totals = summarizeDays([
        { status: "closed", minutesWorked: 480, visitCount: 3, corrections: [] },
        { status: "closed", minutesWorked: 30, visitCount: 0, corrections: [{}] },
        { status: "autoClosed", minutesWorked: null, visitCount: 2 },
        { status: "open", minutesWorked: null },
    ]);
    assert.deepEqual(totals, {
        dayCount: 4,
        closedDayCount: 2,
        openDayCount: 1,
        autoClosedDayCount: 1,
        correctedDayCount: 1,
        minutesWorked: 510,
        visitCount: 5,
    });
});

describe("merging the phone's days into the server's", () => {
    const checkIn = { id: "day", date: DATE, checkInAt: toTimestamp("09:00"), checkOutAt: null };
    const serverDay = { ...checkIn, status: "open", effectiveCheckInAt: checkIn.checkInAt };
    const queuedCheckOut = {
        type: "attendance",
        id: "day",
        state: "queued",
        photos: [],
        body: { ...checkIn, checkOutAt: toTimestamp("18:00") },
    };
    const mergeTwoDaysLater = (days, records) =>
        mergeDays(days, { records, user: USER, now: new Date("2027-04-04T12:00Z") }, () => true);

    test("a photo uploaded after the server's copy was fetched is not pending", () => {
        const staleDay = {
            ...serverDay,
            checkInPhotoKey: "key",
            checkInPhotoUploaded: false,
            flags: ["photosPending"],
        };
        const record = { ...queuedCheckOut, photos: [{ key: "key", state: "uploaded" }] };
        assert.deepEqual(mergeTwoDaysLater([staleDay], [record])[0].flags, []);
    });

    test("an unsent check-out closes the day, which is listed once", () => {
        const days = mergeTwoDaysLater([serverDay], [queuedCheckOut]);
        assert.deepEqual(
            days.map(day => [day.status, day.minutesWorked, day.uploadState]),
            [["closed", 540, "queued"]],
        );
    });

    test("a correction wins over an unsent check-out", () => {
        const correctedDay = { ...serverDay, effectiveCheckOutAt: toTimestamp("17:00") };
        assert.equal(mergeTwoDaysLater([correctedDay], [queuedCheckOut])[0].minutesWorked, 480);
    });

    test("a stored open day reads as auto-closed after its date", () => {
        assert.equal(mergeTwoDaysLater([serverDay], [])[0].status, "autoClosed");
    });
});

describe("the correction form", () => {
    const latestDay = { date: "2027-04-01", effectiveCheckInAt: "2027-04-01T09:00:00.000+05:45" };
    const target = createCorrectionTarget({ userId: USER.id, date: DATE, latestDay });
    const parseValues = values =>
        createCorrectionFormSchema(target, USER.id).safeParse({
            checkInAt: "9",
            checkOutAt: "",
            reason: "Phone lost",
            ...values,
        });

    for (const [text, expectedTime] of Object.entries({
        9: "09:00",
        130: "01:30",
        1730: "17:30",
        9.05: "09:05",
        "১৭৩০": "17:30",
        2400: null,
        "9:5": null,
        975: null,
    })) {
        test(`reads "${text}" as ${expectedTime}`, () => {
            assert.equal(parseTypedTime(text), expectedTime);
        });
    }

    test("a missing day takes the offset of the person's previous day", () => {
        assert.equal(parseValues({}).data.checkInAt, "2027-04-02T09:00:00.000+05:45");
    });

    for (const [description, values, expectedField] of [
        ["a blank reason", { reason: " " }, "reason"],
        ["an end before the start", { checkOutAt: "530" }, "checkOutAt"],
        ["text that is not a time", { checkInAt: "late" }, "checkInAt"],
    ]) {
        test(`refuses ${description} at its field`, () => {
            assert.deepEqual(Object.keys(getFieldErrors(parseValues(values).error)), [
                expectedField,
            ]);
        });
    }
});
