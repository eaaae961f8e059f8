import { useNavigation } from "@react-navigation/native";
import { LogIn, MapPin } from "react-native-feather";
import { describeDate } from "../../../rules/dates.js";
import { describeCoordinates } from "../../../rules/geo.js";
import { AppText, Button, Card, Column, IconText, Pill, Row } from "../../Components/index.js";
import { useTodayAttendance } from "../../stores/today.js";
import DayTimes from "../capture/DayTimes.jsx";

const STATUS_PILLS = {
    none: { label: "Not started", tone: "neutral" },
    open: { label: "Day open", tone: "success" },
    closed: { label: "Day ended", tone: "brand" },
    autoClosed: { label: "Auto-closed", tone: "warning" },
};

const AttendanceCard = () => {
    const navigation = useNavigation();
    const { date, day, status, isOpen } = useTodayAttendance();
    const openCapture = mode => navigation.navigate("AttendanceCapture", { mode });

    return (
        <Card label="Attendance">
            <Row wrap justify="space-between">
                <Column gap="none">
                    <AppText heading variant="heading">
                        Attendance
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                        {describeDate(date, "EEEE, d MMMM")}
                    </AppText>
                </Column>
                <Pill dot {...STATUS_PILLS[status]} />
            </Row>
            {day ? (
                <>
                    <DayTimes day={day} />
                    <Row justify="space-between">
                        <IconText icon={MapPin} variant="caption">
                            {day.checkInAddress ? `${day.checkInAddress}\n` : null}
                            <AppText variant="caption" color="textSecondary">
                                {describeCoordinates({ lat: day.checkInLat, lng: day.checkInLng })}
                            </AppText>
                        </IconText>
                        {isOpen && (
                            <Button
                                compact
                                variant="dangerSoft"
                                label="End Day"
                                onPress={() => openCapture("end")}
                            />
                        )}
                    </Row>
                </>
            ) : (
                <Button icon={LogIn} label="Start Day" onPress={() => openCapture("start")} />
            )}
        </Card>
    );
};

export default AttendanceCard;
