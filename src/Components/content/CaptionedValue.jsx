import { StyleSheet, View } from "react-native";
import AppText from "./AppText.jsx";
import ValueText from "./ValueText.jsx";

const CaptionedValue = ({ label, value, style }) => (
    <View style={[styles.column, style]}>
        <AppText variant="caption" color="textSecondary">
            {label}
        </AppText>
        <ValueText value={value} />
    </View>
);

export default CaptionedValue;

const styles = StyleSheet.create({
    column: { flex: 1 },
});
