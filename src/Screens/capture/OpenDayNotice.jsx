import { useNavigation } from "@react-navigation/native";
import { OPEN_DAY_REQUIRED_MESSAGE } from "../../../rules/attendance.js";
import { Notice } from "../../Components/index.js";
import { useTodayAttendance } from "../../stores/today.js";

const OpenDayNotice = () => {
    const navigation = useNavigation();
    const { status } = useTodayAttendance();
    const startDay = () => navigation.navigate("AttendanceCapture", { mode: "start" });
    const guidance =
        status === "none"
            ? { action: { label: "Start Day", onPress: startDay } }
            : { message: "Today has ended. You can start again tomorrow." };

    return <Notice tone="warning" title={OPEN_DAY_REQUIRED_MESSAGE} {...guidance} />;
};

export default OpenDayNotice;
