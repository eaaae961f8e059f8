import { StyleSheet, View } from "react-native";
import {
    GestureDetector,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { DOUBLE_TAP_SLOP } from "../map/useMapGestures.js";
import { clampTransform, FITTED_TRANSFORM, scaleTransform } from "./zoomTransform.js";

const DOUBLE_TAP_SCALE = 3;

/** Zooms and pans an image that is fitted to `viewportSize`. `imageSize` is known once it loads. */
const ZoomView = ({ viewportSize, imageSize = viewportSize, children }) => {
    const transform = useSharedValue(FITTED_TRANSFORM);

    const applyTransform = nextTransform => {
        "worklet";
        transform.set(clampTransform(nextTransform, imageSize, viewportSize));
    };
    const applyZoom = (scaleChange, focalPoint) => {
        "worklet";
        applyTransform(scaleTransform(transform.get(), scaleChange, focalPoint, viewportSize));
    };

    const panGesture = usePanGesture({
        averageTouches: true,
        onUpdate: event => {
            "worklet";
            const { x, y, scale } = transform.get();
            applyTransform({ x: x + event.changeX, y: y + event.changeY, scale });
        },
    });
    const pinchGesture = usePinchGesture({
        onUpdate: event => {
            "worklet";
            applyZoom(event.scaleChange, { x: event.focalX, y: event.focalY });
        },
    });
    const doubleTapGesture = useTapGesture({
        numberOfTaps: 2,
        maxDistance: DOUBLE_TAP_SLOP,
        onActivate: event => {
            "worklet";
            if (transform.get().scale > 1) {
                transform.set(FITTED_TRANSFORM);
            } else {
                applyZoom(DOUBLE_TAP_SCALE, { x: event.x, y: event.y });
            }
        },
    });
    const gesture = useSimultaneousGestures(panGesture, pinchGesture, doubleTapGesture);

    const transformStyle = useAnimatedStyle(() => {
        const { x, y, scale } = transform.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }, [transform]);

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={[styles.viewport, viewportSize]}>
                <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
                    {children}
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

export default ZoomView;

const styles = StyleSheet.create({
    viewport: { overflow: "hidden" },
});
