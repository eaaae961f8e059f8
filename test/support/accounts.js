import { getSuccessBody, sendRequest } from "./httpClient.js";

export const TEST_PASSWORD = "test-password-1";

let accountCount = 0;

const createUniqueEmail = role => {
    accountCount += 1;
    return `${role}${accountCount}@example.test`;
};

export const postRefresh = (server, { refreshToken }) =>
    sendRequest(server.url, "POST", "/auth/refresh", { body: { refreshToken } });

/** Returns an HTTP client for `session`. Like the app, it refreshes an expired token once. */
export const createAccountClient = (server, session) => {
    const account = { ...session, email: session.user.email, password: TEST_PASSWORD };
    const sendWithToken = (method, path, options) =>
        sendRequest(server.url, method, path, { ...options, accessToken: account.accessToken });

    account.request = async (method, path, options) => {
        const response = await sendWithToken(method, path, options);
        if (response.body?.code !== "unauthenticated") {
            return response;
        }
        const refreshResponse = await postRefresh(server, account);
        if (refreshResponse.status !== 200) {
            return refreshResponse;
        }
        account.accessToken = refreshResponse.body.accessToken;
        return sendWithToken(method, path, options);
    };
    account.get = path => account.request("GET", path);
    account.post = (path, body) => account.request("POST", path, { body });
    account.patch = (path, body) => account.request("PATCH", path, { body });
    account.delete = path => account.request("DELETE", path);
    return account;
};

/** Signs up an organisation on `server` (any object with a `url`) and returns its supervisor. */
export const createOrganisation = async (server, overrides) => {
    const body = {
        orgName: "Riverside Foods",
        name: "Sara Supervisor",
        email: createUniqueEmail("supervisor"),
        ...overrides,
        password: TEST_PASSWORD,
    };
    const response = await sendRequest(server.url, "POST", "/auth/signup", { body });
    return createAccountClient(server, getSuccessBody(response));
};

/** Returns the `{user, code, mailed}` of a new invitation. */
export const inviteMember = async (supervisor, { role = "rep", ...overrides } = {}) =>
    getSuccessBody(
        await supervisor.post("/users/invite", {
            name: "Rafi Rep",
            email: createUniqueEmail(role),
            role,
            ...overrides,
        }),
    );

export const postSignIn = (server, { email, password = TEST_PASSWORD }, headers) =>
    sendRequest(server.url, "POST", "/auth/login", { body: { email, password }, headers });

export const postCode = (server, { email, code, password = TEST_PASSWORD }) =>
    sendRequest(server.url, "POST", "/auth/accept", { body: { email, code, password } });

/** Returns the invitation or reset code in the text of a mail or of a command's output. */
export const extractCode = text => /^Code: (\S+)/m.exec(text)[1];

export const createMember = async (server, supervisor, overrides) => {
    const { user, code } = await inviteMember(supervisor, overrides);
    const response = await postCode(server, { email: user.email, code });
    return createAccountClient(server, getSuccessBody(response));
};
