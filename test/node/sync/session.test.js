import assert from "node:assert/strict";
import { test } from "node:test";
import { captureAudit } from "../../support/headlessCaptures.js";
import {
    holdRequest,
    startSignedInPhone,
    startWorkingPhone,
} from "../../support/headlessFixture.js";

const ACCESS_TOKEN_LIFETIME_MS = 3_600_000;

const startWithQueuedAudit = async t => {
    const fixture = await startWorkingPhone(t);
    await fixture.phone.setOnline(false);
    await captureAudit(fixture.phone, fixture.outlet);
    return fixture;
};

test("a relaunch with no connection opens signed in", async t => {
    const { phone, rep } = await startSignedInPhone(t);
    await phone.setOnline(false);

    await phone.relaunch();

    assert.deepEqual([phone.getSession().status, phone.getSession().user], ["signedIn", rep.user]);
});

test("app storage holds no token and no password", async t => {
    const { phone, rep } = await startWorkingPhone(t);
    const { accessToken, refreshToken } = JSON.parse(phone.hardware.secret);

    const storedText = JSON.stringify([...phone.hardware.values]);

    assert.deepEqual(
        [accessToken, refreshToken, rep.password].filter(secret => storedText.includes(secret)),
        [],
    );
});

test("concurrent requests with an expired token share one refresh", async t => {
    const { server, phone } = await startWithQueuedAudit(t);
    server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);

    await phone.setOnline(true);

    assert.equal(phone.countRequests("POST /auth/refresh"), 1);
    assert.equal(phone.getCounts().pendingCount, 0);
});

test("an authorised download is repeated with a new token after a 401", async t => {
    const { server, phone, rep } = await startSignedInPhone(t);
    server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);

    const user = await phone
        .getWorkspace()
        .api.runAuthorized("/me", null, async ({ url, headers }) => {
            const response = await fetch(url, { headers });
            return response.ok ? response.json() : Promise.reject(response);
        });

    assert.equal(user.id, rep.user.id);
});

test("a refused refresh signs out and keeps the queue", async t => {
    const { server, phone, rep, readServer } = await startWithQueuedAudit(t);
    const { refreshToken } = JSON.parse(phone.hardware.secret);
    await server.request("POST", "/auth/logout", { body: { refreshToken } });

    await phone.setOnline(true);
    assert.deepEqual(
        [phone.getSession().status, phone.getSession().endReason],
        ["signedOut", "expired"],
    );

    await phone.signIn(rep);
    assert.equal((await readServer("/audits")).items.length, 1);
});

test("an unreachable refresh keeps the session", async t => {
    const { server, phone } = await startWithQueuedAudit(t);
    server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);
    server.addFault({ type: "fail", path: "/auth/refresh" });

    await phone.setOnline(true);

    assert.deepEqual([phone.getSession().status, phone.getCounts().pendingCount], ["signedIn", 1]);
});

test("a disabled account keeps its queue until it is enabled again", async t => {
    const { phone, supervisor, rep } = await startWithQueuedAudit(t);
    await supervisor.patch(`/users/${rep.user.id}`, { active: false });
    await phone.setOnline(true);
    assert.deepEqual([phone.getSession().isDisabled, phone.getCounts().pendingCount], [true, 1]);

    await supervisor.patch(`/users/${rep.user.id}`, { active: true });
    await phone.refreshAll();

    assert.deepEqual([phone.getSession().isDisabled, phone.getCounts().pendingCount], [false, 0]);
});

test("an unreadable keychain leads to Sign in and keeps the queue", async t => {
    const { phone, rep, readServer } = await startWithQueuedAudit(t);
    phone.hardware.isKeychainUnreadable = true;

    await phone.relaunch();
    assert.deepEqual(
        [phone.getSession().status, phone.getSession().endReason],
        ["signedOut", "unreadable"],
    );

    await phone.setOnline(true);
    await phone.signIn(rep);
    assert.equal((await readServer("/audits")).items.length, 1);
});

test("a keychain entry that survived a reinstall signs nobody in", async t => {
    const { phone } = await startSignedInPhone(t);
    phone.hardware.values.clear();

    await phone.relaunch();

    assert.deepEqual(
        [phone.getSession().status, phone.getSession().endReason],
        ["signedOut", null],
    );
});

test("a sign-out persists with no connection and full storage", async t => {
    const { phone } = await startSignedInPhone(t);
    await phone.setOnline(false);
    phone.hardware.isStorageFull = true;

    await phone.signOut();
    await phone.relaunch();

    assert.equal(phone.getSession().status, "signedOut");
});

test("a refresh that completes after a sign-out does not replace the next user's session", async t => {
    const { server, phone, supervisor } = await startSignedInPhone(t);
    server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);
    server.addFault({ type: "disconnect", path: "/auth/logout" });
    const refresh = holdRequest(server, "/auth/refresh");
    phone.getWorkspace().refreshAll();
    await refresh.arrival;

    await phone.getActions().signOut();
    await phone
        .getActions()
        .signIn({ serverUrl: server.url, email: supervisor.email, password: supervisor.password });
    refresh.release();
    await phone.waitUntilIdle();
    await phone.relaunch();

    assert.equal(phone.getSession().user.id, supervisor.user.id);
});

test("a changed role reaches the phone and survives a relaunch", async t => {
    const { phone, supervisor, rep } = await startSignedInPhone(t);
    await supervisor.patch(`/users/${rep.user.id}`, { role: "supervisor" });

    await phone.refreshAll();
    await phone.setOnline(false);
    await phone.relaunch();

    assert.equal(phone.getSession().user.role, "supervisor");
});
