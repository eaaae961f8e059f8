import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ArrowLeft } from "react-native-feather";
import { SafeAreaView } from "react-native-safe-area-context";
import {
    AppText,
    Column,
    Gradient,
    IconButton,
    KeyboardScrollView,
    Logo,
} from "../../Components/index.js";
import { colors, gradients, radii, shadows, sizes, spacing } from "../../Config/theme.js";

// Keeps the submit button under the focused field visible above the keyboard.
const KEYBOARD_CLEARANCE = 3 * sizes.field;

/** The frame of every signed-out screen: one card over a gradient. */
const AuthLayout = ({ title, description, showBack = true, children }) => {
    const navigation = useNavigation();
    return (
        <View role="main" style={styles.fill}>
            <Gradient colors={gradients.signIn} />
            <SafeAreaView style={styles.fill}>
                <KeyboardScrollView
                    bottomOffset={KEYBOARD_CLEARANCE}
                    contentContainerStyle={styles.content}
                >
                    <View style={styles.card}>
                        <Column align="center" gap="xs">
                            <Logo size={showBack ? sizes.field : undefined} />
                            <AppText
                                heading
                                aria-level={1}
                                variant={showBack ? "title" : "display"}
                                color="brandText"
                                align="center"
                                style={styles.title}
                            >
                                {title}
                            </AppText>
                            <AppText color="textSecondary" align="center">
                                {description}
                            </AppText>
                        </Column>
                        {showBack && (
                            <IconButton
                                icon={ArrowLeft}
                                size="iconLarge"
                                label="Back"
                                onPress={navigation.goBack}
                                style={styles.back}
                            />
                        )}
                        {children}
                    </View>
                </KeyboardScrollView>
            </SafeAreaView>
        </View>
    );
};

export default AuthLayout;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.md },
    card: {
        ...shadows.raised,
        width: "100%",
        maxWidth: sizes.dialogMaxWidth,
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.panel,
        backgroundColor: colors.surface,
    },
    title: { marginTop: spacing.sm },
    back: { position: "absolute", top: spacing.ms, left: spacing.ms },
});
