import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useStore } from "zustand";
import { findRecord } from "../Sync/queue/record.js";
import {
    listAuditRows,
    listDraftSummaries,
    mergeLastVisit,
    toAuditDetail,
} from "../Sync/views/audits.js";
import { useUser } from "./session.js";
import { useDraftView, useRecordView, useWorkspace } from "./syncContext.js";

export const useAuditActions = () => useWorkspace().audits.actions;

export const useDraftSaveError = auditId =>
    useStore(useWorkspace().audits.saveErrors, errors => errors[auditId] ?? null);

const selectDraftSummaries = ({ drafts }) => listDraftSummaries(drafts);

export const useDrafts = () => useDraftView(selectDraftSummaries);

export const useLocalAudits = () => {
    const user = useUser();
    return useDraftView(
        useCallback(({ drafts, records }) => listAuditRows([...drafts, ...records], user), [user]),
    );
};

export const useLocalAudit = auditId => {
    const user = useUser();
    const deriveDetail = useCallback(
        records => {
            const record = findRecord(records, "audit", auditId);
            return record && toAuditDetail(record, user);
        },
        [auditId, user],
    );
    return useRecordView(deriveDetail);
};

/** An unreadable last visit counts as none: it only supplies hints. */
export const useLastVisit = outletId => {
    const { lastVisits, refreshScheduler } = useWorkspace();
    const lastRefreshAt = useStore(refreshScheduler.store, state => state.lastRefresh?.at);
    const { data, isPending } = useQuery({
        queryKey: ["lastVisit", outletId, lastRefreshAt],
        queryFn: () => lastVisits.readLastVisit(outletId),
        placeholderData: (previousData, previousQuery) =>
            previousQuery?.queryKey[1] === outletId ? previousData : undefined,
    });
    const deriveLastVisit = useCallback(
        records => mergeLastVisit({ records, storedVisit: data, outletId }),
        [data, outletId],
    );
    return { lastVisit: useRecordView(deriveLastVisit), isLoading: isPending };
};
