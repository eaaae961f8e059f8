import { createStore } from "zustand/vanilla";
import { getDayIfChanged } from "../../Api/changes.js";

const VALUE_NAME = "serverDay";

/** Keeps the server's copy of the user's current attendance day, with its visits. */
export const openServerDay = async ({ api, storage, userId }) => {
    const storedValue = await storage.readValue(VALUE_NAME).catch(() => null);
    const store = createStore(() => storedValue ?? { day: null, etag: null });

    const getDay = date => {
        const { day } = store.getState();
        return day?.date === date ? day : null;
    };

    const refresh = async date => {
        const { day, etag } = store.getState();
        const response = await getDayIfChanged(api, { userId, date, etag: getDay(date) && etag });
        if (response && (response.data || day)) {
            const value = { day: response.data, etag: response.etag };
            await storage.writeValue(VALUE_NAME, value);
            store.setState(value);
        }
    };

    /** Resolves with the server's day on `date`, or null, without storing it. */
    const downloadDay = async date => (await getDayIfChanged(api, { userId, date })).data;

    return { store, getDay, refresh, downloadDay };
};
