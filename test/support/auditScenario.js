// Server-side arrangements for the audit screen tests.
import { openPhone, TEST_DATE } from "./browser.js";
import { startAudit } from "./auditWizard.js";
import { startEstablishedTeam } from "./establishedTeam.js";
import { getJson, postAudit, postDay } from "./recordFixture.js";
import { createTerritory } from "./territory.js";
import { waitUntil } from "./waitUntil.js";

/** Returns a server with a supervisor, a rep and the items of `createTerritory`. */
export const createAuditScenario = async t => {
    const { server, supervisor, rep } = await startEstablishedTeam(t);
    return { server, supervisor, rep, ...(await createTerritory(supervisor, rep)) };
};

/** Stores an audit of the scenario's outlet on `date`, which must have no other audit. */
export const storePastAudit = async ({ rep, outlet }, date, overrides) =>
    postAudit(rep, await postDay(rep, { date }), outlet, overrides);

/** Opens the rep's day, and returns a phone on the first step of an audit. */
export const openWizard = async (
    t,
    { server, rep, outlet },
    { checkInAt, ...phoneOptions } = {},
) => {
    await postDay(rep, { date: TEST_DATE, checkInAt });
    const phone = await openPhone(t, { server, account: rep, ...phoneOptions });
    await phone.getByRole("button", "End Day").waitFor();
    await startAudit(phone, outlet.name);
    return phone;
};

/** Waits until the supervisor sees an audit dated TEST_DATE or later, and returns its detail. */
export const waitForUploadedAudit = async ({ supervisor }) => {
    const row = await waitUntil(
        async () => (await getJson(supervisor, `/audits?from=${TEST_DATE}`)).items[0],
    );
    return getJson(supervisor, `/audits/${row.id}`);
};
