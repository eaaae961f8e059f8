import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { describe, test } from "node:test";
import { gzipSync } from "node:zlib";
import { MAX_JSON_BYTES } from "../../../rules/limits.js";
import {
    MAX_FAILURES_PER_EMAIL,
    MAX_FAILURES_PER_EMAIL_AND_IP,
    MAX_FAILURES_PER_IP,
} from "../../../server/accounts/throttles.js";
import { MAX_RESETS_PER_EMAIL, MAX_SIGN_UPS_PER_IP } from "../../../server/routes/auth.js";
import {
    extractCode,
    inviteMember,
    postCode,
    postRefresh,
    postSignIn,
} from "../../support/accounts.js";
import { assertApiError } from "../../support/httpClient.js";
import { createItem } from "../../support/territory.js";
import { startTeamServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const runInParallel = (count, task) =>
    Promise.all(Array.from({ length: count }, (_, index) => task(index)));

const postWrongPassword = (server, email, headers) =>
    postSignIn(server, { email, password: "wrong" }, headers);

const buildProxyHeaders = index => ({ "X-Forwarded-For": `192.0.2.${index}` });

describe("throttling", () => {
    const exhaustAttempts = (server, email, headers) =>
        runInParallel(MAX_FAILURES_PER_EMAIL_AND_IP, () =>
            postWrongPassword(server, email, headers),
        );

    test("wrong passwords block even the right one, with Retry-After", async t => {
        const { server, rep } = await startTeamServer(t);
        await exhaustAttempts(server, rep.email);
        const response = await postSignIn(server, rep);

        assertApiError(response, 429, "rate");
        assert.match(response.headers.get("Retry-After"), /^[1-9]\d*$/);
    });

    test("parallel guesses with forged proxy headers do not pass the limit", async t => {
        const { server, rep } = await startTeamServer(t);
        const responses = await runInParallel(20, index =>
            postWrongPassword(server, rep.email, buildProxyHeaders(index)),
        );
        assert.equal(
            responses.filter(({ status }) => status === 401).length,
            MAX_FAILURES_PER_EMAIL_AND_IP,
        );
    });

    test("successful sign-ins are not limited", async t => {
        const { server, rep } = await startTeamServer(t);
        const responses = await runInParallel(20, () => postSignIn(server, rep));
        assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([200]));
    });

    test("an IP address past its limit gets one guess per account, and colleagues still sign in", async t => {
        const { server, supervisor, rep } = await startTeamServer(t);
        await runInParallel(MAX_FAILURES_PER_IP, index =>
            postWrongPassword(server, `guess${index}@example.test`),
        );

        assert.equal((await postWrongPassword(server, supervisor.email)).status, 401);
        assert.equal((await postWrongPassword(server, supervisor.email)).status, 429);
        assert.equal((await postSignIn(server, rep)).status, 200);
    });

    test("guesses from one IP address do not lock the owner out at another", async t => {
        const { server, rep } = await startTeamServer(t, { environment: { TRUST_PROXY: "1" } });
        await exhaustAttempts(server, rep.email, buildProxyHeaders(1));
        assert.equal((await postSignIn(server, rep, buildProxyHeaders(2))).status, 200);
    });

    test("guesses spread over many IP addresses are limited per account", async t => {
        const { server, rep } = await startTeamServer(t, { environment: { TRUST_PROXY: "1" } });
        await runInParallel(MAX_FAILURES_PER_EMAIL, index =>
            postWrongPassword(server, rep.email, buildProxyHeaders(index)),
        );
        assertApiError(
            await postWrongPassword(server, rep.email, buildProxyHeaders(200)),
            429,
            "rate",
        );
    });

    test("a password reset clears the sign-in rate limit", async t => {
        const { server, rep } = await startTeamServer(t);
        await exhaustAttempts(server, rep.email);
        await rep.post("/auth/forgot", { email: rep.email });
        await postCode(server, { email: rep.email, code: extractCode(server.mails.at(-1).text) });

        assert.equal((await postSignIn(server, rep)).status, 200);
    });

    test("wrong codes are limited", async t => {
        const { server, supervisor } = await startTeamServer(t);
        const { user, code } = await inviteMember(supervisor);
        await runInParallel(MAX_FAILURES_PER_EMAIL_AND_IP, () =>
            postCode(server, { email: user.email, code: "WRONG" }),
        );
        assertApiError(await postCode(server, { email: user.email, code }), 429, "rate");
    });

    test("reset mails are limited per address", async t => {
        const { rep } = await startTeamServer(t);
        const postForgot = () => rep.post("/auth/forgot", { email: rep.email });
        await runInParallel(MAX_RESETS_PER_EMAIL, postForgot);
        assertApiError(await postForgot(), 429, "rate");
    });

    test("sign-ups are limited per IP address", async t => {
        const { server } = await startTeamServer(t);
        await runInParallel(MAX_SIGN_UPS_PER_IP - 1, () => server.createOrganisation());
        await assert.rejects(server.createOrganisation(), /received 429/);
    });
});

