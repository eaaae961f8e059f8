const createAuthCall = path => async (connection, body) => {
    const { data } = await connection.sendRequest({ method: "POST", path, body });
    return data;
};

export const postLogin = createAuthCall("/auth/login");
export const postSignUp = createAuthCall("/auth/signup");
export const postAcceptCode = createAuthCall("/auth/accept");
export const postForgotPassword = createAuthCall("/auth/forgot");
export const postRefresh = createAuthCall("/auth/refresh");
export const postLogout = createAuthCall("/auth/logout");
