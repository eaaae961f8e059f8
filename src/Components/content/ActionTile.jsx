import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing, tones } from "../../Config/theme.js";
import Touchable from "../controls/Touchable.jsx";
import AppText from "./AppText.jsx";
import IconBadge from "./IconBadge.jsx";

const ActionTile = ({ icon, label, tone = "brand", badge, onPress }) => {
    const { color, tint, border } = tones[tone];
    return (
        <Touchable
            onPress={onPress}
            style={[styles.tile, { backgroundColor: tint, borderColor: border }]}
        >
            <IconBadge
                icon={icon}
                tone={tone}
                size={sizes.touchTarget}
                style={{ backgroundColor: border }}
            />
            <AppText variant="captionStrong" align="center" style={{ color }}>
                {label}
            </AppText>
            {badge ? (
                <View style={[styles.badge, { backgroundColor: color }]}>
                    <AppText variant="captionStrong" color="onBrand">
                        {badge}
                    </AppText>
                </View>
            ) : null}
        </Touchable>
    );
};

export default ActionTile;

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: spacing.sm,
        paddingVertical: spacing.ms,
        paddingHorizontal: spacing.xxs,
        borderRadius: radii.card,
        borderWidth: 1.5,
    },
    badge: {
        position: "absolute",
        top: spacing.xs,
        right: spacing.xs,
        minWidth: sizes.icon,
        alignItems: "center",
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
    },
});
