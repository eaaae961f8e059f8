import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getWorldSize } from "./layout/camera.js";

/**
 * Transforms children drawn for `camera` to where `liveCamera` sees them. Key it by `camera`: a new
 * view mounts with its transform, whereas an update would apply the two in different frames.
 */
const MovingLayer = ({ camera, liveCamera, children }) => {
    const transformStyle = useAnimatedStyle(() => {
        const { x, y, zoom } = liveCamera.get();
        return {
            transform: [
                { translateX: (camera.x - x) * getWorldSize(zoom) },
                { translateY: (camera.y - y) * getWorldSize(zoom) },
                { scale: 2 ** (zoom - camera.zoom) },
            ],
        };
    }, [camera, liveCamera]);

    return (
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
    );
};

export default MovingLayer;
