import { delMany, get, getMany, keys, set, setMany } from "idb-keyval";
import { assertFreeSpace, openDatabase } from "./databases.js";

const database = openDatabase("storage");

export const storage = {
    getItem: async key => (await get(key, database)) ?? null,
    setItem: async (key, value) => {
        assertFreeSpace();
        await set(key, value, database);
    },
    getAllKeys: () => keys(database),
    getMany: async requestedKeys => {
        const values = await getMany(requestedKeys, database);
        return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: async entries => {
        assertFreeSpace();
        await setMany(Object.entries(entries), database);
    },
    removeMany: requestedKeys => delMany(requestedKeys, database),
};
