import { TextField } from "../../../Components/index.js";
import { useSelectOnFocus } from "./useSelectOnFocus.js";

const MAX_NUMBER_LENGTH = 14;

/**
 * With `onNext`, the return key calls it and the keypad stays open. The iOS number pad has no return
 * key, so React Native shows a toolbar button labelled `inputAccessoryViewButtonLabel` above it.
 */
const NumberField = ({ decimal, onNext, ...fieldProps }) => {
    const selectionProps = useSelectOnFocus(fieldProps.value);
    return (
        <TextField
            inputMode={decimal ? "decimal" : "numeric"}
            maxLength={MAX_NUMBER_LENGTH}
            autoComplete="off"
            enterKeyHint={onNext ? "next" : "done"}
            inputAccessoryViewButtonLabel={onNext ? "Next field" : "Done"}
            submitBehavior={onNext ? "submit" : "blurAndSubmit"}
            onSubmitEditing={onNext}
            {...selectionProps}
            {...fieldProps}
        />
    );
};

export default NumberField;
