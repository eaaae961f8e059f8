import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import { DEFAULT_SETTINGS } from "./defaultSettings.js";
import { launchConfig } from "./launchConfig.js";

const STORAGE_KEY = `device-settings:${launchConfig.runId}`;

/** The simulated hardware state, shared through localStorage by the app and the dev panel. */
export const settingsStore = createStore(
    persist(() => ({ ...DEFAULT_SETTINGS, ...launchConfig.settings }), { name: STORAGE_KEY }),
);

window.addEventListener("storage", event => {
    if (event.key === STORAGE_KEY) {
        settingsStore.persist.rehydrate();
    }
});

export const getSettings = () => settingsStore.getState();

export const changeSettings = changes => {
    const unknownName = Object.keys(changes).find(name => !(name in DEFAULT_SETTINGS));
    if (unknownName) {
        throw new Error(`Unknown device setting "${unknownName}"`);
    }
    settingsStore.setState(changes);
};
