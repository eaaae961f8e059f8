import { useCallback } from "react";
import { Truck } from "react-native-feather";
import { isSupervisor } from "../../../rules/accounts.js";
import { joinDetails } from "../../../rules/text.js";
import StoredListState from "../../Components/feedback/StoredListState.jsx";
import { EmptyState, ListCard, Screen, SearchList } from "../../Components/index.js";
import { useList } from "../../stores/lists.js";
import { useUser } from "../../stores/session.js";

const getSearchValues = distributor => [distributor.name, distributor.code];

const Distributors = ({ navigation }) => {
    const distributors = useList("distributors");
    const setupAction = isSupervisor(useUser())
        ? { label: "Open Setup", onPress: () => navigation.navigate("Setup") }
        : undefined;

    const renderDistributor = useCallback(
        ({ item: { id, name, code, contactName } }) => (
            <ListCard
                title={name}
                subtitle={joinDetails(code, contactName)}
                onPress={() => navigation.navigate("DistributorDetail", { distributorId: id })}
            />
        ),
        [navigation],
    );

    return (
        <Screen title="Distributors" scroll={false}>
            <StoredListState list={distributors}>
                <SearchList
                    items={distributors.items}
                    getSearchValues={getSearchValues}
                    searchLabel="Search by name or code"
                    renderItem={renderDistributor}
                    onRefresh={distributors.refresh}
                    empty={
                        <EmptyState
                            icon={Truck}
                            title="No distributors yet"
                            message="A supervisor adds them in Setup."
                            action={setupAction}
                        />
                    }
                />
            </StoredListState>
        </Screen>
    );
};

export default Distributors;
