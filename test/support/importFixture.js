import { openDatabase } from "../../server/database/connection.js";
import { applyImport } from "../../server/imports/applyImport.js";
import { readImportFile } from "../../server/imports/readImportFile.js";
import { insertOrganisation } from "../../server/queries/organisations.js";
import { listAllTerritoryItems } from "../../server/queries/territoryReads.js";

/** Runs the importer on an empty organisation in this thread, without HTTP or a worker. */
export const createImportFixture = () => {
    const database = openDatabase(":memory:");
    const { pk: orgPk } = insertOrganisation(database, {
        name: "Test",
        createdAt: "2027-01-01T00:00:00Z",
    });
    const caller = { pk: 0, orgPk, role: "supervisor" };

    return {
        importFile: async (content, overrides) => {
            const options = {
                kind: "outlets",
                encoding: "utf-8",
                columns: {},
                caller,
                date: "2027-01-01",
                ...overrides,
            };
            return applyImport(
                database,
                await readImportFile(Buffer.from(content), options),
                options,
            );
        },
        listItems: (kind = "outlets") =>
            listAllTerritoryItems(database, kind, caller).map(({ item }) => item),
    };
};
