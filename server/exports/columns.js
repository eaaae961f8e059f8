// A column is {header, getValue(row), width?, isTemporal?}. A value is text, a number or null.
import { getCaptureTime } from "../../rules/dates.js";
import { FLAGS } from "../../rules/flags.js";

export const WIDE_COLUMN_WIDTH = 32;

export const createColumn = (header, property, width) => ({
    header,
    width,
    getValue: row => row[property],
});

export const createWideColumn = (header, property) =>
    createColumn(header, property, WIDE_COLUMN_WIDTH);

export const createYesNoColumn = (header, property) => ({
    header,
    getValue: row => (row[property] ? "Yes" : "No"),
});

export const createTimeColumn = (header, property) => ({
    header,
    isTemporal: true,
    getValue: row => row[property] && getCaptureTime(row[property]),
});

export const DATE_COLUMN = { header: "Date", isTemporal: true, getValue: row => row.date };

export const FLAGS_COLUMN = {
    header: "Flags",
    width: WIDE_COLUMN_WIDTH,
    getValue: row => row.flags.map(flag => FLAGS[flag].label).join(", "),
};
