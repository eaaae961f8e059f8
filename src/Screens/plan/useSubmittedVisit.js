import { useLocalAudits } from "../../stores/audits.js";
import { useTodayVisits } from "../../stores/today.js";
import { createTimeComparator } from "../../Sync/sorting.js";

/**
 * Returns `{type, outletName, uploadState}` of the visit to `outletId` that was submitted last, or
 * undefined. Audits are not taken from today's visits, which omit a draft begun on an earlier day.
 */
export const useSubmittedVisit = outletId => {
    const missedVisits = useTodayVisits().filter(visit => visit.type === "missed");
    const audits = useLocalAudits()
        .filter(audit => audit.submittedAt)
        .map(audit => ({
            ...audit,
            type: "audit",
            at: audit.submittedAt,
            uploadState: audit.status,
        }));

    return [...missedVisits, ...audits]
        .filter(visit => visit.outletId === outletId)
        .sort(createTimeComparator("at"))
        .pop();
};
