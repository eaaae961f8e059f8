import { parseCoordinatePair, parseCoordinates } from "../../rules/coordinates.js";
import { WEEKDAY_NAMES } from "../../rules/territory.js";
import { foldText } from "../../rules/text.js";
import { RowProblem } from "./importErrors.js";

const YES_WORDS = ["", "yes", "y", "true", "t", "1", "1.0", "ours", "own"];
const NO_WORDS = ["no", "n", "false", "f", "0", "0.0", "competitor"];
const WEEKDAY_GROUPS = {
    daily: "mon-sun",
    "every day": "mon-sun",
    everyday: "mon-sun",
    all: "mon-sun",
};
const FOLDED_WEEKDAY_NAMES = WEEKDAY_NAMES.map(foldText);

export const parseOurs = text => {
    const word = foldText(text);
    if (!YES_WORDS.includes(word) && !NO_WORDS.includes(word)) {
        throw new RowProblem(`Ours is "${text}". Write yes or no.`);
    }
    return YES_WORDS.includes(word);
};

/** Numbers are refused, because 1 is Monday in some countries and Sunday in others. */
const parseWeekday = word => {
    const index = FOLDED_WEEKDAY_NAMES.findIndex(
        name => word.length >= 2 && `${name}s`.startsWith(word),
    );
    if (index === -1) {
        throw new RowProblem(`"${word}" is not a weekday. Write visit days like Mon, Thu.`);
    }
    return index + 1;
};

const parseWeekdayRange = text => {
    const weekdays = text.split("-").map(parseWeekday);
    if (weekdays.length !== 2) {
        return weekdays;
    }
    const [first, last] = weekdays;
    const length = ((last - first + 7) % 7) + 1;
    return Array.from({ length }, (_weekday, offset) => ((first - 1 + offset) % 7) + 1);
};

export const parseWeekdays = text => {
    const folded = foldText(text);
    return (Object.hasOwn(WEEKDAY_GROUPS, folded) ? WEEKDAY_GROUPS[folded] : folded)
        .replace(/\./g, "")
        .replace(/ ?[-–] ?| to /g, "-")
        .split(/ and |[ ,;/&+|]/)
        .filter(Boolean)
        .flatMap(parseWeekdayRange);
};

export const parsePosition = ({ lat = "", lng = "", coordinates = "" }) => {
    const position = lat || lng ? parseCoordinates(lat, lng) : parseCoordinatePair(coordinates);
    if (position.error) {
        throw new RowProblem(position.error);
    }
    return position;
};
