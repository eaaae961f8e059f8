import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import CheckMark from "./CheckMark.jsx";
import Touchable from "./Touchable.jsx";

const Checkbox = ({ label, value, onChange, hideLabel, disabled, style }) => (
    <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, hideLabel && styles.centered, style]}
    >
        <CheckMark checked={Boolean(value)} />
        {hideLabel ? null : <AppText style={styles.label}>{label}</AppText>}
    </Touchable>
);

export default Checkbox;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.ms,
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
    },
    centered: { justifyContent: "center" },
    label: { flexShrink: 1 },
});
