import { randomUUID } from "node:crypto";
import { toLocalDate } from "../../rules/dates.js";
import { territorySchemas } from "../../rules/territory.js";
import { startSession } from "../../server/accounts/sessions.js";
import { insertOrganisation } from "../../server/queries/organisations.js";
import { insertTerritoryItem } from "../../server/queries/territoryWrites.js";
import { insertUser } from "../../server/queries/users.js";
import { createAccountClient, TEST_PASSWORD } from "../support/accounts.js";
import { buildItem } from "../support/territory.js";

/** Inserts a supervisor, two reps with two outlets each, and two products, bypassing rate limits. */
export const seedOrganisation = async server => {
    const { database } = server;
    const now = server.clock.getNow();
    const passwordHash = await server.passwordHasher.hash(TEST_PASSWORD);
    const orgPk = insertOrganisation(database, { name: "Simulated Foods", createdAt: now }).pk;

    const addUser = role => {
        const email = `${randomUUID()}@example.test`;
        const user = insertUser(database, {
            orgPk,
            email,
            name: role,
            role,
            passwordHash,
            createdAt: now,
        });
        return { ...user, email, password: TEST_PASSWORD };
    };
    const addItem = (resource, overrides) => {
        const values = territorySchemas[resource].parse(buildItem(resource, overrides));
        const { id } = insertTerritoryItem(
            database,
            resource,
            { orgPk, date: toLocalDate(now) },
            values,
        );
        return { id, name: values.name };
    };
    const addRep = () => {
        const rep = addUser("rep");
        const addOutlet = () => addItem("outlets", { assignedUserId: rep.id });
        return { ...rep, outlets: [addOutlet(), addOutlet()] };
    };

    return {
        supervisor: createAccountClient(
            server,
            startSession(database, addUser("supervisor").pk, now),
        ),
        reps: [addRep(), addRep()],
        products: [addItem("products"), addItem("products")],
    };
};
