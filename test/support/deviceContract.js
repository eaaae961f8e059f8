// The behaviour that src/Device and its browser stand-in share. Jest runs each case against the
// first, and a screen test against the second. That test evaluates `run` inside the page, so `run`
// may use only its argument, and must return plain data.

const storageCases = [
    {
        name: "storage returns a stored item, and null for a removed one",
        run: async ({ device: { storage } }) => {
            await storage.setItem("kept", "দোকান");
            await storage.setItem("removed", "value");
            await storage.removeMany(["removed"]);
            return [await storage.getItem("kept"), await storage.getItem("removed")];
        },
        expected: ["দোকান", null],
    },
    {
        name: "storage writes, removes and reads in batches",
        run: async ({ device: { storage } }) => {
            await storage.setMany({ first: "1", second: "2" });
            await storage.removeMany(["second"]);
            return storage.getMany(["first", "second"]);
        },
        expected: { first: "1", second: null },
    },
    {
        name: "storage lists its keys",
        run: async ({ device: { storage } }) => {
            await storage.setMany({ "listed:a": "1", "listed:b": "2" });
            return (await storage.getAllKeys()).filter(key => key.startsWith("listed:")).sort();
        },
        expected: ["listed:a", "listed:b"],
    },
    {
        name: "keychain returns the last secret written",
        run: async ({ device: { keychain } }) => {
            await keychain.writeSecret("old");
            await keychain.writeSecret("new");
            return keychain.readSecret();
        },
        expected: "new",
    },
    {
        name: "keychain returns null once cleared",
        run: async ({ device: { keychain } }) => {
            await keychain.writeSecret("secret");
            await keychain.clearSecret();
            return keychain.readSecret();
        },
        expected: null,
    },
];

const locationCases = [
    {
        name: "permissions resolve to true when granted",
        run: ({ device: { camera, location } }) =>
            Promise.all([camera.requestPermission(), location.requestPermission()]),
        expected: [true, true],
    },
    {
        name: "permissions resolve to false when denied",
        settings: { hasCameraPermission: false, hasLocationPermission: false },
        run: ({ device: { camera, location } }) =>
            Promise.all([camera.requestPermission(), location.requestPermission()]),
        expected: [false, false],
    },
    {
        name: "location permission stays granted while location services are off",
        settings: { isLocationEnabled: false },
        run: ({ device }) => device.location.requestPermission(),
        expected: true,
    },
    {
        name: "location reports a position with its accuracy and timestamp",
        settings: { position: { lat: 23.78, lng: 90.41 }, accuracy: 35 },
        run: ({ device }) =>
            new Promise((resolve, reject) => {
                const stopWatch = device.location.watchPosition(position => {
                    stopWatch();
                    resolve({ ...position, timestamp: typeof position.timestamp });
                }, reject);
            }),
        expected: { lat: 23.78, lng: 90.41, accuracy: 35, timestamp: "number", mocked: false },
    },
    ...[
        { settings: { hasLocationPermission: false }, expected: "denied" },
        { settings: { isLocationEnabled: false }, expected: "disabled" },
    ].map(({ settings, expected }) => ({
        name: `location reports the error code "${expected}"`,
        settings,
        run: ({ device }) =>
            new Promise((resolve, reject) => {
                const stopWatch = device.location.watchPosition(reject, error => {
                    stopWatch();
                    resolve(error.code);
                });
            }),
        expected,
    })),
];

const photoCases = [
    {
        name: "a stored photo has a long edge of 1600 pixels",
        run: async ({ device: { photos }, capturePhoto, measureImage }) => {
            await photos.storePhoto(await capturePhoto(), "resized.jpg");
            return measureImage(await photos.getPhotoUri("resized.jpg"));
        },
        expected: { width: 1200, height: 1600 },
    },
    {
        name: "a stored photo is listed until it is deleted",
        run: async ({ device: { photos }, capturePhoto }) => {
            await photos.storePhoto(await capturePhoto(), "listed.jpg");
            const wasListed = (await photos.listPhotos()).includes("listed.jpg");
            await photos.deletePhoto("listed.jpg");
            return { wasListed, isListed: (await photos.listPhotos()).includes("listed.jpg") };
        },
        expected: { wasListed: true, isListed: false },
    },
    {
        name: "a photo's upload part has its file name and the JPEG type",
        run: async ({ device: { photos }, capturePhoto }) => {
            await photos.storePhoto(await capturePhoto(), "upload.jpg");
            const { name, type } = await photos.getUploadPart("upload.jpg");
            return { name, type };
        },
        expected: { name: "upload.jpg", type: "image/jpeg" },
    },
    {
        name: "a truncated photo is rejected as damaged and not stored",
        settings: { isPhotoDamaged: true },
        run: async ({ device: { photos }, capturePhoto }) => {
            const code = await photos
                .storePhoto(await capturePhoto(), "damaged.jpg")
                .catch(error => error.code);
            return { code, isStored: await photos.hasPhoto("damaged.jpg") };
        },
        expected: { code: "damaged", isStored: false },
    },
    {
        name: "deleting a missing photo succeeds",
        run: ({ device }) => device.photos.deletePhoto("missing.jpg").then(() => "resolved"),
        expected: "resolved",
    },
];

const systemCases = [
    {
        name: "network reports airplane mode to a new subscriber",
        settings: { isAirplaneMode: true },
        run: async ({ device }) => {
            let unsubscribe;
            const isOnline = await new Promise(resolve => {
                unsubscribe = device.network.subscribe(resolve);
            });
            unsubscribe();
            return isOnline;
        },
        expected: false,
    },
    {
        name: "a call opens a tel: URL",
        run: async ({ device, getActivity }) => {
            await device.links.callPhone("+880 1711-000000");
            return getActivity().openedUrls.at(-1);
        },
        expected: "tel:+8801711000000",
    },
    {
        name: "a link that no app can open rejects",
        settings: { canOpenLinks: false },
        run: ({ device }) => device.links.callPhone("123").catch(() => "rejected"),
        expected: "rejected",
    },
    {
        name: "a cancelled file picker resolves to null",
        run: ({ device }) => device.documents.pickSpreadsheet(),
        expected: null,
    },
    {
        name: "shared text reaches the share sheet",
        run: async ({ device, getActivity }) => {
            await device.documents.shareText("Code: 7KQ4");
            return getActivity().shares.at(-1);
        },
        expected: { text: "Code: 7KQ4" },
    },
    {
        name: "a download reaches the share sheet under its file name",
        run: async ({ device, getActivity, download }) => {
            await device.documents.shareDownload({
                ...download,
                fileName: "April audits.csv",
                mimeType: "text/csv",
            });
            const { fileName, mimeType } = getActivity().shares.at(-1);
            return { fileName, mimeType };
        },
        expected: { fileName: "April audits.csv", mimeType: "text/csv" },
    },
    {
        name: "an unauthenticated download rejects with status 401",
        run: ({ device, download }) =>
            device.documents
                .shareDownload({
                    url: download.url,
                    headers: {},
                    fileName: "audits.csv",
                    mimeType: "text/csv",
                })
                .catch(error => error.status),
        expected: 401,
    },
];

/** Each case is `{name, settings?, run(context), expected}`. */
export const DEVICE_CONTRACT = [...storageCases, ...locationCases, ...photoCases, ...systemCases];
