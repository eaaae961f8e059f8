import { useState } from "react";
import { Calendar } from "react-native-feather";
import SelectBox from "../forms/SelectBox.jsx";
import DateRangeDialog from "./DateRangeDialog.jsx";
import { describeRange } from "./dateRanges.js";

const DateRangeButton = ({ range, onChange, style }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectBox
                compact
                label="Dates"
                icon={Calendar}
                text={describeRange(range)}
                onPress={() => setIsOpen(true)}
                style={style}
            />
            {isOpen && (
                <DateRangeDialog
                    range={range}
                    onApply={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default DateRangeButton;
