// Worker thread of runImport.js. It posts two messages: one when the file is read, and the result.
import { once } from "node:events";
import { parentPort, workerData } from "node:worker_threads";
import { openDatabase } from "../database/connection.js";
import { applyImport } from "./applyImport.js";
import { readImportFile } from "./readImportFile.js";

const { bytes, databasePath, options } = workerData;
let database;

try {
    const file = await readImportFile(Buffer.from(bytes), options);
    parentPort.postMessage({ layout: file.layout });

    await once(parentPort, "message");
    database = openDatabase(databasePath, { readonly: options.dryRun });
    parentPort.postMessage({ summary: applyImport(database, file, options) });
} catch ({ name, code, message, stack, details }) {
    // Structured cloning drops an error's class and own properties.
    parentPort.postMessage({ failure: { name, code, message, stack, details } });
} finally {
    database?.close();
}
