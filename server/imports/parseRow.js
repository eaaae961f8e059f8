import { IMPORT_KINDS } from "../../rules/imports.js";
import { MAX_TEXT_LENGTH } from "../../rules/limits.js";
import { RowProblem } from "./importErrors.js";
import { parseOurs, parsePosition, parseWeekdays } from "./parseCells.js";

const DIGIT_FIELDS = ["code", "sku", "ownerPhone", "phone", "distributor"];
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
// Error values are translated: #REF! is #BEZUG! in German, and #N/A is #NV.
const FORMULA_ERROR_PATTERN = /^(#[¡¿]?[\p{Lu}/0]+[!?]|#N\/?[ADV]|#Н\/Д|##+|Err:\d{3})$/u;

const assertCellIntact = (field, text, label) => {
    if (text.length > MAX_TEXT_LENGTH) {
        throw new RowProblem(`${label} is too long.`);
    }
    if (FORMULA_ERROR_PATTERN.test(text)) {
        throw new RowProblem(`${label} holds the spreadsheet error ${text}.`);
    }
    if (SCIENTIFIC_NOTATION_PATTERN.test(text) && DIGIT_FIELDS.includes(field)) {
        throw new RowProblem(
            `${label} ${text} has lost digits in the spreadsheet. Format the column as text and type it again.`,
        );
    }
};

const assertRowAligned = (row, header) => {
    const headerCells = header.row.cells;
    if (header.table.delimiter && row.cells.slice(headerCells.length).some(Boolean)) {
        throw new RowProblem(
            `This row has more cells than the header. Put quotes around text that contains "${header.table.delimiter}".`,
        );
    }
    if (
        Object.values(header.indexByField).every(index => row.cells[index] === headerCells[index])
    ) {
        throw new RowProblem("This row repeats the header.");
    }
};

/** Returns the values of the fields that the file has, or throws a RowProblem. */
export const parseRow = (row, header, kind) => {
    assertRowAligned(row, header);
    const values = {};
    for (const field in header.indexByField) {
        const index = header.indexByField[field];
        // A coordinate displayed with two decimals is up to 500 m from the stored one.
        const exactNumber = field === "lat" || field === "lng" ? row.numbers?.[index] : undefined;
        values[field] = String(exactNumber ?? row.cells[index] ?? "");
        assertCellIntact(field, values[field], IMPORT_KINDS[kind].fields[field].label);
    }
    if (/^(grand |sub)?total:?$/i.test(values.name) && !values.code && !values.address) {
        throw new RowProblem("This row looks like a total, not a record.");
    }
    if ("lat" in values || "lng" in values || "coordinates" in values) {
        Object.assign(values, parsePosition(values));
    }
    if ("ours" in values) {
        values.ours = parseOurs(values.ours);
    }
    if ("visitWeekdays" in values) {
        values.visitWeekdays = parseWeekdays(values.visitWeekdays);
    }
    return values;
};
