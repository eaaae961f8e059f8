import { Mail } from "react-native-feather";
import { BoundField, EMAIL_INPUT_PROPS } from "../../Components/index.js";

const EmailField = props => (
    <BoundField
        name="email"
        label="E-mail"
        icon={Mail}
        autoComplete="email"
        textContentType="username"
        {...EMAIL_INPUT_PROPS}
        {...props}
    />
);

export default EmailField;
