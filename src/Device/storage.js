import { createAsyncStorage } from "@react-native-async-storage/async-storage";

// AsyncStorage binds all keys in one SQL `IN`, and SQLite up to Android 11 allows 999 variables.
const MAX_KEYS_PER_QUERY = 999;

const database = createAsyncStorage("shelftrail");

const splitIntoChunks = keys => {
    const chunks = [];
    for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
        chunks.push(keys.slice(index, index + MAX_KEYS_PER_QUERY));
    }
    return chunks;
};

const getMany = async keys => {
    const valuesByKey = {};
    for (const chunk of splitIntoChunks(keys)) {
        Object.assign(valuesByKey, await database.getMany(chunk));
    }
    return valuesByKey;
};

/** Atomic only up to MAX_KEYS_PER_QUERY `keys`. */
const removeMany = async keys => {
    for (const chunk of splitIntoChunks(keys)) {
        await database.removeMany(chunk);
    }
};

export const storage = {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    getAllKeys: () => database.getAllKeys(),
    getMany,
    setMany: valuesByKey => database.setMany(valuesByKey),
    removeMany,
};
