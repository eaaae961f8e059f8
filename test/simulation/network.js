import { API_MARKER_HEADER, SERVER_TIME_HEADER } from "../../rules/protocol.js";
import { ApiError } from "../../src/Api/ApiError.js";
import { sendNodeRequest } from "../support/nodeTransport.js";

const REJECTION_STATUSES = [404, 409, 422];

const createResponse = (status, text, headers = {}) => ({
    status,
    text,
    getHeader: name => headers[name] ?? null,
});

const createApiResponse = (status, code) =>
    createResponse(status, JSON.stringify({ code, message: `Simulated ${status} response.` }), {
        [API_MARKER_HEADER]: "1",
        [SERVER_TIME_HEADER]: new Date(0).toISOString(),
    });

const rejectWithCode = code => Promise.reject(new ApiError({ code }));

/** Returns the record id or photo key that `request` uploads, or undefined for any other request. */
const getUploadId = ({ method, url, body }) => {
    if (method === "PATCH") {
        return `followUp/${url.split("/").pop()}`;
    }
    return body instanceof FormData ? body.get("key") : body && JSON.parse(body).id;
};

/** Returns a transport to the real server that fails with probability `network.faultRate`. */
export const createFaultyNetwork = ({ random, scheduler, countEvent }) => {
    const network = { faultRate: 0, isOnline: true, rejectedIds: new Set(), delayedRequests: [] };

    const faults = {
        requestLost: () => rejectWithCode("offline"),
        responseLost: request => sendNodeRequest(request).then(() => rejectWithCode("timeout")),
        responseTruncated: async request => {
            const response = await sendNodeRequest(request);
            return { ...response, text: response.text.slice(0, 20) };
        },
        // A follow-up change is last-write-wins on the server, so it is not delivered late.
        requestDelayed: request => {
            if (request.method === "POST" && getUploadId(request)) {
                network.delayedRequests.push(request);
            }
            return rejectWithCode("timeout");
        },
        serverError: () => createApiResponse(500, "internal"),
        rateLimited: () => createApiResponse(429, "rate"),
        rejected: request =>
            getUploadId(request) ? createApiResponse(422, "simulated") : sendNodeRequest(request),
        hotspotPage: () => createResponse(200, "<!doctype html><title>Wi-Fi sign-in</title>"),
        hotspotJson: () => createResponse(200, '{"ok":true}'),
        proxyNotFound: () => createResponse(404, '{"code":"missing","message":"No such route."}'),
    };

    const deliverRequest = async request => {
        if (!network.isOnline) {
            return rejectWithCode("offline");
        }
        if (!random.nextBoolean(network.faultRate)) {
            return sendNodeRequest(request);
        }
        const faultName = random.pickItem(Object.keys(faults));
        countEvent(faultName);
        return faults[faultName](request);
    };

    network.transport = async request => {
        const response = await scheduler.enqueueNetworkOperation(() => deliverRequest(request));
        if (REJECTION_STATUSES.includes(response.status) && response.getHeader(API_MARKER_HEADER)) {
            network.rejectedIds.add(getUploadId(request));
        }
        return scheduler.enqueueNetworkOperation(() => response);
    };

    network.deliverDelayedRequests = async () => {
        for (const request of network.delayedRequests.splice(0)) {
            await sendNodeRequest(request);
        }
    };

    return network;
};
