import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import Row from "../layout/Row.jsx";
import ModalFrame from "./ModalFrame.jsx";

const Dialog = ({ title, icon, onClose, footer, children }) => {
    const insets = useSafeAreaInsets();
    return (
        <ModalFrame title={title} onClose={onClose} style={styles.frame}>
            <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
                <Row gap="ms" style={styles.header}>
                    {icon ? <Icon icon={icon} color={colors.onBrand} /> : null}
                    <AppText heading flex variant="heading" color="onBrand" numberOfLines={3}>
                        {title}
                    </AppText>
                </Row>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                    {children}
                </ScrollView>
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
        </ModalFrame>
    );
};

export default Dialog;

const styles = StyleSheet.create({
    frame: { justifyContent: "center", padding: spacing.md },
    dialog: {
        ...shadows.raised,
        flexShrink: 1,
        width: "100%",
        maxWidth: sizes.dialogMaxWidth,
        borderRadius: radii.panel,
        backgroundColor: colors.surface,
        overflow: "hidden",
    },
    header: { padding: spacing.md, backgroundColor: colors.brand },
    body: { gap: spacing.md, padding: spacing.md },
    footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
});
