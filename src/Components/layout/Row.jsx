import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/theme.js";

const Row = ({ gap = "sm", wrap, align = "center", justify, style, ...viewProps }) => (
    <View
        {...viewProps}
        style={[
            styles.row,
            wrap && styles.wrap,
            { gap: spacing[gap], alignItems: align, justifyContent: justify },
            style,
        ]}
    />
);

export default Row;

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    wrap: { flexWrap: "wrap" },
});
