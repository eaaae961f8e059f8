import { toLocalDate } from "../../../rules/dates.js";
import { listRecordDates, reconcileRecords } from "./reconcileRecords.js";

/** Waits for all of `promises`, then rejects with the first failure if there was one. */
const waitForAll = async promises => {
    await Promise.allSettled(promises);
    await Promise.all(promises);
};

const downloadRecordDays = async ({ serverDay, records, today }) => {
    const daysByDate = new Map();
    for (const date of listRecordDates(records)) {
        const day = date === today ? serverDay.getDay(date) : await serverDay.downloadDay(date);
        daysByDate.set(date, day);
    }
    return daysByDate;
};

/** Downloads what has changed on the server, then reconciles the accepted records with it. */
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
    await reconcileRecords(recordStore, {
        records: acceptedRecords,
        daysByDate: await downloadRecordDays({ serverDay, records: acceptedRecords, today }),
        openFollowUps: serverFollowUps.store.getState().items,
        // Today's records are read offline. Those of `serverDate` are, once a wrong clock is corrected.
        keptDates: [today, serverDate],
    });
};
