import { createStore } from "zustand/vanilla";
import { foldText } from "../../../rules/text.js";
import { isRejection } from "../../Api/ApiError.js";
import { getListChanges } from "../../Api/changes.js";
import { coalesceCalls, createSerialRunner, ignoreError } from "../concurrency.js";
import { createComparator } from "../sorting.js";
import { createCollection, mergeChanges } from "../storage/collection.js";

const CURSOR_NAME = "listCursor";
// Part of the storage format. At 100,000 outlets a bucket holds about 300 KB.
const BUCKET_COUNTS = {
    outlets: 128,
    products: 32,
    distributors: 32,
    srs: 16,
    users: 4,
    campaigns: 4,
    competitors: 4,
};
const LIST_NAMES = Object.keys(BUCKET_COUNTS);

const compareByName = createComparator("sortKey");

const indexItems = items => ({
    items: items.sort(compareByName),
    byId: new Map(items.map(item => [item.id, item])),
});

const createBatch = cursor => ({ cursor, isReset: false, changesByList: new Map() });

const addPageToBatch = (batch, page) => {
    const changesByList = page.reset ? new Map() : batch.changesByList;
    for (const name of LIST_NAMES.filter(listName => page.lists[listName])) {
        const changes = changesByList.get(name) ?? new Map();
        page.lists[name].removedIds.forEach(id => changes.set(id, null));
        for (const item of page.lists[name].items) {
            changes.set(item.id, { ...item, sortKey: foldText(item.name) });
        }
        changesByList.set(name, changes);
    }
    return { cursor: page.cursor, isReset: batch.isReset || page.reset, changesByList };
};

/** Keeps the territory lists on the phone. A list is read into memory on its first use. */
export const openTerritoryLists = async ({ api, storage }) => {
    const storedCursor = await storage.readValue(CURSOR_NAME).catch(() => null);
    const store = createStore(() => ({
        lists: {},
        isDownloaded: storedCursor !== null,
        isRefreshing: false,
        error: null,
    }));
    const runInOrder = createSerialRunner();
    const requestedNames = new Set();
    // Pages collect here until the last one, so no screen shows half a download, and a download
    // that loses its connection continues where it stopped.
    let batch = createBatch(storedCursor?.cursor ?? null);
    let hasUnreadableList = false;

    const getCollection = name =>
        createCollection(storage, { name: `list/${name}`, bucketCount: BUCKET_COUNTS[name] });

    const publishList = (name, items) =>
        store.setState(({ lists }) => ({ lists: { ...lists, [name]: indexItems(items) } }));

    const replaceLists = async changesByList => {
        await storage.writeValue(CURSOR_NAME, { cursor: null });
        for (const name of LIST_NAMES) {
            // Sorted buckets halve the comparisons of the sort that follows each read.
            const items = mergeChanges([], changesByList.get(name) ?? new Map()).sort(
                compareByName,
            );
            await getCollection(name).replaceItems(items);
            if (requestedNames.has(name)) {
                publishList(name, items);
            }
        }
    };

    const updateLists = async changesByList => {
        for (const [name, changes] of changesByList) {
            await getCollection(name).applyChanges(changes);
            const list = store.getState().lists[name];
            if (list) {
                publishList(name, mergeChanges(list.items, changes));
            }
        }
    };

    // The cursor is written last, so an interrupted commit is repeated.
    const commitBatch = async ({ cursor, isReset, changesByList }) => {
        if (isReset || changesByList.size > 0) {
            await (isReset ? replaceLists(changesByList) : updateLists(changesByList));
            await storage.writeValue(CURSOR_NAME, { cursor });
        }
    };

    const downloadChanges = async () => {
        if (hasUnreadableList) {
            hasUnreadableList = false;
            batch = createBatch(null);
        }
        let page;
        do {
            page = await getListChanges(api, batch.cursor);
            batch = addPageToBatch(batch, page);
        } while (page.hasMore);
        await runInOrder(() => commitBatch(batch));
        batch = createBatch(batch.cursor);
    };

    const refresh = coalesceCalls(async () => {
        store.setState({ isRefreshing: true, error: null });
        try {
            await downloadChanges();
            store.setState({ isRefreshing: false, isDownloaded: true });
        } catch (error) {
            // A refused cursor or an unreadable bucket would fail the same way every time.
            if (isRejection(error) || error.code === "storageRead") {
                batch = createBatch(null);
            }
            store.setState({ isRefreshing: false, error });
            throw error;
        }
    });

    const loadList = async name => {
        if (requestedNames.has(name)) {
            return;
        }
        requestedNames.add(name);
        try {
            await runInOrder(async () => publishList(name, await getCollection(name).readItems()));
        } catch {
            hasUnreadableList = true;
            await refresh().catch(() => requestedNames.delete(name));
        }
    };

    return { store, loadList, refresh, refreshLists: () => refresh().catch(ignoreError) };
};
