import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { isSupervisor } from "../../../rules/accounts.js";
import { useList } from "../../stores/lists.js";
import { useIsOnline, useUser } from "../../stores/session.js";
import { COVERAGE_QUERY_KEY, useStreetTileStore } from "./tiles/useStreetTileStore.js";

// A map without stored tiles says so itself, and the download resumes when the signal returns.
const ignoreFailure = () => {};

/** Keeps the street tiles around a rep's outlets on the phone. It renders nothing. */
const StreetTileDownloader = () => {
    const store = useStreetTileStore();
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    const isRep = !isSupervisor(useUser());
    const [coverage, setCoverage] = useState(undefined);
    const { items: outlets, isLoading, error } = useList("outlets", { enabled: isRep });
    const canDownload = isRep && isOnline && coverage !== undefined && !isLoading && !error;

    useEffect(() => {
        const refreshCoverage = async () => {
            setCoverage(
                queryClient.setQueryData(COVERAGE_QUERY_KEY, await store.refreshCoverage()),
            );
        };
        if (isOnline) {
            refreshCoverage().catch(ignoreFailure);
        }
    }, [isOnline, queryClient, store]);

    useEffect(() => {
        const controller = new AbortController();
        if (canDownload) {
            store.storeTilesAround(outlets, coverage, controller.signal).catch(ignoreFailure);
        }
        return () => controller.abort();
    }, [canDownload, coverage, outlets, store]);

    return null;
};

export default StreetTileDownloader;
