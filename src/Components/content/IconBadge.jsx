import { StyleSheet, View } from "react-native";
import { colors, sizes, tones } from "../../Config/theme.js";
import Icon from "./Icon.jsx";

const IconBadge = ({ icon, tone = "brand", size = sizes.badge, filled, style }) => {
    const { color, tint } = tones[tone];
    const shape = { width: size, height: size, borderRadius: size / 4 };
    return (
        <View style={[styles.badge, shape, { backgroundColor: filled ? color : tint }, style]}>
            <Icon icon={icon} size={size / 2} color={filled ? colors.onBrand : color} />
        </View>
    );
};

export default IconBadge;

const styles = StyleSheet.create({
    badge: { alignItems: "center", justifyContent: "center" },
});
