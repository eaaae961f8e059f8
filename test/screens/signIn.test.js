import assert from "node:assert/strict";
import { test } from "node:test";
import { extractCode, inviteMember, postSignIn, TEST_PASSWORD } from "../support/accounts.js";
import { openPhone, startScreenServer } from "../support/browser.js";

const openSignIn = async (t, phoneOptions) => {
    const server = await startScreenServer(t);
    const supervisor = await server.createOrganisation();
    const rep = await server.createMember(supervisor);
    const phone = await openPhone(t, { server, ...phoneOptions });
    return { server, supervisor, rep, phone };
};

const getLatestJoinLink = server => /^shelftrail:\S+/m.exec(server.mails.at(-1).text)[0];

const submitCredentials = async (phone, { email, password }) => {
    await phone.fillField("E-mail", email);
    await phone.fillField("Password", password);
    await phone.tap("Sign in");
};

test("acceptance 1: a relaunch opens the Dashboard without a sign-in", async t => {
    const { rep, phone } = await openSignIn(t);
    await phone.signIn(rep);

    await phone.relaunch();

    await phone.getByRole("button", "Start Day").waitFor();
    assert.equal(await phone.getByLabel("Password").count(), 0);
});

test("a wrong password shows an error and keeps the e-mail address", async t => {
    const { rep, phone } = await openSignIn(t);

    await submitCredentials(phone, { email: rep.email, password: "wrong-password" });

    await phone.waitForText(/password is wrong/);
    assert.equal(await phone.getByLabel("E-mail").inputValue(), rep.email);
    await phone.assertAccessible();
});

test("signing in without a network shows the offline error", async t => {
    const { rep, phone } = await openSignIn(t);
    await phone.setAirplaneMode(true);

    await submitCredentials(phone, rep);

    await phone.waitForText(/^No connection/);
});

test("a disabled account is told that it is disabled", async t => {
    const { supervisor, rep, phone } = await openSignIn(t);
    await supervisor.patch(`/users/${rep.user.id}`, { active: false });

    await submitCredentials(phone, rep);

    await phone.waitForText(/account is disabled/);
});

test("an organisation is created on the server whose address was typed", async t => {
    const { phone } = await openSignIn(t);
    const otherServer = await startScreenServer(t);

    await phone.tap("Change server");
    await phone.fillField("Server address", otherServer.url);
    await phone.tap("Create organisation");
    await phone.fillField("Organisation name", "Delta Foods");
    await phone.fillField("Your name", "Dina Das");
    await phone.fillField("E-mail", "dina@example.test");
    await phone.fillField("New password", TEST_PASSWORD);
    await phone.assertAccessible();
    await phone.tap("Create organisation");

    await phone.waitForDashboard();
    const { body } = await postSignIn(otherServer, { email: "dina@example.test" });
    assert.equal(body.user.orgName, "Delta Foods");
});

test("the link in an invitation leaves only the password to type", async t => {
    const { server, supervisor, phone } = await openSignIn(t);
    const { user } = await inviteMember(supervisor, { email: "new+rep@example.test" });

    await phone.getByRole("button", "Sign in").waitFor();
    await phone.openLink(getLatestJoinLink(server));
    await phone.fillField("New password", TEST_PASSWORD);
    await phone.assertAccessible();
    await phone.tap("Join");

    await phone.waitForDashboard();
    assert.equal((await postSignIn(server, user)).status, 200);
});

test("a join link that launches the app opens Join with its fields filled in", async t => {
    const server = await startScreenServer(t);
    const { user, code } = await inviteMember(await server.createOrganisation());

    const phone = await openPhone(t, { server, initialUrl: getLatestJoinLink(server) });

    assert.equal(await phone.getByLabel(/code$/i).inputValue(), code);
    assert.equal(await phone.getByRole("textbox", "E-mail").inputValue(), user.email);
    await phone.assertAccessible();
    await phone.saveScreenshot("join-cold-start");
});

test("a forgotten password is replaced with the mailed code", async t => {
    const { server, rep, phone } = await openSignIn(t);

    await phone.fillField("E-mail", rep.email);
    await phone.tap("Forgot password?");
    await phone.assertAccessible();
    await phone.tap("Send code");
    await phone.fillField("New password", "replacement-password");
    await phone.fillField("Code", extractCode(server.mails.at(-1).text));
    await phone.tap("Save and sign in");

    await phone.waitForDashboard();
    const response = await postSignIn(server, {
        email: rep.email,
        password: "replacement-password",
    });
    assert.equal(response.status, 200);
});
