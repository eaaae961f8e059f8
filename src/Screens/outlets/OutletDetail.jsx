import { Edit2, ShoppingBag } from "react-native-feather";
import { isSupervisor } from "../../../rules/accounts.js";
import { hasPosition } from "../../../rules/geo.js";
import StoredListState from "../../Components/feedback/StoredListState.jsx";
import { EmptyState, HeaderButton, Screen } from "../../Components/index.js";
import MapView from "../../Components/map/MapView.jsx";
import { useList } from "../../stores/lists.js";
import { useUser } from "../../stores/session.js";
import OutletFollowUps from "../followups/OutletFollowUps.jsx";
import OutletFacts from "./OutletFacts.jsx";
import OutletSummary from "./OutletSummary.jsx";
import VisitActions from "./VisitActions.jsx";

const OutletDetail = ({ navigation, route }) => {
    const { outletId } = route.params;
    const user = useUser();
    const outlets = useList("outlets");
    const outlet = outlets.byId.get(outletId);

    if (!outlet) {
        return (
            <Screen title="Outlet">
                <StoredListState list={outlets}>
                    <EmptyState
                        icon={ShoppingBag}
                        title="This outlet is no longer in your list"
                        message="It was removed or given to another rep. Its past audits are kept."
                        action={{
                            label: "Past audits",
                            onPress: () => navigation.navigate("AuditHistory", { outletId }),
                        }}
                    />
                    <OutletFollowUps outletId={outletId} />
                </StoredListState>
            </Screen>
        );
    }

    const { name, lat, lng } = outlet;
    const editOutlet = () => navigation.navigate("OutletForm", { outletId });

    // The next stop reuses this route with new params; the key resets its scroll offset and map.
    return (
        <Screen
            key={outletId}
            title="Outlet"
            actions={
                isSupervisor(user) && (
                    <HeaderButton icon={Edit2} label="Edit outlet" onPress={editOutlet} />
                )
            }
            footer={<VisitActions outletId={outletId} />}
        >
            <OutletSummary outlet={outlet} />
            <OutletFollowUps outletId={outletId} />
            <OutletFacts outlet={outlet} />
            {hasPosition(outlet) && (
                <MapView
                    accessibilityLabel={`Map showing ${name}`}
                    markers={[{ id: outletId, kind: "outlet", lat, lng, label: name }]}
                />
            )}
        </Screen>
    );
};

export default OutletDetail;
