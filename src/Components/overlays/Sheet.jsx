import { ScrollView, StyleSheet, View } from "react-native";
import { X } from "react-native-feather";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import IconButton from "../controls/IconButton.jsx";
import Row from "../layout/Row.jsx";
import ModalFrame from "./ModalFrame.jsx";

/** A bottom sheet as tall as its content; with `scroll={false}` it fills the height for a list. */
const Sheet = ({ title, onClose, footer, scroll = true, contentStyle, children }) => {
    const insets = useSafeAreaInsets();
    return (
        <ModalFrame
            title={title}
            onClose={onClose}
            style={[styles.frame, { paddingTop: insets.top + sizes.header }]}
        >
            <View style={[styles.sheet, !scroll && styles.fill, { paddingBottom: insets.bottom }]}>
                <Row style={styles.header}>
                    <AppText heading flex variant="heading" numberOfLines={2}>
                        {title}
                    </AppText>
                    <IconButton icon={X} label="Close" onPress={onClose} />
                </Row>
                {scroll ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.body, contentStyle]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
        </ModalFrame>
    );
};

export default Sheet;

const SHEET_MAX_WIDTH = 560;

const styles = StyleSheet.create({
    frame: { justifyContent: "flex-end" },
    sheet: {
        flexShrink: 1,
        width: "100%",
        maxWidth: SHEET_MAX_WIDTH,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    fill: { flex: 1 },
    header: {
        padding: spacing.sm,
        paddingLeft: spacing.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    body: { gap: spacing.md, padding: spacing.md },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
});
