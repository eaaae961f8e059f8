import { StyleSheet } from "react-native";
import { AppText, IconBadge, Pill, Touchable } from "../Components/index.js";
import { colors, radii, sizes, spacing, tones } from "../Config/theme.js";

const MenuItem = ({ label, icon, tone, badge, active, onPress }) => (
    <Touchable onPress={onPress} style={[styles.item, active && styles.active]}>
        <IconBadge icon={icon} tone={tone} size={sizes.iconHero} filled={active} />
        <AppText
            flex
            variant={active ? "bodyStrong" : "label"}
            color={active ? "brandText" : "text"}
        >
            {label}
        </AppText>
        {badge ? <Pill tone="warning" label={badge} /> : null}
    </Touchable>
);

export default MenuItem;

const styles = StyleSheet.create({
    item: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.ms,
        minHeight: sizes.field,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.transparent,
    },
    active: { backgroundColor: tones.brand.tint, borderColor: tones.brand.border },
});
