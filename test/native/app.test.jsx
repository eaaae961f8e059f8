import { AppRegistry, Linking } from "react-native";
import { phoneDevice } from "../../src/Device/index.js";
import { saveSession } from "../../src/Sync/sessionStorage.js";
import { resetHardware } from "./fakes/hardware.js";
import { renderElement, unmountRenderer } from "./render.jsx";
import { listTexts, pressButton, waitForText } from "./screen.js";

const SESSION = {
    serverUrl: "https://field.example",
    accessToken: "access-token",
    refreshToken: "refresh-token",
    user: {
        id: "7c0f6f0e-3c0b-4a53-9d53-0f4c1a2b3c4d",
        orgId: "2b1e8a44-6d1f-4f0a-8b7e-5a6b7c8d9e0f",
        orgName: "Delta Foods",
        name: "Nadia Rahman",
        email: "nadia@example.com",
        role: "supervisor",
        active: true,
    },
};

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
    await phoneDevice.storage.clear();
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
