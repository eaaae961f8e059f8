import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/theme.js";

/** Controls that stay fixed above a scrolling body. */
const Toolbar = ({ style, children }) => <View style={[styles.toolbar, style]}>{children}</View>;

export default Toolbar;

const styles = StyleSheet.create({
    toolbar: {
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.ms,
        paddingBottom: spacing.xs,
    },
});
