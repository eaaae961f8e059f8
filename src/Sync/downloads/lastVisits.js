import { isRejection } from "../../Api/ApiError.js";
import { getLastVisitChanges } from "../../Api/changes.js";

const CURSOR_NAME = "lastVisitCursor";

const getValueName = outletId => `lastVisit/${outletId}`;

/**
 * Keeps the user's latest audit of each outlet, one storage value each, read only on demand. A value
 * stays when its outlet is unassigned, because the cursor would not deliver it again.
 */
export const createLastVisits = ({ api, storage }) => {
    const downloadChanges = async initialCursor => {
        let page = { cursor: initialCursor, hasMore: true };
        while (page.hasMore) {
            page = await getLastVisitChanges(api, page.cursor);
            await storage.writeValues(page.items.map(item => [getValueName(item.outletId), item]));
            await storage.writeValue(CURSOR_NAME, page.cursor);
        }
    };

    const refresh = async () => {
        const cursor = await storage.readValue(CURSOR_NAME).catch(() => null);
        await downloadChanges(cursor).catch(error =>
            cursor && isRejection(error) ? downloadChanges(null) : Promise.reject(error),
        );
    };

    return {
        refresh,
        readLastVisit: outletId => storage.readValue(getValueName(outletId)),
    };
};
