import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { getSettings } from "../settings.js";
import { captureScene, drawScene } from "./sensor.js";
import { SCENE_HEIGHT, SCENE_WIDTH } from "./shapes.js";

const Viewfinder = ({ ref, facing, onReady, onError, style }) => {
    const canvasRef = useRef(null);

    const startPreview = useEffectEvent(cameraFacing => {
        if (getSettings().isCameraBroken) {
            onError(new Error(`The ${cameraFacing} camera failed to start`));
            return;
        }
        drawScene(canvasRef.current.getContext("2d"), cameraFacing);
        onReady();
    });

    useEffect(() => startPreview(facing), [facing]);

    useImperativeHandle(ref, () => ({ capturePhoto: () => captureScene(facing) }), [facing]);

    return (
        <View style={style}>
            <canvas
                ref={canvasRef}
                className="viewfinder"
                width={SCENE_WIDTH}
                height={SCENE_HEIGHT}
            />
        </View>
    );
};

export default Viewfinder;
