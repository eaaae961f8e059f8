import { useNavigation } from "@react-navigation/native";
import { UploadCloud } from "react-native-feather";
import { describeDate } from "../../../rules/dates.js";
import { describeCount } from "../../../rules/numbers.js";
import { Button, Card, Notice, Screen, ValueRow } from "../../Components/index.js";
import { useTodayVisits } from "../../stores/today.js";
import { useUploadCounts } from "../../stores/uploads.js";
import DayTimes from "./DayTimes.jsx";
import SavedHeading from "./SavedHeading.jsx";

const UnsentWorkNotice = ({ onOpenUploads }) => {
    const { pendingCount, failedCount, draftCount } = useUploadCounts();
    const lines = [
        pendingCount > 0 &&
            `${describeCount(pendingCount, "record")} waiting. Keep the app open where there is signal.`,
        failedCount > 0 && `${describeCount(failedCount, "failed upload")} to check.`,
        draftCount > 0 && `${describeCount(draftCount, "draft")} to finish or delete.`,
    ].filter(Boolean);

    if (lines.length === 0) {
        return <Notice tone="success" title="Everything is sent" />;
    }
    return (
        <Notice
            tone="warning"
            icon={UploadCloud}
            title="Still to send"
            message={lines.join("\n")}
            action={{ label: "Open Uploads", onPress: onOpenUploads }}
        />
    );
};

const DaySummary = ({ day }) => {
    const navigation = useNavigation();
    const visits = useTodayVisits();
    const auditCount = visits.filter(visit => visit.type === "audit").length;

    return (
        <Screen
            title="End Day"
            footer={<Button label="Back to Dashboard" onPress={() => navigation.popToTop()} />}
        >
            <SavedHeading title="Day ended" subtitle={describeDate(day.date, "EEEE, d MMMM")} />
            <Card>
                <DayTimes day={day} />
                <ValueRow label="Audits" value={String(auditCount)} />
                <ValueRow label="Closed or refused" value={String(visits.length - auditCount)} />
            </Card>
            <UnsentWorkNotice onOpenUploads={() => navigation.navigate("Uploads")} />
        </Screen>
    );
};

export default DaySummary;
