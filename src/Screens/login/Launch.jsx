import { StyleSheet, View } from "react-native";
import { AlertTriangle } from "react-native-feather";
import { AppText, Card, EmptyState, Logo } from "../../Components/index.js";
import { colors, sizes, spacing } from "../../Config/theme.js";
import { useSession } from "../../stores/session.js";

const LOGO_SIZE = 112;

/** Shown while the stored session is read, and when the phone's storage cannot be read. */
const Launch = () => {
    const { status, storageError, restoreSession } = useSession();
    return (
        <View role="main" style={styles.screen}>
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
        </View>
    );
};

export default Launch;

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: spacing.md,
        backgroundColor: colors.brand,
    },
    card: { width: "100%", maxWidth: sizes.dialogMaxWidth, marginTop: spacing.lg, padding: 0 },
});
