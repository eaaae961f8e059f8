import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { gradients } from "../../Config/theme.js";

/** Fills its parent with a diagonal gradient. */
const Gradient = ({ colors = gradients.brand }) => {
    const gradientId = useId();
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                        {colors.map((color, index) => (
                            <Stop
                                key={color}
                                offset={index / (colors.length - 1)}
                                stopColor={color}
                            />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect width="1" height="1" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
};

export default Gradient;
