import { IMPORT_KINDS } from "../../rules/imports.js";
import { toUniqueKey } from "../queries/territoryDefinitions.js";
import { RowProblem } from "./importErrors.js";

/** Returns a function from a key to the `records` whose item has that key. */
const createLookup = (records, getKey) => {
    const recordsByKey = new Map();
    for (const record of records) {
        const key = getKey(record.item);
        if (!recordsByKey.has(key)) {
            recordsByKey.set(key, []);
        }
        recordsByKey.get(key).push(record);
    }
    return key => recordsByKey.get(key) ?? [];
};

/** Ignores letter case and spacing but not accents: "Hòa" and "Hoa" are different names. */
export const toNameKey = text => toUniqueKey(text).replace(/\s+/g, " ");

export const getNameAndAddressKey = ({ name, address = "" }) =>
    `${toNameKey(name)}\n${toNameKey(address)}`;

/** Returns look-ups over the stored `records` (`{pk, item}`) of one `kind`. */
export const createRecordMatcher = (kind, records) => {
    const { codeField } = IMPORT_KINDS[kind];
    const listById = createLookup(records, item => item.id);
    const listByCode = createLookup(records, item => toUniqueKey(item[codeField] ?? ""));
    const listByName = createLookup(records, item => toNameKey(item.name));
    const listByNameAndAddress = createLookup(records, getNameAndAddressKey);

    const getOnlyRecord = (candidates, name) => {
        if (candidates.length > 1) {
            throw new RowProblem(
                `${candidates.length} ${kind} match "${name}". Use a code to say which one.`,
            );
        }
        return candidates[0];
    };

    const findByCode = code => listByCode(toUniqueKey(code))[0];

    const listNameMatches = values =>
        kind === "outlets" && "address" in values
            ? listByNameAndAddress(getNameAndAddressKey(values))
            : listByName(toNameKey(values.name));

    // A distributor that an outlet row created has its name as a provisional code.
    const lacksCode = ({ item }) =>
        !item[codeField] || (kind === "distributors" && item.code === item.name);
    const hasOnlyCodedRecords = !records.some(lacksCode);

    return {
        findByCodeOrName: text =>
            findByCode(text) ?? getOnlyRecord(listByName(toNameKey(text)), text),

        /**
         * A new code goes to a record of that name that has none, so adding codes later creates no
         * duplicates. `matchedPks` are the records of other rows, which match only by code.
         */
        findForRow: (values, matchedPks) => {
            const code = values[codeField];
            if (code && hasOnlyCodedRecords) {
                return findByCode(code);
            }
            const isAvailable = record =>
                !matchedPks.has(record.pk) && (!code || lacksCode(record));
            return (
                (code ? findByCode(code) : undefined) ??
                listById(values.id).find(isAvailable) ??
                getOnlyRecord(listNameMatches(values).filter(isAvailable), values.name)
            );
        },
    };
};
