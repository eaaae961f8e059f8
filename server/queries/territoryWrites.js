// `writeContext` is {orgPk, date}: the organisation that is written to, and the date from which the
// write counts in the outlet history. `values` is the output of the resource's schema. These
// functions run inside the caller's transaction, which must roll back when one throws.
import { randomUUID } from "node:crypto";
import { buildSearchText } from "../../rules/text.js";
import { getStatement } from "../database/connection.js";
import { createFieldError } from "../errors.js";
import { startOutletHistory, updateOutletHistory } from "./outletHistory.js";
import { detachOutletsFromDistributor } from "./outlets.js";
import { allocateRevision } from "./revisions.js";
import {
    mapTerritoryDefinitions,
    territoryDefinitions,
    toUniqueKey,
} from "./territoryDefinitions.js";

const WRITABLE_FIELDS = mapTerritoryDefinitions((_resource, { fields }) =>
    fields.filter(({ readOnly }) => !readOnly),
);

// The column order is that of `buildColumnValues`, then the revision.
const WRITE_SQL = mapTerritoryDefinitions((resource, { uniqueField }) => {
    const columns = [
        ...WRITABLE_FIELDS[resource].map(({ column }) => column),
        ...(uniqueField ? ["unique_key"] : []),
        "search_text",
        "revision",
    ];
    const placeholders = columns.map(() => "?").join(", ");
    return {
        insert: `INSERT INTO ${resource} (${columns.join(", ")}, id, org_pk)
            VALUES (${placeholders}, ?, ?)`,
        update: `UPDATE ${resource} SET (${columns.join(", ")}) = (${placeholders})
            WHERE pk = ? AND org_pk = ?`,
        markDeleted: `UPDATE ${resource} SET deleted = 1, revision = ? WHERE pk = ? AND org_pk = ?`,
        selectByKey: `SELECT pk FROM ${resource} WHERE org_pk = ? AND unique_key = ? AND deleted = 0`,
    };
});

const SELECT_REFERENCE_SQL = {
    distributors: "SELECT pk FROM distributors WHERE id = ? AND org_pk = ? AND deleted = 0",
    users: "SELECT pk FROM users WHERE id = ? AND org_pk = ?",
};

const toColumnValue = (database, orgPk, { name, reference, serialize }, value) => {
    if (reference && value !== null) {
        const row = getStatement(database, SELECT_REFERENCE_SQL[reference.table]).get(value, orgPk);
        if (!row) {
            throw createFieldError(name, reference.message);
        }
        return row.pk;
    }
    return serialize ? serialize(value) : value;
};

/** Returns the unique key of `code`. Throws a 409 when a row other than `pk` has that key. */
const getAvailableKey = (database, resource, { orgPk, pk }, code) => {
    const uniqueKey = toUniqueKey(code);
    const row = getStatement(database, WRITE_SQL[resource].selectByKey).get(orgPk, uniqueKey);
    if (row && row.pk !== pk) {
        const { name, message } = territoryDefinitions[resource].uniqueField;
        throw createFieldError(name, message, "conflict");
    }
    return uniqueKey;
};

const buildColumnValues = (database, resource, { orgPk, pk }, values) => {
    const { uniqueField } = territoryDefinitions[resource];
    const code = uniqueField ? values[uniqueField.name] : null;
    const columnValues = WRITABLE_FIELDS[resource].map(field =>
        toColumnValue(database, orgPk, field, values[field.name]),
    );
    if (uniqueField) {
        columnValues.push(code ? getAvailableKey(database, resource, { orgPk, pk }, code) : null);
    }
    columnValues.push(buildSearchText(values.name, code));
    return columnValues;
};

/** Inserts one item for each of `valuesList` and returns their `{pk, id}` in the same order. */
export const insertTerritoryItems = (database, resource, { orgPk, date }, valuesList) => {
    const firstRevision = allocateRevision(database, orgPk, valuesList.length);
    const insertStatement = getStatement(database, WRITE_SQL[resource].insert);
    const keys = valuesList.map((values, index) => {
        const id = values.id ?? randomUUID();
        const columnValues = buildColumnValues(database, resource, { orgPk, pk: null }, values);
        const result = insertStatement.run(columnValues, firstRevision + index, id, orgPk);
        return { pk: result.lastInsertRowid, id };
    });
    if (resource === "outlets") {
        startOutletHistory(
            database,
            keys.map(({ pk }) => pk),
            date,
        );
    }
    return keys;
};

export const insertTerritoryItem = (database, resource, writeContext, values) =>
    insertTerritoryItems(database, resource, writeContext, [values])[0];

export const updateTerritoryItem = (database, resource, { orgPk, date }, pk, values) => {
    const columnValues = buildColumnValues(database, resource, { orgPk, pk }, values);
    getStatement(database, WRITE_SQL[resource].update).run(
        columnValues,
        allocateRevision(database, orgPk),
        pk,
        orgPk,
    );
    if (resource === "outlets") {
        updateOutletHistory(database, [pk], date);
    }
};

const markDeleted = (database, resource, orgPk, pk) =>
    getStatement(database, WRITE_SQL[resource].markDeleted).run(
        allocateRevision(database, orgPk),
        pk,
        orgPk,
    );

const deleteDistributorSrs = (database, orgPk, distributorPk) => {
    const srs = getStatement(
        database,
        "SELECT pk FROM srs WHERE org_pk = ? AND distributor_pk = ? AND deleted = 0",
    ).all(orgPk, distributorPk);
    srs.forEach(({ pk }) => markDeleted(database, "srs", orgPk, pk));
};

/** Deleting a distributor also deletes its SRs and leaves its outlets without a distributor. */
export const deleteTerritoryItem = (database, resource, writeContext, pk) => {
    markDeleted(database, resource, writeContext.orgPk, pk);
    if (resource === "outlets") {
        updateOutletHistory(database, [pk], writeContext.date);
    }
    if (resource === "distributors") {
        deleteDistributorSrs(database, writeContext.orgPk, pk);
        detachOutletsFromDistributor(database, writeContext, pk);
    }
};
