import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../Config/theme.js";

/** One list item of a card whose lines are virtualised separately. */
const CardSlice = ({ isFirst, isLast, style, ...viewProps }) => (
    <View
        style={[styles.slice, isFirst && styles.first, isLast && styles.last, style]}
        {...viewProps}
    />
);

export default CardSlice;

const styles = StyleSheet.create({
    slice: {
        backgroundColor: colors.surface,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    first: {
        borderTopWidth: 0,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        paddingVertical: spacing.xxs,
    },
    last: {
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
        paddingBottom: spacing.ms,
        marginBottom: spacing.ms,
    },
});
