import { getCaptureDate } from "../../../rules/dates.js";
import { createComparator } from "../sorting.js";

const toFollowUp = ({ id, outletId, outletName, body, state }, user) => ({
    id,
    auditId: id,
    outletId,
    outletName,
    userId: user.id,
    userName: user.name,
    ...body.followUp,
    done: false,
    uploadState: state,
});

/**
 * Returns the open follow-ups and those completed on `today`, earliest due first: the server's list
 * with the local `records` that it does not reflect yet applied to it.
 */
export const mergeFollowUps = ({ serverFollowUps: { items, metadata }, records, user, today }) => {
    const includedRevisions = new Set(metadata?.includedRevisions);
    const isIncluded = record => includedRevisions.has(record.revision);
    const rowsById = new Map(items.map(item => [item.id, { ...item, uploadState: "submitted" }]));

    for (const audit of records.filter(record => record.type === "audit" && record.body.followUp)) {
        if (audit.state !== "failed" && !isIncluded(audit)) {
            rowsById.set(audit.id, toFollowUp(audit, user));
        }
    }

    for (const change of records.filter(record => record.type === "followUp")) {
        const { id, followUp, body, state, capturedAt } = change;
        // Someone else changed it afterwards when the server's list disagrees with an included change.
        const isSuperseded = isIncluded(change) && rowsById.has(id) === body.done;
        if (state === "failed" || isSuperseded) {
            continue;
        }
        if (body.done && getCaptureDate(capturedAt) !== today) {
            rowsById.delete(id);
        } else {
            rowsById.set(id, { ...followUp, ...body, uploadState: state });
        }
    }

    return [...rowsById.values()].sort(createComparator("dueDate"));
};
