import { forgotPasswordSchema } from "../../../rules/accounts.js";
import { Button, Column, createSubmitHandler, FormError } from "../../Components/index.js";
import { useSession } from "../../stores/session.js";
import AuthLayout from "./AuthLayout.jsx";
import EmailField from "./EmailField.jsx";
import ServerField from "./ServerField.jsx";
import { getAddressParams, useAuthForm } from "./useAuthForm.js";

const ForgotPassword = ({ navigation }) => {
    const { requestPasswordReset } = useSession();
    const form = useAuthForm(forgotPasswordSchema);
    const openCodeForm = () =>
        navigation.navigate("Join", { ...getAddressParams(form), isReset: true });
    const submitForm = createSubmitHandler(form, async values => {
        await requestPasswordReset(values);
        openCodeForm();
    });

    return (
        <AuthLayout
            title="Reset your password"
            description="We will e-mail you a code. Work saved on this phone is kept."
        >
            <ServerField form={form} />
            <EmailField form={form} enterKeyHint="send" onSubmitEditing={submitForm} />
            <FormError form={form} />
            <Column gap="xs">
                <Button label="Send code" busy={form.formState.isSubmitting} onPress={submitForm} />
                <Button
                    compact
                    variant="text"
                    label="I already have a code"
                    onPress={openCodeForm}
                />
            </Column>
        </AuthLayout>
    );
};

export default ForgotPassword;
