import { useState } from "react";
import { Send } from "react-native-feather";
import { invitationSchema } from "../../../../rules/accounts.js";
import { inviteUser } from "../../../Api/users.js";
import {
    BoundField,
    Button,
    ButtonRow,
    Card,
    Column,
    createSubmitHandler,
    EMAIL_INPUT_PROPS,
    FormError,
    NAME_INPUT_PROPS,
    Screen,
    useSchemaForm,
    useUnsavedChangesGuard,
} from "../../../Components/index.js";
import { useSetupWrite } from "../useSetupWrite.js";
import InvitationCard from "./InvitationCard.jsx";
import RoleField from "./RoleField.jsx";

const Invite = ({ navigation }) => {
    const [invitation, setInvitation] = useState(null);
    const form = useSchemaForm(invitationSchema, { name: "", email: "", role: "rep" });
    const sendWrite = useSetupWrite();
    useUnsavedChangesGuard(form.formState.isDirty && !invitation);

    const sendInvitation = async values => setInvitation(await sendWrite(inviteUser, values));
    const startNewInvitation = () => {
        form.reset();
        setInvitation(null);
    };

    if (invitation) {
        return (
            <Screen
                title="Invitation"
                subtitle={invitation.user.name}
                footer={
                    <ButtonRow>
                        <Button
                            variant="secondary"
                            label="Invite another"
                            onPress={startNewInvitation}
                        />
                        <Button
                            variant={invitation.mailed ? "primary" : "secondary"}
                            label="Done"
                            onPress={navigation.goBack}
                        />
                    </ButtonRow>
                }
            >
                <InvitationCard invitation={invitation} />
            </Screen>
        );
    }
    return (
        <Screen
            title="Invite someone"
            footer={
                <>
                    <FormError form={form} />
                    <Button
                        icon={Send}
                        label="Send invitation"
                        onPress={createSubmitHandler(form, sendInvitation)}
                    />
                </>
            }
        >
            <Card>
                <Column gap="md">
                    <BoundField
                        form={form}
                        name="name"
                        label="Name"
                        nextField="email"
                        {...NAME_INPUT_PROPS}
                    />
                    <BoundField form={form} name="email" label="E-mail" {...EMAIL_INPUT_PROPS} />
                    <BoundField form={form} name="role" label="Role" component={RoleField} />
                </Column>
            </Card>
        </Screen>
    );
};

export default Invite;
