export const APP_LINK_PREFIX = "shelftrail://";
export const JOIN_LINK_PATH = "join";

const buildJoinLink = ({ serverUrl, email, code }) => {
    const query = Object.entries({ server: serverUrl, email, code })
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
        .join("&");
    return `${APP_LINK_PREFIX}${JOIN_LINK_PATH}?${query}`;
};

/** Returns the lines that tell an invitee how to join, for a mail or a shared message. */
export const getJoinInstructions = ({ serverUrl, email, code }) => [
    "Install the app, then open this link on your phone:",
    buildJoinLink({ serverUrl, email, code }),
    "",
    "Or open the app, choose to join with a code, and enter:",
    `Server: ${serverUrl}`,
    `E-mail: ${email}`,
    `Code: ${code}`,
];
