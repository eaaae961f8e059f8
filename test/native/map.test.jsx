import { act } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import MapView from "../../src/Components/map/MapView.jsx";
import { DeviceContext } from "../../src/Device/DeviceContext.js";
import { phoneDevice } from "../../src/Device/index.js";
import { useSession } from "../../src/stores/session.js";
import SyncProvider from "../../src/stores/SyncProvider.jsx";
import { saveSession } from "../../src/Sync/sessionStorage.js";
import { renderElement, unmountRenderer } from "./render.jsx";
import { pressButton, waitForText } from "./screen.js";

// Jest's CommonJS runtime cannot execute the loader's dynamic import.
jest.mock("../../src/Components/map/tiles/bundledTiles.js", () => ({
    loadBundledDrawing: async ({ zoom, x, y }) =>
        JSON.parse(jest.requireActual("../../assets/tiles/zoom6.json")[`${zoom}/${x}/${y}`]),
}));

const DHAKA = { lat: 23.78, lng: 90.41 };
const USER_ID = "7c0f6f0e-3c0b-4a53-9d53-0f4c1a2b3c4d";

const consoleSpies = ["warn", "error"].map(method => jest.spyOn(console, method));
let renderer;

const SignedInMap = () =>
    useSession().status === "signedIn" && (
        <MapView accessibilityLabel="Map" pin={DHAKA} onPinMove={jest.fn()} />
    );

const reportLayout = () =>
    act(async () => {
        const event = { nativeEvent: { layout: { width: 360, height: 300 } } };
        renderer.root.findAllByType("View").forEach(view => view.props.onLayout?.(event));
    });

const listMapLabels = () =>
    renderer.root.findAllByType("RNSVGTSpan").map(span => span.props.content);

beforeEach(async () => {
    jest.useFakeTimers({ advanceTimers: true });
    await saveSession(phoneDevice, {
        serverUrl: "https://field.example",
        accessToken: "access-token",
        refreshToken: "refresh-token",
        user: { id: USER_ID, role: "rep" },
    });
    renderer = await renderElement(
        <GestureHandlerRootView>
            <DeviceContext.Provider value={phoneDevice}>
                <SyncProvider device={phoneDevice}>
                    <SignedInMap />
                </SyncProvider>
            </DeviceContext.Provider>
        </GestureHandlerRootView>,
    );
    await reportLayout();
    await waitForText(renderer, "Natural Earth · GeoNames");
});

afterEach(async () => {
    await unmountRenderer(renderer);
    consoleSpies.forEach(spy => expect(spy).not.toHaveBeenCalled());
});

test("bundled tiles are drawn with native SVG views and no server", () => {
    expect(listMapLabels()).toContain("Dhaka");
});

test("the full-screen map draws in its own window", async () => {
    await pressButton(renderer, "Open full-screen map");
    await reportLayout();

    expect(renderer.root.findByType("Modal").findAllByType("RNSVGTSpan")).not.toHaveLength(0);
});
