import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, sizes, tones } from "../../Config/theme.js";
import Icon from "../content/Icon.jsx";
import Touchable from "./Touchable.jsx";
import { useAsyncAction } from "./useAsyncAction.js";

const IconButton = ({ icon, label, onPress, color, tone, size, busy, disabled, style }) => {
    const [runAction, isPending] = useAsyncAction(onPress);
    const isBusy = Boolean(busy) || isPending;
    const iconColor = color ?? tones[tone]?.color ?? colors.textSecondary;

    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled}
            onPress={isBusy ? undefined : () => runAction()}
            style={[styles.button, { backgroundColor: tones[tone]?.tint }, style]}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={iconColor} />
            ) : (
                <Icon icon={icon} size={size} color={iconColor} />
            )}
        </Touchable>
    );
};

export default IconButton;

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
    },
});
