import { memo, useState } from "react";
import { Trash2 } from "react-native-feather";
import { v4 as createUuid } from "uuid";
import {
    createTerritoryItem,
    deleteTerritoryItem,
    updateTerritoryItem,
} from "../../../Api/territory.js";
import {
    BoundField,
    Button,
    Card,
    Column,
    confirmAction,
    createSubmitHandler,
    FormError,
    HeaderButton,
    Screen,
    useSchemaForm,
} from "../../../Components/index.js";
import { getChangedValues } from "../getChangedValues.js";
import { useFormExit } from "../useFormExit.js";
import { useSetupWrite } from "../useSetupWrite.js";

const getInitialValues = ({ fields, toFormValues }, record) => {
    const recordValues = record ? toFormValues(record) : {};
    return Object.fromEntries(
        fields.map(({ name, initialValue = "" }) => [name, recordValues[name] ?? initialValue]),
    );
};

const isTextField = field => field !== undefined && field.component === undefined;

/** Returns the name of the field that the return key moves to, if any. */
const getNextFieldName = (field, nextField) =>
    isTextField(field) && !field.multiline && isTextField(nextField) ? nextField.name : undefined;

// Memoised, because the editor renders again when the first keystroke makes its form dirty.
const RecordFields = memo(({ form, fields }) => (
    <Card>
        <Column gap="md">
            {fields.map(({ initialValue, ...field }, index) => (
                <BoundField
                    key={field.name}
                    form={form}
                    nextField={getNextFieldName(field, fields[index + 1])}
                    {...field}
                />
            ))}
        </Column>
    </Card>
));

/** The form for a new record of `definition`, or for the existing `record`. */
const RecordEditor = ({ definition, record }) => {
    const { resource, noun, fields, schema } = definition;
    const [originalRecord] = useState(record);
    // Saving again after a lost response must not create a second record.
    const [newRecordId] = useState(createUuid);
    const form = useSchemaForm(schema, getInitialValues(definition, originalRecord));
    const sendWrite = useSetupWrite();
    const exitForm = useFormExit(form);

    const saveRecord = async values => {
        if (record) {
            await sendWrite(
                updateTerritoryItem,
                resource,
                record.id,
                getChangedValues(originalRecord, values),
            );
        } else {
            await sendWrite(createTerritoryItem, resource, { ...values, newId: newRecordId });
        }
        exitForm(`Saved ${values.name}`);
    };

    const confirmDeletion = async () => {
        const isArchived = definition.isArchivedOnDelete(record);
        const verb = isArchived ? "Archive" : "Delete";
        const isConfirmed = await confirmAction({
            title: `${verb} ${record.name}?`,
            message: definition.describeDeletion(record),
            confirmLabel: verb,
            destructive: true,
        });
        if (isConfirmed) {
            await sendWrite(deleteTerritoryItem, resource, record.id);
            exitForm(`${isArchived ? "Archived" : "Deleted"} ${record.name}`);
        }
    };

    return (
        <Screen
            title={record ? `Edit ${noun}` : `New ${noun}`}
            subtitle={record?.name}
            actions={
                record && (
                    <HeaderButton
                        icon={Trash2}
                        label={`Delete ${noun}`}
                        onPress={confirmDeletion}
                    />
                )
            }
            footer={
                <>
                    <FormError form={form} />
                    <Button label="Save" onPress={createSubmitHandler(form, saveRecord)} />
                </>
            }
        >
            <RecordFields form={form} fields={fields} />
        </Screen>
    );
};

export default RecordEditor;
