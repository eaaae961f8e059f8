import { randomUUID } from "node:crypto";
import { territorySchemas } from "../../rules/territory.js";
import { listAllTerritoryItems } from "../queries/territoryReads.js";
import { listAllUsers } from "../queries/users.js";
import { RowProblem } from "./importErrors.js";
import { createRecordMatcher, toNameKey } from "./matchRecords.js";

/** Resolves the `rep` and `distributor` text of outlet rows to ids. */
export const createReferenceResolver = (database, caller) => {
    const userIdByEmail = new Map(
        listAllUsers(database, caller.orgPk).map(user => [user.email, user.id]),
    );
    const distributors = createRecordMatcher(
        "distributors",
        listAllTerritoryItems(database, "distributors", caller),
    );
    const newDistributorsByName = new Map();

    const getUserId = email => {
        const userId = userIdByEmail.get(email.toLowerCase());
        if (!userId) {
            throw new RowProblem(
                `Nobody in your team has the e-mail address "${email}". Invite them first.`,
            );
        }
        return userId;
    };

    const getNewDistributor = name => {
        const key = toNameKey(name);
        if (!newDistributorsByName.has(key)) {
            const { data, error } = territorySchemas.distributors.safeParse({ code: name, name });
            if (error) {
                throw new RowProblem(`Distributor: ${error.issues[0].message}`);
            }
            newDistributorsByName.set(key, { ...data, id: randomUUID() });
        }
        return newDistributorsByName.get(key);
    };

    const distributorIdByText = new Map();
    const getDistributorId = text => {
        if (!distributorIdByText.has(text)) {
            const { id } = distributors.findByCodeOrName(text)?.item ?? getNewDistributor(text);
            distributorIdByText.set(text, id);
        }
        return distributorIdByText.get(text);
    };

    return {
        resolveReferences: ({ rep, distributor }) => {
            const references = {};
            if (rep !== undefined) {
                references.assignedUserId = rep ? getUserId(rep) : null;
            }
            if (distributor !== undefined) {
                references.distributorId = distributor ? getDistributorId(distributor) : null;
            }
            return references;
        },

        /** Leaves out a distributor that only skipped rows name. */
        listNewDistributors: changes => {
            const referencedIds = new Set(changes.map(change => change.values.distributorId));
            return [...newDistributorsByName.values()].filter(({ id }) => referencedIds.has(id));
        },
    };
};
