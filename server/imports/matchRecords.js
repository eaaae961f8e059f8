import { IMPORT_KINDS } from "../../rules/imports.js";
import { foldText } from "../../rules/text.js";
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

export const getNameAndAddressKey = ({ name, address = "" }) =>
    `${foldText(name)}\n${foldText(address)}`;

/** Returns look-ups over the stored `records` (`{pk, item}`) of one `kind`. */
export const createRecordMatcher = (kind, records) => {
    const { codeField } = IMPORT_KINDS[kind];
    const listById = createLookup(records, item => item.id);
    const listByCode = createLookup(records, item => toUniqueKey(item[codeField] ?? ""));
    const listByName = createLookup(records, item => foldText(item.name));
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

    const listNamesakes = values =>
        kind === "outlets" && "address" in values
            ? listByNameAndAddress(getNameAndAddressKey(values))
            : listByName(foldText(values.name));

    // A distributor that an outlet row created has its name as a provisional code.
    const lacksCode = ({ item }) =>
        !item[codeField] || (kind === "distributors" && item.code === item.name);

    return {
        findByCodeOrName: text =>
            findByCode(text) ?? getOnlyRecord(listByName(foldText(text)), text),

        /** A new code goes to a namesake that has none, so adding codes later doubles nothing. */
        findForRow: values => {
            const code = values[codeField];
            if (!code) {
                return listById(values.id)[0] ?? getOnlyRecord(listNamesakes(values), values.name);
            }
            return (
                findByCode(code) ??
                listById(values.id).find(lacksCode) ??
                getOnlyRecord(listNamesakes(values).filter(lacksCode), values.name)
            );
        },
    };
};
