// Usage: npm run backup -- [directory]
import path from "node:path";
import { parseArgs } from "node:util";
import { createBackup } from "../backups.js";
import { runCommand } from "../runCommand.js";
import { readSettings } from "../settings.js";

await runCommand(async () => {
    const { positionals } = parseArgs({ allowPositionals: true });
    const timestamp = new Date().toISOString().replace(/:|\.\d+/g, "");
    const backupDirectory = path.resolve(positionals[0] ?? path.join("backups", timestamp));
    const { dataDirectory } = readSettings(process.env);

    await createBackup({ dataDirectory, backupDirectory });
    console.log(`Backed up ${dataDirectory} to ${backupDirectory}`);
});
