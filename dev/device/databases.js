import { createStore } from "idb-keyval";
import { launchConfig } from "./launchConfig.js";
import { getSettings } from "./settings.js";

const isStale = name => name.startsWith("device-") && !name.endsWith(launchConfig.runId);

export const openDatabase = name => createStore(`device-${name}:${launchConfig.runId}`, "entries");

export const deleteStaleRuns = async () => {
    for (const key of Object.keys(localStorage).filter(isStale)) {
        localStorage.removeItem(key);
    }
    const databases = await indexedDB.databases();
    for (const name of databases.map(database => database.name).filter(isStale)) {
        indexedDB.deleteDatabase(name);
    }
};

export const assertFreeSpace = () => {
    if (getSettings().isStorageFull) {
        throw new Error("ENOSPC: no space left on device");
    }
};
