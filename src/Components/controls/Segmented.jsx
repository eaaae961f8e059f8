import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing, tones } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import FieldFrame from "../forms/FieldFrame.jsx";
import Touchable from "./Touchable.jsx";

const Segmented = ({
    label,
    accessibilityLabel,
    options,
    value,
    onChange,
    clearable,
    error,
    hint,
    hideLabel,
    inline,
    style,
}) => (
    <FieldFrame
        label={label}
        error={error}
        hint={hint}
        hideLabel={hideLabel}
        inline={inline}
        style={style}
    >
        <View
            role="radiogroup"
            aria-label={accessibilityLabel ?? label}
            style={[styles.group, Boolean(error) && styles.invalid]}
        >
            {options.map((option, index) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        aria-checked={isSelected}
                        accessibilityHint={accessibilityLabel ?? label}
                        onPress={() => onChange(isSelected && clearable ? null : option.value)}
                        style={[
                            styles.segment,
                            index > 0 && styles.divided,
                            isSelected && {
                                backgroundColor: tones[option.tone]?.color ?? colors.brand,
                            },
                        ]}
                    >
                        <AppText
                            variant="label"
                            color={isSelected ? "onBrand" : "text"}
                            align="center"
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    </FieldFrame>
);

export default Segmented;

const styles = StyleSheet.create({
    group: {
        flexDirection: "row",
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        backgroundColor: colors.surface,
        overflow: "hidden",
    },
    invalid: { borderColor: colors.error },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: "center",
        minWidth: sizes.touchTarget + spacing.md,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.sm,
    },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
