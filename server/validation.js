import { z } from "zod";
import { getFieldErrors, idField, shortTextField } from "../rules/fields.js";
import { foldText } from "../rules/text.js";
import { ApiError, createMissingError } from "./errors.js";

// Bounds the response to a body with thousands of invalid lines.
const MAX_REPORTED_FIELD_COUNT = 100;

// Applies only where the schema has no message of its own.
const PARSE_OPTIONS = { error: () => "This value is not valid." };

/** Returns `input` (a request body or query) as parsed by `schema`, or throws a 4xx ApiError. */
export const parseInput = (schema, input) => {
    const { success, data, error } = schema.safeParse(input, PARSE_OPTIONS);
    if (success) {
        return data;
    }
    const [firstIssue] = error.issues;
    if (firstIssue.path.length === 0 && firstIssue.code === "invalid_type") {
        throw new ApiError("malformed", "Send a JSON object as the request body.");
    }
    const fields = getFieldErrors({ issues: error.issues.slice(0, MAX_REPORTED_FIELD_COUNT) });
    throw new ApiError("invalid", firstIssue.message, { fields });
};

/** Returns the `:id` path parameter in lower case; a value that is not a uuid is a 404. */
export const parsePathId = (request, noun) => {
    const { success, data } = idField.safeParse(request.params.id);
    if (!success) {
        throw createMissingError(noun);
    }
    return data;
};

export const searchQueryField = shortTextField
    .transform(text => foldText(text) || undefined)
    .optional();

export const booleanQueryField = z
    .enum(["true", "false"], "Use true or false.")
    .transform(text => text === "true")
    .optional();
