import assert from "node:assert/strict";
import { once } from "node:events";
import { describe, test } from "node:test";
import { millisecondsInHour, millisecondsInWeek } from "date-fns/constants";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { createLogger } from "../../../server/logger.js";
import { createMailer } from "../../../server/mail/mailer.js";
import {
    extractCode,
    inviteMember,
    postCode,
    postRefresh,
    postSignIn,
} from "../../support/accounts.js";
import { assertApiError } from "../../support/httpClient.js";
import { runServerScript } from "../../support/serverProcess.js";
import { startTeamServer } from "../../support/testServer.js";

const EMAIL = "new+rep@example.test";
const NEW_PASSWORD = "a-new-password";

const postForgot = (server, email) => server.request("POST", "/auth/forgot", { body: { email } });

const requestResetCode = async (server, email) => {
    await postForgot(server, email);
    return extractCode(server.mails.at(-1).text);
};

describe("invitations", () => {
    const startWithInvitation = async (t, options) => {
        const team = await startTeamServer(t, options);
        return { ...team, ...(await inviteMember(team.supervisor, { email: EMAIL })) };
    };

    test("the mail's link carries the server, address and code", async t => {
        const environment = { PUBLIC_URL: "https://field.example.test/" };
        const { server, code } = await startWithInvitation(t, { environment });
        const link = new URL(/shelftrail:\/\/join\S+/.exec(server.mails.at(-1).text)[0]);

        assert.deepEqual(Object.fromEntries(link.searchParams), {
            server: "https://field.example.test",
            email: EMAIL,
            code,
        });
    });

    test("a code is accepted in lower case and without dashes", async t => {
        const { server, user, code } = await startWithInvitation(t);
        const response = await postCode(server, {
            email: EMAIL,
            code: code.toLowerCase().replaceAll("-", " "),
        });
        assert.equal(response.body.user.id, user.id);
    });

    test("a code works once, also when sent twice at the same moment", async t => {
        const { server, code } = await startWithInvitation(t);
        const responses = await Promise.all([
            postCode(server, { email: EMAIL, code }),
            postCode(server, { email: EMAIL, code }),
        ]);
        assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
    });

    test("a code expires after seven days", async t => {
        const { server, code } = await startWithInvitation(t);
        server.clock.advance(millisecondsInWeek);
        assertApiError(await postCode(server, { email: EMAIL, code }), 401, "credentials");
    });

    test("a code does not work for another address", async t => {
        const { server, rep, code } = await startWithInvitation(t);
        assertApiError(await postCode(server, { email: rep.email, code }), 401, "credentials");
    });

    test("inviting again replaces the code and keeps the user", async t => {
        const { server, supervisor, user, code } = await startWithInvitation(t);
        const { code: newCode } = await inviteMember(supervisor, { email: EMAIL });

        assert.equal((await postCode(server, { email: EMAIL, code })).status, 401);
        assert.equal(
            (await postCode(server, { email: EMAIL, code: newCode })).body.user.id,
            user.id,
        );
    });

    test("a disabled invitee cannot join", async t => {
        const { server, supervisor, user, code } = await startWithInvitation(t);
        await supervisor.patch(`/users/${user.id}`, { active: false });
        assertApiError(await postCode(server, { email: EMAIL, code }), 403, "disabled");
    });

    test("an address with an account cannot be invited", async t => {
        const { supervisor, rep } = await startTeamServer(t);
        const response = await supervisor.post("/users/invite", {
            email: rep.email,
            name: "Rafi",
            role: "rep",
        });
        assertApiError(response, 409, "conflict");
    });

    test("a code cannot change an account that the address created since", async t => {
        const { server, code } = await startWithInvitation(t);
        const owner = await server.createOrganisation({ email: EMAIL });

        assertApiError(
            await postCode(server, { email: EMAIL, code, password: NEW_PASSWORD }),
            409,
            "conflict",
        );
        assert.equal((await postSignIn(server, owner)).body.user.orgId, owner.user.orgId);
    });
});

