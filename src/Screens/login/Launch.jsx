import { ScrollView, StyleSheet } from "react-native";
import { AlertTriangle } from "react-native-feather";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText, Card, EmptyState, Logo } from "../../Components/index.js";
import { colors, sizes, spacing } from "../../Config/theme.js";
import { useSession } from "../../stores/session.js";

const LOGO_SIZE = 112;

/** Shown while the stored session is read, and when the phone's storage cannot be read. */
const Launch = () => {
    const { status, storageError, restoreSession } = useSession();
    return (
        <SafeAreaView role="main" style={styles.screen}>
            <ScrollView contentContainerStyle={styles.content}>
                <Logo size={LOGO_SIZE} />
                <AppText heading aria-level={1} variant="title" color="onBrand">
                    Shelftrail
                </AppText>
                {status === "unavailable" && (
                    <Card style={styles.card}>
                        <EmptyState
                            icon={AlertTriangle}
                            tone="error"
                            title="Your saved work could not be opened"
                            message={storageError.message}
                            action={{ label: "Try again", onPress: restoreSession }}
                        />
                    </Card>
                )}
            </ScrollView>
        </SafeAreaView>
    );
};

export default Launch;

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.brand },
    content: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: spacing.md,
    },
    card: { width: "100%", maxWidth: sizes.dialogMaxWidth, marginTop: spacing.lg, padding: 0 },
});
