// Headers are the import labels, so an exported list imports back unchanged.
import { IMPORT_KINDS } from "../../rules/imports.js";
import { describeWeekdays } from "../../rules/territory.js";
import { decodeCursor, nameSortKeySchema } from "../paging.js";
import { getTerritoryPage } from "../queries/territoryReads.js";
import { listAllUsers } from "../queries/users.js";
import { createColumn, createYesNoColumn } from "./columns.js";

const PAGE_SIZE = 250;
const COLUMN_WIDTH = 24;

function* iterateItems({ database, caller, filters }, resource) {
    let cursor = null;
    do {
        const after = cursor && decodeCursor(cursor, nameSortKeySchema);
        const page = getTerritoryPage(database, resource, caller, {
            filters,
            limit: PAGE_SIZE,
            after,
        });
        yield* page.items;
        cursor = page.next;
    } while (cursor);
}

const listImportColumns = (kind, omittedFields) =>
    Object.entries(IMPORT_KINDS[kind].fields)
        .filter(([field]) => !omittedFields.includes(field))
        .map(([field, { label }]) =>
            field === "ours"
                ? createYesNoColumn(label, field)
                : createColumn(label, field, COLUMN_WIDTH),
        );

function* iterateOutletRows(source) {
    const distributors = [...iterateItems({ ...source, filters: {} }, "distributors")];
    const codeByDistributorId = new Map(distributors.map(({ id, code }) => [id, code]));
    const users = listAllUsers(source.database, source.caller.orgPk);
    const emailByUserId = new Map(users.map(({ id, email }) => [id, email]));

    for (const outlet of iterateItems(source, "outlets")) {
        yield {
            ...outlet,
            distributor: codeByDistributorId.get(outlet.distributorId),
            rep: emailByUserId.get(outlet.assignedUserId),
            visitWeekdays: describeWeekdays(outlet.visitWeekdays),
            // Only an outlet without a code needs its id to be matched again.
            id: outlet.code ? null : outlet.id,
        };
    }
}

export const createOutletSheets = source => [
    {
        name: "Outlets",
        columns: listImportColumns("outlets", ["coordinates"]),
        iterateRows: () => iterateOutletRows(source),
    },
];

export const createProductSheets = source => [
    {
        name: "Products",
        columns: listImportColumns("products", []),
        iterateRows: () => iterateItems(source, "products"),
    },
];

export const createTemplateSheets = kind => [
    {
        name: "Template",
        columns: listImportColumns(kind, ["coordinates", "id"]),
        iterateRows: () => [],
    },
];
