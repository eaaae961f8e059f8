import { Lock } from "react-native-feather";
import { MIN_PASSWORD_LENGTH } from "../../../rules/limits.js";
import { BoundField } from "../../Components/index.js";

const NewPasswordField = props => (
    <BoundField
        password
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        icon={Lock}
        autoComplete="new-password"
        enterKeyHint="done"
        {...props}
    />
);

export default NewPasswordField;
