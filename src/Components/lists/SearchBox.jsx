import { StyleSheet, TextInput, View } from "react-native";
import { Search, X } from "react-native-feather";
import { MAX_NAME_LENGTH } from "../../../rules/limits.js";
import { describeInteger } from "../../../rules/numbers.js";
import { colors, spacing } from "../../Config/theme.js";
import Icon from "../content/Icon.jsx";
import Pill from "../content/Pill.jsx";
import IconButton from "../controls/IconButton.jsx";
import { fieldStyles } from "../forms/fieldStyles.js";

const SearchBox = ({ label, value, onChange, count, style, ...inputProps }) => (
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
        {typeof count === "number" && (
            <Pill tone="brand" label={describeInteger(count)} style={!value && styles.lastItem} />
        )}
        {value ? <IconButton icon={X} label="Clear search" onPress={() => onChange("")} /> : null}
    </View>
);

export default SearchBox;

const styles = StyleSheet.create({
    box: { borderColor: colors.border },
    lastItem: { marginRight: spacing.ms },
});
