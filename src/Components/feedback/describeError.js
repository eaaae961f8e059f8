import { ApiError } from "../../Api/ApiError.js";

/** Returns text for the user. Only an ApiError's message is written for users. */
export const describeError = error =>
    error instanceof ApiError ? error.message : "Something went wrong. Try again.";
