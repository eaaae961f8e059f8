import { useImperativeHandle, useMemo, useSyncExternalStore } from "react";
import { AppState, Platform } from "react-native";
import { Camera, CommonResolutions, usePhotoOutput } from "react-native-vision-camera";

const PHOTO_OUTPUT_OPTIONS = {
    // The default on iOS is HEIC.
    containerFormat: "jpeg",
    // Above the stored size, but small enough to decode on a phone with little memory.
    targetResolution: CommonResolutions.QHD_4_3,
};

// With "auto", iOS mirrors only the front preview, but Android also mirrors the saved photo.
const MIRROR_MODE = Platform.select({ android: "off", ios: "auto" });

const subscribeToAppState = listener => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
};

const isAppInForeground = () => AppState.currentState !== "background";

const Viewfinder = ({ ref, facing, onReady, onError, style }) => {
    const isActive = useSyncExternalStore(subscribeToAppState, isAppInForeground);
    const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
    const outputs = useMemo(() => [photoOutput], [photoOutput]);

    useImperativeHandle(
        ref,
        () => ({
            capturePhoto: async () => {
                const { filePath } = await photoOutput.capturePhotoToFile({}, {});
                return `file://${filePath}`;
            },
        }),
        [photoOutput],
    );

    return (
        <Camera
            style={style}
            device={facing}
            outputs={outputs}
            isActive={isActive}
            mirrorMode={MIRROR_MODE}
            // Android's default preview surface ignores rounded corners and screen transitions.
            implementationMode="compatible"
            enableNativeTapToFocusGesture
            enableNativeZoomGesture
            onStarted={onReady}
            onError={onError}
        />
    );
};

export default Viewfinder;