describe("secrets", () => {
    const exerciseAccountRoutes = async ({ server, rep }) => {
        await rep.post("/auth/forgot", { email: rep.email });
        await rep.post("/auth/login", `{"password": ${rep.password}`);
        await rep.get(`/me?token=${rep.accessToken}`);
        const { body: session } = await postRefresh(server, rep);
        const codes = server.mails.map(({ text }) => extractCode(text));
        return [rep.password, rep.accessToken, rep.refreshToken, session.accessToken, ...codes];
    };

    test("no token, code or password reaches the log", async t => {
        const team = await startTeamServer(t);
        const secrets = await exerciseAccountRoutes(team);
        await waitUntil(() => team.server.logLines.some(({ path }) => path === "/auth/refresh"));

        const logText = JSON.stringify(team.server.logLines);
        assert.deepEqual(
            secrets.filter(secret => logText.includes(secret)),
            [],
        );
    });

    test("no token, code or password is stored in plain text", async t => {
        const team = await startTeamServer(t);
        const secrets = await exerciseAccountRoutes(team);

        const databaseBytes = team.server.database.serialize();
        assert.deepEqual(
            secrets.filter(secret => databaseBytes.includes(secret)),
            [],
        );
    });
});

describe("every response", () => {
    const waitForLogLine = (server, requestPath) =>
        waitUntil(() => server.logLines.find(({ path }) => path === requestPath));

    test("is logged as one structured line", async t => {
        const { server, rep } = await startTeamServer(t);
        await rep.get("/users?q=private");
        const { method, status, code, userId } = await waitForLogLine(server, "/users");

        assert.deepEqual(
            { method, status, code, userId },
            { method: "GET", status: 403, code: "forbidden", userId: rep.user.id },
        );
        assert.equal(server.logLines.filter(({ path }) => path === "/users").length, 1);
    });

    test("keeps the cause of a 500 in the log and out of the body", async t => {
        const { server, rep } = await startTeamServer(t);
        server.database.exec("DROP TABLE competitors");
        const response = await rep.get("/competitors");

        assertApiError(response, 500, "internal");
        assert.doesNotMatch(response.body.message, /table/);
        assert.match((await waitForLogLine(server, "/competitors")).err.message, /no such table/);
    });

    test("logs the cause of a download that fails while streaming", async t => {
        const { server, rep } = await startTeamServer(t);
        server.database.exec("DROP TABLE pending_photos");
        await assert.rejects(rep.get("/exports/audits.csv"));

        const { err } = await waitUntil(() => server.logLines.find(line => line.err));
        assert.match(err.message, /no such table/);
    });

    test("carries the API marker, the server time and security headers", async t => {
        const { server } = await startTeamServer(t, { now: "2027-03-31T03:00:00.000Z" });
        for (const path of ["/health", "/unknown"]) {
            const { headers } = await server.request("GET", path);
            assert.equal(headers.get("X-Shelftrail-Api"), "1");
            assert.equal(headers.get("X-Server-Time"), "2027-03-31T03:00:00.000Z");
            assert.equal(headers.get("X-Content-Type-Options"), "nosniff");
            assert.equal(headers.get("Cache-Control"), "no-store");
            assert.match(headers.get("Strict-Transport-Security"), /max-age/);
            assert.equal(headers.get("X-Powered-By"), null);
        }
    });

    test("is compressed when it is large", async t => {
        const { supervisor } = await startTeamServer(t);
        await createItem(supervisor, "outlets", { address: "Market Street ".repeat(100) });
        const { headers } = await supervisor.request("GET", "/outlets", {
            headers: { "Accept-Encoding": "gzip" },
        });
        assert.equal(headers.get("Content-Encoding"), "gzip");
    });
});

describe("the JSON body limit", () => {
    test("refuses a declared size before the body arrives", async t => {
        const { server } = await startTeamServer(t);
        const request = http.request(`${server.url}/auth/login`, {
            method: "POST",
            headers: { "Content-Type": "application/json", "Content-Length": MAX_JSON_BYTES + 1 },
        });
        request.flushHeaders();
        const [response] = await once(request, "response");
        request.destroy();

        assert.equal(response.statusCode, 413);
    });

    test("applies to the decompressed size", async t => {
        const { rep } = await startTeamServer(t);
        const response = await rep.request("POST", "/audits", {
            body: gzipSync(JSON.stringify({ comment: "x".repeat(MAX_JSON_BYTES) })),
            headers: { "Content-Encoding": "gzip" },
        });
        assertApiError(response, 413, "limit");
    });
});
