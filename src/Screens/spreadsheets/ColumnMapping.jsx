import { useState } from "react";
import { IMPORT_KINDS } from "../../../rules/imports.js";
import { AppText, Button, PickerField, Section, ValueRow } from "../../Components/index.js";

const ColumnEditor = ({ fields, layout, onApply }) => {
    const [columns, setColumns] = useState(layout.columns);
    const options = [...new Set(layout.headers)].map(header => ({ value: header, label: header }));

    // A column feeds one field, so choosing it takes it from the field that had it.
    const chooseColumn = (field, header) => {
        const entries = Object.entries(columns).map(([name, current]) => [
            name,
            current === header ? null : current,
        ]);
        setColumns({ ...Object.fromEntries(entries), [field]: header });
    };

    return (
        <>
            {fields.map(([field, { label, required }]) => (
                <PickerField
                    key={field}
                    label={label}
                    options={options}
                    value={columns[field]}
                    clearLabel={required ? undefined : "Not imported"}
                    error={
                        required && !columns[field]
                            ? "Choose the column that holds this."
                            : undefined
                    }
                    onChange={header => chooseColumn(field, header)}
                />
            ))}
            <Button label="Use these columns" onPress={() => onApply(columns)} />
        </>
    );
};

/** Shows which column of `layout` became which field. */
const ColumnMapping = ({ kind, layout, isEditing, onEdit, onApply }) => {
    const fields = Object.entries(IMPORT_KINDS[kind].fields).filter(([field]) => field !== "id");
    const usedHeaders = Object.values(layout.columns);
    const ignoredHeaders = layout.headers.filter(header => !usedHeaders.includes(header));

    if (isEditing) {
        return (
            <Section card title="Columns">
                <ColumnEditor fields={fields} layout={layout} onApply={onApply} />
            </Section>
        );
    }
    return (
        <Section card title="Columns" action={{ label: "Change", onPress: onEdit }}>
            {fields
                .filter(([field]) => layout.columns[field])
                .map(([field, { label }]) => (
                    <ValueRow key={field} label={label} value={layout.columns[field]} />
                ))}
            {ignoredHeaders.length > 0 && (
                <AppText variant="caption" color="warning">
                    Not imported: {ignoredHeaders.join(", ")}
                </AppText>
            )}
        </Section>
    );
};

export default ColumnMapping;
