import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../Config/theme.js";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";

const IconText = ({ icon, color = "textSecondary", style, ...textProps }) => (
    <View style={[styles.row, style]}>
        <Icon icon={icon} size="iconSmall" color={colors[color]} style={styles.icon} />
        <AppText color={color} style={styles.text} {...textProps} />
    </View>
);

export default IconText;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm, flexShrink: 1 },
    icon: { paddingTop: spacing.xxs },
    text: { flexShrink: 1 },
});
