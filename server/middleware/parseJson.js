import express from "express";
import { MAX_JSON_BYTES } from "../../rules/limits.js";
import { ApiError } from "../errors.js";

const parseBody = express.json({ limit: MAX_JSON_BYTES });

const createLimitError = () =>
    new ApiError(
        "limit",
        `This is too large to send. The limit is ${MAX_JSON_BYTES / 2 ** 20} MB.`,
    );

export const parseJsonBody = (request, response, next) => {
    // express.json drains an oversized body before it reports the limit; this responds at once.
    if (Number(request.get("Content-Length")) > MAX_JSON_BYTES && request.is("json")) {
        throw createLimitError();
    }
    parseBody(request, response, error =>
        next(error?.type === "entity.too.large" ? createLimitError() : error),
    );
};
