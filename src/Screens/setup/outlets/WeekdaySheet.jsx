import { outletScheduleSchema } from "../../../../rules/territory.js";
import {
    BoundField,
    Button,
    createSubmitHandler,
    FormError,
    Sheet,
    useSchemaForm,
} from "../../../Components/index.js";
import WeekdayField from "./WeekdayField.jsx";

const weekdaysSchema = outletScheduleSchema.pick({ visitWeekdays: true });

const WeekdaySheet = ({ title, onSave, onClose }) => {
    const form = useSchemaForm(weekdaysSchema, { visitWeekdays: [] });
    const hasWeekdays = form.watch("visitWeekdays").length > 0;
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={
                <>
                    <FormError form={form} />
                    <Button
                        variant={hasWeekdays ? "primary" : "dangerSoft"}
                        label={hasWeekdays ? "Save visit days" : "Clear visit days"}
                        onPress={createSubmitHandler(form, onSave)}
                    />
                </>
            }
        >
            <BoundField
                hideLabel
                form={form}
                name="visitWeekdays"
                label="Visit days"
                hint="These replace the days that the outlets have now."
                component={WeekdayField}
            />
        </Sheet>
    );
};

export default WeekdaySheet;
