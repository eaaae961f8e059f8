// Letters that Unicode normalization does not decompose into a base letter and an accent.
const BASE_LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l", ı: "i", ς: "σ" };

const foldLetters = text =>
    text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/[ßæœøđłıς]/g, letter => BASE_LETTERS[letter]);

// Normalization is slow and does not change ASCII text.
const isAscii = text => /^[ -~]*$/.test(text);

/** Returns `text` without letter case, accents or repeated white space, for matching. */
export const foldText = text =>
    (isAscii(text) ? text.toLowerCase() : foldLetters(text)).replace(/\s+/g, " ").trim();

/** Returns one folded string in which a folded query matches within a single value only. */
export const buildSearchText = (...values) => values.filter(Boolean).map(foldText).join("\n");

/** Returns one line of display text from the `details` that are not empty. */
export const joinDetails = (...details) => details.filter(Boolean).join(" · ");
