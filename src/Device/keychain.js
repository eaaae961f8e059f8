import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from "react-native-keychain";

const SERVICE = "com.shelftrail.session";
const USERNAME = "session";

const readSecret = async () => {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
};

const writeSecret = async secret => {
    const result = await setGenericPassword(USERNAME, secret, {
        service: SERVICE,
        // iOS: never restored to another phone, and readable while the screen is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // Android: a Keystore key that needs no fingerprint prompt.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
        throw new Error(`The keychain did not store the entry for service ${SERVICE}`);
    }
};

const clearSecret = async () => {
    await resetGenericPassword({ service: SERVICE });
};

export const keychain = { readSecret, writeSecret, clearSecret };
