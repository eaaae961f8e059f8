import { useCallback, useMemo } from "react";
import { Truck } from "react-native-feather";
import { describeCount } from "../../../rules/numbers.js";
import StoredListState from "../../Components/feedback/StoredListState.jsx";
import { AppText, Column, EmptyState, List, Screen } from "../../Components/index.js";
import { useList } from "../../stores/lists.js";
import OutletCard from "../outlets/OutletCard.jsx";
import { useVisitStates } from "../outlets/useVisitStates.js";
import DistributorContacts from "./DistributorContacts.jsx";

const DistributorContent = ({ distributor }) => {
    const outletList = useList("outlets");
    const visitStates = useVisitStates();
    const outlets = useMemo(
        () => outletList.items.filter(outlet => outlet.distributorId === distributor.id),
        [outletList.items, distributor.id],
    );

    const renderOutlet = useCallback(
        ({ item }) => <OutletCard outlet={item} visitState={visitStates.get(item.id)} />,
        [visitStates],
    );

    return (
        <List
            data={outlets}
            renderItem={renderOutlet}
            header={
                <Column gap="md">
                    <DistributorContacts distributor={distributor} />
                    <AppText heading variant="heading">
                        {outlets.length > 0 ? describeCount(outlets.length, "outlet") : "Outlets"}
                    </AppText>
                </Column>
            }
            empty={
                <StoredListState list={outletList}>
                    <AppText color="textSecondary">
                        This distributor supplies none of your outlets.
                    </AppText>
                </StoredListState>
            }
        />
    );
};

const DistributorDetail = ({ route }) => {
    const distributors = useList("distributors");
    const distributor = distributors.byId.get(route.params.distributorId);

    return (
        <Screen title="Distributor" scroll={false}>
            <StoredListState list={distributors}>
                {distributor ? (
                    <DistributorContent distributor={distributor} />
                ) : (
                    <EmptyState icon={Truck} title="This distributor was removed" />
                )}
            </StoredListState>
        </Screen>
    );
};

export default DistributorDetail;
