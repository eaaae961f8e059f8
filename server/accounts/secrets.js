import { hash, randomBytes, randomInt } from "node:crypto";

// Crockford's base 32 omits I, L, O and U. Three groups of four characters carry 60 bits.
const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_GROUP_COUNT = 3;
const CODE_GROUP_LENGTH = 4;

export const generateToken = () => randomBytes(32).toString("base64url");

export const hashToken = token => hash("sha256", token, "base64url");

const generateCodeGroup = () =>
    Array.from(
        { length: CODE_GROUP_LENGTH },
        () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join("");

export const generateCode = () =>
    Array.from({ length: CODE_GROUP_COUNT }, generateCodeGroup).join("-");

/** Ignores letter case and separators, and reads O as 0 and I or L as 1. */
export const hashCode = code =>
    hashToken(
        code
            .toUpperCase()
            .replace(/[^0-9A-Z]/g, "")
            .replace(/O/g, "0")
            .replace(/[IL]/g, "1"),
    );
