import { isSupervisor, userUpdateSchema } from "../../../../rules/accounts.js";
import { updateUser } from "../../../Api/users.js";
import {
    Avatar,
    BoundField,
    Button,
    CaptionedValue,
    Card,
    Column,
    confirmAction,
    createSubmitHandler,
    FormError,
    NAME_INPUT_PROPS,
    Row,
    Screen,
    useSchemaForm,
} from "../../../Components/index.js";
import { useRefreshAll, useUser } from "../../../stores/session.js";
import { getChangedValues } from "../getChangedValues.js";
import StoredRecord from "../StoredRecord.jsx";
import { useFormExit } from "../useFormExit.js";
import { useSetupWrite } from "../useSetupWrite.js";
import AccountAccess from "./AccountAccess.jsx";
import { getAccountStatus } from "./getAccountStatus.js";
import PendingInvitation from "./PendingInvitation.jsx";
import RoleField from "./RoleField.jsx";

const confirmOwnDemotion = () =>
    confirmAction({
        title: "Become a rep?",
        message: "You will lose Team, Overview and Setup. Only another supervisor can undo this.",
        confirmLabel: "Become a rep",
        destructive: true,
    });

const PersonEditor = ({ user }) => {
    const isCurrentUser = useUser().id === user.id;
    const form = useSchemaForm(userUpdateSchema, { name: user.name, role: user.role });
    const refreshAll = useRefreshAll();
    const sendWrite = useSetupWrite();
    const exitForm = useFormExit(form);

    const saveUser = async values => {
        if (isCurrentUser && !isSupervisor(values) && !(await confirmOwnDemotion())) {
            return;
        }
        await sendWrite(
            updateUser,
            user.id,
            getChangedValues(form.formState.defaultValues, values),
        );
        exitForm(`Saved ${values.name}`);
        if (isCurrentUser) {
            // The session holds its own copy of the name and the role.
            await refreshAll();
        }
    };

    return (
        <Screen
            title={user.name}
            subtitle={isCurrentUser ? "You" : getAccountStatus(user)?.label}
            footer={
                <>
                    <FormError form={form} />
                    <Button label="Save" onPress={createSubmitHandler(form, saveUser)} />
                </>
            }
        >
            {user.invited && user.active && <PendingInvitation user={user} />}
            <Card>
                <Column gap="md">
                    <Row gap="ms">
                        <Avatar name={user.name} />
                        <CaptionedValue label="E-mail" value={user.email} />
                    </Row>
                    <BoundField form={form} name="name" label="Name" {...NAME_INPUT_PROPS} />
                    <BoundField form={form} name="role" label="Role" component={RoleField} />
                </Column>
            </Card>
            {!isCurrentUser && <AccountAccess user={user} />}
        </Screen>
    );
};

const Person = ({ route }) => (
    <StoredRecord listName="users" id={route.params.userId} title="Person">
        {user => <PersonEditor user={user} />}
    </StoredRecord>
);

export default Person;
