import { useMemo } from "react";
import { ArrowRight, Calendar } from "react-native-feather";
import { describeDate } from "../../../rules/dates.js";
import { describeDistance, getDistanceMeters } from "../../../rules/geo.js";
import { getDueOutletIds } from "../../../rules/plan.js";
import { getRouteLengthMeters, MAX_ROUTED_STOP_COUNT } from "../../../rules/routeOrder.js";
import StoredListState from "../../Components/feedback/StoredListState.jsx";
import { AppText, Button, Card, Column, EmptyState, List, Screen } from "../../Components/index.js";
import { useFollowUps } from "../../stores/followUps.js";
import { useRefreshAll } from "../../stores/session.js";
import { useToday } from "../../stores/today.js";
import NoOutletsState from "../outlets/NoOutletsState.jsx";
import { useVisitStates } from "../outlets/useVisitStates.js";
import PlanMap from "./PlanMap.jsx";
import PlanProgress from "./PlanProgress.jsx";
import ReorderButton from "./ReorderButton.jsx";
import StopCard from "./StopCard.jsx";
import { useDayPlan } from "./useDayPlan.js";

const PlanSummary = ({ plan }) => {
    const { stops, visitedCount, hasSchedule, reorderFrom } = plan;
    const routedOutlets = stops.slice(0, MAX_ROUTED_STOP_COUNT).map(stop => stop.outlet);
    const routeMeters = getRouteLengthMeters(routedOutlets);

    return (
        <Card>
            <PlanProgress
                plan={plan}
                caption={routeMeters > 0 && `${describeDistance(routeMeters)} in straight lines`}
            />
            {!hasSchedule && (
                <AppText variant="caption" color="textSecondary">
                    No visit days are set, so the plan holds all your outlets.
                </AppText>
            )}
            {stops.length - visitedCount > 1 && <ReorderButton onReorder={reorderFrom} />}
        </Card>
    );
};

const StopList = ({ plan, onOpenOutlet }) => {
    const { stops, nextStop } = plan;
    const today = useToday();
    const visitStates = useVisitStates();
    const refreshAll = useRefreshAll();
    const followUps = useFollowUps().items;
    const dueOutletIds = useMemo(() => getDueOutletIds(followUps, today), [followUps, today]);

    return (
        <List
            data={stops}
            onRefresh={refreshAll}
            header={
                <Column>
                    <PlanSummary plan={plan} />
                    <PlanMap plan={plan} onOpenOutlet={onOpenOutlet} />
                </Column>
            }
            renderItem={({ item: stop, index }) => (
                <StopCard
                    stop={stop}
                    legMeters={getDistanceMeters(stops[index - 1]?.outlet, stop.outlet)}
                    visitState={visitStates.get(stop.id)}
                    isNext={stop === nextStop}
                    hasDueFollowUp={dueOutletIds.has(stop.id)}
                />
            )}
        />
    );
};

const Plan = ({ navigation }) => {
    const today = useToday();
    const plan = useDayPlan();
    const { stops, nextStop, assignedCount } = plan;
    const openOutlet = outletId => navigation.navigate("OutletDetail", { outletId });

    return (
        <Screen
            title="Today's plan"
            subtitle={describeDate(today, "EEEE, d MMMM")}
            scroll={false}
            footer={
                nextStop && (
                    <Button
                        icon={ArrowRight}
                        label="Open next stop"
                        onPress={() => openOutlet(nextStop.id)}
                    />
                )
            }
        >
            <StoredListState list={plan}>
                {stops.length > 0 && <StopList plan={plan} onOpenOutlet={openOutlet} />}
                {stops.length === 0 && assignedCount === 0 && <NoOutletsState />}
                {stops.length === 0 && assignedCount > 0 && (
                    <EmptyState
                        icon={Calendar}
                        title="Nothing is planned for today"
                        message="You can still visit any of your outlets."
                        action={{
                            label: "Open Outlets",
                            onPress: () => navigation.navigate("Outlets"),
                        }}
                    />
                )}
            </StoredListState>
        </Screen>
    );
};

export default Plan;
