import { PermissionsAndroid, Platform } from "react-native";
import Geolocation, { PositionError } from "react-native-geolocation-service";
import { DeviceError } from "./DeviceError.js";
import { enqueuePermissionRequest } from "./permissionQueue.js";

const WATCH_OPTIONS = {
    accuracy: { android: "high", ios: "best" },
    // With the default of 100 m, a rep who stands still would get only the first, worst position.
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    // Android: with Google Location Accuracy off, use GPS alone instead of prompting on every watch.
    forceRequestLocation: true,
    showLocationDialog: false,
};
const IOS_SERVICES_DISABLED_MESSAGE = "Location service is turned off";

const requestAndroidPermission = async () => {
    const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    // Android 12 ignores a request for fine location alone. Coarse location never reaches 100 m.
    const results = await PermissionsAndroid.requestMultiple([
        ACCESS_FINE_LOCATION,
        ACCESS_COARSE_LOCATION,
    ]);
    return results[ACCESS_FINE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
};

const requestIosPermission = async () => {
    const status = await Geolocation.requestAuthorization("whenInUse");
    // "disabled" is the system-wide switch, not a refusal; watchPosition reports it.
    return status === "granted" || status === "disabled";
};

const isServicesDisabledError = ({ code, message }) =>
    Platform.OS === "ios"
        ? message === IOS_SERVICES_DISABLED_MESSAGE
        : code === PositionError.POSITION_UNAVAILABLE ||
          code === PositionError.SETTINGS_NOT_SATISFIED;

const getErrorCode = error => {
    if (error.code === PositionError.PERMISSION_DENIED) {
        return "denied";
    }
    return isServicesDisabledError(error) ? "disabled" : "unavailable";
};

// Only Android reports `mocked`.
const toPosition = ({ coords, timestamp, mocked = false }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
    timestamp,
    mocked,
});

const watchPosition = (onPosition, onError) => {
    let watchId = Geolocation.watchPosition(
        position => onPosition(toPosition(position)),
        error => onError(new DeviceError(error.message, { code: getErrorCode(error) })),
        WATCH_OPTIONS,
    );
    return () => {
        Geolocation.clearWatch(watchId);
        // The library reuses ids, so a second call must not clear another caller's watch.
        watchId = null;
    };
};

export const location = {
    requestPermission: () =>
        enqueuePermissionRequest(
            Platform.OS === "ios" ? requestIosPermission : requestAndroidPermission,
        ),
    watchPosition,
};
