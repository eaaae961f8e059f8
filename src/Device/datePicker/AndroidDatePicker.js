import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { toLocalDate } from "../../../rules/dates.js";
import { toPickerDates } from "./toPickerDates.js";

// The library's component would reset the open dialog whenever a callback prop changed.
const AndroidDatePicker = ({ value, minimumDate, maximumDate, onConfirm, onCancel }) => {
    const handleValueChange = useEffectEvent((_event, date) => onConfirm(toLocalDate(date)));
    const handleDismiss = useEffectEvent(() => onCancel());
    const getPickerDates = useEffectEvent(() => toPickerDates({ value, minimumDate, maximumDate }));

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...getPickerDates(),
            mode: "date",
            onValueChange: handleValueChange,
            onDismiss: handleDismiss,
            onError: handleDismiss,
        });
        return () => {
            DateTimePickerAndroid.dismiss("date");
        };
    }, []);

    return null;
};

export default AndroidDatePicker;
