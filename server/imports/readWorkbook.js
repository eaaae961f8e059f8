import { read, SSF, utils } from "@e965/xlsx";
import yauzl from "yauzl";
import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_UNPACKED_BYTES } from "../../rules/limits.js";
import { ApiError } from "../errors.js";
import { HEADER_SEARCH_ROW_COUNT } from "./findHeader.js";
import { createFormatError, createRowLimitError } from "./importErrors.js";

const MAX_COLUMN_COUNT = 256;
// A spreadsheet keeps 15 significant digits and replaces the rest with zeros.
const MIN_TRUNCATED_NUMBER = 1e15;

/** Returns a lower bound of the non-empty rows in the XML of `stream`, without parsing it. */
const countFilledRows = async stream => {
    let rowCount = 0;
    for await (const chunk of stream) {
        rowCount += chunk.toString("latin1").split("</c></row>").length - 1;
    }
    return rowCount;
};

/** The parser holds the whole workbook in memory, so the limits are checked on a stream first. */
const assertArchiveWithinLimits = async bytes => {
    const archive = await yauzl.fromBufferPromise(bytes);
    let unpackedByteCount = 0;
    for await (const entry of archive.eachEntry()) {
        unpackedByteCount += entry.uncompressedSize;
        if (unpackedByteCount > MAX_IMPORT_UNPACKED_BYTES) {
            throw new ApiError(
                "limit",
                `The workbook unpacks to more than ${MAX_IMPORT_UNPACKED_BYTES / 2 ** 20} MB. Save the sheet as CSV.`,
            );
        }
        // yauzl fails the stream when an entry is larger than its declared uncompressedSize.
        const rowCount = await countFilledRows(await archive.openReadStreamPromise(entry));
        if (rowCount > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
            throw createRowLimitError();
        }
    }
};

const getNumberText = ({ v: value, z: format = "General" }) => {
    if (Math.abs(value) >= MIN_TRUNCATED_NUMBER) {
        return value.toExponential().toUpperCase();
    }
    // These formats abbreviate a long number on screen, although the cell holds every digit.
    return /^General$|^@$|E\+/i.test(format) ? String(value) : SSF.format(format, value);
};

const getCellText = cell => {
    switch (cell?.t) {
        case "n":
            return getNumberText(cell).trim();
        case "e":
            return utils.format_cell(cell);
        default:
            return String(cell?.v ?? "").trim();
    }
};

const readSheetRows = sheet => {
    const rows = [];
    // forEach skips the holes of the sparse array.
    sheet["!data"]?.forEach((sheetRow, rowIndex) => {
        const sheetCells = Array.from(sheetRow.slice(0, MAX_COLUMN_COUNT));
        const cells = sheetCells.map(getCellText);
        if (cells.some(Boolean)) {
            const numbers = sheetCells.map(cell => (cell?.t === "n" ? cell.v : undefined));
            rows.push({ rowNumber: rowIndex + 1, cells, numbers });
        }
    });
    return rows;
};

/** Returns a table per visible sheet. `cells` are as displayed; `numbers` are their exact values. */
export const readWorkbook = async bytes => {
    try {
        await assertArchiveWithinLimits(bytes);
        const workbook = read(bytes, {
            dense: true,
            cellNF: true,
            cellText: false,
            cellHTML: false,
            cellFormula: false,
        });
        return workbook.SheetNames.filter(
            (_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
        ).map(sheetName => ({
            sheetName,
            rows: readSheetRows(workbook.Sheets[sheetName]),
        }));
    } catch (error) {
        throw error instanceof ApiError ? error : createFormatError();
    }
};
