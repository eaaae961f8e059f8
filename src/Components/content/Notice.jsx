import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../Config/theme.js";
import Button from "../controls/Button.jsx";
import AppText from "./AppText.jsx";
import { getToneIcon } from "./getToneIcon.js";
import Icon from "./Icon.jsx";

const Notice = ({ tone = "brand", title, message, icon, action, style, children }) => {
    const { color, tint, border } = tones[tone];
    return (
        <View
            role={tone === "error" ? "alert" : undefined}
            aria-live="polite"
            style={[styles.notice, { backgroundColor: tint, borderColor: border }, style]}
        >
            <Icon icon={icon ?? getToneIcon(tone)} color={color} />
            <View style={styles.lines}>
                {title ? (
                    <AppText variant="bodyStrong" style={{ color }}>
                        {title}
                    </AppText>
                ) : null}
                {message ? <AppText>{message}</AppText> : null}
                {children}
                {action ? (
                    <Button compact variant="secondary" style={styles.action} {...action} />
                ) : null}
            </View>
        </View>
    );
};

export default Notice;

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        gap: spacing.ms,
        padding: spacing.ms,
        borderRadius: radii.card,
        borderWidth: 1,
    },
    lines: { flex: 1, gap: spacing.xxs },
    action: { alignSelf: "flex-start", marginTop: spacing.sm },
});
