import { Briefcase, User } from "react-native-feather";
import { signUpSchema } from "../../../rules/accounts.js";
import {
    BoundField,
    Button,
    createSubmitHandler,
    FormError,
    NAME_INPUT_PROPS,
    useUnsavedChangesGuard,
} from "../../Components/index.js";
import { useSession } from "../../stores/session.js";
import AuthLayout from "./AuthLayout.jsx";
import EmailField from "./EmailField.jsx";
import NewPasswordField from "./NewPasswordField.jsx";
import ServerField from "./ServerField.jsx";
import { useAuthForm } from "./useAuthForm.js";

const CreateOrganisation = () => {
    const { signUp } = useSession();
    const form = useAuthForm(signUpSchema, { orgName: "", name: "", password: "" });
    const submitForm = createSubmitHandler(form, signUp);
    useUnsavedChangesGuard(form.formState.isDirty);

    return (
        <AuthLayout
            title="New organisation"
            description="You become its first supervisor, and can then invite your team."
        >
            <ServerField form={form} />
            <BoundField
                form={form}
                name="orgName"
                label="Organisation name"
                icon={Briefcase}
                nextField="name"
                {...NAME_INPUT_PROPS}
            />
            <BoundField
                form={form}
                name="name"
                label="Your name"
                icon={User}
                autoComplete="name"
                nextField="email"
                {...NAME_INPUT_PROPS}
            />
            <EmailField form={form} nextField="password" />
            <NewPasswordField form={form} onSubmitEditing={submitForm} />
            <FormError form={form} />
            <Button
                label="Create organisation"
                busy={form.formState.isSubmitting}
                onPress={submitForm}
            />
        </AuthLayout>
    );
};

export default CreateOrganisation;
