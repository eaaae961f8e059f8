import { addDaysToDate } from "../../../../rules/dates.js";
import { MAX_TEXT_LENGTH } from "../../../../rules/limits.js";
import { AppText, Card, ChipGroup, DateField, TextField } from "../../../Components/index.js";
import { useFormSection, useWizard } from "../wizardContext.js";
import StepScrollView from "./StepScrollView.jsx";

const DATE_PRESETS = [
    { label: "Tomorrow", dayCount: 1 },
    { label: "In 3 days", dayCount: 3 },
    { label: "In a week", dayCount: 7 },
];

const FollowUpStep = () => {
    const { bindField } = useFormSection("followUp");
    const today = useWizard(state => state.today);
    const dueDateField = bindField("dueDate");
    const presetOptions = DATE_PRESETS.map(({ label, dayCount }) => ({
        label,
        value: addDaysToDate(today, dayCount),
    }));

    return (
        <StepScrollView>
            <AppText variant="caption" color="textSecondary">
                Leave this blank if nothing needs a return visit.
            </AppText>
            <Card>
                <DateField clearable label="Follow-up date" minimumDate={today} {...dueDateField} />
                <ChipGroup
                    scroll
                    hideLabel
                    label="Quick dates"
                    options={presetOptions}
                    value={dueDateField.value}
                    onChange={dueDateField.onChange}
                />
            </Card>
            <Card>
                <TextField
                    multiline
                    label="Task"
                    placeholder="What needs doing?"
                    maxLength={MAX_TEXT_LENGTH}
                    {...bindField("task")}
                />
            </Card>
        </StepScrollView>
    );
};

export default FollowUpStep;
