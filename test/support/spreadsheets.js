import { read, utils, write } from "@e965/xlsx";
import { parse } from "csv-parse/sync";

export const buildImportForm = (content, fields = {}) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
        form.append(name, typeof value === "string" ? value : JSON.stringify(value));
    }
    form.append("file", new Blob([content]), "upload");
    return form;
};

/** `rowsBySheetName` holds arrays of values or SheetJS cell objects. */
export const createWorkbook = rowsBySheetName => {
    const workbook = utils.book_new();
    for (const [name, rows] of Object.entries(rowsBySheetName)) {
        utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
    }
    return write(workbook, { type: "buffer" });
};

/** Returns each sheet's rows as objects keyed by header. */
export const parseWorkbook = bytes =>
    Object.fromEntries(
        Object.entries(read(bytes).Sheets).map(([name, sheet]) => [
            name,
            utils.sheet_to_json(sheet),
        ]),
    );

export const parseCsv = bytes => parse(bytes, { bom: true, columns: true });
