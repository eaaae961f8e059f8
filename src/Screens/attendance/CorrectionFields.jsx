import { useWatch } from "react-hook-form";
import { AppText, BoundField, Card, Divider, Grid, ValueRow } from "../../Components/index.js";
import { parseTypedTime, previewMinutesWorked } from "./correctionForm.js";
import CorrectionNotice from "./CorrectionNotice.jsx";
import { describeHours, describeTime } from "./dayText.js";

const MIN_TIME_FIELD_WIDTH = 110;

const TimeField = ({ form, name, currentTimestamp, ...fieldProps }) => {
    const normalizeText = () => {
        const text = form.getValues(name);
        form.setValue(name, parseTypedTime(text) ?? text);
    };
    return (
        <BoundField
            form={form}
            name={name}
            inputMode="numeric"
            placeholder="HH:MM"
            maxLength={5}
            hint={
                currentTimestamp ? `Currently ${describeTime(currentTimestamp)}` : "None recorded"
            }
            onBlur={normalizeText}
            {...fieldProps}
        />
    );
};

const CorrectionFields = ({ form, target }) => {
    const { day } = target;
    const values = useWatch({ control: form.control });
    return (
        <>
            <Card>
                <AppText color="textSecondary">
                    {day
                        ? "Type 1730 for 17:30. Leave a time empty to keep it. What the phone recorded is never changed."
                        : "Nothing is recorded for this date, so the day will be added. Type 1730 for 17:30."}
                </AppText>
                <Grid minItemWidth={MIN_TIME_FIELD_WIDTH} maxColumnCount={2} gap="ms">
                    <TimeField
                        form={form}
                        name="checkInAt"
                        nextField="checkOutAt"
                        label="Start time"
                        currentTimestamp={day?.effectiveCheckInAt}
                    />
                    <TimeField
                        form={form}
                        name="checkOutAt"
                        nextField="reason"
                        label="End time"
                        currentTimestamp={day?.effectiveCheckOutAt}
                    />
                </Grid>
                <Divider />
                <ValueRow
                    label="Hours counted"
                    value={describeHours(previewMinutesWorked(values, target))}
                />
            </Card>
            <Card>
                <BoundField
                    multiline
                    form={form}
                    name="reason"
                    label="Reason"
                    hint="Shown with your name in history and exports."
                />
            </Card>

            {day?.corrections.map(correction => (
                <CorrectionNotice key={correction.id} correction={correction} day={day} />
            ))}
        </>
    );
};

export default CorrectionFields;
