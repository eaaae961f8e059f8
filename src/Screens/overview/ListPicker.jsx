import { useMemo } from "react";
import { PickerField } from "../../Components/index.js";
import { useList } from "../../stores/lists.js";

/** A picker over the stored list `listName`; `onChange` receives the item or undefined. */
const ListPicker = ({ listName, onChange, ...pickerProps }) => {
    const { items, byId } = useList(listName);
    const options = useMemo(
        () =>
            items.map(item => ({
                value: item.id,
                label: item.name,
                description: item.code ?? item.sku ?? item.email,
            })),
        [items],
    );
    return (
        <PickerField
            hideLabel
            options={options}
            onChange={id => onChange(byId.get(id))}
            {...pickerProps}
        />
    );
};

export default ListPicker;
