import { AppRegistry, Linking } from "react-native";
import { phoneDevice } from "../../src/Device/index.js";
import { saveSession } from "../../src/Sync/sessionStorage.js";
import { resetHardware } from "./fakes/hardware.js";
import { RNAsyncStorage } from "./fakes/storageModules.js";
import { renderElement, unmountRenderer } from "./render.jsx";
import { listTexts, pressButton, waitForText } from "./screen.js";
import { SESSION } from "./session.js";

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
const consoleError = jest.spyOn(console, "error");
let renderer;

const launchApp = async () => {
    const [, getRootComponent] = registerComponent.mock.calls.find(
        ([name]) => name === "Shelftrail",
    );
    const RootComponent = getRootComponent();
    renderer = await renderElement(<RootComponent />);
};

beforeAll(() => {
    jest.useFakeTimers({ advanceTimers: true });
    jest.requireActual("../../index.js");
});

beforeEach(async () => {
    resetHardware({ position: { lat: 23.78, lng: 90.41 } });
    consoleError.mockClear();
    await RNAsyncStorage.clearStorage();
});

afterEach(async () => {
    await unmountRenderer(renderer);
    expect(consoleError).not.toHaveBeenCalled();
});

test("a first launch shows Sign in", async () => {
    await launchApp();
    await waitForText(renderer, "Sign in");
    expect(listTexts(renderer)).toContain("Password");
});

test("the back swipe is limited to the edge of the screen", async () => {
    await launchApp();
    await waitForText(renderer, "Sign in");
    expect(renderer.root.findByType("RNSScreen").props.fullScreenSwipeEnabled).toBe("false");
});

test("a join link that launches the app fills in the invitation code", async () => {
    Linking.getInitialURL.mockResolvedValueOnce(
        "shelftrail://join?server=https%3A%2F%2Ffield.example&email=nadia%40example.com&code=7KQ4-M2XD-9HTP",
    );
    await launchApp();
    const inputValues = renderer.root.findAllByType("TextInput").map(input => input.props.value);
    expect(inputValues).toContain("7KQ4-M2XD-9HTP");
});

test("a day started without a server is still open after a relaunch", async () => {
    await saveSession(phoneDevice, SESSION);
    await launchApp();
    await pressButton(renderer, "Start Day");
    await pressButton(renderer, "Add check-in photo");
    await pressButton(renderer, "Take photo");
    await pressButton(renderer, "Use photo");
    await pressButton(renderer, "Submit check-in");

    await unmountRenderer(renderer);
    await launchApp();

    await waitForText(renderer, "End Day");
    expect(await phoneDevice.photos.listPhotos()).toHaveLength(1);
});
