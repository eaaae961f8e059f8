/** Returns the state of a phone that outlives its app process. Tests change it directly. */
export const createHardware = now => ({
    nowMs: new Date(now).getTime(),
    values: new Map(),
    files: new Map(),
    secret: null,
    isStorageFull: false,
    isStorageUnreadable: false,
    isKeychainUnreadable: false,
    networkListeners: new Set(),
});

const createStorage = hardware => {
    const readValue = key => {
        if (hardware.isStorageUnreadable) {
            throw new Error("SQLITE_IOERR");
        }
        return hardware.values.get(key) ?? null;
    };
    const writeValue = (key, value) => {
        if (hardware.isStorageFull) {
            throw new Error("SQLITE_FULL");
        }
        hardware.values.set(key, value);
    };
    return {
        getItem: readValue,
        setItem: writeValue,
        getAllKeys: () => [...hardware.values.keys()],
        getMany: keys => Object.fromEntries(keys.map(key => [key, readValue(key)])),
        setMany: values => Object.entries(values).forEach(([key, value]) => writeValue(key, value)),
        removeMany: keys => keys.forEach(key => hardware.values.delete(key)),
    };
};

const createKeychain = hardware => ({
    readSecret: () => {
        if (hardware.isKeychainUnreadable) {
            throw new Error("Could not decrypt the keychain entry");
        }
        return hardware.secret;
    },
    writeSecret: secret => {
        hardware.secret = secret;
    },
    clearSecret: () => {
        hardware.secret = null;
    },
});

const createPhotos = ({ files }) => ({
    hasPhoto: fileName => files.has(fileName),
    deletePhoto: fileName => files.delete(fileName),
    listPhotos: () => [...files.keys()],
    getUploadPart: fileName => new File([files.get(fileName)], fileName, { type: "image/jpeg" }),
});

/**
 * Returns the parts of the device that the data layer uses. Every asynchronous call goes through
 * `runOperation(operation)`, which decides when, and whether, it takes effect.
 */
export const createMemoryDevice = (hardware, runOperation) => {
    const deferMethods = methods =>
        Object.fromEntries(
            Object.entries(methods).map(([name, method]) => [
                name,
                (...parameters) => runOperation(() => method(...parameters)),
            ]),
        );
    return {
        clock: { getNow: () => new Date(hardware.nowMs) },
        storage: deferMethods(createStorage(hardware)),
        keychain: deferMethods(createKeychain(hardware)),
        photos: deferMethods(createPhotos(hardware)),
        network: {
            setServerUrl: () => {},
            subscribe: listener => {
                hardware.networkListeners.add(listener);
                return () => hardware.networkListeners.delete(listener);
            },
        },
    };
};
