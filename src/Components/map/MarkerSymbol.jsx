import { StyleSheet, Text, View } from "react-native";
import { Check, Flag, Play, X } from "react-native-feather";
import { mapSizes, mapTypography } from "../../Config/mapTheme.js";
import { colors, radii, shadows, spacing, tones } from "../../Config/theme.js";
import Icon from "../content/Icon.jsx";
import PinSymbol from "./PinSymbol.jsx";

// Kinds differ in shape or glyph as well as in colour.
const SYMBOLS = {
    outlet: { color: colors.brand },
    stop: { color: colors.brand, shape: "circle" },
    visited: { color: colors.success, shape: "circle", icon: Check },
    missed: { color: colors.textSecondary, shape: "square", icon: X },
    offSite: { color: colors.warning, shape: "diamond", defaultText: "!" },
    start: { color: colors.success, shape: "square", icon: Play, isIconFilled: true },
    end: { color: colors.error, shape: "square", icon: Flag, isIconFilled: true },
    person: { color: colors.brand, shape: "circle", size: mapSizes.person },
    cluster: { color: colors.brandDark, shape: "ringed", size: mapSizes.person },
    current: { color: colors.brand, shape: "ringed", size: mapSizes.currentPosition },
};

/** The symbol of a marker. Lists beside a map use it too, so that both read alike. */
const MarkerSymbol = ({ kind, text, tone, selected }) => {
    const { shape, icon, isIconFilled, defaultText, size = mapSizes.marker } = SYMBOLS[kind];
    const color = tones[tone]?.color ?? SYMBOLS[kind].color;
    const shownText = text ?? defaultText;
    if (kind === "outlet") {
        return <PinSymbol color={color} />;
    }
    return (
        <View aria-hidden style={[styles.symbol, { minWidth: size, height: size }]}>
            <View
                style={[
                    styles.background,
                    styles[shape],
                    selected && styles.selected,
                    { backgroundColor: color },
                ]}
            />
            {shownText ? (
                <Text allowFontScaling={false} style={styles.text}>
                    {shownText}
                </Text>
            ) : null}
            {icon && !shownText ? (
                <Icon
                    icon={icon}
                    size="iconTiny"
                    color={colors.onBrand}
                    fill={isIconFilled ? colors.onBrand : "none"}
                    strokeWidth={3}
                />
            ) : null}
        </View>
    );
};

export default MarkerSymbol;

const styles = StyleSheet.create({
    symbol: { alignItems: "center", justifyContent: "center" },
    background: {
        ...StyleSheet.absoluteFill,
        ...shadows.card,
        borderWidth: mapSizes.outline,
        borderColor: colors.surface,
    },
    circle: { borderRadius: radii.pill },
    square: { borderRadius: radii.field },
    diamond: { borderRadius: radii.sm, transform: [{ rotate: "45deg" }, { scale: 0.94 }] },
    ringed: { borderRadius: radii.pill, boxShadow: `0 0 0 4px ${tones.brand.border}` },
    selected: { boxShadow: `0 0 0 3px ${colors.text}` },
    text: { ...mapTypography.marker, color: colors.onBrand, paddingHorizontal: spacing.xs },
});
