import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "../../Config/theme.js";

const PIN_PATH =
    "M44 14a9 9 0 0 0-9 9c0 7 9 18 9 18s9-11 9-18a9 9 0 0 0-9-9zm0 5.5a3.5 3.5 0 1 1 0 7 3.5 3.5 0 0 1 0-7z";

/** Two packs and a map pin on a shelf. */
const Logo = ({ size = 64 }) => (
    <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 64 64">
            <Rect width="64" height="64" rx="15" fill={colors.brand} />
            <Rect x="12" y="27" width="8" height="14" rx="2" fill={colors.brandTint} />
            <Rect x="23" y="20" width="8" height="21" rx="2" fill={colors.brandTint} />
            <Path d={PIN_PATH} fill={colors.onBrand} fillRule="evenodd" />
            <Rect x="10" y="44" width="44" height="5" rx="2.5" fill={colors.onBrand} />
        </Svg>
    </View>
);

export default Logo;
