import { Readable } from "node:stream";
import { stringify } from "csv-stringify/sync";
import { guardCsvText } from "./csvText.js";
import { iterateValueSlices } from "./iterateValueSlices.js";

// Some locales split on ";", which would start an unguarded cell in the middle of a text.
const CSV_OPTIONS = { record_delimiter: "\r\n", quoted_match: /[;\t\r\n]/ };

const getCsvValue = (column, row) => {
    const value = column.getValue(row);
    return typeof value === "string" && !column.isTemporal ? guardCsvText(value) : value;
};

async function* generateCsv({ columns, iterateRows }) {
    // Without the byte-order mark, Excel reads the file in the system's legacy encoding.
    yield stringify([columns.map(column => column.header)], { ...CSV_OPTIONS, bom: true });
    const getValues = row => columns.map(column => getCsvValue(column, row));
    for await (const slice of iterateValueSlices(iterateRows(), getValues)) {
        yield stringify(slice, CSV_OPTIONS);
    }
}

/** A CSV file holds one table, so it takes the first of `sheets`. */
export const createCsvStream = ([sheet]) =>
    Readable.from(generateCsv(sheet), { objectMode: false });
