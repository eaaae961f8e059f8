// Written over yazl, which pulls each sheet only as fast as the client reads it.
import { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";
import { MAX_SHEET_ROW_COUNT } from "../../rules/limits.js";
import { iterateValueSlices } from "./iterateValueSlices.js";
import {
    formatSheetRow,
    formatSheetStart,
    getSheetPath,
    listPackageParts,
    SHEET_END,
} from "./workbookXml.js";

/** Splits `rows` into lazy groups of at most `groupSize`; read each group before the next. */
function* splitRows(rows, groupSize) {
    const iterator = rows[Symbol.iterator]();
    let current = iterator.next();
    function* iterateGroup() {
        for (let rowCount = 0; rowCount < groupSize && !current.done; rowCount += 1) {
            yield current.value;
            current = iterator.next();
        }
    }
    do {
        yield iterateGroup();
    } while (!current.done);
}

async function* generateSheetXml(columns, rows) {
    yield formatSheetStart(columns);
    const getValues = row => columns.map(column => column.getValue(row));
    let firstRowNumber = 2;
    for await (const slice of iterateValueSlices(rows, getValues)) {
        yield slice.map((values, index) => formatSheetRow(values, firstRowNumber + index)).join("");
        firstRowNumber += slice.length;
    }
    yield SHEET_END;
}

const writeWorkbook = async (archive, sheets, maxSheetRowCount) => {
    const sheetNames = [];
    for (const { name, columns, iterateRows } of sheets) {
        let partNumber = 0;
        for (const rows of splitRows(iterateRows(), maxSheetRowCount - 1)) {
            partNumber += 1;
            sheetNames.push(partNumber === 1 ? name : `${name} ${partNumber}`);
            const xmlStream = Readable.from(generateSheetXml(columns, rows), { objectMode: false });
            archive.addReadStream(xmlStream, getSheetPath(sheetNames.length), {
                compressionLevel: 3,
            });
            await finished(xmlStream);
        }
    }
    for (const [path, xml] of listPackageParts(sheetNames)) {
        archive.addBuffer(Buffer.from(xml), path);
    }
    archive.end();
};

/** Rows beyond `maxSheetRowCount`, Excel's limit by default, continue on a further sheet. */
export const createWorkbookStream = (sheets, maxSheetRowCount = MAX_SHEET_ROW_COUNT) => {
    const archive = new ZipFile();
    writeWorkbook(archive, sheets, maxSheetRowCount).catch(error =>
        archive.outputStream.destroy(error),
    );
    return archive.outputStream;
};
