import { getShelfShare } from "../../rules/audit.js";

/** Rounds as shelf share does. Returns null when `total` is 0, since nothing was checked. */
export const getPercent = (count, total) => (total === 0 ? null : getShelfShare(count, total));

export const sumField = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
