import { memo } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Search, X } from "react-native-feather";
import { MAX_NAME_LENGTH } from "../../../rules/limits.js";
import { describeInteger } from "../../../rules/numbers.js";
import { colors, spacing } from "../../Config/theme.js";
import Icon from "../content/Icon.jsx";
import Pill from "../content/Pill.jsx";
import IconButton from "../controls/IconButton.jsx";
import { fieldStyles } from "../forms/fieldStyles.js";
import { useNextFrameValue } from "./useNextFrameValue.js";

const SearchAccessories = memo(({ count, hasText, onChange }) => (
    <>
        {typeof count === "number" && (
            <Pill tone="brand" label={describeInteger(count)} style={!hasText && styles.lastItem} />
        )}
        {hasText && <IconButton icon={X} label="Clear search" onPress={() => onChange("")} />}
    </>
));

const SearchBox = ({ label, value, onChange, count, style, ...inputProps }) => {
    // The Clear button mounts in the same render as the results, so a keystroke renders only the input.
    const hasText = useNextFrameValue(value !== "");
    return (
        <View style={[fieldStyles.box, styles.box, style]}>
            <Icon icon={Search} style={fieldStyles.leadingIcon} />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.placeholder}
                value={value}
                onChangeText={onChange}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={fieldStyles.input}
                {...inputProps}
            />
            <SearchAccessories count={count} hasText={hasText} onChange={onChange} />
        </View>
    );
};

export default SearchBox;

const styles = StyleSheet.create({
    box: { borderColor: colors.border },
    lastItem: { marginRight: spacing.ms },
});
