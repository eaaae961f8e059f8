import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../../Config/theme.js";

const ScreenFooter = ({ onHeightChange, children }) => {
    const insets = useSafeAreaInsets();
    // The keyboard covers the bottom inset, so the footer rises by that much less.
    return (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
                <View
                    style={styles.content}
                    onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
                >
                    {children}
                </View>
            </View>
        </KeyboardStickyView>
    );
};

export default ScreenFooter;

const styles = StyleSheet.create({
    footer: {
        alignItems: "center",
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
    content: {
        width: "100%",
        maxWidth: sizes.contentMaxWidth,
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.ms,
    },
});
