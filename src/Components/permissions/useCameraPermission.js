import { useCallback, useEffect, useState } from "react";
import { useDevice } from "../../Device/DeviceContext.js";
import { useOpenSettings } from "./useOpenSettings.js";

/** Requests the camera permission on mount. `status` is "pending", "granted" or "denied". */
export const useCameraPermission = () => {
    const { camera } = useDevice();
    const [status, setStatus] = useState("pending");

    const requestPermission = useCallback(async () => {
        const isGranted = await camera.requestPermission().catch(() => false);
        setStatus(isGranted ? "granted" : "denied");
    }, [camera]);

    useEffect(() => {
        requestPermission();
    }, [requestPermission]);

    return { status, openSettings: useOpenSettings(requestPermission) };
};
