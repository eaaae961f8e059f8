import { StyleSheet, View } from "react-native";
import { Slash, WifiOff } from "react-native-feather";
import { colors, spacing } from "../../Config/theme.js";
import { useIsOnline, useSession } from "../../stores/session.js";
import IconText from "../content/IconText.jsx";

const OFFLINE = {
    icon: WifiOff,
    text: "Offline. Showing saved data.",
    backgroundColor: colors.text,
};
const DISABLED = {
    icon: Slash,
    text: "Account disabled. Ask your supervisor.",
    backgroundColor: colors.error,
};

/** Says why the app cannot exchange data with the server; renders nothing when it can. */
const ConnectionStrip = () => {
    const isOnline = useIsOnline();
    const { isDisabled } = useSession();
    if (isOnline && !isDisabled) {
        return null;
    }
    const { icon, text, backgroundColor } = isDisabled ? DISABLED : OFFLINE;
    return (
        <View role="status" aria-live="polite" style={[styles.strip, { backgroundColor }]}>
            <IconText icon={icon} variant="caption" color="onBrand">
                {text}
            </IconText>
        </View>
    );
};

export default ConnectionStrip;

const styles = StyleSheet.create({
    strip: { alignItems: "center", paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
