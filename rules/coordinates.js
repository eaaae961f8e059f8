import { hasPosition } from "./geo.js";
import { toAsciiDigits } from "./numbers.js";

const AXES = {
    lat: { label: "Latitude", maxDegrees: 90, positive: "N", negative: "S" },
    lng: { label: "Longitude", maxDegrees: 180, positive: "E", negative: "W" },
};
const MAX_COORDINATE_TEXT_LENGTH = 100;
const NO_POSITION = { lat: null, lng: null };
// Spreadsheets write a value near the equator or the prime meridian with an exponent.
const NUMBER = String.raw`(\d+(?:[.,]\d+)?(?:E[+-]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
    `^([NSEW+-])? ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?([NSEW])?$`,
);

const normalizeSymbols = text =>
    toAsciiDigits(text)
        .toUpperCase()
        .replace(/[º˚]/g, "°")
        .replace(/[′’‘]/g, "'")
        .replace(/[″”“]|''/g, '"')
        .replace(/[−–]/g, "-")
        .replace(/\u066b/g, ".")
        .replace(/\s+/g, " ")
        .trim();

/** Returns decimal degrees from decimal or degrees-minutes-seconds `text`, or NaN. */
const parseAngle = (text, axis) => {
    const match = ANGLE_PATTERN.exec(text.trim());
    if (!match) {
        return NaN;
    }
    const [, prefix, degreeText, minuteText = "0", secondText = "0", suffix] = match;
    const [degrees, minutes, seconds] = [degreeText, minuteText, secondText].map(part =>
        Number(part.replace(",", ".")),
    );
    const direction = prefix ?? suffix ?? "+";
    const isOnAxis = ["+", "-", axis.positive, axis.negative].includes(direction);
    if ((prefix && suffix) || !isOnAxis || minutes >= 60 || seconds > 60) {
        return NaN;
    }
    const sign = direction === "-" || direction === axis.negative ? -1 : 1;
    return sign * (degrees + minutes / 60 + seconds / 3600);
};

// Nearly every imported coordinate is a plain decimal, which needs no normalization.
const parseAngleText = (text, axis) =>
    /^-?\d+\.\d+$/.test(text) ? Number(text) : parseAngle(normalizeSymbols(text), axis);

const findAngleError = (text, degrees, axis) => {
    if (Number.isNaN(degrees)) {
        return `${axis.label} "${text.trim()}" is not a coordinate. Write it like 23.7806.`;
    }
    if (Math.abs(degrees) > axis.maxDegrees) {
        return `${axis.label} ${text.trim()} is outside -${axis.maxDegrees} to ${axis.maxDegrees}.`;
    }
    return null;
};

/** Returns `{lat, lng}` (both null for blank or 0,0 input) or `{error}` with text for the user. */
export const parseCoordinates = (latText, lngText) => {
    const blankCount = [latText, lngText].filter(text => text.trim() === "").length;
    if (blankCount === 2) {
        return NO_POSITION;
    }
    if (blankCount === 1) {
        return { error: "Give both latitude and longitude, or neither." };
    }
    const lat = parseAngleText(latText, AXES.lat);
    const lng = parseAngleText(lngText, AXES.lng);
    const error = findAngleError(latText, lat, AXES.lat) ?? findAngleError(lngText, lng, AXES.lng);
    if (error) {
        return { error };
    }
    return hasPosition({ lat, lng }) ? { lat, lng } : NO_POSITION;
};

/** A comma may be a decimal or a list separator, so every separator is a candidate split. */
const findValidSplits = text =>
    [...text.matchAll(/ ?[,;/] ?| /g)]
        .map(match => [text.slice(0, match.index), text.slice(match.index + match[0].length)])
        .filter(
            ([latText, lngText]) =>
                !Number.isNaN(parseAngle(latText, AXES.lat)) &&
                !Number.isNaN(parseAngle(lngText, AXES.lng)),
        );

/** Parses latitude and longitude from one `text`; returns the same shapes as parseCoordinates. */
export const parseCoordinatePair = text => {
    const normalized = normalizeSymbols(text).replace(/^\((.*)\)$/, "$1");
    if (normalized === "" || /^0, ?0$/.test(normalized)) {
        return NO_POSITION;
    }
    // "23,78" is more likely one number with a decimal comma than a pair of whole degrees.
    const isReadable =
        normalized.length <= MAX_COORDINATE_TEXT_LENGTH && !/^-?\d+,\d+$/.test(normalized);
    const splits = isReadable ? findValidSplits(normalized) : [];
    if (splits.length !== 1) {
        return { error: "Write the coordinates as latitude, longitude, like 23.7806, 90.4193." };
    }
    return parseCoordinates(...splits[0]);
};
