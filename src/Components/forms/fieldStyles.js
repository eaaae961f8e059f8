import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, typography } from "../../Config/theme.js";

export const fieldStyles = StyleSheet.create({
    box: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: sizes.field,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    leadingIcon: { paddingLeft: spacing.ms },
    input: {
        ...typography.input,
        flex: 1,
        alignSelf: "stretch",
        minWidth: 0,
        paddingHorizontal: spacing.ms,
        paddingVertical: spacing.sm,
        color: colors.text,
    },
});
