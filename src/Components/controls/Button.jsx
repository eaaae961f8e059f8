import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, tones } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import Touchable from "./Touchable.jsx";
import { useAsyncAction } from "./useAsyncAction.js";

const VARIANTS = {
    primary: { color: colors.onBrand, backgroundColor: colors.brand },
    success: { color: colors.onBrand, backgroundColor: colors.success },
    danger: { color: colors.onBrand, backgroundColor: colors.error },
    secondary: {
        color: colors.brandText,
        backgroundColor: colors.surface,
        borderColor: colors.brand,
    },
    dangerSoft: {
        color: colors.error,
        backgroundColor: colors.errorTint,
        borderColor: tones.error.border,
    },
    text: { color: colors.brandText, backgroundColor: colors.transparent },
};

/** When `onPress` returns a promise, the button is busy and ignores taps until it settles. */
const Button = ({
    label,
    onPress,
    variant = "primary",
    icon,
    busy,
    disabled,
    compact,
    accessibilityLabel,
    style,
}) => {
    const [runAction, isPending] = useAsyncAction(onPress);
    const isBusy = Boolean(busy) || isPending;
    const { color, backgroundColor, borderColor = colors.transparent } = VARIANTS[variant];

    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isBusy}
            disabled={disabled}
            onPress={isBusy ? undefined : () => runAction()}
            style={[
                styles.button,
                compact && styles.compact,
                { backgroundColor, borderColor },
                style,
            ]}
        >
            {isBusy && <ActivityIndicator aria-hidden color={color} />}
            {icon && !isBusy ? (
                <Icon icon={icon} color={color} size={compact ? "iconSmall" : "icon"} />
            ) : null}
            <AppText
                variant={compact ? "bodyStrong" : "button"}
                align="center"
                style={[styles.label, { color }]}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

export default Button;

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        minHeight: sizes.field,
        maxWidth: "100%",
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.card,
        borderWidth: 1.5,
    },
    compact: {
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.ms,
        borderRadius: radii.field,
    },
    label: { flexShrink: 1 },
});
