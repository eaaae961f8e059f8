import { AlertCircle } from "react-native-feather";
import IconText from "../content/IconText.jsx";
import { useAnnouncement } from "./useAnnouncement.js";

/** `fieldLabel` is not displayed; it precedes `message` in the screen reader's announcement. */
const FieldError = ({ fieldLabel, message }) => {
    useAnnouncement(fieldLabel && message ? `${fieldLabel}: ${message}` : message);
    return message ? (
        <IconText role="alert" icon={AlertCircle} variant="caption" color="error">
            {message}
        </IconText>
    ) : null;
};

export default FieldError;
