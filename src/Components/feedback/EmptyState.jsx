import { StyleSheet } from "react-native";
import { Inbox } from "react-native-feather";
import { radii, spacing, tones } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import IconBadge from "../content/IconBadge.jsx";
import Button from "../controls/Button.jsx";
import StateFrame from "./StateFrame.jsx";

const BADGE_SIZE = 68;

const EmptyState = ({ icon = Inbox, tone = "brand", title, message, action, style }) => (
    <StateFrame style={style}>
        <IconBadge
            icon={icon}
            tone={tone}
            size={BADGE_SIZE}
            style={[styles.badge, { borderColor: tones[tone].border }]}
        />
        <AppText heading variant="heading" align="center">
            {title}
        </AppText>
        {message ? (
            <AppText color="textSecondary" align="center" style={styles.message}>
                {message}
            </AppText>
        ) : null}
        {action ? <Button style={styles.action} {...action} /> : null}
    </StateFrame>
);

export default EmptyState;

const styles = StyleSheet.create({
    badge: { marginBottom: spacing.sm, borderRadius: radii.pill, borderWidth: 1 },
    message: { maxWidth: "100%" },
    action: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
