import { StyleSheet } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { colors, sizes } from "../../Config/theme.js";
import PinSymbol from "./PinSymbol.jsx";

/** `onDrop` receives the viewport point of the pin's tip. Remount the pin when `point` changes. */
const MovablePin = ({ point, onDrop }) => {
    const offset = useSharedValue({ x: 0, y: 0 });
    const dragGesture = usePanGesture({
        minDistance: 0,
        onUpdate: event => {
            "worklet";
            offset.set({ x: event.translationX, y: event.translationY });
        },
        onDeactivate: () => {
            "worklet";
            scheduleOnRN(onDrop, { x: point.x + offset.get().x, y: point.y + offset.get().y });
        },
    });
    const dragStyle = useAnimatedStyle(
        () => ({ transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }] }),
        [offset],
    );

    return (
        <GestureDetector gesture={dragGesture}>
            <Animated.View
                accessible
                role="img"
                aria-label="Outlet pin"
                style={[styles.pin, { left: point.x, top: point.y }, dragStyle]}
            >
                <PinSymbol color={colors.error} />
            </Animated.View>
        </GestureDetector>
    );
};

export default MovablePin;

const styles = StyleSheet.create({
    pin: {
        position: "absolute",
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        marginLeft: -sizes.touchTarget / 2,
        marginTop: -sizes.touchTarget,
        alignItems: "center",
        justifyContent: "flex-end",
    },
});
