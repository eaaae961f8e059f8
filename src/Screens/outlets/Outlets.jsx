import { memo, useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { describeDistance, getDistanceMeters } from "../../../rules/geo.js";
import { sortByDistance } from "../../../rules/routeOrder.js";
import { Screen, SearchList } from "../../Components/index.js";
import StoredListState from "../../Components/feedback/StoredListState.jsx";
import { useList } from "../../stores/lists.js";
import NoOutletsState from "./NoOutletsState.jsx";
import OutletCard from "./OutletCard.jsx";
import SortStatus from "./SortStatus.jsx";
import { useSortOrigin } from "./useSortOrigin.js";
import { useVisitStates } from "./useVisitStates.js";

const getSearchValues = outlet => [outlet.name, outlet.code, outlet.ownerName];

// Memoised because its parent renders again for each GPS position.
const OutletList = memo(({ outlets, origin, hasLocationFailed, onTouchStart, onRefresh }) => {
    const visitStates = useVisitStates();
    const sortedOutlets = useMemo(() => sortByDistance(outlets, origin), [outlets, origin]);
    const distanceOrigin = hasLocationFailed ? null : origin;

    const renderOutlet = useCallback(
        ({ item: outlet }) => (
            <OutletCard
                outlet={outlet}
                distanceText={describeDistance(getDistanceMeters(distanceOrigin, outlet))}
                visitState={visitStates.get(outlet.id)}
            />
        ),
        [distanceOrigin, visitStates],
    );

    return (
        <View onTouchStart={onTouchStart} style={styles.list}>
            <SearchList
                items={sortedOutlets}
                getSearchValues={getSearchValues}
                searchLabel="Search outlets"
                renderItem={renderOutlet}
                empty={<NoOutletsState />}
                onRefresh={onRefresh}
            />
        </View>
    );
});

const Outlets = () => {
    const outlets = useList("outlets");
    const sortOrigin = useSortOrigin();
    const hasOutlets = outlets.items.length > 0;

    return (
        <Screen title="Outlets" scroll={false}>
            <StoredListState list={outlets} isLoading={hasOutlets && sortOrigin.isWaiting}>
                <OutletList
                    outlets={outlets.items}
                    origin={sortOrigin.origin}
                    hasLocationFailed={sortOrigin.locationFix.status === "failed"}
                    onTouchStart={sortOrigin.lockOrder}
                    onRefresh={outlets.refresh}
                />
                {hasOutlets && <SortStatus sortOrigin={sortOrigin} />}
            </StoredListState>
        </Screen>
    );
};

export default Outlets;

const styles = StyleSheet.create({
    list: { flex: 1 },
});
