import { StyleSheet, View } from "react-native";
import { ChevronDown, X } from "react-native-feather";
import { colors, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import IconButton from "../controls/IconButton.jsx";
import Touchable from "../controls/Touchable.jsx";
import { fieldStyles } from "./fieldStyles.js";

/** A button that looks like a text field and shows the current choice. `compact` suits a filter. */
const SelectBox = ({
    label,
    text,
    placeholder,
    icon,
    chevron = true,
    compact,
    invalid,
    disabled,
    onPress,
    onClear,
    style,
}) => (
    <View
        style={[fieldStyles.box, compact && styles.compact, invalid && fieldStyles.invalid, style]}
    >
        <Touchable
            aria-label={`${label}: ${text ?? placeholder}`}
            disabled={disabled}
            onPress={onPress}
            style={styles.button}
        >
            {icon ? <Icon icon={icon} color={colors.brandText} /> : null}
            <AppText
                flex
                variant={compact ? "body" : "bodyLarge"}
                color={text ? "text" : "placeholder"}
                numberOfLines={2}
            >
                {text ?? placeholder}
            </AppText>
            {chevron && <Icon icon={ChevronDown} />}
        </Touchable>
        {onClear ? <IconButton icon={X} label={`Clear ${label}`} onPress={onClear} /> : null}
    </View>
);

export default SelectBox;

const styles = StyleSheet.create({
    compact: { borderColor: colors.border },
    button: {
        flex: 1,
        flexDirection: "row",
        alignSelf: "stretch",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.ms,
        paddingVertical: spacing.sm,
    },
});
