import assert from "node:assert/strict";
import { test } from "node:test";
import { extractCode, inviteMember, postCode, postSignIn } from "../support/accounts.js";
import { tapDialogButton } from "../support/navigation.js";
import { startSetupTest } from "../support/setupScreens.js";

const openPerson = async (openSetup, user) => {
    const phone = await openSetup("People");
    await phone.getByText(user.email).click();
    return phone;
};

test("an invitation that was not mailed is shared with a working code", async t => {
    const { server, openSetup } = await startSetupTest(t, {
        mailer: { sendMail: async () => false },
    });
    const phone = await openSetup("People");
    await phone.assertAccessible();

    await phone.tap("Invite someone");
    await phone.fillField("Name", "Nila Noor");
    await phone.fillField("E-mail", "nila@example.test");
    await phone.assertAccessible();
    await phone.tap("Send invitation");
    await phone.waitForText("The e-mail was not sent");
    await phone.tap("Share invitation");

    const code = extractCode((await phone.waitForShare()).text);
    assert.equal((await postCode(server, { email: "nila@example.test", code })).status, 200);
});

test("inviting again shows the newly mailed code", async t => {
    const { server, supervisor, openSetup } = await startSetupTest(t);
    const { user } = await inviteMember(supervisor);
    const phone = await openPerson(openSetup, user);

    await phone.tap("Invite again");

    await phone.waitForText("Invitation sent");
    await phone.waitForText(extractCode(server.mails[1].text));
    await phone.assertAccessible();
});

test("a disabled rep cannot sign in until enabled again", async t => {
    const { server, supervisor, openSetup } = await startSetupTest(t);
    const { user } = await server.createMember(supervisor);
    const phone = await openPerson(openSetup, user);

    await phone.tap("Disable account");
    await tapDialogButton(phone, "Disable");
    await phone.waitForText(`Disabled ${user.name}`);
    assert.equal((await postSignIn(server, user)).status, 403);

    await phone.tap("Enable account");
    await phone.waitForText(`Enabled ${user.name}`);
    assert.equal((await postSignIn(server, user)).status, 200);
});

test("a supervisor who becomes a rep loses Setup", async t => {
    const { server, supervisor, openSetup } = await startSetupTest(t);
    await server.createMember(supervisor, { role: "supervisor" });
    const phone = await openPerson(openSetup, supervisor.user);

    await phone.tap("Rep", "radio");
    await phone.tap("Save");
    await tapDialogButton(phone, "Become a rep");

    await phone.tap("Open menu");
    assert.doesNotMatch(await phone.getByRole("navigation", "Menu").innerText(), /Setup/);
});
