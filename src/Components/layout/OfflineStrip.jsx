import { StyleSheet, View } from "react-native";
import { WifiOff } from "react-native-feather";
import { colors, spacing } from "../../Config/theme.js";
import { useIsOnline } from "../../stores/session.js";
import IconText from "../content/IconText.jsx";

const OfflineStrip = () => {
    if (useIsOnline()) {
        return null;
    }
    return (
        <View role="status" aria-live="polite" style={styles.strip}>
            <IconText icon={WifiOff} variant="caption" color="onBrand">
                Offline. Showing saved data.
            </IconText>
        </View>
    );
};

export default OfflineStrip;

const styles = StyleSheet.create({
    strip: {
        alignItems: "center",
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        backgroundColor: colors.text,
    },
});
