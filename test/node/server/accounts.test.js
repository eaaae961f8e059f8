import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { inviteMember, postRefresh, postSignIn, TEST_PASSWORD } from "../../support/accounts.js";
import { assertApiError } from "../../support/httpClient.js";
import { startTeamServer, startTestServer } from "../../support/testServer.js";

const postSignUp = (server, overrides) =>
    server.request("POST", "/auth/signup", {
        body: {
            orgName: "Delta",
            name: "Dina",
            email: "dina@example.test",
            password: TEST_PASSWORD,
            ...overrides,
        },
    });

const getMe = (server, { accessToken }) => server.request("GET", "/me", { accessToken });

describe("sign-up", () => {
    test("creates the organisation with its supervisor", async t => {
        const { server } = await startTeamServer(t);
        const { status, body: session } = await postSignUp(server);

        assert.equal(status, 201);
        const { orgName, role, active, invited } = (await getMe(server, session)).body;
        assert.deepEqual(
            { orgName, role, active, invited },
            { orgName: "Delta", role: "supervisor", active: true, invited: false },
        );
    });

    test("by default admits one organisation, also when two sign up at once", async t => {
        const server = await startTestServer({ environment: { SIGNUP: "" } });
        t.after(server.close);
        const responses = await Promise.all([
            postSignUp(server),
            postSignUp(server, { email: "other@example.test" }),
        ]);

        assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 403]);
        assert.match(responses.find(({ status }) => status === 403).body.message, /invitation/);
    });

    test("refuses an address that has an account", async t => {
        const { server, rep } = await startTeamServer(t);
        assertApiError(
            await postSignUp(server, { email: rep.email.toUpperCase() }),
            409,
            "conflict",
        );
    });

    test("refuses a short password at its field", async t => {
        const { server } = await startTeamServer(t);
        const response = await postSignUp(server, { password: "1234567" });

        assertApiError(response, 422, "invalid");
        assert.deepEqual(response.body.fields, { password: "Use at least 8 characters." });
    });
});

describe("sign-in", () => {
    test("ignores the letter case and padding of the address", async t => {
        const { server, rep } = await startTeamServer(t);
        const response = await postSignIn(server, { email: ` ${rep.email.toUpperCase()} ` });
        assert.equal(response.body.user.id, rep.user.id);
    });

    test("answers a wrong password and an unknown address alike", async t => {
        const { server, rep } = await startTeamServer(t);
        const wrongPassword = await postSignIn(server, { email: rep.email, password: "wrong" });
        const unknownAddress = await postSignIn(server, { email: "nobody@example.test" });

        assertApiError(wrongPassword, 401, "credentials");
        assert.deepEqual(unknownAddress.body, wrongPassword.body);
    });

    test("reveals a disabled account only after the right password", async t => {
        const { server, supervisor, rep } = await startTeamServer(t);
        await supervisor.patch(`/users/${rep.user.id}`, { active: false });

        assertApiError(await postSignIn(server, { ...rep, password: "wrong" }), 401, "credentials");
        assertApiError(await postSignIn(server, rep), 403, "disabled");
    });
});

describe("sessions", () => {
    test("an access token expires after an hour", async t => {
        const { server, rep } = await startTeamServer(t);
        server.clock.advance(millisecondsInHour);
        assertApiError(await getMe(server, rep), 401, "unauthenticated");
    });

    test("a refresh whose response was lost can be repeated", async t => {
        const { server, rep } = await startTeamServer(t);
        server.addFault({ type: "dropResponse", count: 1 });
        await assert.rejects(postRefresh(server, rep));

        const { body: session } = await postRefresh(server, rep);
        assert.equal((await getMe(server, session)).status, 200);
    });

    test("each refresh extends the session", async t => {
        const { server, rep } = await startTeamServer(t);
        server.clock.advance(170 * millisecondsInDay);
        await postRefresh(server, rep);
        server.clock.advance(170 * millisecondsInDay);

        assert.equal((await postRefresh(server, rep)).status, 200);
    });

    test("an unused session expires after 180 days", async t => {
        const { server, rep } = await startTeamServer(t);
        server.clock.advance(181 * millisecondsInDay);
        assertApiError(await postRefresh(server, rep), 401, "unauthenticated");
    });

    test("sign-out ends only its own session", async t => {
        const { server, rep } = await startTeamServer(t);
        const { body: otherSession } = await postSignIn(server, rep);
        await server.request("POST", "/auth/logout", { body: { refreshToken: rep.refreshToken } });

        assert.equal((await getMe(server, rep)).status, 401);
        assert.equal((await postRefresh(server, rep)).status, 401);
        assert.equal((await getMe(server, otherSession)).status, 200);
    });
});

describe("users", () => {
    test("disabling acts on the next call, and enabling restores the session", async t => {
        const { server, supervisor, rep } = await startTeamServer(t);
        await supervisor.patch(`/users/${rep.user.id}`, { active: false });
        assertApiError(await getMe(server, rep), 403, "disabled");
        assertApiError(await postRefresh(server, rep), 403, "disabled");

        await supervisor.patch(`/users/${rep.user.id}`, { active: true });
        assert.equal((await getMe(server, rep)).status, 200);
    });

    test("a role change acts on the next call", async t => {
        const { supervisor, rep } = await startTeamServer(t);
        await supervisor.patch(`/users/${rep.user.id}`, { role: "supervisor" });
        await rep.patch(`/users/${supervisor.user.id}`, { role: "rep" });

        assertApiError(await supervisor.get("/users"), 403, "forbidden");
    });

    for (const changes of [{ active: false }, { role: "rep" }]) {
        test(`the last supervisor who can sign in is refused ${JSON.stringify(changes)}`, async t => {
            const { supervisor } = await startTeamServer(t);
            await inviteMember(supervisor, { role: "supervisor" });

            assertApiError(
                await supervisor.patch(`/users/${supervisor.user.id}`, changes),
                409,
                "conflict",
            );
            assert.equal((await supervisor.get("/users")).status, 200);
        });
    }

    test("lastContactAt is written at most once a minute", async t => {
        const { server, supervisor, rep } = await startTeamServer(t);
        const getLastContactAfterCall = async now => {
            server.clock.setNow(now);
            await rep.get("/me");
            await server.writer.flush();
            return (await supervisor.get("/users?q=rafi")).body.items[0].lastContactAt;
        };

        assert.equal(
            await getLastContactAfterCall("2020-03-31T03:00:00Z"),
            "2020-03-31T03:00:00.000Z",
        );
        assert.equal(
            await getLastContactAfterCall("2020-03-31T03:00:59Z"),
            "2020-03-31T03:00:00.000Z",
        );
        assert.equal(
            await getLastContactAfterCall("2020-03-31T03:01:00Z"),
            "2020-03-31T03:01:00.000Z",
        );
    });
});