describe("password reset", () => {
    test("replaces the password", async t => {
        const { server, rep } = await startTeamServer(t);
        const code = await requestResetCode(server, rep.email);
        await postCode(server, { email: rep.email, code, password: NEW_PASSWORD });

        assert.equal((await postSignIn(server, rep)).status, 401);
        assert.equal((await postSignIn(server, { ...rep, password: NEW_PASSWORD })).status, 200);
    });

    test("ends the other sessions", async t => {
        const { server, rep } = await startTeamServer(t);
        await postCode(server, {
            email: rep.email,
            code: await requestResetCode(server, rep.email),
        });

        assert.equal((await rep.get("/me")).status, 401);
        assert.equal((await postRefresh(server, rep)).status, 401);
    });

    test("an earlier code stays valid until one of the codes is used", async t => {
        const { server, rep } = await startTeamServer(t);
        const firstCode = await requestResetCode(server, rep.email);
        const secondCode = await requestResetCode(server, rep.email);

        assert.equal((await postCode(server, { email: rep.email, code: firstCode })).status, 200);
        assert.equal((await postCode(server, { email: rep.email, code: secondCode })).status, 401);
    });

    test("a code expires after an hour", async t => {
        const { server, rep } = await startTeamServer(t);
        const code = await requestResetCode(server, rep.email);
        server.clock.advance(millisecondsInHour);
        assertApiError(await postCode(server, { email: rep.email, code }), 401, "credentials");
    });

    test("an unknown address gets a 204 and no mail", async t => {
        const { server } = await startTeamServer(t);
        assert.equal((await postForgot(server, EMAIL)).status, 204);
        assert.deepEqual(
            server.mails.filter(({ to }) => to === EMAIL),
            [],
        );
    });

    test("the reset-code command prints a code that the running server accepts", async t => {
        const { server, rep } = await startTeamServer(t, { onDisk: true });
        const { stdout } = await runServerScript("commands/resetCode.js", {
            args: [rep.email],
            environment: { DATA_DIR: server.settings.dataDirectory },
        });
        assert.equal(
            (await postCode(server, { email: rep.email, code: extractCode(stdout) })).status,
            200,
        );
    });
});

describe("mail delivery", () => {
    const startSmtpServer = async (t, handlers) => {
        const smtpServer = new SMTPServer({
            disabledCommands: ["AUTH", "STARTTLS"],
            disableReverseLookup: true,
            closeTimeout: 1,
            ...handlers,
        });
        const listener = smtpServer.listen(0, "127.0.0.1");
        await once(listener, "listening");
        t.after(() => smtpServer.close());
        return `smtp://127.0.0.1:${listener.address().port}`;
    };

    const startWithMailer = (t, options) => {
        const logger = createLogger({ write: () => {} });
        const mailer = createMailer({ mailFrom: "field@example.test", logger, ...options });
        return startTeamServer(t, { mailer });
    };

    const assertInvitationCreated = async ({ server, supervisor }) => {
        const { mailed, code } = await inviteMember(supervisor, { email: EMAIL });
        assert.equal(mailed, false);
        assert.equal((await postCode(server, { email: EMAIL, code })).status, 200);
    };

    test("an invitation reaches only its recipient, whatever the organisation is named", async t => {
        const deliveries = [];
        const smtpUrl = await startSmtpServer(t, {
            onData: async (stream, { envelope }, done) => {
                const { text } = await simpleParser(stream);
                deliveries.push({
                    recipients: envelope.rcptTo.map(({ address }) => address),
                    code: extractCode(text),
                });
                done();
            },
        });
        const { server } = await startWithMailer(t, { smtpUrl });
        const supervisor = await server.createOrganisation({
            orgName: "Café\r\nBcc: other@example.test",
        });
        const { mailed, code } = await inviteMember(supervisor, { email: EMAIL });

        assert.equal(mailed, true);
        assert.deepEqual(deliveries.at(-1), { recipients: [EMAIL], code });
    });

    test("an invitation is created despite an unset mail server", async t => {
        await assertInvitationCreated(await startWithMailer(t, { smtpUrl: null }));
    });

    test("an invitation is created despite a mail server that refuses the connection", async t => {
        const smtpUrl = await startSmtpServer(t, {
            onConnect: (_session, done) => done(new Error("Service unavailable")),
        });
        await assertInvitationCreated(await startWithMailer(t, { smtpUrl }));
    });

    test("an invitation is created despite a mail server that never responds", async t => {
        const smtpUrl = await startSmtpServer(t, { onConnect: () => {} });
        await assertInvitationCreated(await startWithMailer(t, { smtpUrl, resultTimeoutMs: 20 }));
    });
});

test("a reset request for a malformed address returns 204", async t => {
    const { server } = await startTeamServer(t);

    assert.equal((await postForgot(server, "not an address")).status, 204);
});
