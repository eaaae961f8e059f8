import { StyleSheet } from "react-native";
import { Check } from "react-native-feather";
import { AppText, Column, IconBadge } from "../../Components/index.js";
import { radii, sizes, spacing } from "../../Config/theme.js";

const SavedHeading = ({ title, subtitle, children }) => (
    <Column gap="xs" style={styles.heading}>
        <IconBadge filled icon={Check} tone="success" size={sizes.header} style={styles.badge} />
        <AppText heading variant="title" align="center">
            {title}
        </AppText>
        <AppText color="textSecondary" align="center">
            {subtitle}
        </AppText>
        {children}
    </Column>
);

export default SavedHeading;

const styles = StyleSheet.create({
    heading: { alignItems: "center", paddingVertical: spacing.sm },
    badge: { borderRadius: radii.pill, marginBottom: spacing.sm },
});
