import assert from "node:assert/strict";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import iconv from "iconv-lite";
import { ZipFile } from "yazl";
import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_UNPACKED_BYTES } from "../../../rules/limits.js";
import { readImportFile } from "../../../server/imports/readImportFile.js";
import { assertContains } from "../../support/assertContains.js";
import { createImportFixture } from "../../support/importFixture.js";
import { createWorkbook } from "../../support/spreadsheets.js";

const CLEAN_CSV = "code,name,lat,lng\n007,Café Œuf,23.5125,-90.25\n";
const EXPECTED_OUTLET = { code: "007", name: "Café Œuf", lat: 23.5125, lng: -90.25 };
const HEADER = ["Code", "Name", "Lat", "Lng"];

const EQUIVALENT_FILES = {
    "a clean file": [CLEAN_CSV],
    "a byte-order mark and CRLF": [`\ufeff${CLEAN_CSV.replaceAll("\n", "\r\n")}`],
    "tabs and CR line ends": [CLEAN_CSV.replaceAll(",", "\t").replaceAll("\n", "\r")],
    "semicolons and decimal commas": ["Code;Name;Lat;Lng\n007;Café Œuf;23,5125;-90,25"],
    "a sep= line": [`sep=|\n${CLEAN_CSV.replaceAll(",", "|")}`],
    "a title and empty rows": [`Outlets\nNorth; March\n\n,,,\n${CLEAN_CSV},,,\n`],
    "padded headers and an unknown column": [
        " OUTLET CODE ,Colour,Shop Name:,Latitude,Long.\n007,red, Café Œuf ,23.5125,-90.25",
    ],
    "degrees, minutes and seconds in one cell": [
        'Code,Name,GPS\n007,Café Œuf,"23°30\'45""N, 90°15\'00""W"',
    ],
    "Windows-1252, named": [iconv.encode(CLEAN_CSV, "windows-1252"), { encoding: "windows-1252" }],
    "UTF-16, named": [iconv.encode(CLEAN_CSV, "utf-16"), { encoding: "utf-16" }],
    "headers chosen by the user": [
        CLEAN_CSV.replace("code,name", "Nr,Laden"),
        { columns: { code: "Nr", name: "Laden" } },
    ],
    "a workbook with formatted numbers": [
        createWorkbook({
            List: [
                HEADER,
                [{ t: "n", v: 7, z: "000" }, "Café Œuf", { t: "n", v: 23.5125, z: "0.0" }, -90.25],
            ],
        }),
    ],
    "a workbook with a cover sheet": [
        createWorkbook({
            Notes: [["Read me"]],
            List: [HEADER, ["007", "Café Œuf", 23.5125, -90.25]],
        }),
    ],
};

for (const [description, [content, options]] of Object.entries(EQUIVALENT_FILES)) {
    test(`reads ${description}`, async () => {
        const { importFile, listItems } = createImportFixture();
        await importFile(content, options);
        assertContains(listItems(), [EXPECTED_OUTLET]);
    });
}

const REFUSED_FILES = {
    "text that is not UTF-8": ["encoding", iconv.encode(CLEAN_CSV, "windows-1252")],
    "a file without a name column": ["columns", "Nr,Laden\n1,Kiosk"],
    "two columns with one header": ["columns", "Name,Name\nKiosk,Ana"],
    "a chosen column that is absent": ["columns", CLEAN_CSV, { columns: { address: "Street" } }],
    "a header without rows": ["empty", "Code,Name\n"],
    "an empty file": ["empty", ""],
    "a PDF": ["format", "%PDF-1.7"],
    "an unclosed quotation mark": ["format", 'Name\n"Kiosk\nStall'],
    "a stray quote that spans rows": [
        "format",
        'Name,Address\n"Kiosk,a\nStall,"1, Main St"\nCart,b',
    ],
    "a UTF-8 file under another encoding": [
        "encoding",
        `\ufeff${CLEAN_CSV}`,
        { encoding: "windows-1252" },
    ],
    "a truncated workbook": ["format", createWorkbook({ List: [HEADER] }).subarray(0, 500)],
    "too many rows": ["limit", `Name\n${"a\n".repeat(MAX_IMPORT_ROW_COUNT + 1)}`],
};

for (const [description, [code, content, options]] of Object.entries(REFUSED_FILES)) {
    test(`refuses ${description} with code ${code}`, () =>
        assert.rejects(createImportFixture().importFile(content, options), { code }));
}

test("refuses a workbook that unpacks beyond the limit", async () => {
    const archive = new ZipFile();
    archive.addBuffer(Buffer.alloc(MAX_IMPORT_UNPACKED_BYTES + 1), "xl/sharedStrings.xml", {
        compressionLevel: 1,
    });
    archive.end();
    await assert.rejects(createImportFixture().importFile(await buffer(archive.outputStream)), {
        code: "limit",
    });
});

test("names the sheets that it does not read", async () => {
    const workbook = createWorkbook({ North: [["Name"], ["Kiosk"]], South: [["Name"], ["Stall"]] });
    const { layout } = await readImportFile(workbook, { kind: "outlets", columns: {} });
    assert.deepEqual(layout.ignoredSheetNames, ["South"]);
});
