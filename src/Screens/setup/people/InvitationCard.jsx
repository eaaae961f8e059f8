import { StyleSheet } from "react-native";
import { Share2 } from "react-native-feather";
import { getJoinInstructions } from "../../../../rules/joinLink.js";
import { AppText, Button, Card, Column, Notice } from "../../../Components/index.js";
import { colors, radii, spacing } from "../../../Config/theme.js";
import { useDevice } from "../../../Device/DeviceContext.js";
import { useSession, useUser } from "../../../stores/session.js";

/** Shows the response of an invitation request, with the code to pass on if the mail fails. */
const InvitationCard = ({ invitation: { user, code, mailed } }) => {
    const { documents } = useDevice();
    const { serverUrl } = useSession();
    const { orgName } = useUser();

    const shareInvitation = () => {
        const instructions = getJoinInstructions({ serverUrl, email: user.email, code });
        return documents.shareText(
            [`Join ${orgName} on Shelftrail.`, "", ...instructions].join("\n"),
        );
    };

    return (
        <Card>
            {mailed ? (
                <Notice
                    tone="success"
                    title="Invitation sent"
                    message={`We e-mailed this code to ${user.email}.`}
                />
            ) : (
                <Notice
                    tone="warning"
                    title="The e-mail was not sent"
                    message={`The invitation is saved. Share the code with ${user.name} yourself.`}
                />
            )}
            <Column align="center" gap="xxs" style={styles.codeBox}>
                <AppText variant="caption" color="textSecondary">
                    Invitation code
                </AppText>
                <AppText selectable variant="title" color="brandText" align="center">
                    {code}
                </AppText>
            </Column>
            <AppText variant="caption" color="textSecondary" align="center">
                It works once. If it is lost or expires, invite them again.
            </AppText>
            <Button
                variant={mailed ? "secondary" : "primary"}
                icon={Share2}
                label="Share invitation"
                onPress={shareInvitation}
            />
        </Card>
    );
};

export default InvitationCard;

const styles = StyleSheet.create({
    codeBox: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.brandTint },
});
