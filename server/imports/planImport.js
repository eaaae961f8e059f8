import { isDeepStrictEqual } from "node:util";
import { z } from "zod";
import { IMPORT_KINDS } from "../../rules/imports.js";
import { MAX_NAME_LENGTH } from "../../rules/limits.js";
import { territorySchemas } from "../../rules/territory.js";
import { toUniqueKey } from "../queries/territoryDefinitions.js";
import { listAllTerritoryItems } from "../queries/territoryReads.js";
import { RowProblem } from "./importErrors.js";
import { createRecordMatcher, getNameAndAddressKey } from "./matchRecords.js";
import { createReferenceResolver } from "./outletReferences.js";
import { parseRow } from "./parseRow.js";

const assertRequiredFields = (kind, values) => {
    const { fields, codeField } = IMPORT_KINDS[kind];
    const blankField = ["name", codeField].find(field => fields[field].required && !values[field]);
    if (blankField) {
        throw new RowProblem(`${fields[blankField].label} is empty.`);
    }
};

const validateRecord = (kind, schema, values) => {
    const { data, error } = schema.safeParse(values);
    if (error) {
        const [{ path, message }] = error.issues;
        throw new RowProblem(`${IMPORT_KINDS[kind].fields[path[0]].label}: ${message}`);
    }
    return data;
};

/** Returns a function that throws for a row that means the same record as one checked before. */
const createDuplicateCheck = (kind, { comparesNames }) => {
    const { noun, codeField, fields } = IMPORT_KINDS[kind];
    const rowNumberByCode = new Map();
    const rowNumberByNameAndAddress = new Map();

    return ({ rowNumber, rowValues, isStored }) => {
        const code = rowValues[codeField];
        const codeKey = code && toUniqueKey(code);
        if (code && rowNumberByCode.has(codeKey)) {
            throw new RowProblem(
                `${fields[codeField].label} ${code} is already in row ${rowNumberByCode.get(codeKey)}.`,
            );
        }
        const nameAndAddress = comparesNames ? getNameAndAddressKey(rowValues) : null;
        if (!code && !isStored && rowNumberByNameAndAddress.has(nameAndAddress)) {
            throw new RowProblem(
                `This is the same ${noun} as row ${rowNumberByNameAndAddress.get(nameAndAddress)}.`,
            );
        }
        rowNumberByCode.set(codeKey, rowNumber);
        rowNumberByNameAndAddress.set(nameAndAddress, rowNumber);
    };
};

/** Maps `rows` with `mapRow`; a row that throws a RowProblem is appended to `problems` instead. */
const mapValidRows = (rows, mapRow, problems) =>
    rows.flatMap(row => {
        try {
            return mapRow(row);
        } catch (error) {
            if (!(error instanceof RowProblem)) {
                throw error;
            }
            problems.push({ row: row.rowNumber, cells: row.cells, message: error.message });
            return [];
        }
    });

/**
 * Compares the rows of `file` with what is stored, and writes nothing. Each of `insertions` is
 * `{rowNumber, values}`; each of `updates` adds `pk` and `changedFields`.
 */
export const planImport = (database, file, { kind, caller }) => {
    const { codeField } = IMPORT_KINDS[kind];
    const matcher = createRecordMatcher(kind, listAllTerritoryItems(database, kind, caller));
    const { resolveReferences, listNewDistributors } = createReferenceResolver(database, caller);
    const schema = z.compile(territorySchemas[kind]);
    const matchedPks = new Set();
    const problems = [];

    const readRow = row => {
        const rowValues = parseRow(row, file.header, kind);
        assertRequiredFields(kind, rowValues);
        Object.assign(rowValues, resolveReferences(rowValues));
        return { rowNumber: row.rowNumber, cells: row.cells, rowValues };
    };

    const rows = mapValidRows(file.rows, readRow, problems);
    const hasCode = row => Boolean(row.rowValues[codeField]);
    const assertNotDuplicate = createDuplicateCheck(kind, { comparesNames: !rows.every(hasCode) });

    const planRow = ({ rowNumber, rowValues }) => {
        const stored = matcher.findForRow(rowValues, matchedPks);
        const code = rowValues[codeField] || stored?.item[codeField];
        const values = validateRecord(
            kind,
            schema,
            stored ? { ...stored.item, ...rowValues, [codeField]: code } : rowValues,
        );
        assertNotDuplicate({ rowNumber, rowValues, isStored: Boolean(stored) });
        if (!stored) {
            return { rowNumber, values };
        }
        matchedPks.add(stored.pk);
        const changedFields = Object.keys(values).filter(
            field => !isDeepStrictEqual(values[field], stored.item[field]),
        );
        return { rowNumber, values, pk: stored.pk, changedFields };
    };

    // Rows with a code are matched first, so the result does not depend on the order of the file.
    const plannedRows = mapValidRows(
        [...rows.filter(hasCode), ...rows.filter(row => !hasCode(row))],
        planRow,
        problems,
    );
    const changes = plannedRows
        .filter(row => row.changedFields?.length !== 0)
        .sort((a, b) => a.rowNumber - b.rowNumber);
    return {
        insertions: changes.filter(change => !change.pk),
        updates: changes.filter(change => change.pk),
        problems: problems
            .sort((a, b) => a.row - b.row)
            .map(({ row, cells, message }) => ({
                row,
                name: cells[file.header.indexByField.name]?.slice(0, MAX_NAME_LENGTH),
                message,
            })),
        unchangedCount: plannedRows.length - changes.length,
        newDistributors: listNewDistributors(changes),
    };
};
