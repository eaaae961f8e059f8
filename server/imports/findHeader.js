import { IMPORT_KINDS } from "../../rules/imports.js";
import { foldText } from "../../rules/text.js";

/** The header is expected among this many non-empty rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 200;

const normalizeHeader = text =>
    foldText(text.slice(0, MAX_HEADER_LENGTH)).replace(/[^\p{L}\p{M}\p{N}]/gu, "");

/** Returns the column index of each field. `chosenColumns` (field to header, or null) wins. */
const mapColumns = (headers, kind, chosenColumns) => {
    const normalizedHeaders = headers.map(normalizeHeader);
    const indexByField = {};
    const assignFirstFreeColumn = (field, candidateIndexes) => {
        const usedIndexes = Object.values(indexByField);
        const index = candidateIndexes.find(
            candidate => candidate >= 0 && !usedIndexes.includes(candidate),
        );
        if (index !== undefined) {
            indexByField[field] = index;
        }
    };
    const findColumn = header =>
        normalizeHeader(header) ? normalizedHeaders.indexOf(normalizeHeader(header)) : -1;

    for (const [field, header] of Object.entries(chosenColumns)) {
        if (header) {
            assignFirstFreeColumn(field, [headers.indexOf(header), findColumn(header)]);
        }
    }
    for (const [field, definition] of Object.entries(IMPORT_KINDS[kind].fields)) {
        if (!(field in chosenColumns)) {
            assignFirstFreeColumn(field, definition.headers.map(findColumn));
        }
    }
    return indexByField;
};

/**
 * Returns `{table, row, indexByField}` for the row of `tables` that names the most fields. Among
 * equals it is the first with several cells, so that a title does not pass for the header.
 */
export const findHeader = (tables, { kind, columns }) => {
    const candidates = tables.flatMap(table =>
        table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => {
            const indexByField = mapColumns(row.cells, kind, columns);
            const hasSeveralCells = row.cells.filter(Boolean).length > 1;
            return {
                table,
                row,
                indexByField,
                score: Object.keys(indexByField).length * 2 + Number(hasSeveralCells),
            };
        }),
    );
    return candidates.sort((a, b) => b.score - a.score)[0];
};

/** Returns why the columns of `header` cannot be imported, or null. */
export const findColumnError = ({ row, indexByField }, { kind, columns }) => {
    const normalizedHeaders = row.cells.map(normalizeHeader);
    for (const [field, { label, required }] of Object.entries(IMPORT_KINDS[kind].fields)) {
        const index = indexByField[field];
        if (index === undefined && columns[field]) {
            return `The column "${columns[field]}" is not in the file, or is chosen twice.`;
        }
        if (index === undefined && required) {
            return `No column was recognised as ${label}. Choose the column that holds it.`;
        }
        if (
            normalizedHeaders[index] &&
            normalizedHeaders.lastIndexOf(normalizedHeaders[index]) !== index
        ) {
            return `Two columns are headed "${row.cells[index]}". Rename one of them.`;
        }
    }
    return null;
};
