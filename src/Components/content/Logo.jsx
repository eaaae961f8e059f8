import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { buildIconSvg } from "../../Config/logo.js";

const CORNER_RADIUS = 15;

const Logo = ({ size = 64 }) => (
    <View aria-hidden>
        <SvgXml xml={buildIconSvg(CORNER_RADIUS)} width={size} height={size} />
    </View>
);

export default Logo;
