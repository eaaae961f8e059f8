import { isUtf8 } from "node:buffer";
import { Readable } from "node:stream";
import { CsvError, parse } from "csv-parse";
import iconv from "iconv-lite";
import { MAX_IMPORT_ROW_COUNT, MAX_SHEET_ROW_COUNT } from "../../rules/limits.js";
import { ApiError } from "../errors.js";
import { removeFormulaGuard } from "../exports/csvText.js";
import { findHeader, HEADER_SEARCH_ROW_COUNT } from "./findHeader.js";
import { createFormatError, createRowLimitError } from "./importErrors.js";

const DELIMITERS = [",", ";", "\t", "|"];
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t]*(\r\n|\n|\r)/i;
const CHUNK_BYTES = 64 * 1024;
const MAX_ROW_LENGTH = 64 * 1024;

const decodeText = (bytes, encoding) => {
    const isUtf8Chosen = /^utf.?8$/i.test(encoding);
    if (!isUtf8Chosen && bytes.toString("utf8", 0, 3) === "\ufeff") {
        throw new ApiError("encoding", "This file is marked as UTF-8. Choose that encoding.");
    }
    if (isUtf8Chosen && !isUtf8(bytes)) {
        throw new ApiError(
            "encoding",
            'The text in this file is not UTF-8. Choose its encoding, or save it as "CSV UTF-8".',
        );
    }
    return iconv.decode(bytes, encoding);
};

const createQuoteError = rowNumber =>
    new ApiError(
        "format",
        `Row ${rowNumber} has a quotation mark that is not closed, or is too long.`,
    );

/** relax_quotes ends an unclosed cell at a quote in a later row, and keeps both quotes as text. */
const hasUnclosedQuote = ({ record, raw }) =>
    record.some(cell => cell.startsWith('"') && /[\r\n]/.test(cell)) && !raw.includes('"""');

function* iterateChunks(text) {
    const bytes = Buffer.from(text);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        yield bytes.subarray(offset, offset + CHUNK_BYTES);
    }
}

const parseRows = async (text, parserOptions) => {
    const rows = [];
    let rowNumber = 0;
    const addRow = ({ record, raw }) => {
        rowNumber += 1;
        if (hasUnclosedQuote({ record, raw })) {
            throw createQuoteError(rowNumber);
        }
        const cells = record.map(cell => removeFormulaGuard(cell.trim()));
        if (cells.some(Boolean)) {
            rows.push({ rowNumber, cells });
        }
        if (
            rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT ||
            rowNumber > MAX_SHEET_ROW_COUNT
        ) {
            throw createRowLimitError();
        }
    };
    try {
        const parser = parse({
            record_delimiter: ["\r\n", "\n", "\r"],
            relax_column_count: true,
            relax_quotes: true,
            raw: true,
            max_record_size: MAX_ROW_LENGTH,
            ...parserOptions,
        });
        for await (const entry of Readable.from(iterateChunks(text)).pipe(parser)) {
            addRow(entry);
        }
    } catch (error) {
        if (error instanceof CsvError) {
            throw createQuoteError(error.records + 1);
        }
        throw error;
    }
    return rows;
};

/** Returns the delimiter under which the top of `text` has the most recognisable header. */
const findDelimiter = async (text, options) => {
    const sample = text.trimStart().slice(0, MAX_ROW_LENGTH / 8);
    const tables = await Promise.all(
        DELIMITERS.map(async delimiter => ({
            delimiter,
            rows: await parseRows(sample, { delimiter, quote: false }),
        })),
    );
    return findHeader(tables, options)?.table.delimiter;
};

/** Returns one table of non-empty `{rowNumber, cells}` rows. */
export const readCsv = async (bytes, options) => {
    const decodedText = decodeText(bytes, options.encoding);
    if (decodedText.includes("\0")) {
        throw createFormatError();
    }
    // A spreadsheet hides the sep= line, so it has no row number.
    const separatorLine = SEPARATOR_LINE_PATTERN.exec(decodedText);
    const text = decodedText.slice(separatorLine?.[0].length ?? 0);
    const delimiter = separatorLine?.[1] ?? (await findDelimiter(text, options));
    return { sheetName: null, delimiter, rows: await parseRows(text, { delimiter }) };
};
