import { Router } from "express";
import { z } from "zod";
import {
    acceptCodeSchema,
    forgotPasswordSchema,
    refreshTokenSchema,
    signInSchema,
    signUpSchema,
} from "../../rules/accounts.js";
import {
    assertEmailAvailable,
    getCodeOwner,
    issueResetCode,
    redeemCode,
} from "../accounts/codes.js";
import { hashToken } from "../accounts/secrets.js";
import { refreshSession, startSession } from "../accounts/sessions.js";
import { createFailedAttemptThrottle, createHourlyThrottle } from "../accounts/throttles.js";
import { ApiError } from "../errors.js";
import { buildResetMail } from "../mail/messages.js";
import { hasAnyOrganisation, insertOrganisation } from "../queries/organisations.js";
import { deleteSession } from "../queries/sessions.js";
import { findAccountByEmail, insertUser } from "../queries/users.js";
import { parseInput } from "../validation.js";

export const MAX_SIGN_UPS_PER_IP = 60;
export const MAX_RESETS_PER_EMAIL = 5;
const MAX_RESETS_PER_IP = 300;

const anyAddressSchema = z.object({ email: z.string("Enter an e-mail address.") });

const createCredentialsError = () =>
    new ApiError("credentials", "The e-mail address or password is wrong.");

export const createAuthRouter = ({ database, writer, clock, mailer, passwordHasher, settings }) => {
    const router = Router();
    const passwordThrottle = createFailedAttemptThrottle();
    const codeThrottle = createFailedAttemptThrottle();
    const countSignUpByIp = createHourlyThrottle(MAX_SIGN_UPS_PER_IP);
    const countResetByEmail = createHourlyThrottle(MAX_RESETS_PER_EMAIL);
    const countResetByIp = createHourlyThrottle(MAX_RESETS_PER_IP);

    const assertSignUpOpen = () => {
        if (settings.signup === "first" && hasAnyOrganisation(database)) {
            throw new ApiError(
                "forbidden",
                "This server already has its organisation. Ask your supervisor for an invitation.",
            );
        }
    };

    // Routes that hash a password check their preconditions twice: before the hash, to skip its
    // cost, and inside the write, because another request may have committed in between.

    router.post("/auth/signup", async (request, response) => {
        const { orgName, name, email, password } = parseInput(signUpSchema, request.body);
        assertSignUpOpen();
        await countSignUpByIp(request.ip);
        const passwordHash = await passwordHasher.hash(password);
        const session = await writer.write(() => {
            assertSignUpOpen();
            assertEmailAvailable(database, email);
            const now = clock.getNow();
            const orgPk = insertOrganisation(database, { name: orgName, createdAt: now }).pk;
            const user = insertUser(database, {
                orgPk,
                email,
                name,
                role: "supervisor",
                passwordHash,
                createdAt: now,
            });
            return startSession(database, user.pk, now);
        });
        response.status(201).json(session);
    });

    router.post("/auth/login", async (request, response) => {
        const { email, password } = parseInput(signInSchema, request.body);
        const session = await passwordThrottle.runAttempt({ email, ip: request.ip }, async () => {
            const account = findAccountByEmail(database, email);
            if (!(await passwordHasher.verify(password, account?.passwordHash))) {
                throw createCredentialsError();
            }
            return writer.write(() => {
                if (findAccountByEmail(database, email).passwordHash !== account.passwordHash) {
                    throw createCredentialsError();
                }
                return startSession(database, account.pk, clock.getNow());
            });
        });
        response.json(session);
    });

    router.post("/auth/accept", async (request, response) => {
        const { email, code, password } = parseInput(acceptCodeSchema, request.body);
        const client = { email, ip: request.ip };
        const session = await codeThrottle.runAttempt(client, async () => {
            const now = clock.getNow();
            const user = getCodeOwner(database, { email, code, now });
            const passwordHash = await passwordHasher.hash(password);
            return writer.write(() => {
                redeemCode(database, { email, code, passwordHash, now });
                return startSession(database, user.pk, now);
            });
        });
        await passwordThrottle.clearFailures(client);
        response.json(session);
    });

    router.post("/auth/refresh", async (request, response) => {
        const { refreshToken } = parseInput(refreshTokenSchema, request.body);
        const session = await writer.write(() =>
            refreshSession(database, refreshToken, clock.getNow()),
        );
        response.json(session);
    });

    router.post("/auth/logout", async (request, response) => {
        const { refreshToken } = parseInput(refreshTokenSchema, request.body);
        await writer.write(() => deleteSession(database, hashToken(refreshToken)));
        response.status(204).end();
    });

    router.post("/auth/forgot", async (request, response) => {
        const input = parseInput(anyAddressSchema, request.body);
        const email = forgotPasswordSchema.safeParse(input).data?.email;
        if (!email) {
            response.status(204).end();
            return;
        }
        await countResetByIp(request.ip);
        await countResetByEmail(email);
        const account = findAccountByEmail(database, email);
        if (account?.active) {
            const code = await writer.write(() =>
                issueResetCode(database, account.pk, clock.getNow()),
            );
            // Not awaited: the SMTP delay would reveal that the address has an account.
            mailer.sendMail(buildResetMail({ user: account, code }));
        }
        response.status(204).end();
    });

    return router;
};
