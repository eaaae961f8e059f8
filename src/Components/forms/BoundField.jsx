import { useController } from "react-hook-form";
import TextField from "./TextField.jsx";

/** Connects `component` to the field `name` of `form`. The return key moves to `nextField`. */
const BoundField = ({ form, name, component: Input = TextField, nextField, ...inputProps }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    const returnKeyProps = nextField && {
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => form.setFocus(nextField),
    };

    return (
        <Input
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...returnKeyProps}
            {...inputProps}
        />
    );
};

export default BoundField;
