import { createRoot } from "react-dom/client";
import App from "../../src/App.jsx";
import { saveSession } from "../../src/Sync/sessionStorage.js";
import { activityStore } from "../device/activity.js";
import { captureScene } from "../device/camera/sensor.js";
import { browserDevice } from "../device/index.js";
import { launchConfig } from "../device/launchConfig.js";
import { deliverLink } from "../device/links.js";
import { changeSettings, getSettings } from "../device/settings.js";
import PlainListMap from "../maps/PlainListMap.jsx";
import { applyFontScale } from "./applyFontScale.js";

// The dev panel and the test harness control the stand-ins through this object.
window.simulator = {
    device: browserDevice,
    activityStore,
    captureScene,
    changeSettings,
    deliverLink,
};
window.parent.dispatchEvent(new Event("applaunch"));

// Only on the first launch: a relaunch must find what the app itself has stored.
if (launchConfig.session && !sessionStorage.getItem("hasLaunched")) {
    await saveSession(browserDevice, launchConfig.session);
}
sessionStorage.setItem("hasLaunched", "true");

const { fontScale, mapStyle } = getSettings();
if (fontScale !== 1) {
    applyFontScale(fontScale);
}

createRoot(document.getElementById("root")).render(
    <App
        device={browserDevice}
        defaultServerUrl={launchConfig.serverUrl}
        MapView={mapStyle === "list" ? PlainListMap : undefined}
    />,
);
