import { isDeepStrictEqual } from "node:util";
import { IMPORT_KINDS } from "../../rules/imports.js";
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

const validateRecord = (kind, values) => {
    const { data, error } = territorySchemas[kind].safeParse(values);
    if (error) {
        const [{ path, message }] = error.issues;
        throw new RowProblem(`${IMPORT_KINDS[kind].fields[path[0]].label}: ${message}`);
    }
    return data;
};

/** Returns a function that throws for a row that means the same record as an earlier row. */
const createRepeatCheck = kind => {
    const { noun, codeField, fields } = IMPORT_KINDS[kind];
    const rowNumberByCode = new Map();
    const rowNumberByPk = new Map();
    const rowNumberByNameAndAddress = new Map();

    return ({ rowNumber, pk, values }) => {
        const code = values[codeField];
        const codeKey = code && toUniqueKey(code);
        if (code && rowNumberByCode.has(codeKey)) {
            throw new RowProblem(
                `${fields[codeField].label} ${code} is already in row ${rowNumberByCode.get(codeKey)}.`,
            );
        }
        const nameAndAddress = getNameAndAddressKey(values);
        const earlierRowNumber = pk
            ? rowNumberByPk.get(pk)
            : !code && rowNumberByNameAndAddress.get(nameAndAddress);
        if (earlierRowNumber) {
            throw new RowProblem(`This is the same ${noun} as row ${earlierRowNumber}.`);
        }
        rowNumberByCode.set(codeKey, rowNumber);
        rowNumberByPk.set(pk, rowNumber);
        rowNumberByNameAndAddress.set(nameAndAddress, rowNumber);
    };
};

/**
 * Compares the rows of `file` with what is stored, and writes nothing. Each of `changes` is
 * `{rowNumber, values}`, plus `pk` and `changedFields` when it updates a record.
 */
export const planImport = (database, file, { kind, caller }) => {
    const { codeField } = IMPORT_KINDS[kind];
    const matcher = createRecordMatcher(kind, listAllTerritoryItems(database, kind, caller));
    const { resolveReferences, listNewDistributors } = createReferenceResolver(database, caller);
    const assertNotRepeated = createRepeatCheck(kind);

    const planRow = row => {
        const { rowNumber } = row;
        const rowValues = parseRow(row, file.header, kind);
        assertRequiredFields(kind, rowValues);
        Object.assign(rowValues, resolveReferences(rowValues));
        const stored = matcher.findForRow(rowValues);
        if (!stored) {
            return { rowNumber, values: validateRecord(kind, rowValues) };
        }
        const code = rowValues[codeField] || stored.item[codeField];
        const values = validateRecord(kind, { ...stored.item, ...rowValues, [codeField]: code });
        const changedFields = Object.keys(values).filter(
            field => !isDeepStrictEqual(values[field], stored.item[field]),
        );
        return { rowNumber, values, pk: stored.pk, changedFields };
    };

    const plan = { changes: [], problems: [], unchangedCount: 0 };
    for (const row of file.rows) {
        try {
            const change = planRow(row);
            assertNotRepeated(change);
            if (change.changedFields?.length === 0) {
                plan.unchangedCount += 1;
            } else {
                plan.changes.push(change);
            }
        } catch (error) {
            if (!(error instanceof RowProblem)) {
                throw error;
            }
            plan.problems.push({ row: row.rowNumber, message: error.message });
        }
    }
    return { ...plan, newDistributors: listNewDistributors(plan.changes) };
};
