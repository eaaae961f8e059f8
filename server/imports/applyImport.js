import { insertTerritoryItems, updateTerritoryItem } from "../queries/territoryWrites.js";
import { planImport } from "./planImport.js";

const MAX_LISTED_CHANGE_COUNT = 500;

const writePlan = (database, plan, { kind, caller, date }) => {
    const writeContext = { orgPk: caller.orgPk, date };
    insertTerritoryItems(database, "distributors", writeContext, plan.newDistributors);
    for (const { pk, values } of plan.updates) {
        updateTerritoryItem(database, kind, writeContext, pk, values);
    }
    const newValues = plan.insertions.map(change => change.values);
    insertTerritoryItems(database, kind, writeContext, newValues);
};

const listClearedFields = ({ values, changedFields = [] }) =>
    changedFields.filter(field => values[field] === null || values[field].length === 0);

const listChanges = changes =>
    changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(change => ({
        row: change.rowNumber,
        name: change.values.name,
        changedFields: change.changedFields ?? [],
        clearedFields: listClearedFields(change),
    }));

const summarizePlan = ({ insertions, updates, problems, unchangedCount, newDistributors }) => ({
    created: insertions.length,
    updated: updates.length,
    unchanged: unchangedCount,
    cleared: updates.filter(change => listClearedFields(change).length > 0).length,
    problems,
    createdRows: listChanges(insertions),
    updatedRows: listChanges(updates),
    createdDistributors: newDistributors.map(distributor => distributor.name),
});

/** Stores the good rows of `file` in one transaction, unless `options.dryRun`; returns a summary. */
export const applyImport = (database, file, options) => {
    const planAndWrite = database.transaction(() => {
        const plan = planImport(database, file, options);
        if (!options.dryRun) {
            writePlan(database, plan, options);
        }
        return summarizePlan(plan);
    });
    return options.dryRun ? planAndWrite.deferred() : planAndWrite.immediate();
};
