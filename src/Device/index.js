import { Linking, Platform } from "react-native";
import { camera } from "./camera.js";
import { clock } from "./clock.js";
import { createLinks } from "./createLinks.js";
import AndroidDatePicker from "./datePicker/AndroidDatePicker.js";
import IosDatePicker from "./datePicker/IosDatePicker.jsx";
import { documents } from "./documents.js";
import { keychain } from "./keychain.js";
import { location } from "./location.js";
import { network } from "./network.js";
import { photos } from "./photos.js";
import { storage } from "./storage.js";

/** All of the app's access to phone hardware. Components read it with `useDevice()`. */
export const phoneDevice = {
    camera,
    clock,
    DatePicker: Platform.select({ android: AndroidDatePicker, ios: IosDatePicker }),
    documents,
    keychain,
    links: createLinks({ linking: Linking, platform: Platform.OS }),
    location,
    network,
    photos,
    storage,
};
