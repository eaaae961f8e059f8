import { act } from "react";
import { Platform } from "react-native";
import { FIX_TIMEOUT_MS } from "../../rules/limits.js";
import LocationFixCard from "../../src/Components/location/LocationFixCard.jsx";
import { useLocationFix } from "../../src/Components/location/useLocationFix.js";
import { DeviceContext } from "../../src/Device/DeviceContext.js";
import { phoneDevice } from "../../src/Device/index.js";
import { changeAppState, changeSettings, resetHardware } from "./fakes/hardware.js";
import { renderElement, unmountRenderer } from "./render.jsx";
import { listTexts, waitForText } from "./screen.js";

const POSITION = { lat: 23.78, lng: 90.41 };
const POSITION_TEXT = "23.78000, 90.41000";

const requestPermission = jest.spyOn(phoneDevice.location, "requestPermission");
let renderer;

const ConnectedFixCard = () => <LocationFixCard locationFix={useLocationFix()} />;

const renderFixCard = async settings => {
    resetHardware({ position: POSITION, ...settings });
    renderer = await renderElement(
        <DeviceContext.Provider value={phoneDevice}>
            <ConnectedFixCard />
        </DeviceContext.Provider>,
    );
};

beforeAll(() => jest.useFakeTimers({ advanceTimers: true }));

beforeEach(() => requestPermission.mockClear());

afterEach(() => unmountRenderer(renderer));

test("a fix is discarded on resume, before its expiry timer fires", async () => {
    await renderFixCard();
    await waitForText(renderer, POSITION_TEXT);
    changeSettings({ position: null });

    await act(async () => changeAppState("active"));

    expect(listTexts(renderer)).toContain("Finding your location…");
});

test("the watch reports the new position after a resume", async () => {
    await renderFixCard();
    await waitForText(renderer, POSITION_TEXT);
    changeSettings({ position: { lat: 23.9, lng: 90.5 } });

    await act(async () => changeAppState("active"));

    await waitForText(renderer, "23.90000, 90.50000");
});

test("a denied permission is not requested again on resume", async () => {
    await renderFixCard({ hasLocationPermission: false });
    await waitForText(renderer, "Location access is off");

    await act(async () => changeAppState("active"));

    expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("an inaccurate position points to the Precise Location setting only on iOS", async () => {
    await renderFixCard({ accuracy: 5000 });
    await waitForText(renderer, "Accurate to 5.0 km so far; 100 m is needed.");

    await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));

    const texts = listTexts(renderer);
    expect(texts).toContain("The GPS signal is too weak");
    expect(texts.some(text => text.includes("Precise Location"))).toBe(Platform.OS === "ios");
    expect(texts.includes("Open Settings")).toBe(Platform.OS === "ios");
});
