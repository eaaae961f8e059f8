// Hardware libraries run their own JavaScript here, over fakes of their native modules.
import { AppState, DeviceEventEmitter, Linking, NativeModules } from "react-native";
import { ImageResizer, ReactNativeFs, RNDocumentPicker, RNShare } from "./fakes/fileModules.js";
import { hardware, resetHardware } from "./fakes/hardware.js";
import * as storageModules from "./fakes/storageModules.js";
import * as systemModules from "./fakes/systemModules.js";

jest.mock("react-native-vision-camera", () => jest.requireActual("./fakes/visionCamera.js"));
jest.mock("react-native-keyboard-controller", () =>
    jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

Object.assign(NativeModules, storageModules, systemModules, {
    ImageResizer,
    ReactNativeFs,
    RNDocumentPicker,
    RNShare,
});

AppState.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(`appState.${type}`, listener),
);

Linking.getInitialURL.mockResolvedValue(null);
Linking.addEventListener.mockReturnValue({ remove: () => {} });
Linking.openURL.mockImplementation(async url => {
    if (!hardware.settings.canOpenLinks) {
        throw new Error(`No app can open ${url}`);
    }
    hardware.activity.openedUrls.push(url);
});

// No test reaches a network: NetInfo's poll succeeds, and every API request fails.
global.fetch = jest.fn(async () => ({ status: 204 }));
global.XMLHttpRequest = class {
    open() {}
    setRequestHeader() {}
    abort() {}
    send() {
        queueMicrotask(() => this.onerror());
    }
};

resetHardware();
