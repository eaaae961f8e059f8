import { StyleSheet } from "react-native";
import { Check } from "react-native-feather";
import { colors, sizes, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import Touchable from "../controls/Touchable.jsx";
import Column from "../layout/Column.jsx";

const PickerOption = ({ option, selected, onPress }) => (
    <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={option.label}
        accessibilityHint={option.description}
        onPress={onPress}
        style={[styles.option, selected && styles.selected]}
    >
        <Column flex gap="none">
            <AppText variant="label" color={selected ? "brandText" : "text"} numberOfLines={2}>
                {option.label}
            </AppText>
            {option.description ? (
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {option.description}
                </AppText>
            ) : null}
        </Column>
        {selected && <Icon icon={Check} color={colors.brandText} />}
    </Touchable>
);

export default PickerOption;

const styles = StyleSheet.create({
    option: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.field + spacing.xs,
        paddingVertical: spacing.sm,
        paddingLeft: spacing.ms,
        paddingRight: spacing.md,
        borderLeftWidth: spacing.xs,
        borderLeftColor: colors.transparent,
    },
    selected: { backgroundColor: colors.brandTint, borderLeftColor: colors.brand },
});
