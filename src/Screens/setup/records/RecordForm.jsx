import StoredRecord from "../StoredRecord.jsx";
import { getDefinition } from "./definitions.js";
import RecordEditor from "./RecordEditor.jsx";

/** Serves RecordForm `{resource, recordId}` and its shorthand for outlets, OutletForm `{outletId}`. */
const RecordForm = ({ route }) => {
    const { resource = "outlets", outletId, recordId = outletId } = route.params ?? {};
    const definition = getDefinition(resource);

    if (!recordId) {
        return <RecordEditor definition={definition} />;
    }
    return (
        <StoredRecord listName={resource} id={recordId} title={`Edit ${definition.noun}`}>
            {record => <RecordEditor definition={definition} record={record} />}
        </StoredRecord>
    );
};

export default RecordForm;
