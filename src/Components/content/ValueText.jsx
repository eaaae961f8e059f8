import { isValidElement } from "react";
import AppText from "./AppText.jsx";

/** Renders an element unchanged, a dash for an absent `value`, and anything else as text. */
const ValueText = ({ value, ...textProps }) => {
    if (isValidElement(value)) {
        return value;
    }
    const isAbsent = value === null || value === undefined || value === "";
    return (
        <AppText variant="label" color={isAbsent ? "textSecondary" : "text"} {...textProps}>
            {isAbsent ? "—" : value}
        </AppText>
    );
};

export default ValueText;
