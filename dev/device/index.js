import Viewfinder from "./camera/Viewfinder.jsx";
import { clock } from "./clock.js";
import DatePicker from "./DatePicker.jsx";
import { documents } from "./documents.js";
import { keychain } from "./keychain.js";
import { links } from "./links.js";
import { location } from "./location.js";
import { network } from "./network.js";
import { photos } from "./photos.js";
import { getSettings } from "./settings.js";
import { storage } from "./storage.js";

const camera = {
    requestPermission: async () => getSettings().hasCameraPermission,
    Viewfinder,
};

/** The browser stand-in for src/Device/index.js. */
export const browserDevice = {
    camera,
    clock,
    DatePicker,
    documents,
    keychain,
    links,
    location,
    network,
    photos,
    storage,
};
