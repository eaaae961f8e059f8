import { Lock } from "react-native-feather";
import { signInSchema } from "../../../rules/accounts.js";
import {
    BoundField,
    Button,
    Column,
    createSubmitHandler,
    Divider,
    FormError,
    Notice,
} from "../../Components/index.js";
import { SESSION_END_MESSAGES, useSession } from "../../stores/session.js";
import AuthLayout from "./AuthLayout.jsx";
import EmailField from "./EmailField.jsx";
import ServerField from "./ServerField.jsx";
import { getAddressParams, useAuthForm } from "./useAuthForm.js";

const SignIn = ({ navigation }) => {
    const { signIn, lastEmail, endReason } = useSession();
    const form = useAuthForm(signInSchema, { email: lastEmail ?? "", password: "" });
    const submitForm = createSubmitHandler(form, signIn);
    const openScreen = name => navigation.navigate(name, getAddressParams(form));

    return (
        <AuthLayout
            title="Shelftrail"
            description="Attendance, visits and audits, with or without signal"
            showBack={false}
        >
            {endReason && <Notice tone="warning" message={SESSION_END_MESSAGES[endReason]} />}
            <ServerField form={form} />
            <EmailField form={form} nextField="password" />
            <BoundField
                password
                form={form}
                name="password"
                label="Password"
                icon={Lock}
                autoComplete="current-password"
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
            <FormError form={form} />
            <Column gap="xs">
                <Button label="Sign in" busy={form.formState.isSubmitting} onPress={submitForm} />
                <Button
                    compact
                    variant="text"
                    label="Forgot password?"
                    onPress={() => openScreen("ForgotPassword")}
                />
                <Divider />
            </Column>
            <Column gap="xs">
                <Button
                    variant="secondary"
                    label="Join with a code"
                    onPress={() => openScreen("Join")}
                />
                <Button
                    compact
                    variant="text"
                    label="Create organisation"
                    onPress={() => openScreen("CreateOrganisation")}
                />
            </Column>
        </AuthLayout>
    );
};

export default SignIn;
