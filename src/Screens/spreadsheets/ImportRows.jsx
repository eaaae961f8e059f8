import { useState } from "react";
import { IMPORT_KINDS } from "../../../rules/imports.js";
import { describeInteger } from "../../../rules/numbers.js";
import { joinDetails } from "../../../rules/text.js";
import { AppText, ChipGroup, Column, List, ListCard } from "../../Components/index.js";

const REFERENCE_LABELS = { distributorId: "Distributor", assignedUserId: "Rep" };

const getRowKey = item => String(item.row);

const listGroups = summary =>
    [
        { value: "problems", title: "Skipped", tone: "error", count: summary.problems.length },
        { value: "updatedRows", title: "Updated", tone: "brand", count: summary.updated },
        { value: "createdRows", title: "New", tone: "success", count: summary.created },
    ]
        .filter(group => group.count > 0)
        .map(group => ({ ...group, label: `${group.title} (${describeInteger(group.count)})` }));

const describeChange = (kind, { row, changedFields, clearedFields }) => {
    const labels = changedFields.map(field => {
        const label = REFERENCE_LABELS[field] ?? IMPORT_KINDS[kind].fields[field].label;
        return clearedFields.includes(field) ? `${label} (cleared)` : label;
    });
    return joinDetails(`Row ${row}`, labels.join(", "));
};

/** Lists the skipped, updated and new rows of `summary` below `header`. */
const ImportRows = ({ kind, summary, header }) => {
    const groups = listGroups(summary);
    const [groupName, setGroupName] = useState(groups[0]?.value);
    const group = groups.find(({ value }) => value === groupName);
    const rows = summary[groupName] ?? [];

    const renderRow = ({ item }) =>
        item.message ? (
            <ListCard tone={group.tone} title={`Row ${item.row}`} subtitle={item.name}>
                <AppText>{item.message}</AppText>
            </ListCard>
        ) : (
            <ListCard tone={group.tone} title={item.name} subtitle={describeChange(kind, item)} />
        );

    return (
        <List
            data={rows}
            keyExtractor={getRowKey}
            renderItem={renderRow}
            header={
                <Column gap="ms">
                    {header}
                    {group && (
                        <ChipGroup
                            label="Rows"
                            options={groups}
                            value={groupName}
                            onChange={setGroupName}
                        />
                    )}
                </Column>
            }
            footer={
                group?.count > rows.length && (
                    <AppText color="textSecondary" align="center">
                        And {describeInteger(group.count - rows.length)} more
                    </AppText>
                )
            }
        />
    );
};

export default ImportRows;
