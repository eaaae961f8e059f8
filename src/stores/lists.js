import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useWorkspace } from "./syncContext.js";

const EMPTY_LIST = { items: [], byId: new Map() };

export const useRefreshLists = () => useWorkspace().lists.refreshLists;

/** Returns the stored territory list `name`, sorted by name. `error` is set only without data. */
export const useList = (name, { enabled = true } = {}) => {
    const { store, loadList, refreshLists } = useWorkspace().lists;

    useEffect(() => {
        if (enabled) {
            loadList(name);
        }
    }, [enabled, loadList, name]);

    const refresh = useCallback(async () => {
        await Promise.all([loadList(name), refreshLists()]);
    }, [loadList, refreshLists, name]);

    const selectList = ({ lists, isDownloaded, isRefreshing, error }) => {
        const list = enabled && isDownloaded ? lists[name] : undefined;
        const isMissing = enabled && !list;
        return {
            ...(list ?? EMPTY_LIST),
            isLoading: isMissing && !error,
            error: isMissing ? error : null,
            isRefreshing,
            refresh,
        };
    };
    return useStore(store, useShallow(selectList));
};
