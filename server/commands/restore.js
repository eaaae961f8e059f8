import path from "node:path";
import { parseArgs } from "node:util";
import { restoreBackup } from "../backups.js";
import { runCommand } from "../runCommand.js";
import { readSettings } from "../settings.js";

await runCommand(async () => {
    const { positionals } = parseArgs({ allowPositionals: true });
    if (positionals.length !== 1) {
        throw new Error("Usage: npm run restore -- <backup directory>");
    }
    const backupDirectory = path.resolve(positionals[0]);
    const { dataDirectory } = readSettings(process.env);

    await restoreBackup({ dataDirectory, backupDirectory });
    console.log(`Restored ${backupDirectory} to ${dataDirectory}`);
});
