import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/theme.js";

const Column = ({ gap = "sm", flex, align, style, ...viewProps }) => (
    <View
        {...viewProps}
        style={[flex && styles.flex, { gap: spacing[gap], alignItems: align }, style]}
    />
);

export default Column;

const styles = StyleSheet.create({
    flex: { flex: 1 },
});
