import { getCaptureDate, toLocalDate } from "../../../rules/dates.js";
import { getUploadState, requeueRecord } from "../queue/record.js";

/** Waits for all of `promises`, then rejects with the first failure if there was one. */
const waitForAll = async promises => {
    await Promise.allSettled(promises);
    await Promise.all(promises);
};

const reconcileRecord = (record, { today, serverDate, isDayOnServer }) => {
    const captureDate = getCaptureDate(record.capturedAt);
    if (captureDate !== today) {
        // With a wrong phone clock, the records of `serverDate` are needed again once it is set right.
        return getUploadState(record) === "submitted" && captureDate !== serverDate ? null : record;
    }
    // A server that has lost a day it had accepted was restored from a backup.
    return isDayOnServer || record.type === "followUp" ? record : requeueRecord(record);
};

/**
 * Downloads what has changed on the server, then removes the records of other dates that the
 * download reflects in full. Today's records stay, so that they can be opened offline.
 */
export const refreshData = async ({
    api,
    clock,
    recordStore,
    downloads,
    getServerTimeMs,
    onUserLoaded,
}) => {
    const { lists, serverDay, serverFollowUps, lastVisits } = downloads;
    const today = toLocalDate(clock.getNow());
    const acceptedRecords = recordStore
        .listRecords()
        .filter(record => record.state === "submitted");
    await waitForAll([
        lists.refresh(),
        api.verifySession().then(onUserLoaded),
        serverDay.refresh(today),
        serverFollowUps.refresh(acceptedRecords.map(record => record.revision)),
        lastVisits.refresh(),
    ]);
    const serverDate = toLocalDate(new Date(getServerTimeMs()));
    const isDayOnServer = serverDay.getDay(today) !== null;
    for (const { key, revision } of acceptedRecords) {
        await recordStore.updateRecord(key, record =>
            record?.revision === revision
                ? reconcileRecord(record, { today, serverDate, isDayOnServer })
                : record,
        );
    }
};
