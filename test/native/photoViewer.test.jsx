import { act } from "react";
import { API_MARKER_HEADER } from "../../rules/protocol.js";
import { ApiError } from "../../src/Api/ApiError.js";
import { sendXhrRequest } from "../../src/Api/xhrTransport.js";
import PhotoViewer from "../../src/Components/photo/PhotoViewer.jsx";
import { unmountRenderer } from "./render.jsx";
import { renderSignedIn } from "./renderSignedIn.jsx";
import { reportLayout } from "./screen.js";
import { SESSION } from "./session.js";

jest.mock("../../src/Api/xhrTransport.js");

const createResponse = (status, body) => ({
    status,
    text: JSON.stringify(body),
    getHeader: name => (name === API_MARKER_HEADER ? "1" : null),
});

/** A server on which SESSION's access token has expired. Other routes are unreachable. */
const handleRequest = async ({ url, headers }) => {
    if (url.endsWith("/auth/refresh")) {
        return createResponse(200, { ...SESSION, accessToken: "new-token" });
    }
    if (!url.endsWith("/me")) {
        throw new ApiError({ code: "offline" });
    }
    return headers.Authorization === "Bearer new-token"
        ? createResponse(200, SESSION.user)
        : createResponse(401, { code: "unauthorized" });
};

test("an image that fails with an expired token is requested again with a new token", async () => {
    jest.useFakeTimers({ advanceTimers: true });
    sendXhrRequest.mockRejectedValue(new ApiError({ code: "offline" }));
    const renderer = await renderSignedIn(
        <PhotoViewer photoKey="audit/shelf.jpg" label="Shelf photo" onClose={jest.fn()} />,
    );
    await reportLayout(renderer);
    sendXhrRequest.mockImplementation(handleRequest);

    await act(async () => renderer.root.findByType("Image").props.onError());

    const [source] = renderer.root.findByType("Image").props.source;
    await unmountRenderer(renderer);
    expect(source.headers.Authorization).toBe("Bearer new-token");
});
