import { z } from "zod";
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "../rules/limits.js";
import { describeInteger } from "../rules/numbers.js";
import { ApiError } from "./errors.js";
import { parseInput } from "./validation.js";

const LIMIT_MESSAGE = `Use a limit from 1 to ${describeInteger(MAX_PAGE_SIZE)}.`;

const limitQuerySchema = z.object({
    limit: z
        .string(LIMIT_MESSAGE)
        .transform(Number)
        .pipe(z.int(LIMIT_MESSAGE).min(1).max(MAX_PAGE_SIZE))
        .default(DEFAULT_PAGE_SIZE),
});

export const encodeCursor = value => Buffer.from(JSON.stringify(value)).toString("base64url");

export const decodeCursor = (cursor, schema) => {
    try {
        return schema.parse(JSON.parse(Buffer.from(z.string().parse(cursor), "base64url")));
    } catch {
        throw new ApiError("malformed", "This list position is not valid. Reload the list.");
    }
};

/** Returns the page size and `after`, the sort key of the previous page's last row or null. */
export const parsePageQuery = (query, sortKeySchema) => ({
    limit: parseInput(limitQuerySchema, query).limit,
    after: query.cursor ? decodeCursor(query.cursor, sortKeySchema) : null,
});

/** `rows` holds up to `limit + 1` rows; the extra row only shows that another page exists. */
export const buildPage = (rows, limit, { getSortKey, toItem }) => ({
    items: rows.slice(0, limit).map(row => toItem(row)),
    next: rows.length > limit ? encodeCursor(getSortKey(rows[limit - 1])) : null,
});

/** The sort key of lists ordered by name. */
export const nameSortKeySchema = z.tuple([z.string(), z.int()]);
export const FIRST_NAME_SORT_KEY = ["", 0];
export const getNameSortKey = row => [row.searchText, row.pk];
