import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../Config/theme.js";

const StateFrame = ({ style, ...viewProps }) => (
    <View style={[styles.frame, style]} {...viewProps} />
);

export default StateFrame;

const styles = StyleSheet.create({
    frame: {
        flexGrow: 1,
        alignSelf: "center",
        alignItems: "center",
        justifyContent: "center",
        width: "100%",
        maxWidth: sizes.dialogMaxWidth,
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xl,
    },
});
