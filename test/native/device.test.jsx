import { Platform } from "react-native";
import { Camera } from "react-native-vision-camera";
import sharp from "sharp";
import { phoneDevice } from "../../src/Device/index.js";
import { DEVICE_CONTRACT } from "../support/deviceContract.js";
import {
    AUTHORIZED_DOWNLOAD,
    fileContents,
    ImageResizer,
    readFileUri,
} from "./fakes/fileModules.js";
import { changeSettings, hardware, resetHardware } from "./fakes/hardware.js";
import { RNKeychainManager } from "./fakes/storageModules.js";
import { RNFusedLocation } from "./fakes/systemModules.js";
import { capturePhoto, renderElement, unmountRenderer } from "./render.jsx";

const { camera, documents, keychain, links, location, network, photos, storage } = phoneDevice;

beforeAll(() => jest.useFakeTimers({ advanceTimers: true }));

beforeEach(() => {
    jest.clearAllMocks();
    fileContents.clear();
    resetHardware();
});

describe("device contract", () => {
    const context = {
        device: phoneDevice,
        download: AUTHORIZED_DOWNLOAD,
        capturePhoto,
        getActivity: () => hardware.activity,
        measureImage: async uri => {
            const { width, height } = await sharp(readFileUri(uri)).metadata();
            return { width, height };
        },
    };

    test.each(DEVICE_CONTRACT)("$name", async ({ settings, run, expected }) => {
        changeSettings(settings);
        expect(await run(context)).toEqual(expected);
    });
});

describe("storage with more keys than SQLite has variables", () => {
    const keys = Array.from({ length: 2500 }, (_, index) => `tile/${index}`);
    const valuesByKey = Object.fromEntries(keys.map((key, index) => [key, String(index)]));

    beforeEach(() => storage.setMany(valuesByKey));

    test("getMany reads every key", async () => {
        expect(await storage.getMany(keys)).toEqual(valuesByKey);
    });

    test("removeMany removes every key", async () => {
        await storage.removeMany(keys);
        expect((await storage.getAllKeys()).filter(key => key in valuesByKey)).toEqual([]);
    });
});

describe("photos", () => {
    test("the front camera uses the mirror mode that saves an unmirrored photo", async () => {
        const renderer = await renderElement(
            <camera.Viewfinder facing="front" onReady={jest.fn()} />,
        );
        const { mirrorMode } = renderer.root.findByType(Camera).props;
        await unmountRenderer(renderer);
        expect(mirrorMode).toBe(Platform.select({ android: "off", ios: "auto" }));
    });

    test("the resizer gets the quality on its 0 to 100 scale", async () => {
        await photos.storePhoto(await capturePhoto(), "photo.jpg");
        const [, , , format, quality] = ImageResizer.createResizedImage.mock.lastCall;
        expect({ format, quality }).toEqual({ format: "JPEG", quality: 70 });
    });

    test("a stored photo is in Documents and leaves no temporary file", async () => {
        await photos.storePhoto(await capturePhoto(), "photo.jpg");
        expect([...fileContents.keys()]).toEqual(["/documents/photos/photo.jpg"]);
    });

    test("a failed resize stores nothing and leaves no temporary file", async () => {
        ImageResizer.createResizedImage.mockRejectedValueOnce(new Error("ENOSPC"));
        await expect(photos.storePhoto(await capturePhoto(), "photo.jpg")).rejects.toThrow(
            "ENOSPC",
        );
        expect(fileContents.size).toBe(0);
    });
});

describe("location", () => {
    test("a watch has no distance filter", () => {
        const stopWatch = location.watchPosition(jest.fn(), jest.fn());
        stopWatch();
        expect(RNFusedLocation.startObserving.mock.lastCall[0].distanceFilter).toBe(0);
    });

    test("a watch starts without the Google Location Accuracy dialog", () => {
        const stopWatch = location.watchPosition(jest.fn(), jest.fn());
        stopWatch();
        expect(RNFusedLocation.startObserving.mock.lastCall[0]).toMatchObject({
            showLocationDialog: false,
            forceRequestLocation: true,
        });
    });

    test("stopping a watch twice leaves a later watch running", () => {
        const stopFirstWatch = location.watchPosition(jest.fn(), jest.fn());
        stopFirstWatch();
        const stopSecondWatch = location.watchPosition(jest.fn(), jest.fn());
        stopFirstWatch();
        expect(RNFusedLocation.stopObserving).toHaveBeenCalledTimes(1);
        stopSecondWatch();
    });
});

describe("network", () => {
    test("nothing is polled before a server is set", async () => {
        const listener = jest.fn();
        const unsubscribe = network.subscribe(listener);
        await jest.advanceTimersByTimeAsync(60_000);
        unsubscribe();
        expect(fetch).not.toHaveBeenCalled();
        expect(listener).toHaveBeenLastCalledWith(true);
    });

    test("a subscriber survives a change of server", async () => {
        const listener = jest.fn();
        const unsubscribe = network.subscribe(listener);
        network.setServerUrl("https://field.example");
        await jest.advanceTimersByTimeAsync(1);
        changeSettings({ isAirplaneMode: true });
        unsubscribe();
        expect(listener).toHaveBeenLastCalledWith(false);
    });

    test("a connected phone is offline while /health is unreachable", async () => {
        const listener = jest.fn();
        const unsubscribe = network.subscribe(listener);
        fetch.mockRejectedValue(new Error("Network request failed"));
        network.setServerUrl("https://unreachable.example");
        await jest.advanceTimersByTimeAsync(1);
        unsubscribe();
        expect(fetch.mock.lastCall[0]).toBe("https://unreachable.example/health");
        expect(listener).toHaveBeenLastCalledWith(false);
    });
});

test("the keychain entry never leaves this phone and needs no prompt", async () => {
    await keychain.writeSecret("secret");
    expect(RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
        accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
        storage: "KeystoreAESGCM_NoAuth",
    });
});

test("a picked spreadsheet is uploaded from a local copy", async () => {
    hardware.pickedDocument = {
        uri: "content://drive/7",
        name: "outlets.csv",
        type: "text/csv",
        size: 120,
    };
    expect(await documents.pickSpreadsheet()).toMatchObject({
        name: "outlets.csv",
        size: 120,
        uploadPart: { uri: "file:///caches/outlets.csv", name: "outlets.csv" },
    });
});

test("directions open the platform's map app", async () => {
    await links.openDirections({ lat: 23.78, lng: 90.41, name: "Amani" });
    const expectedUrl = Platform.select({
        android: "geo:23.78,90.41?q=23.78,90.41(Amani)",
        ios: "https://maps.apple.com/?daddr=23.78,90.41",
    });
    expect(hardware.activity.openedUrls).toEqual([expectedUrl]);
});
