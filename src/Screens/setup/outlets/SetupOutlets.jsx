import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { CheckSquare, Filter } from "react-native-feather";
import { describeInteger } from "../../../../rules/numbers.js";
import ExportButton from "../../../Components/ExportButton.jsx";
import {
    Button,
    Checkbox,
    EmptyState,
    QueryState,
    Screen,
    SearchList,
} from "../../../Components/index.js";
import { useList } from "../../../stores/lists.js";
import { getDefinition } from "../records/definitions.js";
import ListActions from "../records/ListActions.jsx";
import NoRecordsState from "../records/NoRecordsState.jsx";
import BulkActions from "./BulkActions.jsx";
import OutletFilters, { filterOutlets, NO_FILTERS } from "./OutletFilters.jsx";
import OutletRow from "./OutletRow.jsx";
import { useSelection } from "./useSelection.js";

const definition = getDefinition("outlets");

const SetupOutlets = ({ navigation, route }) => {
    const list = useList("outlets");
    const { byId: usersById } = useList("users");
    const [filters, setFilters] = useState(NO_FILTERS);
    const outlets = useMemo(() => filterOutlets(list.items, filters), [list.items, filters]);
    const { selectedIds, toggleId, setItemsSelected, startSelection, endSelection } = useSelection(
        route.params?.isSelecting,
    );
    const isSelecting = selectedIds !== null;
    // An outlet that someone else deleted after it was selected would fail the whole request.
    const outletIds = [...(selectedIds ?? [])].filter(id => list.byId.has(id));

    const openOutlet = useCallback(
        outletId => navigation.navigate("OutletForm", { outletId }),
        [navigation],
    );

    // Android's back button leaves selection mode before it leaves the screen.
    usePreventRemove(outletIds.length > 0, endSelection);

    const renderListHeader = matches => (
        <>
            <OutletFilters filters={filters} onChange={setFilters} />
            {!isSelecting && (
                <Button
                    compact
                    variant="secondary"
                    icon={CheckSquare}
                    label="Assign or set visit days"
                    onPress={startSelection}
                />
            )}
            {isSelecting && matches.length > 0 && (
                <Checkbox
                    label={`Select all ${describeInteger(matches.length)}`}
                    value={matches.every(outlet => selectedIds.has(outlet.id))}
                    onChange={isSelected => setItemsSelected(matches, isSelected)}
                />
            )}
        </>
    );

    const renderOutlet = ({ item }) => (
        <OutletRow
            outlet={item}
            assignee={usersById.get(item.assignedUserId)}
            selected={selectedIds?.has(item.id)}
            onPress={isSelecting ? toggleId : openOutlet}
        />
    );

    const frameProps = isSelecting
        ? {
              title: `${describeInteger(outletIds.length)} selected`,
              close: true,
              onBack: endSelection,
              footer: <BulkActions outletIds={outletIds} onDone={endSelection} />,
          }
        : {
              title: definition.title,
              subtitle: "Setup",
              actions: <ExportButton kinds={["outlets"]} />,
              footer: <ListActions definition={definition} />,
          };

    return (
        <Screen scroll={false} {...frameProps}>
            <QueryState
                query={list}
                isEmpty={items => items.length === 0}
                empty={<NoRecordsState definition={definition} />}
            >
                {() => (
                    <SearchList
                        items={outlets}
                        getSearchValues={definition.getSearchValues}
                        searchLabel="Search outlets"
                        header={renderListHeader}
                        renderItem={renderOutlet}
                        empty={
                            <EmptyState
                                icon={Filter}
                                tone="neutral"
                                title="No outlets match"
                                message="Choose another rep or distributor."
                            />
                        }
                        onRefresh={list.refresh}
                    />
                )}
            </QueryState>
        </Screen>
    );
};

export default SetupOutlets;
