import path from "node:path";
import { parseArgs } from "node:util";
import { describeCount } from "../../rules/numbers.js";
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

    const { missingPhotoKeys } = await restoreBackup({ dataDirectory, backupDirectory });
    console.log(`Restored ${backupDirectory} to ${dataDirectory}`);
    if (missingPhotoKeys.length > 0) {
        const countText = describeCount(missingPhotoKeys.length, "photo file");
        throw new Error(`The backup lacks ${countText}:\n${missingPhotoKeys.join("\n")}`);
    }
});
