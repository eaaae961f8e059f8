import { Modal, StyleSheet, View } from "react-native";
import { X } from "react-native-feather";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import IconButton from "../controls/IconButton.jsx";

/** The black full-screen frame of the camera and the photo viewer. */
const DarkModal = ({ title, onClose, children }) => {
    const insets = useSafeAreaInsets();
    return (
        <Modal
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
                <View style={styles.header}>
                    <AppText heading flex variant="heading" color="onBrand" numberOfLines={2}>
                        {title}
                    </AppText>
                    <IconButton icon={X} label="Close" color={colors.onBrand} onPress={onClose} />
                </View>
                {children}
            </View>
        </Modal>
    );
};

export default DarkModal;

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.black },
    header: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: sizes.header,
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
    },
});
