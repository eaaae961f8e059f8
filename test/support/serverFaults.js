import { setTimeout as delay } from "node:timers/promises";
import express from "express";
import { API_MARKER_HEADER, SERVER_TIME_HEADER } from "../../rules/protocol.js";
import { parseJsonBody } from "../../server/middleware/parseJson.js";

const HOTSPOT_PAGE = "<!doctype html><title>Wi-Fi sign-in</title><p>Accept the terms to go on.</p>";

const sendApiError = ({ response, clock }, { status, code, message, fields }) =>
    response
        .status(status)
        .set({ [API_MARKER_HEADER]: "1", [SERVER_TIME_HEADER]: clock.getNow().toISOString() })
        .json({ code, message, fields });

const FAULT_HANDLERS = {
    slow: async ({ delayMs = 1000, until = delay(delayMs) }, { next }) => {
        await until;
        next();
    },
    fail: (fault, exchange) =>
        sendApiError(exchange, {
            status: 500,
            code: "internal",
            message: "The server had a problem. Try again shortly.",
            ...fault,
        }),
    reject: (fault, exchange) =>
        sendApiError(exchange, {
            status: 422,
            code: "invalid",
            message: "The server refused this record.",
            ...fault,
        }),
    dropResponse: (_fault, { request, response, next }) => {
        response.write = () => true;
        response.end = () => request.socket.destroy();
        next();
    },
    disconnect: (_fault, { request }) => request.socket.destroy(),
    hotspot: ({ status = 200 }, { response }) => response.status(status).send(HOTSPOT_PAGE),
};

const isRouteMatch = ({ method, path = "/" }, request) =>
    (!method || method === request.method) && request.path.startsWith(path);

/** Wraps `app` in a `handler` that applies the first matching fault to each request. */
export const createFaultInjector = (app, clock) => {
    const faults = new Set();
    const findRouteFaults = request => [...faults].filter(fault => isRouteMatch(fault, request));

    // The real app parses the body itself unless a fault's `matches` needs it first.
    const parseBodyForMatching = (request, response, next) =>
        findRouteFaults(request).some(fault => fault.matches)
            ? parseJsonBody(request, response, next)
            : next();

    const applyFault = (request, response, next) => {
        const fault = findRouteFaults(request).find(({ matches }) => !matches || matches(request));
        if (!fault) {
            return next();
        }
        fault.count -= 1;
        if (fault.count === 0) {
            faults.delete(fault);
        }
        return FAULT_HANDLERS[fault.type](fault, { request, response, next, clock });
    };

    return {
        handler: express().use(parseBodyForMatching, applyFault, (request, response) =>
            app(request, response),
        ),
        addFault: options => {
            const fault = { count: Infinity, ...options };
            faults.add(fault);
            return () => faults.delete(fault);
        },
        clearFaults: () => faults.clear(),
    };
};
