import { createLinks } from "../../src/Device/createLinks.js";
import { recordOpenedUrl } from "./activity.js";
import { launchConfig } from "./launchConfig.js";
import { getSettings } from "./settings.js";

const listeners = new Set();

// The part of React Native's Linking module that createLinks calls.
const linking = {
    openURL: async url => {
        if (!getSettings().canOpenLinks) {
            throw new Error(`No app can open ${url}`);
        }
        recordOpenedUrl(url);
    },
    openSettings: async () => recordOpenedUrl("app-settings:"),
    getInitialURL: async () => launchConfig.initialUrl ?? null,
    addEventListener: (_type, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    },
};

export const links = createLinks({ linking, platform: "android" });

/** Simulates a tap on `url` in another app. */
export const deliverLink = url => listeners.forEach(listener => listener({ url }));
