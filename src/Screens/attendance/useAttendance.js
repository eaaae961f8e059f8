import { useMemo } from "react";
import { getAttendanceDay, listAttendanceDays } from "../../Api/attendance.js";
import { useApi, useUser } from "../../stores/session.js";
import { useStoredPages, useStoredQuery } from "../../stores/storedQuery.js";
import { useRecords } from "../../stores/syncContext.js";
import { useNow } from "../../stores/today.js";
import { mergeDayDetail, mergeDays } from "./localDays.js";

const useLocalState = () => {
    const records = useRecords();
    const user = useUser();
    const now = useNow();
    return useMemo(() => ({ records, user, now }), [records, user, now]);
};

/** Returns the paged `query` and its `days`, the phone's unsent ones included. */
export const useAttendanceDays = ({ from, to, userId }) => {
    const api = useApi();
    const local = useLocalState();
    const query = useStoredPages({
        queryKey: ["attendance", "days", { from, to, userId }],
        fetchPage: ({ cursor, signal }) =>
            listAttendanceDays(api, { from, to, userId, cursor }, { signal }),
    });
    const days = useMemo(() => {
        const includesOwnDays = !userId || userId === local.user.id;
        const isIncluded = ({ date }) => includesOwnDays && date >= from && date <= to;
        return mergeDays(query.items, local, isIncluded);
    }, [from, local, query.items, to, userId]);
    return { query, days };
};

export const useAttendanceDay = dayId => {
    const api = useApi();
    const local = useLocalState();
    const query = useStoredQuery({
        queryKey: ["attendance", "day", dayId],
        queryFn: ({ signal }) => getAttendanceDay(api, dayId, { signal }),
    });
    const day = useMemo(() => mergeDayDetail(query.data, local, dayId), [dayId, local, query.data]);
    const isOnlyOnPhone = Boolean(day) && !day.receivedAt;
    return { ...query, data: day, error: isOnlyOnPhone ? null : query.error };
};
