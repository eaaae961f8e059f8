import ExportButton from "../../../Components/ExportButton.jsx";
import { ListCard, Pill, QueryState, Screen, SearchList } from "../../../Components/index.js";
import { useList } from "../../../stores/lists.js";
import { useToday } from "../../../stores/today.js";
import { getDefinition } from "./definitions.js";
import ListActions from "./ListActions.jsx";
import NoRecordsState from "./NoRecordsState.jsx";

const RecordList = ({ navigation, route }) => {
    const { resource } = route.params;
    const definition = getDefinition(resource);
    const list = useList(resource);
    const context = { today: useToday(), distributorsById: useList("distributors").byId };

    const renderRecord = ({ item }) => {
        const status = definition.getStatus(item, context);
        return (
            <ListCard
                title={item.name}
                subtitle={definition.getSubtitle(item, context)}
                trailing={status && <Pill {...status} />}
                onPress={() => navigation.navigate("RecordForm", { resource, recordId: item.id })}
            />
        );
    };

    return (
        <Screen
            title={definition.title}
            subtitle="Setup"
            scroll={false}
            actions={definition.canExport && <ExportButton kinds={[resource]} />}
            footer={<ListActions definition={definition} />}
        >
            <QueryState query={list}>
                {records => (
                    <SearchList
                        items={records}
                        getSearchValues={definition.getSearchValues}
                        searchLabel={`Search ${definition.noun}s`}
                        renderItem={renderRecord}
                        empty={<NoRecordsState definition={definition} />}
                        onRefresh={list.refresh}
                    />
                )}
            </QueryState>
        </Screen>
    );
};

export default RecordList;
