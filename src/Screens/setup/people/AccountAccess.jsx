import { UserCheck, UserX } from "react-native-feather";
import { updateUser } from "../../../Api/users.js";
import { AppText, Button, confirmAction, Section, showToast } from "../../../Components/index.js";
import { useSetupWrite } from "../useSetupWrite.js";

const AccountAccess = ({ user }) => {
    const sendWrite = useSetupWrite();

    const setActive = async active => {
        await sendWrite(updateUser, user.id, { active });
        showToast(`${active ? "Enabled" : "Disabled"} ${user.name}`);
    };

    const confirmDisable = async () => {
        const isConfirmed = await confirmAction({
            title: `Disable ${user.name}?`,
            message:
                "They cannot sign in or send work until you enable them again. Their records are kept, and their outlets stay assigned to them.",
            confirmLabel: "Disable",
            destructive: true,
        });
        if (isConfirmed) {
            await setActive(false);
        }
    };

    return (
        <Section card title="Access">
            <AppText color="textSecondary">
                {user.active
                    ? "Disable the account when someone leaves or loses their phone."
                    : "This account cannot sign in or send work."}
            </AppText>
            {user.active ? (
                <Button
                    variant="dangerSoft"
                    icon={UserX}
                    label="Disable account"
                    onPress={confirmDisable}
                />
            ) : (
                <Button
                    variant="secondary"
                    icon={UserCheck}
                    label="Enable account"
                    onPress={() => setActive(true)}
                />
            )}
        </Section>
    );
};

export default AccountAccess;
