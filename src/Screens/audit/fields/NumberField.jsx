import { TextField } from "../../../Components/index.js";

const MAX_NUMBER_LENGTH = 14;

/**
 * With `onNext`, the return key calls it and the keypad stays open. The iOS number pad has no return
 * key, so React Native shows a toolbar button labelled `inputAccessoryViewButtonLabel` above it.
 */
const NumberField = ({ decimal, onNext, ...fieldProps }) => (
    <TextField
        inputMode={decimal ? "decimal" : "numeric"}
        maxLength={MAX_NUMBER_LENGTH}
        autoComplete="off"
        selectTextOnFocus
        enterKeyHint={onNext ? "next" : "done"}
        inputAccessoryViewButtonLabel={onNext ? "Next field" : "Done"}
        submitBehavior={onNext ? "submit" : "blurAndSubmit"}
        onSubmitEditing={onNext}
        {...fieldProps}
    />
);

export default NumberField;
