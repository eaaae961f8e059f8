import { RateLimiterMemory } from "rate-limiter-flexible";
import { ApiError } from "../errors.js";
import { createSerialQueue } from "../serialQueue.js";

const FAILURE_WINDOW_SECONDS = 15 * 60;
const REQUEST_WINDOW_SECONDS = 60 * 60;

export const MAX_FAILURES_PER_EMAIL_AND_IP = 10;
export const MAX_FAILURES_PER_EMAIL = 50;
export const MAX_FAILURES_PER_IP = 100;

const createRateError = ({ msBeforeNext }) => {
    const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return new ApiError("rate", `Too many attempts. Try again in ${minuteCount} min.`, {
        retryAfterSeconds,
    });
};

/** Returns `countRequest(key)`, which throws a 429 past `maxCount` requests an hour for a key. */
export const createHourlyThrottle = maxCount => {
    const limiter = new RateLimiterMemory({ points: maxCount, duration: REQUEST_WINDOW_SECONDS });
    return async key => {
        const usage = await limiter.penalty(key);
        if (usage.consumedPoints > maxCount) {
            throw createRateError(usage);
        }
    };
};

/** Limits wrong passwords or codes. Successful attempts are never counted. */
export const createFailedAttemptThrottle = () => {
    const failures = new RateLimiterMemory({
        points: MAX_FAILURES_PER_IP,
        duration: FAILURE_WINDOW_SECONDS,
    });
    const enqueue = createSerialQueue();

    const buildKeys = ({ email, ip }) => ({
        email: `email ${email}`,
        ip: `ip ${ip}`,
        emailAndIp: `pair ${email} ${ip}`,
    });

    const assertBelowLimit = async (key, maxCount) => {
        const usage = await failures.get(key);
        if (usage?.consumedPoints >= maxCount) {
            throw createRateError(usage);
        }
    };

    // A whole team may share one IP address, so it is never blocked outright. Past its limit it
    // gets one failure per account, and a colleague with the right password still signs in.
    const assertAllowed = async keys => {
        const isIpOverLimit = (await failures.get(keys.ip))?.consumedPoints >= MAX_FAILURES_PER_IP;
        await assertBelowLimit(keys.emailAndIp, isIpOverLimit ? 1 : MAX_FAILURES_PER_EMAIL_AND_IP);
        await assertBelowLimit(keys.email, MAX_FAILURES_PER_EMAIL);
    };

    /**
     * Runs `attempt` and counts a `credentials` error as a failure. Attempts on one e-mail address
     * run serially, so parallel guesses cannot pass the limit before they are counted.
     */
    const runAttempt = (client, attempt) =>
        enqueue(client.email, async () => {
            const keys = buildKeys(client);
            await assertAllowed(keys);
            try {
                return await attempt();
            } catch (error) {
                if (error.code === "credentials") {
                    await Promise.all(Object.values(keys).map(key => failures.penalty(key)));
                }
                throw error;
            }
        });

    const clearFailures = async client => {
        const keys = buildKeys(client);
        await failures.delete(keys.email);
        await failures.delete(keys.emailAndIp);
    };

    return { runAttempt, clearFailures };
};
