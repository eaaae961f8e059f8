import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import Touchable from "../controls/Touchable.jsx";
import { useAsyncAction } from "../controls/useAsyncAction.js";

export const ShutterButton = ({ onPress, disabled }) => {
    const [runAction, isPending] = useAsyncAction(onPress);
    return (
        <Touchable
            aria-label="Take photo"
            aria-busy={isPending}
            disabled={disabled}
            onPress={runAction}
            style={styles.shutterRing}
        >
            <View style={styles.circle}>
                {isPending && <ActivityIndicator aria-hidden color={colors.text} />}
            </View>
        </Touchable>
    );
};

export const ReviewButton = ({ icon, label, backgroundColor, onPress }) => (
    <Touchable onPress={onPress} style={styles.reviewButton}>
        <View style={[styles.circle, { backgroundColor }]}>
            <Icon icon={icon} size="iconLarge" color={colors.onBrand} />
        </View>
        <AppText variant="captionStrong" color="onBrand">
            {label}
        </AppText>
    </Touchable>
);

const CIRCLE_SIZE = 64;

const styles = StyleSheet.create({
    circle: {
        width: CIRCLE_SIZE,
        height: CIRCLE_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    shutterRing: {
        padding: spacing.xs,
        borderWidth: spacing.xs,
        borderRadius: radii.pill,
        borderColor: colors.surface,
    },
    reviewButton: { alignItems: "center", gap: spacing.sm },
});
