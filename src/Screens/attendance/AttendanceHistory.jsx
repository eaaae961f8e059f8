import { useCallback, useState } from "react";
import { Calendar, Plus } from "react-native-feather";
import { isSupervisor } from "../../../rules/accounts.js";
import { describeDate, getMonthRange } from "../../../rules/dates.js";
import ExportButton from "../../Components/ExportButton.jsx";
import {
    EmptyState,
    HeaderButton,
    Notice,
    PagedList,
    Screen,
    StoredListPicker,
} from "../../Components/index.js";
import { useUser } from "../../stores/session.js";
import { useToday } from "../../stores/today.js";
import DayRow from "./DayRow.jsx";
import MonthPicker from "./MonthPicker.jsx";
import MonthTotals from "./MonthTotals.jsx";
import { useAttendanceDays } from "./useAttendance.js";

const getMonthOfDate = date => {
    const [year, month] = date.split("-").map(Number);
    return { year, month };
};

// A total of part of the month would be mistaken for the whole, so it needs every row.
const renderTotals = (query, days) => {
    if (query.hasMore) {
        return <Notice message="Choose a person to see their total, or export everyone's." />;
    }
    const isServerListMissing =
        query.isLoading || (Boolean(query.error) && query.items.length === 0);
    return days.length === 0 || isServerListMissing ? null : <MonthTotals days={days} />;
};

const AttendanceHistory = ({ navigation, route }) => {
    const canSeeTeam = isSupervisor(useUser());
    const currentMonth = getMonthOfDate(useToday());
    const [selectedMonth, setSelectedMonth] = useState(currentMonth);
    const [userId, setUserId] = useState(route.params?.userId ?? null);
    const filters = { ...getMonthRange(selectedMonth.year, selectedMonth.month), userId };
    const { query, days } = useAttendanceDays(filters);
    const isWholeTeam = canSeeTeam && !userId;
    // Only the first page is stored, and the team's month may have more.
    const mayBePartial = isWholeTeam && query.isFromStorage;

    const openDay = useCallback(
        day => navigation.navigate("AttendanceDay", { dayId: day.id }),
        [navigation],
    );

    return (
        <Screen
            title="Attendance History"
            scroll={false}
            actions={
                <>
                    {canSeeTeam && (
                        <HeaderButton
                            icon={Plus}
                            label="Add a missing day"
                            onPress={() => navigation.navigate("AttendanceCorrection", { userId })}
                        />
                    )}
                    <ExportButton kinds={["attendance"]} filters={filters} />
                </>
            }
            toolbar={
                <>
                    {canSeeTeam && (
                        <StoredListPicker
                            listName="users"
                            label="Person"
                            compact
                            hideLabel
                            clearLabel="Everyone"
                            value={userId}
                            onChange={setUserId}
                        />
                    )}
                    <MonthPicker
                        value={selectedMonth}
                        currentMonth={currentMonth}
                        onChange={setSelectedMonth}
                    />
                </>
            }
        >
            <PagedList
                key={JSON.stringify(filters)}
                query={query}
                items={days}
                header={mayBePartial ? null : renderTotals(query, days)}
                renderItem={({ item }) => (
                    <DayRow day={item} showName={isWholeTeam} onPress={openDay} />
                )}
                empty={
                    <EmptyState
                        icon={Calendar}
                        title={`No days in ${describeDate(filters.from, "MMMM yyyy")}`}
                        message="A day appears here after Start Day. Choose another month to look further back."
                    />
                }
            />
        </Screen>
    );
};

export default AttendanceHistory;
