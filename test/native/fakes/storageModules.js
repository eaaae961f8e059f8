const SQLITE_MAX_VARIABLE_COUNT = 999;

const storedValues = new Map();
const credentialsByService = new Map();

// The limit of SQLite on Android 11 and older.
const assertVariableCount = keys => {
    if (keys.length > SQLITE_MAX_VARIABLE_COUNT) {
        throw new Error(`too many SQL variables: keys.length is ${keys.length}`);
    }
};

export const RNAsyncStorage = {
    getValues: async (_database, keys) => {
        assertVariableCount(keys);
        return keys.map(key => ({ key, value: storedValues.get(key) ?? null }));
    },
    setValues: async (_database, entries) =>
        entries.forEach(({ key, value }) => storedValues.set(key, value)),
    removeValues: async (_database, keys) => {
        assertVariableCount(keys);
        keys.forEach(key => storedValues.delete(key));
    },
    getKeys: async () => [...storedValues.keys()],
    clearStorage: async () => storedValues.clear(),
};

export const RNKeychainManager = {
    getConstants: () => ({}),
    getGenericPasswordForOptions: async ({ service }) => credentialsByService.get(service) ?? false,
    setGenericPasswordForOptions: jest.fn(async ({ service, storage }, username, password) => {
        credentialsByService.set(service, { username, password });
        return { service, storage };
    }),
    resetGenericPasswordForOptions: async ({ service }) => credentialsByService.delete(service),
};
