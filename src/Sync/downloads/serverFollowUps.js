import { createStore } from "zustand/vanilla";
import { getOpenFollowUpsIfChanged } from "../../Api/changes.js";
import { createCollection } from "../storage/collection.js";

const METADATA_NAME = "followUpMetadata";
const NOT_DOWNLOADED = { items: [], metadata: null };

/**
 * Keeps the earliest page of the server's open follow-ups. `metadata.includedRevisions` names the
 * local records that the server had accepted before the download, and that it therefore reflects.
 */
export const openServerFollowUps = async ({ api, storage }) => {
    const collection = createCollection(storage, { name: "followUps", bucketCount: 8 });
    const storedValue = await Promise.all([
        collection.readItems(),
        storage.readValue(METADATA_NAME),
    ])
        .then(([items, metadata]) => ({ items, metadata }))
        .catch(() => NOT_DOWNLOADED);
    const store = createStore(() => storedValue);

    const refresh = async includedRevisions => {
        const previous = store.getState();
        const response = await getOpenFollowUpsIfChanged(api, previous.metadata?.etag);
        const items = response ? response.data.items : previous.items;
        const version = response && {
            etag: response.etag,
            isTruncated: response.data.next !== null,
        };
        const metadata = { ...previous.metadata, ...version, includedRevisions };
        if (response) {
            await collection.replaceItems(items);
        }
        await storage.writeValue(METADATA_NAME, metadata);
        store.setState({ items, metadata });
    };

    return { store, refresh };
};
