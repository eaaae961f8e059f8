import { DeviceEventEmitter, Platform } from "react-native";
import { getNetworkState, hardware, showPermissionDialog } from "./hardware.js";

const eventEmitterMethods = { addListener: () => {}, removeListeners: () => {} };

const emitLocationEvent = () => {
    const { hasLocationPermission, isLocationEnabled, position, accuracy, isMocked } =
        hardware.settings;
    if (!hasLocationPermission) {
        DeviceEventEmitter.emit("geolocationError", { code: 1, message: "Permission denied" });
    } else if (!isLocationEnabled) {
        const message = Platform.select({
            android: "No location provider available.",
            ios: "Location service is turned off",
        });
        DeviceEventEmitter.emit("geolocationError", { code: 2, message });
    } else if (position) {
        DeviceEventEmitter.emit("geolocationDidChange", {
            coords: { latitude: position.lat, longitude: position.lng, accuracy },
            timestamp: Date.now(),
            ...Platform.select({ android: { mocked: isMocked } }),
        });
    }
};

export const RNFusedLocation = {
    ...eventEmitterMethods,
    requestAuthorization: async () => {
        if (!hardware.settings.isLocationEnabled) {
            return "disabled";
        }
        return hardware.settings.hasLocationPermission ? "granted" : "denied";
    },
    startObserving: jest.fn(() => queueMicrotask(emitLocationEvent)),
    stopObserving: jest.fn(),
};

export const PermissionsAndroid = {
    requestMultiplePermissions: async permissions => {
        const isGranted = await showPermissionDialog(hardware.settings.hasLocationPermission);
        return Object.fromEntries(
            permissions.map(name => [name, isGranted ? "granted" : "denied"]),
        );
    },
};

export const RNCNetInfo = {
    ...eventEmitterMethods,
    configure: () => {},
    getCurrentState: async () => getNetworkState(),
};

export const RNCDatePicker = { open: jest.fn(), dismiss: async () => true };
export const RNCTimePicker = {};
export const RNCMaterialDatePicker = {};
export const RNCMaterialTimePicker = {};
