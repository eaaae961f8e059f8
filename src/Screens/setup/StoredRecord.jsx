import { useState } from "react";
import { Trash2 } from "react-native-feather";
import { EmptyState, QueryState, Screen } from "../../Components/index.js";
import { useList } from "../../stores/lists.js";

/** Renders `children(record)` once the record `id` is loaded, and keeps it if it leaves the list. */
const StoredRecord = ({ listName, id, title, children }) => {
    const list = useList(listName);
    const listedRecord = list.byId.get(id);
    const [record, setRecord] = useState(listedRecord);
    if (listedRecord && listedRecord !== record) {
        setRecord(listedRecord);
    }

    if (record) {
        return children(record);
    }
    return (
        <Screen title={title}>
            <QueryState query={list}>
                {() => (
                    <EmptyState
                        icon={Trash2}
                        tone="neutral"
                        title="This has been deleted"
                        message="It can no longer be edited."
                    />
                )}
            </QueryState>
        </Screen>
    );
};

export default StoredRecord;
