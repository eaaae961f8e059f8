import { DeviceError } from "../../src/Device/DeviceError.js";
import { getSettings } from "./settings.js";

const UPDATE_INTERVAL_MS = 500;

const watchPosition = (onPosition, onError) => {
    const startTime = Date.now();
    let timer;

    const reportPosition = () => {
        const settings = getSettings();
        if (!settings.hasLocationPermission) {
            onError(new DeviceError("Location permission is denied", { code: "denied" }));
            return;
        }
        if (!settings.isLocationEnabled) {
            onError(new DeviceError("Location services are disabled", { code: "disabled" }));
            return;
        }
        // Scheduled first, so that `onPosition` can stop the watch.
        timer = setTimeout(reportPosition, UPDATE_INTERVAL_MS);
        if (settings.position) {
            const isCached = settings.positionAgeMs > 0;
            const fixTime = isCached ? startTime - settings.positionAgeMs : Date.now();
            onPosition({
                lat: settings.position.lat,
                lng: settings.position.lng,
                accuracy: settings.accuracy,
                timestamp: fixTime + settings.clockOffsetMs,
                mocked: settings.isMocked,
            });
        }
    };

    timer = setTimeout(reportPosition);
    return () => clearTimeout(timer);
};

export const location = {
    requestPermission: async () => getSettings().hasLocationPermission,
    watchPosition,
};
