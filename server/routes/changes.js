import { Router } from "express";
import { z } from "zod";
import { decodeCursor, encodeCursor } from "../paging.js";
import { getChangePage } from "../queries/changes.js";
import { getDatabaseEpoch, getLatestRevision } from "../queries/revisions.js";

const cursorSchema = z.object({ scope: z.string(), revision: z.int().min(0) });

export const createChangesRouter = ({ database }) =>
    Router().get("/changes", ({ caller, query }, response) => {
        // A revision is meaningful only for the database, user and role that it was issued to.
        const scope = [getDatabaseEpoch(database), caller.pk, caller.role].join(":");
        const cursor = query.cursor ? decodeCursor(query.cursor, cursorSchema) : null;
        const reset =
            cursor?.scope !== scope || cursor.revision > getLatestRevision(database, caller.orgPk);

        const page = getChangePage(database, caller, reset ? 0 : cursor.revision);
        response.json({
            reset,
            lists: page.lists,
            cursor: encodeCursor({ scope, revision: page.lastRevision }),
            hasMore: page.hasMore,
        });
    });
