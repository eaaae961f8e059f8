import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/theme.js";
import AppText from "./AppText.jsx";
import ValueText from "./ValueText.jsx";

const ValueRow = ({ label, value, style }) => (
    <View style={[styles.row, style]}>
        <AppText color="textSecondary" style={styles.label}>
            {label}
        </AppText>
        <View style={styles.value}>
            <ValueText value={value} align="right" style={styles.valueText} />
        </View>
    </View>
);

export default ValueRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    label: { maxWidth: "55%" },
    value: { flex: 1, alignItems: "flex-end" },
    valueText: { maxWidth: "100%" },
});
