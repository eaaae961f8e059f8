import { Router } from "express";
import { z } from "zod";
import { invitationSchema, isSupervisor, userUpdateSchema } from "../../rules/accounts.js";
import { assertEmailAvailable, issueInvitationCode } from "../accounts/codes.js";
import { ApiError, createMissingError } from "../errors.js";
import { buildInvitationMail } from "../mail/messages.js";
import { requireSupervisor } from "../middleware/authenticate.js";
import { nameSortKeySchema, parsePageQuery } from "../paging.js";
import {
    findUser,
    findUserByEmail,
    getUserByPk,
    getUserPage,
    hasActiveSupervisor,
    insertUser,
    recordDemotion,
    toSessionUser,
    toUserItem,
    updateUser,
} from "../queries/users.js";
import { parseInput, parsePathId, searchQueryField } from "../validation.js";

const filterSchema = z.object({ q: searchQueryField });

/** Inviting an address again keeps its user, and so the outlets already assigned to it. */
const upsertInvitee = (database, orgPk, { email, name, role }, now) => {
    assertEmailAvailable(database, email);
    const invitee = findUserByEmail(database, orgPk, email);
    if (invitee) {
        updateUser(database, invitee, { name, role, active: true });
    } else {
        insertUser(database, { orgPk, email, name, role, createdAt: now });
    }
    return findUserByEmail(database, orgPk, email);
};

export const createUsersRouter = ({ database, writer, clock, mailer, settings }) => {
    const router = Router();

    router.get("/me", ({ caller }, response) => {
        response.json(toSessionUser(caller));
    });

    router.get("/users", requireSupervisor, ({ caller, query }, response) => {
        const { q } = parseInput(filterSchema, query);
        const pageQuery = parsePageQuery(query, nameSortKeySchema);
        response.json(getUserPage(database, caller.orgPk, { q, ...pageQuery }));
    });

    router.post("/users/invite", requireSupervisor, async (request, response) => {
        const invitation = parseInput(invitationSchema, request.body);
        const { invitee, code } = await writer.write(() => {
            const now = clock.getNow();
            const user = upsertInvitee(database, request.caller.orgPk, invitation, now);
            return { invitee: user, code: issueInvitationCode(database, user.pk, now) };
        });
        // Trusting the Host header is safe here: its sender receives the code anyway.
        const serverUrl = settings.publicUrl ?? `${request.protocol}://${request.host}`;
        const mailed = await mailer.sendMail(
            buildInvitationMail({ invitee, inviter: request.caller, code, serverUrl }),
        );
        response.status(201).json({ user: toUserItem(invitee), code, mailed });
    });

    router.patch("/users/:id", requireSupervisor, async (request, response) => {
        const { orgPk } = request.caller;
        const id = parsePathId(request, "user");
        const changes = parseInput(userUpdateSchema, request.body);
        const updatedUser = await writer.write(() => {
            const user = findUser(database, orgPk, id);
            if (!user) {
                throw createMissingError("user");
            }
            updateUser(database, user, changes);
            if (isSupervisor(user) && changes.role === "rep") {
                recordDemotion(database, user.pk, clock.getNow());
            }
            // Throwing rolls the update back.
            if (!hasActiveSupervisor(database, orgPk)) {
                throw new ApiError(
                    "conflict",
                    "This is the last active supervisor. Make someone else a supervisor first.",
                );
            }
            return getUserByPk(database, user.pk);
        });
        response.json(toUserItem(updatedUser));
    });

    return router;
};
