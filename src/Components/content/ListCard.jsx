import { StyleSheet, View } from "react-native";
import { ChevronRight } from "react-native-feather";
import { colors, radii, shadows, sizes, spacing, tones } from "../../Config/theme.js";
import CheckMark from "../controls/CheckMark.jsx";
import Touchable from "../controls/Touchable.jsx";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";

/** `leading`, `actions` and `footer` render outside the press area, so they may hold controls. */
const ListCard = ({
    title,
    titleLineCount = 2,
    subtitle,
    tone = "brand",
    onPress,
    label,
    avatar,
    leading,
    trailing,
    actions,
    footer,
    selected,
    chevron = true,
    disabled,
    style,
    children,
}) => {
    const isSelectable = typeof selected === "boolean";
    const content = (
        <>
            {isSelectable && <CheckMark checked={selected} />}
            {avatar}
            <View style={styles.lines}>
                <View style={styles.titleRow}>
                    <View style={styles.titles}>
                        <AppText variant="bodyStrong" numberOfLines={titleLineCount}>
                            {title}
                        </AppText>
                        {subtitle ? (
                            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                                {subtitle}
                            </AppText>
                        ) : null}
                    </View>
                    {trailing}
                </View>
                {children}
            </View>
            {onPress && chevron && !isSelectable && !actions ? <Icon icon={ChevronRight} /> : null}
        </>
    );

    return (
        <View style={[styles.card, selected && styles.selected, style]}>
            <View style={[styles.stripe, { backgroundColor: tones[tone].color }]} />
            <View style={styles.row}>
                {leading ? <View style={styles.leading}>{leading}</View> : null}
                {onPress ? (
                    <Touchable
                        role={isSelectable ? "checkbox" : "button"}
                        aria-checked={isSelectable ? selected : undefined}
                        aria-label={label}
                        disabled={disabled}
                        onPress={onPress}
                        style={styles.content}
                    >
                        {content}
                    </Touchable>
                ) : (
                    <View style={styles.content}>{content}</View>
                )}
                {actions ? <View style={styles.actions}>{actions}</View> : null}
            </View>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
    );
};

export default ListCard;

const STRIPE_WIDTH = 5;
const MIN_TITLE_WIDTH = 110;

const styles = StyleSheet.create({
    card: {
        ...shadows.card,
        backgroundColor: colors.surface,
        borderRadius: radii.card,
        overflow: "hidden",
        paddingLeft: STRIPE_WIDTH,
    },
    selected: { backgroundColor: colors.brandTint },
    stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: STRIPE_WIDTH },
    row: { flexDirection: "row", alignItems: "center" },
    content: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.ms,
        minHeight: sizes.header,
        padding: spacing.ms,
    },
    lines: { flex: 1, gap: spacing.sm },
    titleRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "flex-start",
        columnGap: spacing.sm,
        rowGap: spacing.xs,
    },
    titles: { flex: 1, minWidth: MIN_TITLE_WIDTH },
    leading: { paddingLeft: spacing.ms },
    actions: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingRight: spacing.sm,
    },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.ms,
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
