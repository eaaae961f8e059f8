import { Circle, G, Text } from "react-native-svg";
import { mapColors, mapLabelStyles, mapSizes } from "../../Config/mapTheme.js";

const BASELINE_OFFSET_EM = 0.35;
const TOWN_DOT_RADIUS = 3;

const LabelLayer = ({ labels }) =>
    labels.map(({ name, style, x, y, angle, dot }) => {
        const { fill, ...font } = mapLabelStyles[style];
        const textProps = { ...font, y: font.fontSize * BASELINE_OFFSET_EM, textAnchor: "middle" };
        const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
        // react-native-svg has no paint order, so the halo is a second text node.
        return (
            <G key={name} transform={[cosine, sine, -sine, cosine, x, y]}>
                {dot && (
                    <Circle
                        cy={dot.y - y}
                        r={TOWN_DOT_RADIUS}
                        fill={fill}
                        stroke={mapColors.halo}
                    />
                )}
                <Text
                    {...textProps}
                    fill={mapColors.halo}
                    stroke={mapColors.halo}
                    strokeWidth={mapSizes.labelHalo}
                    strokeLinejoin="round"
                >
                    {name}
                </Text>
                <Text {...textProps} fill={fill}>
                    {name}
                </Text>
            </G>
        );
    });

export default LabelLayer;
