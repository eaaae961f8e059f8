import { emailField } from "../../rules/accounts.js";
import { issueResetCode, RESET_LIFETIME_MINUTES } from "../accounts/codes.js";
import { openDatabase } from "../database/connection.js";
import { createWriter } from "../database/writer.js";
import { getExistingDatabasePath } from "../dataDirectory.js";
import { findAccountByEmail } from "../queries/users.js";
import { runCommand } from "../runCommand.js";
import { readSettings } from "../settings.js";

const getActiveAccount = (database, email) => {
    const account = findAccountByEmail(database, email);
    if (!account) {
        throw new Error(`No account has the address ${email}.`);
    }
    if (!account.active) {
        throw new Error(`The account ${email} is disabled. A supervisor must enable it first.`);
    }
    return account;
};

await runCommand(async () => {
    const { success, data: email } = emailField.safeParse(process.argv[2]);
    if (!success) {
        throw new Error("Usage: npm run reset-code -- <e-mail address>");
    }
    const { dataDirectory } = readSettings(process.env);
    const database = openDatabase(getExistingDatabasePath(dataDirectory));
    try {
        const code = await createWriter(database).write(() =>
            issueResetCode(database, getActiveAccount(database, email).pk, new Date()),
        );
        console.log(`Code: ${code}`);
        console.log(
            `It resets the password of ${email} once, within ${RESET_LIFETIME_MINUTES} minutes.`,
        );
    } finally {
        database.close();
    }
});
