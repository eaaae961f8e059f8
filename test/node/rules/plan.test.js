import assert from "node:assert/strict";
import { test } from "node:test";
import { selectPlannedOutlets } from "../../../rules/plan.js";

const WEDNESDAY = "2027-04-14";
const OUTLETS = [
    { id: "wednesday", visitWeekdays: [1, 3] },
    { id: "sunday", visitWeekdays: [7] },
    { id: "unscheduled", visitWeekdays: [] },
];

const getPlannedIds = ({
    outlets = OUTLETS,
    followUps = [],
    date = WEDNESDAY,
    visitedOutletIds = new Set(),
} = {}) =>
    selectPlannedOutlets({ outlets, followUps, date, visitedOutletIds }).map(outlet => outlet.id);

test("the plan holds the outlets scheduled on the weekday", () => {
    assert.deepEqual(getPlannedIds(), ["wednesday"]);
});

test("Sunday is weekday 7", () => {
    assert.deepEqual(getPlannedIds({ date: "2027-04-18" }), ["sunday"]);
});

test("a rep with a schedule has an empty plan on other weekdays", () => {
    assert.deepEqual(getPlannedIds({ date: "2027-04-15" }), []);
});

test("a rep without a schedule has all assigned outlets in the plan", () => {
    assert.deepEqual(getPlannedIds({ outlets: OUTLETS.slice(2) }), ["unscheduled"]);
});

test("due and overdue follow-ups add their outlets", () => {
    const followUps = [
        { outletId: "sunday", dueDate: WEDNESDAY },
        { outletId: "unscheduled", dueDate: "2027-04-01" },
    ];
    assert.deepEqual(getPlannedIds({ followUps }), ["wednesday", "sunday", "unscheduled"]);
});

test("future and completed follow-ups add nothing", () => {
    const followUps = [
        { outletId: "sunday", dueDate: "2027-04-15" },
        { outletId: "unscheduled", dueDate: WEDNESDAY, done: true },
    ];
    assert.deepEqual(getPlannedIds({ followUps }), ["wednesday"]);
});

test("a follow-up completed today keeps its outlet only when that was visited", () => {
    const followUps = ["sunday", "unscheduled"].map(outletId => ({
        outletId,
        dueDate: WEDNESDAY,
        done: true,
        doneDate: WEDNESDAY,
    }));
    assert.deepEqual(getPlannedIds({ followUps, visitedOutletIds: new Set(["sunday"]) }), [
        "wednesday",
        "sunday",
    ]);
});
