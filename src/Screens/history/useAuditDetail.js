import { getAuditDetail } from "../../Api/audits.js";
import { useLocalAudit } from "../../stores/audits.js";
import { useApi } from "../../stores/session.js";
import { useStoredQuery } from "../../stores/storedQuery.js";
import { selectCurrentCopy } from "./auditRows.js";

/** Returns a query result for one audit, whether it is on the server or only on this phone. */
export const useAuditDetail = auditId => {
    const api = useApi();
    const localAudit = useLocalAudit(auditId);
    const query = useStoredQuery({
        queryKey: ["audit", auditId],
        queryFn: ({ signal }) => getAuditDetail(api, auditId, { signal }),
        enabled: !localAudit || localAudit.status === "submitted",
    });
    return { ...query, data: selectCurrentCopy(localAudit, query.data) };
};
