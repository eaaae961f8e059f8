import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, spacing } from "../../Config/theme.js";
import { getToneIcon } from "../content/getToneIcon.js";
import IconText from "../content/IconText.jsx";
import { hideToast, useToastStore } from "./toastStore.js";

const DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;
const FOOTER_CLEARANCE = 84;

/** Renders the message passed to showToast. Mounted once, above the routes. */
const ToastHost = () => {
    const toast = useToastStore(state => state.toast);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            hideToast,
            toast.tone === "error" ? ERROR_DURATION_MS : DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [toast]);

    if (!toast) {
        return null;
    }
    return (
        <View role="status" style={[styles.host, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
            <KeyboardStickyView>
                <View style={[styles.toast, toast.tone === "error" && styles.error]}>
                    <IconText icon={getToneIcon(toast.tone)} variant="label" color="onBrand">
                        {toast.message}
                    </IconText>
                </View>
            </KeyboardStickyView>
        </View>
    );
};

export default ToastHost;

const styles = StyleSheet.create({
    host: {
        position: "absolute",
        left: spacing.md,
        right: spacing.md,
        alignItems: "center",
        pointerEvents: "none",
    },
    toast: {
        ...shadows.raised,
        maxWidth: sizes.dialogMaxWidth,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.ms,
        borderRadius: radii.card,
        backgroundColor: colors.text,
    },
    error: { backgroundColor: colors.error },
});
