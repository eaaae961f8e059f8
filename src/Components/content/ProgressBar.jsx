import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../Config/theme.js";

/** `value` is a fraction from 0 to 1; `label` is read by screen readers only. */
const ProgressBar = ({ value, label, tone = "brand", style }) => {
    const percentage = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={[styles.track, style]}
        >
            <View
                style={[
                    styles.fill,
                    { width: `${percentage}%`, backgroundColor: tones[tone].color },
                ]}
            />
        </View>
    );
};

export default ProgressBar;

const styles = StyleSheet.create({
    track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.border },
    fill: { height: "100%", borderRadius: radii.pill },
});
