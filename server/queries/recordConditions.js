import { isSupervisor } from "../../rules/accounts.js";

const FILTER_CONDITIONS = {
    from: "date >= @from",
    to: "date <= @to",
    userId: "user_pk = (SELECT pk FROM users WHERE id = @userId)",
    outletId: "outlet_pk = (SELECT pk FROM outlets WHERE id = @outletId)",
    distributorId: "distributor_pk = (SELECT pk FROM distributors WHERE id = @distributorId)",
};

/** Joins SQL conditions with AND, skipping falsy entries. */
export const joinConditions = conditions => conditions.filter(Boolean).join(" AND ");

/** Limits the table aliased `alias` to the organisation @orgPk and to the given `filters`. */
export const buildFilterCondition = (alias, filters) =>
    joinConditions([
        `${alias}.org_pk = @orgPk`,
        ...Object.entries(FILTER_CONDITIONS).map(
            ([name, condition]) => filters[name] && `${alias}.${condition}`,
        ),
    ]);

/** As `buildFilterCondition`, and limits a rep to their own records. */
export const buildRecordCondition = (alias, caller, filters = {}) =>
    joinConditions([
        buildFilterCondition(alias, filters),
        !isSupervisor(caller) && `${alias}.user_pk = @callerPk`,
    ]);

/** Returns the named parameters that the conditions above use. */
export const getRecordParameters = (caller, values) => ({
    ...values,
    orgPk: caller.orgPk,
    callerPk: caller.pk,
});

/**
 * Lowers `filters.to` to the date of the cursor `after` in a newest-first list. SQLite seeks by one
 * upper bound only, so this keeps the last page as fast as the first.
 */
export const narrowFiltersToCursor = (filters, after) =>
    after && !(filters.to < after[0]) ? { ...filters, to: after[0] } : filters;
