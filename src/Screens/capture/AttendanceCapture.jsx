import { Moon } from "react-native-feather";
import { EmptyState, Screen } from "../../Components/index.js";
import { useTodayAttendance } from "../../stores/today.js";
import AttendanceForm from "./AttendanceForm.jsx";
import DaySummary from "./DaySummary.jsx";
import EndDayNotice from "./EndDayNotice.jsx";

const AttendanceCapture = ({ navigation, route }) => {
    const { day, status, startDay, endDay } = useTodayAttendance();

    const handleDayStarted = () => {
        // A second tap during the transition must not close the screen underneath as well.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };

    if (route.params.mode === "start") {
        return (
            <AttendanceForm
                title="Start Day"
                captureName="Check-in"
                onSubmit={startDay}
                onSubmitted={handleDayStarted}
            />
        );
    }
    if (status === "open") {
        return (
            <AttendanceForm
                title="End Day"
                captureName="Check-out"
                submitVariant="danger"
                onSubmit={endDay}
            >
                <EndDayNotice />
            </AttendanceForm>
        );
    }
    if (status === "closed") {
        return <DaySummary day={day} />;
    }
    return (
        <Screen title="End Day">
            <EmptyState
                icon={Moon}
                title="The day closed by itself at 23:59"
                message="It has no check-out time. Your supervisor can add one."
                action={{ label: "Back to Dashboard", onPress: () => navigation.popToTop() }}
            />
        </Screen>
    );
};

export default AttendanceCapture;
