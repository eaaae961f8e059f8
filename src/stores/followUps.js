import { useCallback } from "react";
import { useStore } from "zustand";
import { mergeFollowUps } from "../Sync/views/followUps.js";
import { useToday } from "./clock.js";
import { useUser } from "./session.js";
import { useRecordView, useWorkspace } from "./syncContext.js";

export const useFollowUps = () => {
    const {
        serverFollowUps: { store },
        refreshScheduler,
        visits,
    } = useWorkspace();
    const user = useUser();
    const today = useToday();
    const deriveItems = useCallback(
        (records, serverFollowUps) => mergeFollowUps({ serverFollowUps, records, user, today }),
        [user, today],
    );
    const isDownloaded = useStore(store, state => state.metadata !== null);
    const error = useStore(refreshScheduler.store, state => (isDownloaded ? null : state.error));
    return {
        items: useRecordView(deriveItems, store),
        isTruncated: useStore(store, state => state.metadata?.isTruncated ?? false),
        isLoading: !isDownloaded && !error,
        error,
        setFollowUpDone: visits.setFollowUpDone,
    };
};
