import { useState } from "react";
import PickerSheet from "../overlays/PickerSheet.jsx";
import FieldFrame from "./FieldFrame.jsx";
import SelectBox from "./SelectBox.jsx";

const PickerField = ({
    label,
    accessibilityLabel,
    options,
    value,
    onChange,
    clearLabel,
    placeholder = clearLabel ?? "Choose",
    emptyMessage,
    icon,
    compact,
    disabled,
    error,
    hint,
    hideLabel,
    style,
}) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <FieldFrame label={label} hideLabel={hideLabel} error={error} hint={hint} style={style}>
            <SelectBox
                label={accessibilityLabel ?? label}
                text={options.find(option => option.value === value)?.label}
                placeholder={placeholder}
                icon={icon}
                compact={compact}
                invalid={Boolean(error)}
                disabled={disabled}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <PickerSheet
                    title={label}
                    options={options}
                    value={value ?? null}
                    clearLabel={clearLabel}
                    emptyMessage={emptyMessage}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </FieldFrame>
    );
};

export default PickerField;
