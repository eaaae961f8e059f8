import { foldText } from "../../../rules/text.js";
import { getSearchText } from "../../Components/lists/searchIndex.js";

const ID_FILTER_NAMES = ["userId", "outletId", "distributorId"];

const getSearchValues = row => [
    row.outletName,
    row.outletCode,
    row.distributorName,
    row.distributorCode,
];

/** The server searches by the distributor's code but does not return it. */
export const addDistributorCodes = (rows, distributorsById) =>
    rows.map(row => ({ ...row, distributorCode: distributorsById.get(row.distributorId)?.code }));

/** Applies the filters of GET /audits to `rows` that are already on the phone. */
export const filterAuditRows = (rows, filters) => {
    const query = foldText(filters.q ?? "");
    return rows.filter(
        row =>
            (!filters.from || row.date >= filters.from) &&
            (!filters.to || row.date <= filters.to) &&
            ID_FILTER_NAMES.every(name => !filters[name] || row[name] === filters[name]) &&
            (query === "" || getSearchText(row, getSearchValues).includes(query)),
    );
};

export const isStartedBefore = (audit, otherAudit) =>
    Date.parse(audit.startedAt) < Date.parse(otherAudit.startedAt);

/** An unsent local audit has the latest state and content; once submitted, the server's copy has. */
export const selectCurrentCopy = (localAudit, serverAudit) =>
    localAudit && localAudit.status !== "submitted"
        ? localAudit
        : (serverAudit ?? localAudit ?? undefined);

/** Returns one row per audit, newest first. Server rows keep the order of their pages. */
export const mergeAuditRows = (localRows, serverRows) => {
    const rows = [...serverRows];
    for (const localRow of localRows) {
        const matchIndex = rows.findIndex(row => row.id === localRow.id);
        if (matchIndex === -1) {
            const olderIndex = rows.findIndex(row => isStartedBefore(row, localRow));
            rows.splice(olderIndex === -1 ? rows.length : olderIndex, 0, localRow);
        } else {
            rows[matchIndex] = selectCurrentCopy(localRow, rows[matchIndex]);
        }
    }
    return rows;
};
