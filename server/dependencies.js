import { createPasswordHasher } from "./accounts/passwords.js";
import { openDatabase } from "./database/connection.js";
import { createWriter } from "./database/writer.js";
import { createDataDirectory, getDatabasePath, getMediaDirectory } from "./dataDirectory.js";
import { createLogger } from "./logger.js";
import { createMailer } from "./mail/mailer.js";
import { openMaps } from "./maps/maps.js";
import { createDiskMediaStore } from "./media/diskMediaStore.js";

const openDataDirectoryDatabase = dataDirectory => {
    try {
        createDataDirectory(dataDirectory);
        return openDatabase(getDatabasePath(dataDirectory));
    } catch (error) {
        throw new Error(`DATA_DIR ${dataDirectory} cannot be used: ${error.message}`, {
            cause: error,
        });
    }
};

/** Builds the dependencies of `createApp` from `settings`, except those given in `overrides`. */
export const openDependencies = async ({ settings, ...overrides }) => {
    const { dataDirectory, mailFrom, mapFile, smtpUrl } = settings;
    const logger = overrides.logger ?? createLogger();
    const maps = overrides.maps ?? (await openMaps({ mapFile, logger }));
    const database = overrides.database ?? openDataDirectoryDatabase(dataDirectory);
    const writer = createWriter(database);

    const dependencies = {
        settings,
        logger,
        maps,
        database,
        writer,
        clock: overrides.clock ?? { getNow: () => new Date() },
        mailer: overrides.mailer ?? createMailer({ smtpUrl, mailFrom, logger }),
        mediaStore: overrides.mediaStore ?? createDiskMediaStore(getMediaDirectory(dataDirectory)),
        passwordHasher: overrides.passwordHasher ?? createPasswordHasher(),
    };

    const closeDependencies = async () => {
        await writer.flush();
        database.close();
    };

    return { dependencies, closeDependencies };
};
