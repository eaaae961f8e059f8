// Code point of digit zero in each script that phone keypads produce: Arabic, Persian, the Indic
// scripts, Thai, Lao, Tibetan, Myanmar, Khmer and full-width.
const ZERO_CODE_POINTS = [
    0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x0e50,
    0x0ed0, 0x0f20, 0x1040, 0x17e0, 0xff10,
];

const toAsciiDigit = character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
};

export const toAsciiDigits = text => text.replace(/[\u0660-\uff19]/g, toAsciiDigit);

const parseWithPattern = (text, pattern) => {
    const normalized = toAsciiDigits(text.trim()).replace(/[,\u066b]/g, ".");
    if (normalized === "") {
        return null;
    }
    return pattern.test(normalized) ? Number(normalized) : NaN;
};

/** Returns null for blank `text` and NaN for anything but digits, so "1,000" is never read as 1. */
export const parseTypedInteger = text => parseWithPattern(text, /^-?\d+$/);

/** Returns null for blank `text` and NaN for a non-number. A comma is a decimal separator. */
export const parseTypedDecimal = text => parseWithPattern(text, /^-?(\d+\.?\d*|\.\d+)$/);

export const describeInteger = integer => String(integer).replace(/\B(?=(\d{3})+$)/g, ",");

export const describeCount = (count, singular, plural = `${singular}s`) =>
    `${describeInteger(count)} ${count === 1 ? singular : plural}`;
