import { useState } from "react";
import { Calendar } from "react-native-feather";
import { useToday } from "../../stores/today.js";
import Button from "../controls/Button.jsx";
import ButtonRow from "../controls/ButtonRow.jsx";
import ChipGroup from "../controls/ChipGroup.jsx";
import DateField from "../forms/DateField.jsx";
import Grid from "../layout/Grid.jsx";
import { getRangePresets } from "./dateRanges.js";
import Dialog from "./Dialog.jsx";

const MIN_DATE_FIELD_WIDTH = 155;

const DateRangeDialog = ({ range, onApply, onClose }) => {
    const presets = getRangePresets(useToday());
    const [from, setFrom] = useState(range.from);
    const [to, setTo] = useState(range.to);
    const isReversed = to < from;

    const applyRange = newRange => {
        onApply(newRange);
        onClose();
    };

    return (
        <Dialog
            title="Choose dates"
            icon={Calendar}
            onClose={onClose}
            footer={
                <ButtonRow>
                    <Button variant="secondary" label="Cancel" onPress={onClose} />
                    <Button
                        label="Apply"
                        disabled={isReversed}
                        onPress={() => applyRange({ from, to })}
                    />
                </ButtonRow>
            }
        >
            <ChipGroup
                hideLabel
                label="Common ranges"
                options={presets.map(({ label }, index) => ({ value: index, label }))}
                value={presets.findIndex(
                    preset => preset.range.from === from && preset.range.to === to,
                )}
                onChange={index => applyRange(presets[index].range)}
            />
            <Grid minItemWidth={MIN_DATE_FIELD_WIDTH} maxColumnCount={2}>
                <DateField label="From" value={from} onChange={setFrom} />
                <DateField
                    label="To"
                    value={to}
                    onChange={setTo}
                    error={isReversed ? "Choose a date on or after From." : null}
                />
            </Grid>
        </Dialog>
    );
};

export default DateRangeDialog;
