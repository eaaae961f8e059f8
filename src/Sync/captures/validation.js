import { OPEN_DAY_REQUIRED_MESSAGE } from "../../../rules/attendance.js";
import { getFieldErrors } from "../../../rules/fields.js";
import { ApiError } from "../../Api/ApiError.js";

export const createDayRequiredError = (message = OPEN_DAY_REQUIRED_MESSAGE) =>
    new ApiError({ code: "invalid", message });

/** Returns `input` parsed by `schema`, or throws what the server would answer for it. */
export const parseOrThrow = (schema, input) => {
    const { data, error } = schema.safeParse(input);
    if (error) {
        const { message } = error.issues[0];
        throw new ApiError({ code: "invalid", message, fields: getFieldErrors(error) });
    }
    return data;
};
