import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { ApiError } from "../errors.js";
import { createSerialQueue } from "../serialQueue.js";

const runScrypt = promisify(scrypt);

const DEFAULT_COST = 2 ** 15;
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const SALT_BYTES = 16;
const KEY_BYTES = 32;
// Half of Node's thread pool stays free for compression and files during a burst of sign-ins.
const MAX_CONCURRENT_HASH_COUNT = 2;
const MAX_PENDING_HASH_COUNT = 500;

/** `cost` is scrypt's N. Each hash stores its own cost, so the default can be raised later. */
export const createPasswordHasher = ({ cost = DEFAULT_COST } = {}) => {
    const enqueue = createSerialQueue();
    let queueIndex = 0;
    let pendingCount = 0;

    const deriveKey = async (password, salt, keyCost) => {
        if (pendingCount >= MAX_PENDING_HASH_COUNT) {
            throw new ApiError("rate", "The server is busy. Try again in a moment.", {
                retryAfterSeconds: 30,
            });
        }
        pendingCount += 1;
        queueIndex = (queueIndex + 1) % MAX_CONCURRENT_HASH_COUNT;
        try {
            // Keyboards differ in how they encode accented letters.
            const normalizedPassword = password.normalize("NFKC");
            const options = { cost: keyCost, maxmem: MAX_MEMORY_BYTES };
            return await enqueue(queueIndex, () =>
                runScrypt(normalizedPassword, salt, KEY_BYTES, options),
            );
        } finally {
            pendingCount -= 1;
        }
    };

    const hash = async password => {
        const salt = randomBytes(SALT_BYTES).toString("base64url");
        const key = await deriveKey(password, salt, cost);
        return ["scrypt", cost, salt, key.toString("base64url")].join("$");
    };

    /** Takes as long without a `passwordHash`, so timing does not reveal an unknown address. */
    const verify = async (password, passwordHash) => {
        if (!passwordHash) {
            await hash(password);
            return false;
        }
        const [, storedCost, salt, storedKey] = passwordHash.split("$");
        const key = await deriveKey(password, salt, Number(storedCost));
        return timingSafeEqual(key, Buffer.from(storedKey, "base64url"));
    };

    return { hash, verify };
};
