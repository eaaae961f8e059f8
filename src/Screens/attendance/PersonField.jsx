import { useMemo } from "react";
import { User } from "react-native-feather";
import { PickerField } from "../../Components/index.js";
import { useList } from "../../stores/lists.js";

const PersonField = pickerProps => {
    const { items: users } = useList("users");
    const options = useMemo(
        () => users.map(({ id, name, email }) => ({ value: id, label: name, description: email })),
        [users],
    );
    return <PickerField label="Person" icon={User} options={options} {...pickerProps} />;
};

export default PersonField;
