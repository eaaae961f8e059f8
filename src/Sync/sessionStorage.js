import { ApiError } from "../Api/ApiError.js";
import { createReadError } from "./storage/scopedStorage.js";
import { isNewerFormatKey, LAST_ACCOUNT_KEY } from "./storage/storageKeys.js";

const writeLastAccount = (storage, { serverUrl, user }, signedInUserId) =>
    storage.setItem(
        LAST_ACCOUNT_KEY,
        JSON.stringify({ serverUrl, email: user.email, signedInUserId }),
    );

const parseLastAccount = text => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

/**
 * Resolves with `{serverUrl, email, signedInUserId}` of the last sign-in, or null. Rejects when
 * `storage` cannot be read or holds data in a newer format.
 */
export const readLastAccount = async storage => {
    const [allKeys, text] = await Promise.all([
        storage.getAllKeys(),
        storage.getItem(LAST_ACCOUNT_KEY),
    ]).catch(cause => {
        throw createReadError(cause);
    });
    if (allKeys.some(isNewerFormatKey)) {
        throw new ApiError({
            code: "newerFormat",
            message:
                "This phone holds work saved by a newer version of Shelftrail. Update the app to open it. Nothing was changed.",
        });
    }
    return parseLastAccount(text);
};

/**
 * Resolves with the keychain's session when it belongs to `lastAccount`, otherwise with null. The
 * iOS keychain survives a reinstall, so an entry counts only while app storage agrees with it.
 */
export const readSession = async (keychain, lastAccount) => {
    try {
        const session = JSON.parse(await keychain.readSecret());
        return session.user.id === lastAccount.signedInUserId ? session : null;
    } catch {
        return null;
    }
};

/** `session` is `{serverUrl, accessToken, refreshToken, user}`. Tokens go only to the keychain. */
export const saveSession = async ({ keychain, storage }, session) => {
    await keychain.writeSecret(JSON.stringify(session));
    await writeLastAccount(storage, session, session.user.id);
};

/** Either write alone ends the session, so a sign-out holds when storage is full. */
export const clearSession = ({ keychain, storage }, session) =>
    Promise.allSettled([keychain.clearSecret(), writeLastAccount(storage, session, null)]);
