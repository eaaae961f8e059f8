/* global TextEncoder */
import { ApiError, createCancelledError } from "../../Api/ApiError.js";
import { getScopePrefix } from "./storageKeys.js";

// Android writes a value of about 2 MB without an error and then cannot read it back.
const MAX_VALUE_BYTES = 1_500_000;

export const createReadError = cause =>
    new ApiError({
        code: "storageRead",
        message: "The work saved on this phone could not be read. Nothing was changed. Try again.",
        cause,
    });

const createWriteError = cause =>
    new ApiError({
        code: "storage",
        message: "This could not be saved on the phone. Free some storage space and try again.",
        cause,
    });

const serializeValue = value => {
    const text = JSON.stringify(value);
    if (new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
        throw new ApiError({
            code: "storage",
            message: "This is too large to save. Shorten the notes and try again.",
        });
    }
    return text;
};

/** Returns the part of `storage` that belongs to `scope`, one user on one server, as JSON values. */
export const createScopedStorage = (storage, scope) => {
    const prefix = getScopePrefix(scope);
    const toFullKey = name => prefix + name;
    let isClosed = false;

    const runRead = operation =>
        operation().catch(cause => {
            throw createReadError(cause);
        });

    const runWrite = async operation => {
        // A late write would overwrite what the same user's next sign-in has stored.
        if (isClosed) {
            throw createCancelledError();
        }
        await operation().catch(cause => {
            throw createWriteError(cause);
        });
    };

    /** Resolves with the stored text, or null, of each of `names` in the same order. */
    const readTexts = names =>
        runRead(async () => {
            const texts = await storage.getMany(names.map(toFullKey));
            return names.map(name => texts[toFullKey(name)] ?? null);
        });

    const readValues = names =>
        runRead(async () => (await readTexts(names)).map(text => JSON.parse(text)));

    const writeValues = async entries => {
        const texts = entries.map(([name, value]) => [toFullKey(name), serializeValue(value)]);
        await runWrite(() => storage.setMany(Object.fromEntries(texts)));
    };

    return {
        listNames: namePrefix =>
            runRead(async () =>
                (await storage.getAllKeys())
                    .filter(fullKey => fullKey.startsWith(toFullKey(namePrefix)))
                    .map(fullKey => fullKey.slice(prefix.length)),
            ),
        readTexts,
        readValues,
        readValue: async name => (await readValues([name]))[0],
        writeValues,
        writeValue: (name, value) => writeValues([[name, value]]),
        removeValues: names => runWrite(() => storage.removeMany(names.map(toFullKey))),
        close: () => {
            isClosed = true;
        },
    };
};
