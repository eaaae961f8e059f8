import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useDevice } from "../../Device/DeviceContext.js";
import { useSession, useUser } from "../../stores/session.js";
import { createScopedStorage } from "../../Sync/storage/scopedStorage.js";

const STORAGE_NAME = "planOrder";
const QUERY_KEY = [STORAGE_NAME];

/** Storage errors are ignored here, because a missing order is computed again. */
export const useStoredPlanOrder = () => {
    const device = useDevice();
    const { serverUrl } = useSession();
    const userId = useUser().id;
    const queryClient = useQueryClient();
    const storage = useMemo(
        () => createScopedStorage(device.storage, { serverUrl, userId }),
        [device, serverUrl, userId],
    );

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
