import { v4 as createUuid } from "uuid";

/** Returns a seeded generator, so that one `seed` always gives the same data. */
export const createRandom = seed => {
    // Park-Miller: every product stays below 2^53, so plain numbers are exact.
    const modulus = 2_147_483_647;
    let state = ((Math.abs(seed) % 65_536) * 30_011 + 12_345) % modulus;

    const nextFloat = () => {
        state = (state * 48_271) % modulus;
        return state / modulus;
    };
    const nextInteger = (min, max) => min + Math.floor(nextFloat() * (max - min + 1));

    return {
        nextFloat,
        nextInteger,
        nextBoolean: probability => nextFloat() < probability,
        pickItem: items => items[nextInteger(0, items.length - 1)],
        nextId: () =>
            createUuid({ random: Uint8Array.from({ length: 16 }, () => nextInteger(0, 255)) }),
    };
};
