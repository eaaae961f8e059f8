import { AlertCircle } from "react-native-feather";
import IconText from "../content/IconText.jsx";

const FieldError = ({ message }) =>
    message ? (
        <IconText
            role="alert"
            aria-live="polite"
            icon={AlertCircle}
            variant="caption"
            color="error"
        >
            {message}
        </IconText>
    ) : null;

export default FieldError;
