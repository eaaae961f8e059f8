import { replaceEqualDeep } from "@tanstack/react-query";
import { createContext, useContext, useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";

/** Holds `{sessionManager, clockStore}`. */
export const SyncContext = createContext(null);

export const useSessionState = selector =>
    useStore(useContext(SyncContext).sessionManager.store, selector);

export const useWorkspace = () => useSessionState(state => state.workspace);

/** Returns the local records, without the drafts. */
export const useRecords = () => useStore(useWorkspace().recordStore.store, state => state.records);

const createDerivedSource = (stores, deriveValue) => {
    let states = [];
    let value;
    return {
        subscribe: listener => {
            const unsubscribers = stores.map(store => store.subscribe(listener));
            return () => unsubscribers.forEach(unsubscribe => unsubscribe());
        },
        getSnapshot: () => {
            if (stores.some((store, index) => store.getState() !== states[index])) {
                states = stores.map(store => store.getState());
                value = replaceEqualDeep(value, deriveValue(...states));
            }
            return value;
        },
    };
};

/**
 * Returns `deriveValue(records, downloadState)`, and renders again only when the content of that
 * value changes. `deriveValue` must be a stable function; `downloadStore` is optional.
 */
export const useRecordView = (deriveValue, downloadStore) => {
    const { store } = useWorkspace().recordStore;
    const source = useMemo(() => {
        const records = { subscribe: store.subscribe, getState: () => store.getState().records };
        return createDerivedSource([records, downloadStore].filter(Boolean), deriveValue);
    }, [store, downloadStore, deriveValue]);
    return useSyncExternalStore(source.subscribe, source.getSnapshot);
};

/** Like `useRecordView` for `deriveValue({records, drafts})`, which runs after every draft save. */
export const useDraftView = deriveValue => {
    const { store } = useWorkspace().recordStore;
    const source = useMemo(() => createDerivedSource([store], deriveValue), [store, deriveValue]);
    return useSyncExternalStore(source.subscribe, source.getSnapshot);
};
