import { useMemo } from "react";
import { useList } from "../../stores/lists.js";
import PickerField from "./PickerField.jsx";

const toOption = item => ({
    value: item.id,
    label: item.name,
    description: item.code ?? item.sku ?? item.email,
});

/** A PickerField over the stored list `listName`; its value is an item's id. */
const StoredListPicker = ({ listName, ...pickerProps }) => {
    const { items } = useList(listName);
    const options = useMemo(() => items.map(toOption), [items]);
    return (
        <PickerField
            options={options}
            emptyMessage="A supervisor adds these in Setup."
            {...pickerProps}
        />
    );
};

export default StoredListPicker;
