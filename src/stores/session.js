import { useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { isClockConfirmed, isClockWrong } from "../Sync/views/clockCheck.js";
import { useClockValue } from "./clock.js";
import { SyncContext, useSessionState, useWorkspace } from "./syncContext.js";

export const SESSION_END_MESSAGES = {
    expired: "You were signed out. Sign in again; your unsent work is still on this phone.",
    unreadable: "The phone could not unlock your sign-in. Sign in again; your unsent work is safe.",
};

const MINUTE_MS = 60_000;

export const useSession = () => {
    const { actions } = useContext(SyncContext).sessionManager;
    return useSessionState(useShallow(({ workspace, ...state }) => ({ ...state, ...actions })));
};

const useConnectionState = selector => useStore(useWorkspace().connectionStore, selector);

export const useUser = () => useConnectionState(state => state.session.user);

export const useApi = () => useWorkspace().api;

export const useIsOnline = () => useConnectionState(state => state.isOnline);

// Whole minutes, so that the latency of each response does not cause a render.
const getRoundedSkewMs = ({ clockSkewMs }) =>
    clockSkewMs === null ? null : Math.floor(clockSkewMs / MINUTE_MS + 0.5) * MINUTE_MS;

export const useRefreshAll = () => useWorkspace().refreshAll;

const useRefreshState = selector => useStore(useWorkspace().refreshScheduler.store, selector);

export const useIsClockWrong = () => {
    const clockSkewMs = useConnectionState(getRoundedSkewMs);
    const lastServerTimeMs = useRefreshState(state => state.lastRefresh?.serverTimeMs);
    return useClockValue(now => isClockWrong({ now, clockSkewMs, lastServerTimeMs }));
};

export const useIsClockConfirmed = () => {
    const { refreshScheduler } = useWorkspace();
    // `lastRefresh` needs no subscription: it changes only after a response has set `clockSkewMs`.
    return useConnectionState(({ clockSkewMs }) =>
        isClockConfirmed({
            clockSkewMs,
            lastRefresh: refreshScheduler.store.getState().lastRefresh,
        }),
    );
};
