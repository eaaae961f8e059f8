import { getSettings, settingsStore } from "./settings.js";

// This only reports airplane mode. The dev server or the test harness drops the requests.
export const network = {
    setServerUrl: () => {},
    subscribe: listener => {
        listener(!getSettings().isAirplaneMode);
        return settingsStore.subscribe((settings, previousSettings) => {
            if (settings.isAirplaneMode !== previousSettings.isAirplaneMode) {
                listener(!settings.isAirplaneMode);
            }
        });
    },
};
