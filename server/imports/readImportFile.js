import { MAX_IMPORT_ROW_COUNT } from "../../rules/limits.js";
import { ApiError } from "../errors.js";
import { findColumnError, findHeader } from "./findHeader.js";
import { createFormatError, createRowLimitError } from "./importErrors.js";
import { readCsv } from "./readCsv.js";

const ZIP_SIGNATURE = "PK\x03\x04";
// PDF, legacy or encrypted Office, JPEG and PNG. Without this they would be reported as text in
// another encoding.
const NON_TABLE_SIGNATURES = ["%PDF", "\xd0\xcf\x11\xe0", "\xff\xd8\xff", "\x89PNG"];

const readTables = async (bytes, options) => {
    const signature = bytes.toString("latin1", 0, 4);
    if (NON_TABLE_SIGNATURES.some(prefix => signature.startsWith(prefix))) {
        throw createFormatError();
    }
    if (signature !== ZIP_SIGNATURE) {
        return [await readCsv(bytes, options)];
    }
    // Imported on demand: loading the workbook parser takes longer than reading most CSV files.
    const { readWorkbook } = await import("./readWorkbook.js");
    return readWorkbook(bytes);
};

const toLayout = ({ table, row, indexByField }, tables) => ({
    sheetName: table.sheetName,
    ignoredSheetNames: tables
        .filter(other => other !== table && other.rows.length > 0)
        .map(other => other.sheetName),
    headers: row.cells.filter(Boolean),
    columns: Object.fromEntries(
        Object.entries(indexByField).map(([field, index]) => [field, row.cells[index]]),
    ),
});

/**
 * Returns the `header`, the data `rows` below it and the `layout` to show to the user.
 * `options` is `{kind, encoding, columns}`. A "columns" error has the layout as `details`.
 */
export const readImportFile = async (bytes, options) => {
    const tables = await readTables(bytes, options);
    const header = findHeader(tables, options);
    if (!header) {
        throw new ApiError("empty", "This file is empty.");
    }
    const layout = toLayout(header, tables);
    const columnError = findColumnError(header, options);
    if (columnError) {
        throw Object.assign(new ApiError("columns", columnError), { details: layout });
    }
    const rows = header.table.rows.filter(row => row.rowNumber > header.row.rowNumber);
    if (rows.length === 0) {
        throw new ApiError("empty", "This file has a header but no rows below it.");
    }
    if (rows.length > MAX_IMPORT_ROW_COUNT) {
        throw createRowLimitError();
    }
    return { header, rows, layout };
};
