import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useDevice } from "../../../Device/DeviceContext.js";
import { useApi, useSession, useUser } from "../../../stores/session.js";
import { createStreetTileStore } from "./streetTileStore.js";

export const COVERAGE_QUERY_KEY = ["map", "coverage"];

export const useStreetTileStore = () => {
    const api = useApi();
    const { storage } = useDevice();
    const { serverUrl } = useSession();
    const scope = `${encodeURIComponent(serverUrl)}/${useUser().id}`;
    return useMemo(() => createStreetTileStore({ api, storage, scope }), [api, storage, scope]);
};

/** Returns the server's street coverage, null when it has none, or undefined while loading. */
export const useStreetCoverage = () => {
    const { loadCoverage } = useStreetTileStore();
    const query = useQuery({
        queryKey: COVERAGE_QUERY_KEY,
        queryFn: loadCoverage,
        staleTime: Infinity,
    });
    // A retry after a failure is pending again, but must not blank a map that is already drawn.
    return query.isFetched ? (query.data ?? null) : undefined;
};
