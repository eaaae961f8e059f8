import { useMemo } from "react";
import { useStore } from "zustand";
import { countUploads, listUploadItems } from "../Sync/views/uploads.js";
import { useDraftView, useRecords, useWorkspace } from "./syncContext.js";

export const useUploadCounts = () => useDraftView(countUploads);

export const useUploads = () => {
    const { queue, recordStore } = useWorkspace();
    const records = useRecords();
    const queueState = useStore(queue.store);
    return {
        items: useMemo(() => listUploadItems(records, queueState), [records, queueState]),
        unreadableCount: useStore(recordStore.store, state => state.unreadableCount),
        sendNow: queue.sendNow,
    };
};

export const useFailedUploadActions = () => useWorkspace().failedUploads;
