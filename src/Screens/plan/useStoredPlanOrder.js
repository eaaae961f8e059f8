import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useWorkspace } from "../../stores/syncContext.js";

const STORAGE_NAME = "planOrder";
const QUERY_KEY = [STORAGE_NAME];

/** Storage errors are ignored here, because a missing order is computed again. */
export const useStoredPlanOrder = () => {
    const { storage } = useWorkspace();
    const queryClient = useQueryClient();

    const { data: storedOrder, isPending } = useQuery({
        queryKey: QUERY_KEY,
        queryFn: () => storage.readValue(STORAGE_NAME),
        staleTime: Infinity,
    });

    const saveOrder = useCallback(
        order => {
            queryClient.setQueryData(QUERY_KEY, order);
            storage.writeValue(STORAGE_NAME, order).catch(() => {});
        },
        [queryClient, storage],
    );

    return { storedOrder, isPending, saveOrder };
};
