import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../Config/theme.js";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";

const Pill = ({ label, tone = "neutral", icon, dot, style }) => {
    const { color, tint } = tones[tone];
    // The outer row keeps the pill at its own width inside a column that stretches its children.
    return (
        <View style={[styles.row, style]}>
            <View style={[styles.pill, { backgroundColor: tint }]}>
                {dot ? <View style={[styles.dot, { backgroundColor: color }]} /> : null}
                {icon ? <Icon icon={icon} size="iconTiny" color={color} strokeWidth={2.5} /> : null}
                <AppText variant="captionStrong" style={[styles.label, { color }]}>
                    {label}
                </AppText>
            </View>
        </View>
    );
};

export default Pill;

const styles = StyleSheet.create({
    row: { flexDirection: "row", maxWidth: "100%" },
    pill: {
        flexDirection: "row",
        flexShrink: 1,
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xxs,
        borderRadius: radii.card,
    },
    dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
    label: { flexShrink: 1 },
});
