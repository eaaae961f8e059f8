import { createContext, useContext } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { sizes } from "../../Config/theme.js";

export const FooterHeightContext = createContext(0);

/** Keeps the focused input, and the error below it, above the keyboard and the screen's footer. */
const KeyboardScrollView = props => (
    <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={useContext(FooterHeightContext) + sizes.field}
        {...props}
    />
);

export default KeyboardScrollView;
