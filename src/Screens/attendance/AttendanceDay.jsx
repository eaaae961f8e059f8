import { Edit2 } from "react-native-feather";
import { isSupervisor } from "../../../rules/accounts.js";
import { describeDate } from "../../../rules/dates.js";
import { HeaderButton, QueryState, RefreshErrorNotice, Screen } from "../../Components/index.js";
import { useUser } from "../../stores/session.js";
import DayDetails from "./DayDetails.jsx";
import { useAttendanceDay } from "./useAttendance.js";

const AttendanceDay = ({ navigation, route }) => {
    const query = useAttendanceDay(route.params.dayId);
    const day = query.data;
    const canCorrect = isSupervisor(useUser()) && Boolean(day);
    const openCorrection = () =>
        navigation.navigate("AttendanceCorrection", { userId: day.userId, date: day.date });

    return (
        <Screen
            title={day ? describeDate(day.date, "EEE d MMM yyyy") : "Attendance"}
            actions={
                canCorrect && (
                    <HeaderButton icon={Edit2} label="Correct this day" onPress={openCorrection} />
                )
            }
            onRefresh={query.refetch}
        >
            {day && <RefreshErrorNotice query={query} />}
            <QueryState query={query}>
                {() => <DayDetails day={day} onCorrect={canCorrect ? openCorrection : null} />}
            </QueryState>
        </Screen>
    );
};

export default AttendanceDay;
