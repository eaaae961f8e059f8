import assert from "node:assert/strict";
import { test } from "node:test";
import { parseWeekdays } from "../../../server/imports/parseCells.js";
import { assertContains } from "../../support/assertContains.js";
import { createImportFixture } from "../../support/importFixture.js";

const HEADER = "Code,Name,Phone,Lat,Lng,Rep,Visit days,Distributor";
const PROBLEM_ROWS = {
    "B,,,,,,,Unused": /Name is empty/,
    "a,Stall,,,,,,Unused": /already in row 3/,
    "7.79E+12,Stall": /lost digits/,
    "B,Stall,2.547E+11": /lost digits/,
    "B,#BEZUG!": /spreadsheet error/,
    "B,#N/A": /spreadsheet error/,
    "B,Stall,,91,10": /outside -90 to 90/,
    "B,Stall,,23.5,(1.5)": /not a coordinate/,
    ",Total": /looks like a total/,
    "B,Stall,,23.5,": /both latitude and longitude/,
    "B,Stall,,,,nobody@example.com": /Nobody in your team/,
    "B,Stall,,,,,1": /not a weekday/,
    "B,Stall,,,,,,North,Traders": /more cells than the header/,
    [`B,${"x".repeat(201)}`]: /at most 200/,
    [HEADER]: /repeats the header/,
};

for (const [line, expectedMessage] of Object.entries(PROBLEM_ROWS)) {
    test(`skips only the row "${line.slice(0, 30)}" and names its cause`, async () => {
        const summary = await createImportFixture().importFile(`${HEADER}\n\nA,Kiosk\n${line}`);
        assertContains(summary, { created: 1, problems: [{ row: 4 }], createdDistributors: [] });
        assert.match(summary.problems[0].message, expectedMessage);
    });
}

/** Imports each of `files` in turn; returns the last summary and the stored outlets. */
const importOutletFiles = async (...files) => {
    const { importFile, listItems } = createImportFixture();
    let summary;
    for (const file of files) {
        summary = await importFile(file);
    }
    return { summary, outlets: listItems() };
};

test("importing a file again changes nothing", async () => {
    const file =
        "Code,Name,Address,Distributor\nA,Kiosk,1 Road,North\n,Stall,2 Road,north\n,Stall,3 Road,";
    const { summary } = await importOutletFiles(file, file);
    assertContains(summary, {
        created: 0,
        updated: 0,
        unchanged: 3,
        problems: [],
        createdDistributors: [],
    });
});

test("a column that the file lacks keeps its stored value", async () => {
    const { outlets } = await importOutletFiles(
        "Code,Name,Phone,Lat,Lng,Days\nA,Kiosk,0712,1,2,Mon",
        "Code,Name\nA,Renamed",
    );
    assertContains(outlets, [
        { name: "Renamed", ownerPhone: "0712", lat: 1, lng: 2, visitWeekdays: [1] },
    ]);
});

test("an empty cell that clears a value is reported", async () => {
    const { summary } = await importOutletFiles(
        "Code,Name,Phone\nA,Kiosk,0712",
        "Code,Name,Phone\nA,Kiosk,",
    );
    assertContains(summary, {
        cleared: 1,
        updatedRows: [{ row: 2, clearedFields: ["ownerPhone"] }],
    });
});

test("adding codes to outlets that had none creates no duplicates", async () => {
    const { outlets } = await importOutletFiles(
        "Name,Address\nKiosk,1 Road",
        "Code,Name,Address\nA,Kiosk,1 Road",
    );
    assertContains(outlets, [{ code: "A" }]);
});

test("an empty code cell keeps the stored code", async () => {
    const { outlets } = await importOutletFiles("Code,Name\nA,Kiosk", "Code,Name\n,Kiosk");
    assertContains(outlets, [{ code: "A" }]);
});

test("a row without a code that matches two outlets is skipped", async () => {
    const { summary } = await importOutletFiles(
        "Code,Name\nA,Kiosk\nB,Kiosk",
        "Name,Phone\nKiosk,0712",
    );
    assertContains(summary, { created: 0, updated: 0, problems: [{ row: 2 }] });
});

test("a repeated row without a code creates one outlet", async () => {
    const { summary } = await importOutletFiles("Name,Address\nKiosk,1 Road\nKIOSK,1 road");
    assertContains(summary, { created: 1, problems: [{ row: 3 }] });
});

test("names that differ only by an accent are different outlets", async () => {
    const { outlets } = await importOutletFiles("Name\nHòa", "Name\nHoa");
    assert.equal(outlets.length, 2);
});

test("a row without a code does not duplicate a later row that has one", async () => {
    const { outlets } = await importOutletFiles("Code,Name\n,Kiosk\nA,Kiosk");
    assertContains(outlets, [{ code: "A" }]);
});

test("a row without a code does not match an outlet that another row renames", async () => {
    const { summary } = await importOutletFiles("Code,Name\nA,Kiosk", "Code,Name\nA,Stall\n,Kiosk");
    assertContains(summary, { created: 1, updated: 1, problems: [] });
});

test("a distributor list completes the distributor that an outlet row created", async () => {
    const { importFile, listItems } = createImportFixture();
    await importFile("Name,Distributor\nKiosk,North Traders");
    await importFile("Code,Name\nD1,North Traders", { kind: "distributors" });
    assertContains(listItems("distributors"), [{ code: "D1", id: listItems()[0].distributorId }]);
});

test("products are ours unless the cell says no", async () => {
    const { importFile, listItems } = createImportFixture();
    await importFile("SKU,Name,Ours\n1,A,Y\n2,B,\n3,C,FALSE\n4,D,maybe", { kind: "products" });
    assert.deepEqual(
        listItems("products").map(product => product.ours),
        [true, true, false],
    );
});

const WEEKDAY_CASES = {
    "Mon, Thurs.": [1, 4],
    "tuesday and FRIDAY": [2, 5],
    "Sat - Mon": [6, 7, 1],
    "Mon-Wed-Fri": [1, 3, 5],
    Daily: [1, 2, 3, 4, 5, 6, 7],
};

for (const [text, expected] of Object.entries(WEEKDAY_CASES)) {
    test(`reads the visit days "${text}"`, () => assert.deepEqual(parseWeekdays(text), expected));
}
