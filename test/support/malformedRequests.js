// fast-check arbitraries that corrupt one part of a valid request, so that the rest of it still
// passes validation and the corrupt value reaches the queries.
import fc from "fast-check";
import { CLIENT_TIME_HEADER } from "../../rules/protocol.js";
import { encodeCursor } from "../../server/paging.js";

const EDGE_TIMESTAMPS = [
    "0000-01-01T00:00:00+23:59",
    "1970-01-01T00:00:00Z",
    "2027-03-31T10:00:00.123456789-12:00",
    "2027-03-31T24:00:00+06:00",
    "9999-12-31T23:59:59.999-23:59",
];

const EDGE_TEXTS = [
    ...["", " ", "\0", "\ud800", "%", "'", '"', "\\", "__proto__", "constructor", "x".repeat(2001)],
    ...["0", "-1", "1.5", "1e999", "9007199254740993", "NaN", "true", "false", "null"],
    ...["0000-01-01", "0001-01-01", "2027-02-30", "9999-12-31", "\ud800@example.test"],
    "00000000-0000-0000-0000-000000000000",
    ...EDGE_TIMESTAMPS,
];

const EDGE_NUMBERS = [0, -1, 0.5, 90, 180, 99_999, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324];

const QUERY_NAMES =
    "from to date q limit cursor userId outletId distributorId productId done dueBy finding size".split(
        " ",
    );

const textArbitrary = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...EDGE_TEXTS) },
    { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
);
const numberArbitrary = fc.constantFrom(...EDGE_NUMBERS);
const valueArbitrary = fc.oneof(
    textArbitrary,
    numberArbitrary,
    fc.constantFrom(null, undefined, true, [], [null], {}),
    fc.jsonValue({ maxDepth: 2 }),
);

const cursorArbitrary = fc
    .oneof(
        fc.jsonValue({ maxDepth: 1 }),
        numberArbitrary,
        fc.array(fc.oneof(textArbitrary, numberArbitrary), { maxLength: 3 }),
        fc.tuple(textArbitrary, numberArbitrary),
        fc.tuple(textArbitrary, numberArbitrary, numberArbitrary),
        fc.record({ scope: textArbitrary, revision: numberArbitrary }),
    )
    .map(encodeCursor);

const headersArbitrary = fc.oneof(
    fc.constantFrom(...EDGE_TIMESTAMPS, "yesterday").map(time => ({ [CLIENT_TIME_HEADER]: time })),
    fc.constantFrom(
        { "Content-Type": "text/plain" },
        { "Content-Type": "application/json; charset=latin1" },
        { "Content-Type": "multipart/form-data" },
        { "Content-Type": "multipart/form-data; boundary=absent" },
        { "Content-Encoding": "gzip" },
    ),
);

const listValuePaths = value =>
    Object.entries(typeof value === "object" ? (value ?? {}) : {}).flatMap(([key, child]) => [
        [key],
        ...listValuePaths(child).map(path => [key, ...path]),
    ]);

const replaceValue = (body, path, value) => {
    const copy = structuredClone(body);
    path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
    return copy;
};

const replaceFormField = (form, replacedName, value) => {
    const copy = new FormData();
    form.forEach((fieldValue, name) => copy.append(name, fieldValue));
    copy.set(replacedName, value);
    return copy;
};

const createFieldArbitrary = body => {
    if (body instanceof FormData) {
        const fileArbitrary = fc.uint8Array().map(bytes => new Blob([bytes]));
        return fc
            .tuple(
                fc.constantFrom("key", "file", "columns", "encoding", "dryRun", "a[b]"),
                fc.oneof(textArbitrary, fileArbitrary),
            )
            .map(([name, value]) => replaceFormField(body, name, value));
    }
    return fc
        .tuple(fc.constantFrom(...listValuePaths(body)), valueArbitrary)
        .map(([path, value]) => replaceValue(body, path, value));
};

const createEntryArbitrary = (names, entryValueArbitrary, original) =>
    fc
        .tuple(fc.constantFrom(...names), entryValueArbitrary)
        .map(([name, value]) => ({ ...original, [name]: value }));

/** `request` is `{params, query, body}`, as built by a case of the route table. */
export const createMalformedRequestArbitrary = request => {
    const { params, query, body } = request;
    const corruptions = [];
    const addCorruption = (part, weight, arbitrary) =>
        corruptions.push({
            weight,
            arbitrary: arbitrary.map(value => ({ ...request, [part]: value })),
        });

    addCorruption("headers", 1, headersArbitrary);
    if (params) {
        const segmentArbitrary = fc.oneof(
            textArbitrary.map(text => encodeURIComponent(text.toWellFormed())),
            fc.constantFrom("%", "%ff", "..%2f..%2fshelftrail.db"),
        );
        addCorruption(
            "params",
            2,
            createEntryArbitrary(Object.keys(params), segmentArbitrary, params),
        );
    }
    if (body) {
        addCorruption("body", 10, createFieldArbitrary(body));
        addCorruption("body", 2, valueArbitrary);
    } else {
        const names = [...Object.keys(query ?? {}), ...QUERY_NAMES];
        addCorruption("query", 4, createEntryArbitrary(names, textArbitrary, query));
        addCorruption(
            "query",
            2,
            textArbitrary.map(date => ({ ...query, date, from: date, to: date })),
        );
        addCorruption(
            "query",
            3,
            cursorArbitrary.map(cursor => ({ ...query, cursor })),
        );
        addCorruption(
            "query",
            1,
            fc.constantFrom(...names).map(name => `${name}=1&${name}=2`),
        );
    }
    return fc.oneof(...corruptions);
};
