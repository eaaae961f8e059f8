import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { sendXhrRequest } from "../Api/xhrTransport.js";
import { startTimer } from "../Sync/concurrency.js";
import { createSessionManager } from "../Sync/sessionManager.js";
import { createClockStore } from "./clockStore.js";
import { invalidateStoredQueries } from "./storedQuery.js";
import { SyncContext } from "./syncContext.js";

// Requests are always attempted, because the device's network state is only a hint.
const createQueryClient = () =>
    new QueryClient({
        defaultOptions: {
            queries: { networkMode: "always", retry: false },
            mutations: { networkMode: "always" },
        },
    });

/** Returns a new QueryClient for each `workspace`, so that no response outlives its sign-in. */
const useWorkspaceQueryClient = workspace => {
    const [scope, setScope] = useState(() => ({ workspace, queryClient: createQueryClient() }));
    if (scope.workspace !== workspace) {
        setScope({ workspace, queryClient: createQueryClient() });
    }
    const { queryClient } = scope;

    useEffect(
        () => workspace?.uploadBatches.subscribe(() => invalidateStoredQueries(queryClient)),
        [workspace, queryClient],
    );

    return queryClient;
};

const SyncProvider = ({ device, defaultServerUrl, children }) => {
    const [context] = useState(() => ({
        clockStore: createClockStore(device.clock),
        sessionManager: createSessionManager({
            device,
            defaultServerUrl,
            transport: sendXhrRequest,
            startTimer,
        }),
    }));
    const { clockStore, sessionManager } = context;
    const queryClient = useWorkspaceQueryClient(
        useStore(sessionManager.store, state => state.workspace),
    );

    useEffect(() => sessionManager.start(), [sessionManager]);
    useEffect(() => clockStore.startPolling(), [clockStore]);

    useEffect(
        () =>
            device.network.subscribe(isOnline => {
                if (isOnline) {
                    queryClient.invalidateQueries({
                        predicate: query => query.state.error?.isOffline === true,
                    });
                }
            }),
        [device, queryClient],
    );

    useEffect(() => {
        const subscription = AppState.addEventListener("change", appState => {
            focusManager.setFocused(appState === "active");
            if (appState === "active") {
                clockStore.updateNow();
                sessionManager.refreshAll();
            }
        });
        return () => subscription.remove();
    }, [clockStore, sessionManager, queryClient]);

    return (
        <SyncContext.Provider value={context}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </SyncContext.Provider>
    );
};

export default SyncProvider;
