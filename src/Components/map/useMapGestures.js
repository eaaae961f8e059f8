import {
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { panCamera, zoomCamera } from "./layout/camera.js";

const TOUCH_SLOP = 10;
/** `maxDistance` is measured from the first touch, so it also limits the gap between two taps. */
export const DOUBLE_TAP_SLOP = 30;

/** Moves `liveCamera` on the UI thread, and calls `onMoveEnd(camera)` when the last finger lifts. */
export const useMapGestures = ({ liveCamera, size, isFullScreen, canTap, onMoveEnd, onTap }) => {
    const activeGestureCount = useSharedValue(0);

    const onActivate = () => {
        "worklet";
        activeGestureCount.set(activeGestureCount.get() + 1);
    };
    const onDeactivate = () => {
        "worklet";
        activeGestureCount.set(activeGestureCount.get() - 1);
        if (activeGestureCount.get() === 0) {
            scheduleOnRN(onMoveEnd, liveCamera.get());
        }
    };
    const zoomAt = (zoomChange, x, y) => {
        "worklet";
        liveCamera.set(
            zoomCamera(liveCamera.get(), zoomChange, x - size.width / 2, y - size.height / 2),
        );
    };

    // Within a screen, a drag that begins vertically is left to the scroll view.
    const directionThreshold = isFullScreen ? undefined : [-TOUCH_SLOP, TOUCH_SLOP];
    const panGesture = usePanGesture({
        activeOffsetX: directionThreshold,
        failOffsetY: directionThreshold,
        averageTouches: true,
        onActivate,
        onDeactivate,
        onUpdate: event => {
            "worklet";
            liveCamera.set(panCamera(liveCamera.get(), event.changeX, event.changeY));
        },
    });
    const pinchGesture = usePinchGesture({
        onActivate,
        onDeactivate,
        onUpdate: event => {
            "worklet";
            zoomAt(Math.log2(event.scaleChange), event.focalX, event.focalY);
        },
    });
    // One tap places the pin where there is one; elsewhere two taps zoom in.
    const tapGesture = useTapGesture({
        numberOfTaps: canTap ? 1 : 2,
        maxDistance: canTap ? TOUCH_SLOP : DOUBLE_TAP_SLOP,
        onActivate: event => {
            "worklet";
            if (canTap) {
                scheduleOnRN(onTap, { x: event.x, y: event.y });
            } else {
                zoomAt(1, event.x, event.y);
                scheduleOnRN(onMoveEnd, liveCamera.get());
            }
        },
    });

    return useSimultaneousGestures(panGesture, pinchGesture, tapGesture);
};
