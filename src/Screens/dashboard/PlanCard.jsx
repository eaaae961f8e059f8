import { useNavigation } from "@react-navigation/native";
import StoredListState from "../../Components/feedback/StoredListState.jsx";
import { AppText, Section } from "../../Components/index.js";
import { useTodayAttendance } from "../../stores/today.js";
import NoOutletsState from "../outlets/NoOutletsState.jsx";
import NextStop from "../plan/NextStop.jsx";
import PlanProgress from "../plan/PlanProgress.jsx";

const PlanContent = ({ plan }) => {
    const navigation = useNavigation();
    const { day, isOpen } = useTodayAttendance();
    const { stops, nextStop, assignedCount } = plan;

    if (assignedCount === 0) {
        return <NoOutletsState />;
    }
    if (stops.length === 0) {
        return (
            <AppText color="textSecondary">
                Nothing is planned for today. You can still visit any of your outlets.
            </AppText>
        );
    }
    return (
        <>
            <PlanProgress plan={plan} caption={!day && "Order set at check-in"} />
            {(!day || isOpen) && (
                <NextStop
                    stop={nextStop}
                    onPress={() => navigation.navigate("OutletDetail", { outletId: nextStop.id })}
                />
            )}
        </>
    );
};

const PlanCard = ({ plan }) => {
    const navigation = useNavigation();
    const action = { label: "View plan", onPress: () => navigation.navigate("Plan") };

    return (
        <Section card title="Today's plan" action={plan.stops.length > 0 && action}>
            <StoredListState list={plan}>
                <PlanContent plan={plan} />
            </StoredListState>
        </Section>
    );
};

export default PlanCard;
