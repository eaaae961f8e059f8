import { MAX_IMPORT_ROW_COUNT } from "../../rules/limits.js";
import { describeInteger } from "../../rules/numbers.js";
import { ApiError } from "../errors.js";

/**
 * The reason that one row is skipped; the other rows are still stored. It does not extend Error,
 * because capturing a stack trace for each of 100,000 rows takes seconds.
 */
export class RowProblem {
    constructor(message) {
        this.message = message;
    }
}

export const createRowLimitError = () =>
    new ApiError(
        "limit",
        `The file has more than ${describeInteger(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller files.`,
    );

export const createFormatError = () =>
    new ApiError(
        "format",
        "This file is not a table that Shelftrail can read. Save it as .xlsx or .csv, without a password.",
    );
