import { useQueryClient } from "@tanstack/react-query";
import { isSupervisor } from "../../../rules/accounts.js";
import { Screen } from "../../Components/index.js";
import { useRefreshAll, useUser } from "../../stores/session.js";
import { invalidateTeam } from "../../stores/team.js";
import { useTodayAttendance } from "../../stores/today.js";
import { useDayPlan } from "../plan/useDayPlan.js";
import { QuickActions, SupervisorActions } from "./ActionTiles.jsx";
import AfterFirstFrame from "./AfterFirstFrame.jsx";
import AttendanceCard from "./AttendanceCard.jsx";
import DashboardNotices from "./DashboardNotices.jsx";
import DayFigures from "./DayFigures.jsx";
import DueFollowUps from "./DueFollowUps.jsx";
import PlanCard from "./PlanCard.jsx";
import SetupNotice from "./SetupNotice.jsx";
import TeamFigures from "./TeamFigures.jsx";

const DayProgress = ({ showEmptyPlan }) => {
    const plan = useDayPlan();
    return (
        <>
            {(showEmptyPlan || plan.assignedCount > 0) && <PlanCard plan={plan} />}
            <AfterFirstFrame>
                <DayFigures plan={plan} />
            </AfterFirstFrame>
        </>
    );
};

const RepSections = () => (
    <>
        <AttendanceCard />
        <DayProgress showEmptyPlan />
    </>
);

// The supervisor's own plan needs the organisation's whole outlet list, so it waits for a check-in.
const SupervisorSections = () => {
    const { day } = useTodayAttendance();
    return (
        <>
            <SetupNotice />
            <SupervisorActions />
            <TeamFigures />
            <AttendanceCard />
            <AfterFirstFrame>{day ? <DayProgress /> : <DayFigures />}</AfterFirstFrame>
        </>
    );
};

const Dashboard = () => {
    const user = useUser();
    const refreshAll = useRefreshAll();
    const queryClient = useQueryClient();
    const refreshDashboard = () => Promise.all([refreshAll(), invalidateTeam(queryClient)]);

    return (
        <Screen
            menu
            title={`Hello, ${user.name}`}
            subtitle={user.orgName}
            onRefresh={refreshDashboard}
        >
            <DashboardNotices />
            {isSupervisor(user) ? <SupervisorSections /> : <RepSections />}
            <AfterFirstFrame>
                <QuickActions />
                <DueFollowUps />
            </AfterFirstFrame>
        </Screen>
    );
};

export default Dashboard;
