import { StyleSheet, Text, View } from "react-native";
import { fonts, radii, sizes, tones } from "../../Config/theme.js";
import { getInitials } from "./getInitials.js";

const AVATAR_TONES = ["brand", "indigo", "teal", "violet"];
const FONT_SIZE_RATIO = 0.38;

const Avatar = ({ name, size = sizes.badge }) => {
    const { color, tint } = tones[AVATAR_TONES[name.length % AVATAR_TONES.length]];
    return (
        <View
            aria-hidden
            style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}
        >
            <Text
                allowFontScaling={false}
                style={[styles.initials, { color, fontSize: size * FONT_SIZE_RATIO }]}
            >
                {getInitials(name)}
            </Text>
        </View>
    );
};

export default Avatar;

const styles = StyleSheet.create({
    circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
    initials: { fontFamily: fonts.semiBold },
});
