import { useMemo } from "react";
import { PickerField } from "../../../Components/index.js";
import { useList } from "../../../stores/lists.js";

const DistributorPicker = props => {
    const { items } = useList("distributors");
    const options = useMemo(
        () => items.map(({ id, name, code }) => ({ value: id, label: name, description: code })),
        [items],
    );
    return (
        <PickerField
            options={options}
            emptyMessage="Add a distributor in Setup first."
            {...props}
        />
    );
};

export default DistributorPicker;
