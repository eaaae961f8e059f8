import { useMemo } from "react";
import { getAuditPage } from "../../Api/audits.js";
import { useLocalAudits } from "../../stores/audits.js";
import { useList } from "../../stores/lists.js";
import { useApi } from "../../stores/session.js";
import { useStoredPages } from "../../stores/storedQuery.js";
import { addDistributorCodes, filterAuditRows, mergeAuditRows } from "./auditRows.js";

const PAGE_SIZE = 50;

const useAuditPages = filters => {
    const api = useApi();
    return useStoredPages({
        queryKey: ["audits", filters],
        fetchPage: ({ cursor, signal }) =>
            getAuditPage(api, { ...filters, cursor, limit: PAGE_SIZE }, { signal }),
        enabled: filters !== null,
    });
};

/** Returns this phone's audits with the outlet code and distributor that filters match on. */
const useLocalAuditRows = () => {
    const localAudits = useLocalAudits();
    const listOptions = { enabled: localAudits.length > 0 };
    const outletsById = useList("outlets", listOptions).byId;
    const distributorsById = useList("distributors", listOptions).byId;

    return useMemo(
        () =>
            localAudits.map(audit => {
                const outlet = outletsById.get(audit.outletId);
                const distributor = distributorsById.get(outlet?.distributorId);
                return {
                    outletCode: outlet?.code,
                    distributorId: distributor?.id,
                    distributorName: distributor?.name,
                    distributorCode: distributor?.code,
                    ...audit,
                };
            }),
        [localAudits, outletsById, distributorsById],
    );
};

/**
 * Returns `{query, rows}` for server and local audits; both arguments must be memoised. When
 * `narrowedFilters` is not null it replaces `baseFilters`, and until the server answers for it, or
 * offline, it is applied to the rows already loaded for `baseFilters`. Null filters load nothing.
 */
export const useAuditRows = (baseFilters, narrowedFilters = null) => {
    const localRows = useLocalAuditRows();
    const baseQuery = useAuditPages(baseFilters);
    const narrowedQuery = useAuditPages(narrowedFilters);
    const query = narrowedFilters ? narrowedQuery : baseQuery;
    const filters = narrowedFilters ?? baseFilters;
    const hasServerAnswer = query.items.length > 0 || !(query.isLoading || query.error);
    const distributorsById = useList("distributors", { enabled: Boolean(filters?.q) }).byId;
    const baseRows = useMemo(
        () => addDistributorCodes(baseQuery.items, distributorsById),
        [baseQuery.items, distributorsById],
    );

    const rows = useMemo(() => {
        if (filters === null) {
            return [];
        }
        const serverRows = hasServerAnswer ? query.items : filterAuditRows(baseRows, filters);
        return mergeAuditRows(filterAuditRows(localRows, filters), serverRows);
    }, [hasServerAnswer, query.items, baseRows, localRows, filters]);

    return { query, rows };
};
