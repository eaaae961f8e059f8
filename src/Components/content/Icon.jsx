import { memo } from "react";
import { View } from "react-native";
import { colors, sizes } from "../../Config/theme.js";

/** A decorative icon. `size` is a key of `sizes` or a number of points. */
const Icon = ({ icon: Glyph, size = "icon", color = colors.textSecondary, style, ...svgProps }) => (
    <View aria-hidden style={style}>
        <Glyph size={sizes[size] ?? size} color={color} {...svgProps} />
    </View>
);

export default memo(Icon);
