import { DeviceEventEmitter } from "react-native";
import { DEFAULT_SETTINGS } from "../../../dev/device/defaultSettings.js";

/** The simulated phone that the fake native modules read from and report to. */
export const hardware = {};

export const getNetworkState = () =>
    hardware.settings.isAirplaneMode
        ? { type: "none", isConnected: false }
        : { type: "cellular", isConnected: true };

export const changeSettings = changes => {
    Object.assign(hardware.settings, changes);
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", getNetworkState());
};

export const changeAppState = appState => DeviceEventEmitter.emit("appState.change", appState);

export const resetHardware = settings => {
    hardware.settings = { ...DEFAULT_SETTINGS };
    hardware.activity = { openedUrls: [], shares: [] };
    hardware.pickedDocument = null;
    hardware.isPermissionDialogOpen = false;
    changeSettings(settings);
};

/** As on Android, a request made while another dialog is open is denied. */
export const showPermissionDialog = async isGranted => {
    if (hardware.isPermissionDialogOpen) {
        return false;
    }
    hardware.isPermissionDialogOpen = true;
    await new Promise(resolve => setTimeout(resolve));
    hardware.isPermissionDialogOpen = false;
    return isGranted;
};
