/** Signs in over HTTP, and returns the session in the form that `saveSession` stores. */
export const createSession = async (serverUrl, { email, password }) => {
    const response = await fetch(`${serverUrl}/auth/login`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ email, password }),
    });
    const body = await response.json();
    if (!response.ok) {
        throw new Error(
            `POST /auth/login for ${email} returned ${response.status}: ${body.message}`,
        );
    }
    return { serverUrl, ...body };
};
