// Replaces react-native-vision-camera, whose JavaScript calls C++ objects directly.
import { useEffect, useEffectEvent } from "react";
import sharp from "sharp";
import { createTemporaryJpeg } from "./fileModules.js";
import { hardware, showPermissionDialog } from "./hardware.js";

export const CommonResolutions = { QHD_4_3: { width: 1944, height: 2592 } };

export const VisionCamera = {
    cameraPermissionStatus: "not-determined",
    requestCameraPermission: () => showPermissionDialog(hardware.settings.hasCameraPermission),
};

export const usePhotoOutput = ({ targetResolution, containerFormat }) => ({
    capturePhotoToFile: async () => {
        const image = await sharp({
            create: { ...targetResolution, channels: 3, background: "teal" },
        })
            .toFormat(containerFormat)
            .toBuffer();
        const byteCount = hardware.settings.isPhotoDamaged ? image.length / 2 : image.length;
        return { filePath: createTemporaryJpeg(image.subarray(0, byteCount)) };
    },
});

export const Camera = ({ isActive, onStarted }) => {
    const handleStart = useEffectEvent(onStarted);
    useEffect(() => {
        if (isActive) {
            handleStart();
        }
    }, [isActive]);
    return null;
};
