import { useNavigation } from "@react-navigation/native";
import { CheckCircle, CheckSquare, ShoppingBag, UploadCloud } from "react-native-feather";
import { describeCount, describeInteger } from "../../../rules/numbers.js";
import { isFollowUpDue } from "../../../rules/plan.js";
import { FigureCard, Grid } from "../../Components/index.js";
import { useFollowUps } from "../../stores/followUps.js";
import { useToday, useTodayAttendance, useTodayVisits } from "../../stores/today.js";
import { useUploadCounts } from "../../stores/uploads.js";

/** A list that has not loaded has an unknown count, which must not read as zero. */
const describeListCount = (list, count) =>
    list.isLoading || list.error ? "—" : describeInteger(count);

const VisitsFigure = () => {
    const navigation = useNavigation();
    const { day } = useTodayAttendance();
    const visits = useTodayVisits();
    const auditCount = visits.filter(visit => visit.type === "audit").length;
    return (
        <FigureCard
            icon={CheckCircle}
            tone="success"
            value={describeInteger(visits.length)}
            label="Visits today"
            caption={describeCount(auditCount, "audit")}
            onPress={() =>
                day
                    ? navigation.navigate("AttendanceDay", { dayId: day.id })
                    : navigation.navigate("Plan")
            }
        />
    );
};

const OutletsFigure = ({ plan }) => {
    const navigation = useNavigation();
    return (
        <FigureCard
            icon={ShoppingBag}
            value={describeListCount(plan, plan.stops.length)}
            label="Outlets today"
            caption={`of ${describeListCount(plan, plan.assignedCount)} assigned`}
            onPress={() => navigation.navigate("Plan")}
        />
    );
};

const describeUploads = ({ pendingCount, failedCount, draftCount }) => {
    if (failedCount > 0) {
        return { tone: "error", caption: `${describeInteger(failedCount)} failed` };
    }
    if (draftCount > 0) {
        return { tone: "warning", caption: `${describeCount(draftCount, "draft")} to finish` };
    }
    return pendingCount > 0
        ? { tone: "warning", caption: "Safe on this phone" }
        : { tone: "indigo", caption: "All sent" };
};

const UploadsFigure = () => {
    const navigation = useNavigation();
    const counts = useUploadCounts();
    return (
        <FigureCard
            icon={UploadCloud}
            value={describeInteger(counts.pendingCount)}
            label="Pending uploads"
            {...describeUploads(counts)}
            onPress={() => navigation.navigate("Uploads")}
        />
    );
};

const FollowUpsFigure = () => {
    const navigation = useNavigation();
    const today = useToday();
    const followUps = useFollowUps();
    const { items, isTruncated } = followUps;
    const dueFollowUps = items.filter(followUp => isFollowUpDue(followUp, today));
    const overdueCount = dueFollowUps.filter(followUp => followUp.dueDate < today).length;
    const suffix = isTruncated && items.every(followUp => followUp.dueDate <= today) ? "+" : "";
    return (
        <FigureCard
            icon={CheckSquare}
            tone={overdueCount > 0 ? "error" : "violet"}
            value={describeListCount(followUps, dueFollowUps.length) + suffix}
            label="Follow-ups due"
            caption={`${describeListCount(followUps, overdueCount)}${suffix} overdue`}
            onPress={() => navigation.navigate("FollowUps")}
        />
    );
};

/** Without a `plan`, the figures of the user's own visits are omitted. */
const DayFigures = ({ plan }) => (
    <Grid minItemWidth={136} maxColumnCount={plan ? 4 : 2}>
        {plan && <VisitsFigure />}
        {plan && <OutletsFigure plan={plan} />}
        <UploadsFigure />
        <FollowUpsFigure />
    </Grid>
);

export default DayFigures;
