import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Eye, EyeOff } from "react-native-feather";
import { colors, sizes, spacing } from "../../Config/theme.js";
import Icon from "../content/Icon.jsx";
import IconButton from "../controls/IconButton.jsx";
import FieldFrame from "./FieldFrame.jsx";
import { fieldStyles } from "./fieldStyles.js";

const PASSWORD_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false };

/** `invalid` marks the input without a message, for when the caller shows the error elsewhere. */
const TextField = ({
    label,
    accessibilityLabel,
    value,
    onChange,
    onFocus,
    onBlur,
    error,
    invalid = Boolean(error),
    hint,
    icon,
    password,
    hideLabel,
    style,
    inputStyle,
    ...inputProps
}) => {
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);

    const handleFocus = event => {
        setIsFocused(true);
        onFocus?.(event);
    };
    const handleBlur = event => {
        setIsFocused(false);
        onBlur?.(event);
    };

    return (
        <FieldFrame label={label} hideLabel={hideLabel} error={error} hint={hint} style={style}>
            <View
                collapsable={false}
                style={[
                    fieldStyles.box,
                    isFocused && fieldStyles.focused,
                    invalid && fieldStyles.invalid,
                ]}
            >
                {icon ? (
                    <Icon icon={icon} color={colors.brandText} style={fieldStyles.leadingIcon} />
                ) : null}
                <TextInput
                    aria-label={accessibilityLabel ?? label}
                    aria-invalid={invalid}
                    value={value ?? ""}
                    onChangeText={onChange}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    placeholderTextColor={colors.placeholder}
                    secureTextEntry={Boolean(password) && !isRevealed}
                    style={[
                        fieldStyles.input,
                        inputProps.multiline && styles.multiline,
                        inputStyle,
                    ]}
                    {...(password ? PASSWORD_INPUT_PROPS : null)}
                    {...inputProps}
                />
                {password ? (
                    <IconButton
                        icon={isRevealed ? EyeOff : Eye}
                        label={isRevealed ? "Hide password" : "Show password"}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                ) : null}
            </View>
        </FieldFrame>
    );
};

export default TextField;

const styles = StyleSheet.create({
    multiline: {
        minHeight: 2 * sizes.touchTarget,
        paddingTop: spacing.ms,
        textAlignVertical: "top",
    },
});
