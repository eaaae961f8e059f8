import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { ApiError, createFieldError } from "../errors.js";
import { deleteCodes, findUserByCode, insertCode } from "../queries/accountCodes.js";
import { deleteUserSessions } from "../queries/sessions.js";
import { findAccountByEmail, setPasswordHash } from "../queries/users.js";
import { generateCode, hashCode } from "./secrets.js";

export const INVITATION_LIFETIME_DAYS = 7;
export const RESET_LIFETIME_MINUTES = 60;

const issueCode = (database, userPk, expiresAt) => {
    const code = generateCode();
    insertCode(database, { codeHash: hashCode(code), userPk, expiresAt });
    return code;
};

/** Revokes the user's earlier invitation code. */
export const issueInvitationCode = (database, userPk, now) => {
    deleteCodes(database, userPk);
    return issueCode(database, userPk, addHours(now, INVITATION_LIFETIME_DAYS * 24));
};

/** Earlier reset codes stay valid; otherwise anyone could revoke one by requesting another. */
export const issueResetCode = (database, userPk, now) =>
    issueCode(database, userPk, addMinutes(now, RESET_LIFETIME_MINUTES));

export const assertEmailAvailable = (database, email) => {
    if (findAccountByEmail(database, email)) {
        throw createFieldError("email", "This e-mail address already has an account.", "conflict");
    }
};

/** Returns the user to whom the unexpired `code` was issued, or throws a 401. */
export const getCodeOwner = (database, { email, code, now }) => {
    const user = findUserByCode(database, { email, codeHash: hashCode(code), now });
    if (!user) {
        throw new ApiError(
            "credentials",
            "This code is wrong or has expired. Check the e-mail address, or ask for a new code.",
        );
    }
    return user;
};

/** Sets the password of the code's owner and revokes all of their codes and sessions. */
export const redeemCode = (database, { email, code, passwordHash, now }) => {
    const user = getCodeOwner(database, { email, code, now });
    if (user.invited) {
        // The address may have joined another organisation since it was invited.
        assertEmailAvailable(database, email);
    }
    setPasswordHash(database, user, passwordHash);
    deleteCodes(database, user.pk);
    deleteUserSessions(database, user.pk);
};
