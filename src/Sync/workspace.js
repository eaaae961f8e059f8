import { createStore } from "zustand/vanilla";
import { createAttendanceActions } from "./captures/attendance.js";
import { createAuditCaptures } from "./captures/audits.js";
import { createVisitActions } from "./captures/visits.js";
import { createLastVisits } from "./downloads/lastVisits.js";
import { refreshData } from "./downloads/refreshData.js";
import { openRefreshScheduler } from "./downloads/refreshScheduler.js";
import { openServerDay } from "./downloads/serverDay.js";
import { openServerFollowUps } from "./downloads/serverFollowUps.js";
import { openTerritoryLists } from "./downloads/territoryLists.js";
import { createFailedUploadActions } from "./queue/failedUploads.js";
import { createUploadQueue } from "./queue/uploadQueue.js";
import { createQueryCache } from "./storage/queryCache.js";
import { openRecordStore } from "./storage/recordStore.js";
import { createScopedStorage } from "./storage/scopedStorage.js";
import { isClockConfirmed } from "./views/clockCheck.js";
import { mergeDay } from "./views/today.js";

const openDownloads = async ({ api, storage, userId }) => {
    const lastVisits = createLastVisits({ api, storage });
    const [lists, serverDay, serverFollowUps] = await Promise.all([
        openTerritoryLists({ api, storage }),
        openServerDay({ api, storage, userId }),
        openServerFollowUps({ api, storage }),
    ]);
    return { lists, serverDay, serverFollowUps, lastVisits };
};

/**
 * Opens everything that belongs to the user of `sessionClient` on their server. It reads only
 * storage; no request is made until `refreshAll` or a capture.
 */
export const openWorkspace = async ({ device, sessionClient, startTimer }) => {
    const { clock, photos } = device;
    const { api, store: connectionStore, updateUser } = sessionClient;
    const { serverUrl, user } = connectionStore.getState().session;
    const userId = user.id;
    const storage = createScopedStorage(device.storage, { serverUrl, userId });
    const [recordStore, downloads] = await Promise.all([
        openRecordStore(storage),
        openDownloads({ api, storage, userId }),
    ]);
    const getServerTimeMs = () => connectionStore.getState().serverTimeMs;
    const refreshScheduler = await openRefreshScheduler({
        storage,
        clock,
        startTimer,
        refreshData: () =>
            refreshData({
                api,
                clock,
                recordStore,
                downloads,
                getServerTimeMs,
                onUserLoaded: updateUser,
            }),
        getServerTimeMs,
    });
    // Changes each time the queue goes idle after an upload, so that histories can refetch.
    const uploadBatches = createStore(() => ({ count: 0 }));
    const queue = createUploadQueue({
        api,
        recordStore,
        photos,
        clock,
        startTimer,
        onSettled: () => uploadBatches.setState(({ count }) => ({ count: count + 1 })),
    });

    const getServerDay = downloads.serverDay.getDay;
    const hasConfirmedClock = () =>
        isClockConfirmed({
            clockSkewMs: connectionStore.getState().clockSkewMs,
            lastRefresh: refreshScheduler.store.getState().lastRefresh,
        });
    const getDay = date => {
        const { records } = recordStore.store.getState();
        return mergeDay({
            records,
            serverDay: getServerDay(date),
            userId,
            date,
            ignoresMisdated: hasConfirmedClock(),
        });
    };
    const audits = createAuditCaptures({ clock, photos, recordStore, getDay });

    const refreshAll = () => {
        queue.sendNow();
        return refreshScheduler.refresh();
    };

    /** Stops all requests and timers, and resolves once every accepted capture is stored. */
    const close = async () => {
        api.close();
        queue.stop();
        refreshScheduler.stop();
        await audits.waitForSaves();
        await recordStore.waitForWrites();
        storage.close();
    };

    return {
        api,
        connectionStore,
        storage,
        recordStore,
        queue,
        uploadBatches,
        refreshScheduler,
        ...downloads,
        queryCache: createQueryCache(storage),
        audits,
        attendance: createAttendanceActions({
            userId,
            clock,
            recordStore,
            getServerDay,
            hasConfirmedClock,
        }),
        visits: createVisitActions({ clock, recordStore, getDay }),
        failedUploads: createFailedUploadActions({ recordStore, photos }),
        getDay,
        refreshAll,
        close,
    };
};
