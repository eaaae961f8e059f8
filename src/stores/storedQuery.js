import { hashKey, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { isRejection } from "../Api/ApiError.js";
import { useUser } from "./session.js";
import { useWorkspace } from "./syncContext.js";

const STORED_QUERY_META = { isStored: true };

export const invalidateStoredQueries = queryClient =>
    queryClient.invalidateQueries({ predicate: query => query.meta?.isStored === true });

/** Appends the role, so that a demoted supervisor reads no earlier response, cached or stored. */
const useRoleQueryKey = queryKey => [...queryKey, useUser().role];

/** Returns the query for the stored copy of `queryKey`, and a wrapper that keeps that copy current. */
const useStoredCopy = (queryKey, enabled) => {
    const { queryCache } = useWorkspace();
    const queryHash = hashKey(queryKey);
    const copyQuery = useQuery({
        queryKey: ["storedCopy", queryHash],
        queryFn: () => queryCache.readResponse(queryHash),
        enabled,
        gcTime: 0,
    });

    const storeResult = async request => {
        try {
            const data = await request;
            queryCache.writeResponse(queryHash, data);
            return data;
        } catch (error) {
            if (isRejection(error)) {
                queryCache.writeResponse(queryHash, null);
            }
            throw error;
        }
    };

    return { copyQuery, storeResult };
};

const combineQueries = (query, copyQuery) => {
    const isRefused = query.isError && isRejection(query.error);
    const fetchedData = isRefused ? undefined : query.data;
    const storedData = isRefused ? undefined : (copyQuery.data ?? undefined);
    const hasData = fetchedData !== undefined || storedData !== undefined;
    const isLoading = !hasData && (query.isLoading || copyQuery.isLoading);
    return {
        fetchedData,
        storedData,
        state: {
            error: isLoading ? null : query.error,
            isLoading,
            isFromStorage: hasData && fetchedData === undefined,
            isRefreshing: query.isFetching,
            refetch: query.refetch,
        },
    };
};

/** Like `useQuery`, but shows the last response from storage until, or unless, a new one arrives. */
export const useStoredQuery = ({ queryKey, queryFn, enabled = true }) => {
    const roleQueryKey = useRoleQueryKey(queryKey);
    const { copyQuery, storeResult } = useStoredCopy(roleQueryKey, enabled);
    const query = useQuery({
        queryKey: roleQueryKey,
        queryFn: context => storeResult(queryFn(context)),
        enabled,
        meta: STORED_QUERY_META,
    });
    const { fetchedData, storedData, state } = combineQueries(query, copyQuery);
    return { ...state, data: state.isFromStorage ? storedData : fetchedData };
};

/** Like `useStoredQuery` for a list of `{items, next}` pages. Only the first page is stored. */
export const useStoredPages = ({ queryKey, fetchPage, enabled = true }) => {
    const roleQueryKey = useRoleQueryKey(queryKey);
    const { copyQuery, storeResult } = useStoredCopy(roleQueryKey, enabled);
    const query = useInfiniteQuery({
        queryKey: roleQueryKey,
        queryFn: ({ pageParam: cursor, signal }) => {
            const request = fetchPage({ cursor, signal });
            return cursor === null ? storeResult(request) : request;
        },
        initialPageParam: null,
        getNextPageParam: page => page.next,
        enabled,
        meta: STORED_QUERY_META,
    });
    const { fetchedData, storedData, state } = combineQueries(query, copyQuery);
    const items = useMemo(
        () => fetchedData?.pages.flatMap(page => page.items) ?? storedData?.items ?? [],
        [fetchedData, storedData],
    );
    return {
        ...state,
        items,
        totalCount: (fetchedData?.pages[0] ?? storedData)?.count,
        hasMore: query.hasNextPage,
        isLoadingMore: query.isFetchingNextPage,
        loadMore: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
    };
};
