import { isSupervisor } from "../../../rules/accounts.js";
import { Screen } from "../../Components/index.js";
import { useUser } from "../../stores/session.js";
import { useWorkspace } from "../../stores/syncContext.js";
import { useDayPlan } from "../plan/useDayPlan.js";
import { QuickActions, SupervisorActions } from "./ActionTiles.jsx";
import AttendanceCard from "./AttendanceCard.jsx";
import DashboardNotices from "./DashboardNotices.jsx";
import DayFigures from "./DayFigures.jsx";
import DueFollowUps from "./DueFollowUps.jsx";
import PlanCard from "./PlanCard.jsx";
import SetupNotice from "./SetupNotice.jsx";

const DayProgress = () => {
    const user = useUser();
    const plan = useDayPlan();
    return (
        <>
            {(!isSupervisor(user) || plan.assignedCount > 0) && <PlanCard plan={plan} />}
            <DayFigures plan={plan} />
        </>
    );
};

const Dashboard = () => {
    const user = useUser();
    const { refreshAll } = useWorkspace();

    return (
        <Screen menu title={`Hello, ${user.name}`} subtitle={user.orgName} onRefresh={refreshAll}>
            <DashboardNotices />
            {isSupervisor(user) && (
                <>
                    <SetupNotice />
                    <SupervisorActions />
                </>
            )}
            <AttendanceCard />
            <DayProgress />
            <DueFollowUps />
            <QuickActions />
        </Screen>
    );
};

export default Dashboard;
