import Svg, { Circle, Path } from "react-native-svg";
import { mapSizes } from "../../Config/mapTheme.js";
import { colors } from "../../Config/theme.js";

/** A pin whose tip is at the middle of its lower edge. */
const PinSymbol = ({ color }) => (
    <Svg width={mapSizes.pinWidth} height={mapSizes.pinHeight} viewBox="0 0 32 42">
        <Path
            d="M16 41C12 33 1 25 1 16a15 15 0 0 1 30 0c0 9-11 17-15 25Z"
            fill={color}
            stroke={colors.surface}
            strokeWidth={mapSizes.outline}
            strokeLinejoin="round"
        />
        <Circle cx={16} cy={16} r={5.5} fill={colors.surface} />
    </Svg>
);

export default PinSymbol;
