import { useState } from "react";
import { Keyboard } from "react-native";
import { Calendar } from "react-native-feather";
import { describeDate } from "../../../rules/dates.js";
import { useDevice } from "../../Device/DeviceContext.js";
import FieldFrame from "./FieldFrame.jsx";
import SelectBox from "./SelectBox.jsx";

/** `value`, `minimumDate` and `maximumDate` are YYYY-MM-DD. */
const DateField = ({
    label,
    accessibilityLabel,
    value,
    onChange,
    minimumDate,
    maximumDate,
    clearable,
    placeholder = "Choose a date",
    error,
    hint,
    hideLabel,
    style,
}) => {
    const { DatePicker } = useDevice();
    const [isOpen, setIsOpen] = useState(false);

    const openPicker = () => {
        Keyboard.dismiss();
        setIsOpen(true);
    };
    const confirmDate = date => {
        setIsOpen(false);
        onChange(date);
    };

    return (
        <FieldFrame label={label} hideLabel={hideLabel} error={error} hint={hint} style={style}>
            <SelectBox
                label={accessibilityLabel ?? label}
                text={value ? describeDate(value) : null}
                placeholder={placeholder}
                icon={Calendar}
                chevron={false}
                invalid={Boolean(error)}
                onPress={openPicker}
                onClear={clearable && value ? () => onChange(null) : null}
            />
            {isOpen && (
                <DatePicker
                    value={value || null}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    onConfirm={confirmDate}
                    onCancel={() => setIsOpen(false)}
                />
            )}
        </FieldFrame>
    );
};

export default DateField;
