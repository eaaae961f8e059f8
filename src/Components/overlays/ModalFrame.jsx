import { useEffect } from "react";
import { Keyboard, Modal, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { colors } from "../../Config/theme.js";

/** A modal over a scrim. A tap on the scrim or Android's back button calls `onClose`. */
const ModalFrame = ({ title, onClose, style, children }) => {
    useEffect(() => {
        Keyboard.dismiss();
    }, []);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <View style={[styles.content, style]}>
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={() => onClose()}
                        style={StyleSheet.absoluteFill}
                    />
                    {children}
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
};

export default ModalFrame;

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    content: { flex: 1, alignItems: "center" },
});
