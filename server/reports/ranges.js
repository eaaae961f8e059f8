// A report ranks all of its rows on every request, so it is paged by offset instead of by key.
import { z } from "zod";
import { encodeCursor, parsePageQuery } from "../paging.js";

const offsetCursorSchema = z.tuple([z.int32().min(0)]);

export const parseRangeQuery = query => {
    const { after, limit } = parsePageQuery(query, offsetCursorSchema);
    return { offset: after?.[0] ?? 0, limit };
};

/** Returns the `count` of `rows`, and as `items` those in the range, converted by `toItem`. */
export const selectRange = (rows, { offset, limit }, toItem = row => row) => ({
    count: rows.length,
    items: rows.slice(offset, offset + limit).map(row => toItem(row)),
});

export const buildRangePage = ({ count, items }, { offset, limit }) => ({
    count,
    items,
    next: offset + limit < count ? encodeCursor([offset + limit]) : null,
});
