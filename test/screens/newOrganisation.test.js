import assert from "node:assert/strict";
import { test } from "node:test";
import { extractCode } from "../support/accounts.js";
import { compareLatestAudits } from "../support/auditHistory.js";
import { fillAudit, startAudit, submitAudit } from "../support/auditWizard.js";
import { openPhone, startScreenServer } from "../support/browser.js";
import { chooseOption, openMenuItem } from "../support/navigation.js";
import { startDay } from "../support/workingDay.js";

const REP_EMAIL = "rep@example.test";
const PASSWORD = "a-long-password";

const fillFields = async (phone, valuesByLabel) => {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await phone.fillField(label, value);
    }
};

const openSetupList = (phone, title) => phone.tap(new RegExp(`^${title} .* \\d+$`));

/** Starts and ends on Setup. */
const addRecord = async (phone, { listTitle, noun, fields, distributorName }) => {
    await openSetupList(phone, listTitle);
    await phone.tap(`Add ${noun}`);
    await fillFields(phone, fields);
    if (distributorName) {
        await chooseOption(phone, "Distributor", new RegExp(`^${distributorName}`));
    }
    await phone.tap("Save");
    await phone.getByRole("button", `Add ${noun}`).waitFor();
    await phone.tap("Back");
};

const createOrganisation = async phone => {
    await phone.tap("Create organisation");
    await fillFields(phone, {
        "Organisation name": "Delta Foods",
        "Your name": "Sara",
        "E-mail": "supervisor@example.test",
        "New password": PASSWORD,
    });
    await phone.tap("Create organisation");
};

const addTerritory = async phone => {
    await openMenuItem(phone, "Setup");
    await addRecord(phone, {
        listTitle: "Distributors",
        noun: "distributor",
        fields: { Name: "North Traders", Code: "NT" },
    });
    await addRecord(phone, {
        listTitle: "Outlets",
        noun: "outlet",
        fields: { Name: "Lake Kiosk", Coordinates: "23.78, 90.41" },
        distributorName: "North Traders",
    });
    for (const name of ["Juice", "Tea"]) {
        await addRecord(phone, {
            listTitle: "Products",
            noun: "product",
            fields: { Name: name, SKU: `SKU-${name}` },
        });
    }
};

const inviteRep = async phone => {
    await openSetupList(phone, "People");
    await phone.tap("Invite someone");
    await fillFields(phone, { Name: "Rafi", "E-mail": REP_EMAIL });
    await phone.tap("Send invitation");
    await phone.waitForText("Invitation sent");
    await phone.tap("Back");
    await phone.tap("Back");
};

const joinWithCode = async (phone, code) => {
    await phone.tap("Join with a code");
    await fillFields(phone, { Code: code, "E-mail": REP_EMAIL, "New password": PASSWORD });
    await phone.tap("Join");
    await phone.waitForDashboard();
};

const assignOutlet = async phone => {
    await openSetupList(phone, "Outlets");
    await phone.tap("Assign or set visit days");
    await phone.tap(/^Lake Kiosk/, "checkbox");
    await phone.tap("Assign");
    await phone.tap(/^Rafi/, "radio");
    await phone.waitForText("Assigned 1 outlet to Rafi");
};

const auditOutlet = async (phone, stock) => {
    await startAudit(phone, "Lake Kiosk");
    await fillAudit(phone, { stock });
    await submitAudit(phone);
    await phone.tap("Back to Dashboard");
    await phone.waitForText("All sent");
};

test("a company goes from an empty server to two compared audits in the app alone", async t => {
    const server = await startScreenServer(t, { environment: { SIGNUP: "first" } });
    const supervisorPhone = await openPhone(t, { server });
    const repPhone = await openPhone(t, { server });

    await createOrganisation(supervisorPhone);
    await addTerritory(supervisorPhone);
    await inviteRep(supervisorPhone);
    await joinWithCode(repPhone, extractCode(server.mails.at(-1).text));
    await assignOutlet(supervisorPhone);

    await repPhone.relaunch();
    await startDay(repPhone);
    await auditOutlet(repPhone, { Juice: 12, Tea: 5 });
    await auditOutlet(repPhone, { Juice: 4, Tea: 5 });

    await supervisorPhone.relaunch();
    await openMenuItem(supervisorPhone, "Audit History");
    await compareLatestAudits(supervisorPhone);
    await supervisorPhone.tap("Changes only", "radio");
    await supervisorPhone.waitForTextToDisappear("Tea");
    assert.equal(await supervisorPhone.getByText("Juice").count(), 1);
});
