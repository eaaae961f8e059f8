// Server-side arrangements for the audit screen tests.
import { openPhone, startScreenServer, TEST_DATE } from "./browser.js";
import { startAudit } from "./auditWizard.js";
import { getSuccessBody } from "./httpClient.js";
import { buildAttendanceDay, buildAudit } from "./records.js";
import { createTerritory } from "./territory.js";
import { waitUntil } from "./waitUntil.js";

/** Returns a server with a supervisor, a rep and the items of `createTerritory`. */
export const createAuditScenario = async t => {
    const server = await startScreenServer(t);
    const supervisor = await server.createOrganisation();
    const rep = await server.createMember(supervisor);
    return { server, supervisor, rep, ...(await createTerritory(supervisor, rep)) };
};

const storeOpenDay = async (rep, dayOptions) => {
    const day = buildAttendanceDay(rep.user, dayOptions);
    return getSuccessBody(await rep.post("/attendance", day));
};

/** Stores an audit of the scenario's outlet on `date`, which must have no other audit. */
export const storePastAudit = async ({ rep, outlet }, date, overrides) => {
    const day = await storeOpenDay(rep, { date });
    return getSuccessBody(await rep.post("/audits", buildAudit(day, outlet, overrides)));
};

/** Opens the rep's day, and returns a phone on the first step of an audit. */
export const openWizard = async (
    t,
    { server, rep, outlet },
    { checkInAt, ...phoneOptions } = {},
) => {
    await storeOpenDay(rep, { date: TEST_DATE, checkInAt });
    const phone = await openPhone(t, { server, account: rep, ...phoneOptions });
    await phone.getByRole("button", "End Day").waitFor();
    await startAudit(phone, outlet.name);
    return phone;
};

/** Waits until the supervisor sees an audit dated TEST_DATE or later, and returns its detail. */
export const waitForUploadedAudit = async ({ supervisor }) => {
    const row = await waitUntil(
        async () => getSuccessBody(await supervisor.get(`/audits?from=${TEST_DATE}`)).items[0],
    );
    return getSuccessBody(await supervisor.get(`/audits/${row.id}`));
};
