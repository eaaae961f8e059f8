// Plain text only, so a name can never become markup.
import { getJoinInstructions } from "../../rules/joinLink.js";
import { INVITATION_LIFETIME_DAYS, RESET_LIFETIME_MINUTES } from "../accounts/codes.js";

const toSingleLine = text => text.replace(/\s+/g, " ");

export const buildInvitationMail = ({ invitee, inviter, code, serverUrl }) => {
    const orgName = toSingleLine(inviter.orgName);
    return {
        to: invitee.email,
        subject: `Join ${orgName} on Shelftrail`,
        text: [
            `Hello ${toSingleLine(invitee.name)},`,
            "",
            `${toSingleLine(inviter.name)} has invited you to join ${orgName} on Shelftrail.`,
            "",
            ...getJoinInstructions({ serverUrl, email: invitee.email, code }),
            "",
            `The code works once, within ${INVITATION_LIFETIME_DAYS} days.`,
        ].join("\n"),
    };
};

export const buildResetMail = ({ user, code }) => ({
    to: user.email,
    subject: "Reset your Shelftrail password",
    text: [
        `Hello ${toSingleLine(user.name)},`,
        "",
        "Enter this code in the Shelftrail app to choose a new password.",
        "",
        `Code: ${code}`,
        "",
        `The code works once, within ${RESET_LIFETIME_MINUTES} minutes.`,
        "If you did not ask for it, ignore this message. Your password has not changed.",
    ].join("\n"),
});
