import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, spacing } from "../../Config/theme.js";
import Touchable from "../controls/Touchable.jsx";

const Card = ({ onPress, label, padded = true, style, ...viewProps }) => {
    const cardStyle = [styles.card, padded ? styles.padded : styles.clipped, style];
    if (onPress) {
        return <Touchable aria-label={label} onPress={onPress} style={cardStyle} {...viewProps} />;
    }
    return (
        <View
            role={label ? "group" : undefined}
            aria-label={label}
            style={cardStyle}
            {...viewProps}
        />
    );
};

export default Card;

const styles = StyleSheet.create({
    card: { ...shadows.card, backgroundColor: colors.surface, borderRadius: radii.card },
    padded: { padding: spacing.md, gap: spacing.ms },
    clipped: { overflow: "hidden" },
});
