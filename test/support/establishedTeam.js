import { startScreenServer, TEST_NOW } from "./browser.js";

/** The accounts are months old, because a capture older than its account is flagged. */
export const startEstablishedTeam = async (t, serverOptions) => {
    const server = await startScreenServer(t, serverOptions);
    server.clock.setNow("2027-02-01T00:00:00Z");
    const supervisor = await server.createOrganisation();
    const rep = await server.createMember(supervisor);
    server.clock.setNow(TEST_NOW);
    return { server, supervisor, rep };
};
