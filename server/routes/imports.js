import { Router } from "express";
import iconv from "iconv-lite";
import { z } from "zod";
import { IMPORT_KINDS, IMPORT_TOO_LARGE_MESSAGE } from "../../rules/imports.js";
import { MAX_IMPORT_BYTES } from "../../rules/limits.js";
import { getCallerDate } from "../clientTime.js";
import { createFieldError, createMissingError } from "../errors.js";
import { runImport } from "../imports/runImport.js";
import { requireSupervisor } from "../middleware/authenticate.js";
import { createFileFormParser } from "../middleware/parseFileForm.js";
import { createSerialQueue } from "../serialQueue.js";
import { booleanQueryField, parseInput } from "../validation.js";

const COLUMNS_MESSAGE = "Give columns as a JSON object from field names to headers.";

const parseImportForm = createFileFormParser({
    maxFileBytes: MAX_IMPORT_BYTES,
    limitMessage: IMPORT_TOO_LARGE_MESSAGE,
});

const parseColumnsJson = (text, context) => {
    try {
        return JSON.parse(text);
    } catch {
        context.addIssue(COLUMNS_MESSAGE);
        return z.NEVER;
    }
};

const createOptionsSchema = kind =>
    z.object({
        dryRun: booleanQueryField,
        encoding: z
            .string()
            .refine(iconv.encodingExists, "This encoding is not known.")
            .default("utf-8"),
        columns: z
            .string(COLUMNS_MESSAGE)
            .transform(parseColumnsJson)
            .pipe(
                z.partialRecord(
                    z.enum(Object.keys(IMPORT_KINDS[kind].fields)),
                    z.string(COLUMNS_MESSAGE).nullable(),
                    `The keys of columns must be among ${Object.keys(IMPORT_KINDS[kind].fields).join(", ")}.`,
                ),
            )
            .default({}),
    });

export const createImportsRouter = dependencies => {
    const router = Router();
    // One import at a time bounds the memory of the workers.
    const enqueue = createSerialQueue();

    router.post("/imports/:kind", requireSupervisor, parseImportForm, async (request, response) => {
        const {
            caller,
            file,
            params: { kind },
        } = request;
        if (!Object.hasOwn(IMPORT_KINDS, kind)) {
            throw createMissingError("kind of import");
        }
        if (!file) {
            throw createFieldError("file", "Attach the file.");
        }
        const options = {
            ...parseInput(createOptionsSchema(kind), { ...request.query, ...request.body }),
            kind,
            caller,
            date: getCallerDate(request, dependencies.clock),
        };
        response.json(await enqueue("import", () => runImport(dependencies, file.buffer, options)));
    });

    return router;
};
