import { StyleSheet, View } from "react-native";
import { X } from "react-native-feather";
import { colors, radii, sizes, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import IconButton from "./IconButton.jsx";
import Touchable from "./Touchable.jsx";

const Chip = ({
    label,
    accessibilityLabel,
    selected,
    selectionRole = "checkbox",
    icon,
    onPress,
    onRemove,
    style,
}) => {
    const colorName = selected ? "onBrand" : "text";
    const contentStyle = [styles.content, onRemove && styles.removable];
    const content = (
        <>
            {icon ? <Icon icon={icon} size="iconSmall" color={colors[colorName]} /> : null}
            <AppText variant="label" color={colorName} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
        </>
    );

    return (
        <View style={[styles.chip, selected && styles.selected, style]}>
            {onPress ? (
                <Touchable
                    role={typeof selected === "boolean" ? selectionRole : "button"}
                    aria-checked={selected}
                    aria-label={accessibilityLabel}
                    onPress={onPress}
                    style={contentStyle}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={contentStyle}>{content}</View>
            )}
            {onRemove ? (
                <IconButton
                    icon={X}
                    size="iconSmall"
                    color={colors[colorName]}
                    label={`Remove ${label}`}
                    onPress={onRemove}
                />
            ) : null}
        </View>
    );
};

export default Chip;

const styles = StyleSheet.create({
    chip: {
        flexDirection: "row",
        alignSelf: "flex-start",
        maxWidth: "100%",
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
    content: {
        flexDirection: "row",
        flexShrink: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
    },
    removable: { paddingRight: 0 },
    label: { flexShrink: 1 },
});
