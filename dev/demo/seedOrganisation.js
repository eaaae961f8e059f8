import { addDaysToDate, parseLocalDate } from "../../rules/dates.js";
import { insertOrganisation } from "../../server/queries/organisations.js";
import { insertTerritoryItems } from "../../server/queries/territoryWrites.js";
import { insertUser } from "../../server/queries/users.js";
import { generateTerritory } from "./generateTerritory.js";

/** Stores an organisation founded `dayCount` days before `today`; returns its users and lists. */
export const seedOrganisation = (database, options) => {
    const { random, name, accounts, passwordHash, today, dayCount } = options;
    const foundingDate = addDaysToDate(today, -dayCount - 1);
    const createdAt = parseLocalDate(foundingDate).toISOString();
    const organisation = insertOrganisation(database, { id: random.nextId(), name, createdAt });

    const users = accounts.map(account => {
        const user = {
            ...account,
            id: random.nextId(),
            orgPk: organisation.pk,
            orgId: organisation.id,
            createdAt,
        };
        return { ...user, pk: insertUser(database, { ...user, passwordHash }).pk };
    });
    const reps = users.filter(user => user.role === "rep");

    const territory = generateTerritory({ ...options, reps });
    const writeContext = { orgPk: organisation.pk, date: foundingDate };
    for (const [resource, items] of Object.entries(territory)) {
        insertTerritoryItems(database, resource, writeContext, items);
    }
    return { supervisor: users.find(user => user.role === "supervisor"), reps, territory };
};
