import { Key } from "react-native-feather";
import { acceptCodeSchema } from "../../../rules/accounts.js";
import {
    BoundField,
    Button,
    CODE_INPUT_PROPS,
    createSubmitHandler,
    FormError,
    useUnsavedChangesGuard,
} from "../../Components/index.js";
import { useSession } from "../../stores/session.js";
import AuthLayout from "./AuthLayout.jsx";
import EmailField from "./EmailField.jsx";
import NewPasswordField from "./NewPasswordField.jsx";
import ServerField from "./ServerField.jsx";
import { useAuthForm } from "./useAuthForm.js";

const INVITATION_TEXT = {
    title: "Join your team",
    description: "Enter the code from your invitation and choose a password.",
    submitLabel: "Join",
};
const RESET_TEXT = {
    title: "Choose a new password",
    description:
        "If this address has an account, its code arrives by e-mail and works for one hour. No mail? Ask whoever runs your server for a code.",
    submitLabel: "Save and sign in",
};

/** Accepts an invitation code, or a password reset code when the `isReset` param is set. */
const Join = ({ route }) => {
    const { join } = useSession();
    const form = useAuthForm(acceptCodeSchema, { code: route.params?.code ?? "", password: "" });
    const submitForm = createSubmitHandler(form, join);
    const { title, description, submitLabel } = route.params?.isReset
        ? RESET_TEXT
        : INVITATION_TEXT;
    useUnsavedChangesGuard(form.formState.isDirty);

    return (
        <AuthLayout title={title} description={description}>
            <ServerField form={form} />
            <EmailField form={form} nextField="code" />
            <BoundField
                form={form}
                name="code"
                label="Code"
                icon={Key}
                placeholder="XXXX-XXXX-XXXX"
                nextField="password"
                {...CODE_INPUT_PROPS}
            />
            <NewPasswordField form={form} onSubmitEditing={submitForm} />
            <FormError form={form} />
            <Button label={submitLabel} busy={form.formState.isSubmitting} onPress={submitForm} />
        </AuthLayout>
    );
};

export default Join;
