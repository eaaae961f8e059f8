// The requests that keep the phone's stored data current. Each sends only what has changed.
import { getAttendanceDayId } from "../../rules/attendance.js";
import { MAX_PAGE_SIZE } from "../../rules/limits.js";
import { BULK_TIMEOUT_MS } from "./connection.js";

export const getListChanges = (api, cursor) =>
    api.get("/changes", { cursor }, { timeoutMs: BULK_TIMEOUT_MS });

export const getLastVisitChanges = (api, cursor) =>
    api.get("/last-visits", { cursor }, { timeoutMs: BULK_TIMEOUT_MS });

export const getOpenFollowUpsIfChanged = (api, etag) =>
    api.getIfChanged("/followups", { done: false, limit: MAX_PAGE_SIZE }, etag);

/** Resolves like `api.getIfChanged`; `data` is null when `userId` has no day on `date`. */
export const getDayIfChanged = async (api, { userId, date, etag }) => {
    const { items } = await api.get("/attendance", { userId, from: date, to: date });
    if (items.length === 0) {
        return { data: null, etag: null };
    }
    return api.getIfChanged(`/attendance/${getAttendanceDayId(userId, date)}`, null, etag);
};
