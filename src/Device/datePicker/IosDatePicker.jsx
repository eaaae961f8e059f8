import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { toLocalDate } from "../../../rules/dates.js";
import Button from "../../Components/controls/Button.jsx";
import Sheet from "../../Components/overlays/Sheet.jsx";
import { colors } from "../../Config/theme.js";
import { toPickerDates } from "./toPickerDates.js";

const IosDatePicker = ({ value, minimumDate, maximumDate, onConfirm, onCancel }) => {
    const pickerDates = toPickerDates({ value, minimumDate, maximumDate });
    const [selectedDate, setSelectedDate] = useState(pickerDates.value);

    return (
        <Sheet
            title="Select date"
            onClose={onCancel}
            footer={<Button label="Done" onPress={() => onConfirm(toLocalDate(selectedDate))} />}
        >
            <DateTimePicker
                {...pickerDates}
                value={selectedDate}
                mode="date"
                display="inline"
                accentColor={colors.brand}
                onValueChange={(_event, date) => setSelectedDate(date)}
                style={styles.calendar}
            />
        </Sheet>
    );
};

export default IosDatePicker;

const styles = StyleSheet.create({
    calendar: { alignSelf: "center" },
});
